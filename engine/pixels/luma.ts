import type { Strip } from '@/engine/image/strips';
import type { Size } from '@/utils/geometry';

export function lumaAt(rgba: ArrayLike<number>, pixel: number): number {
  return (77 * rgba[4 * pixel] + 150 * rgba[4 * pixel + 1] + 29 * rgba[4 * pixel + 2]) >> 8;
}

export function lumasOf(strips: Iterable<Pick<Strip, 'data' | 'top'>>, { width, height }: Size): Uint8Array {
  const lumas = new Uint8Array(width * height);
  for (const { data, top } of strips) {
    for (let pixel = 0; pixel < data.length >> 2; pixel++) lumas[top * width + pixel] = lumaAt(data, pixel);
  }
  return lumas;
}
