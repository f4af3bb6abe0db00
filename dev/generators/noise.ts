import sharp, { type Sharp } from 'sharp';

/** The same seeded noise every time, so that any loss shows. */
export function noise(width: number, height: number, channels: 1 | 2 | 3 | 4): Sharp {
  let state = 1;
  const pixels = Buffer.alloc(width * height * channels).map(() => (state = (state * 48271) % 2147483647));
  return sharp(pixels, { raw: { width, height, channels } });
}
