import sharp from 'sharp';

import { speckles } from '../../fixtures/picturePdfs';
import { photograph } from '../../fixtures/scenes';

export function scenePhoto(scene = {}) {
  const { data, width, height } = photograph({ width: 1200, height: 1600, ...scene });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .blur(0.6)
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Adds a sensor's grain, which gives a photo a real one's weight, and makes each seed's differ. */
export async function grainy(photo: Buffer, seed = 0) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const grain = speckles(info.width * info.height, seed + 1);
  const pixels = new Uint8ClampedArray(data);
  for (let at = 0; at < pixels.length; at++) pixels[at] += grain[Math.floor(at / info.channels)] / 6 - 21;
  return sharp(pixels, { raw: info }).jpeg({ quality: 90 }).toBuffer();
}

/** The mean grey of a part of a picture, given in fractions. */
export async function grayIn(picture, [left, top, right, bottom]) {
  const { data, info } = await sharp(picture).removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
  let [sum, count] = [0, 0];
  for (let y = Math.floor(top * info.height); y < bottom * info.height; y++) {
    for (let x = Math.floor(left * info.width); x < right * info.width; x++, count++) sum += data[y * info.width + x];
  }
  return sum / count;
}
