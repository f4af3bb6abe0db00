import type { Pixels } from '@/engine/pixels/grid';
import type { Size } from '@/utils/geometry';
import { perspectiveOf, type Quad } from '@/utils/quad';

const ALTERNATE_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;

/** Blends two packed pixels, two channels at a time. `share` is the second one's, from 0 to 256. */
function blend(first: number, second: number, share: number): number {
  const rest = 256 - share;
  const even = Math.imul(first & ALTERNATE_BYTES, rest) + Math.imul(second & ALTERNATE_BYTES, share);
  const odd = Math.imul((first >>> 8) & ALTERNATE_BYTES, rest) + Math.imul((second >>> 8) & ALTERNATE_BYTES, share);
  return (((even + HALVES) >>> 8) & ALTERNATE_BYTES) | ((odd + HALVES) & ~ALTERNATE_BYTES);
}

/**
 * Cuts a convex quadrilateral out of `source` and straightens it to `size`. Corners are in pixels, with (0, 0) at the
 * first pixel's outer corner; past the edge, the edge repeats. It samples, so shrink the source first to go below half.
 */
export function warp(source: Pixels, quad: Quad, { width, height }: Size): Pixels {
  const { a, b, c, d, e, f, g, h } = perspectiveOf(quad);
  const stride = source.width;
  const lastX = source.width - 1;
  const lastY = source.height - 1;
  const from = new Int32Array(source.data.buffer, source.data.byteOffset, stride * source.height);
  const to = new Int32Array(width * height);

  for (let row = 0, at = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    const [rowX, rowY, rowW] = [b * v + c, e * v + f, h * v + 1];
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 1 / (g * u + rowW);
      const x = (a * u + rowX) * scale - 0.5;
      const y = (d * u + rowY) * scale - 0.5;
      // In 256ths of a pixel.
      const fineX = x <= 0 ? 0 : x >= lastX ? lastX << 8 : (x * 256 + 0.5) | 0;
      const fineY = y <= 0 ? 0 : y >= lastY ? lastY << 8 : (y * 256 + 0.5) | 0;
      const shareX = fineX & 255;
      const shareY = fineY & 255;
      const above = (fineY >> 8) * stride + (fineX >> 8);
      const below = shareY ? above + stride : above;
      const next = shareX ? 1 : 0;
      to[at++] = blend(
        blend(from[above], from[above + next], shareX),
        blend(from[below], from[below + next], shareX),
        shareY,
      );
    }
  }
  return { data: new Uint8ClampedArray(to.buffer), width, height };
}
