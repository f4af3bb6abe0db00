import { blurred } from '@/engine/pixels/filters';
import { indexAt } from '@/engine/pixels/grid';
import { ramp } from '@/engine/pixels/numbers';
import type { Size } from '@/utils/geometry';

import type { Scene } from './scene';

// In levels a pixel. White paper on a white desk is near the first; past the second, more contrast proves no more.
const FAINTEST_STEP = 0.6;
const CLEAR_STEP = 12;

/** Edges one pixel wide. Where there is none, the strength is 0. */
export interface Edges extends Size {
  strength: Float32Array;
  /** A unit vector across the edge, towards its lighter side. */
  acrossX: Float32Array;
  acrossY: Float32Array;
}

/** The structure tensor: how fast light and colour change in each direction around each pixel. */
function changesOf({ width, height, light, redness, blueness }: Scene): Float32Array[] {
  const [xx, xy, yy] = [0, 1, 2].map(() => new Float32Array(width * height));
  for (const { data } of [light, redness, blueness]) {
    for (let y = 1; y < height - 1; y++) {
      for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
        const falling = data[at + width + 1] - data[at - width - 1];
        const rising = data[at - width + 1] - data[at + width - 1];
        const dx = (2 * (data[at + 1] - data[at - 1]) + falling + rising) / 8;
        const dy = (2 * (data[at + width] - data[at - width]) + falling - rising) / 8;
        xx[at] += dx * dx;
        xy[at] += dx * dy;
        yy[at] += dy * dy;
      }
    }
  }
  return [xx, xy, yy];
}

/** Finds sharp, even steps. Grain changes in every direction and a shadow changes slowly, so both count for little. */
export function findEdges(scene: Scene): Edges {
  const { width, height } = scene;
  const changes = changesOf(scene);
  const steepness = changes[0].map((xx, at) => Math.sqrt(xx + changes[2][at]));
  const [xx, xy, yy] = changes.map((data) => blurred({ width, height, data }, 2).data);
  const [strength, acrossX, acrossY] = [0, 1, 2].map(() => new Float32Array(width * height));

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      if (steepness[at] < FAINTEST_STEP) continue;
      const lean = xx[at] - yy[at];
      const oneWay = Math.sqrt(lean * lean + 4 * xy[at] * xy[at]);
      const evenness = ramp(oneWay / (xx[at] + yy[at]), 0.3, 0.85);
      if (evenness === 0) continue;
      const dx = Math.sqrt(Math.max(0, 1 + lean / oneWay) / 2);
      const dy = Math.sqrt(Math.max(0, 1 - dx * dx)) * (xy[at] < 0 ? -1 : 1);
      const beside = (by: number): number => indexAt(scene, x + 0.5 + by * dx, y + 0.5 + by * dy);
      if (steepness[at] < steepness[beside(1)] || steepness[at] <= steepness[beside(-1)]) continue;

      const step = steepness[at] - Math.min(steepness[beside(3)], steepness[beside(-3)]);
      const lighter = scene.light.data[beside(2)] >= scene.light.data[beside(-2)] ? 1 : -1;
      strength[at] = Math.cbrt(ramp(step, FAINTEST_STEP, CLEAR_STEP)) * evenness;
      acrossX[at] = lighter * dx;
      acrossY[at] = lighter * dy;
    }
  }
  return { width, height, strength, acrossX, acrossY };
}
