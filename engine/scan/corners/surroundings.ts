import { meanBy } from 'es-toolkit';

import { filtered } from '@/engine/pixels/filters';
import { ramp } from '@/engine/pixels/numbers';
import type { Quad } from '@/utils/quad';

import type { Evidence } from './evidence';
import { lineThrough } from './lines';
import type { Scene } from './scene';

const MARGIN = 5;
const EVEN_GROUND = 12;
// A screenshot or a finished scan has such a ground, and a photographed desk does not.
const SCANNER_WHITE = 250;

/**
 * Whether an outline is only something on a page that fills the photo: a picture, a shaded box or a shadow's edge.
 * Then what lies around it is even, no darker, and written on, and cutting would lose that writing.
 */
export function liesOnLargerPage(corners: Quad, { sides }: Evidence, scene: Scene): boolean {
  const isLighter = meanBy(sides, ({ lighter, darker }) => lighter - darker) > 0.2;
  if (isLighter && meanBy(sides, ({ paperOutside }) => paperOutside) < (sides.length > 2 ? 0.8 : 0.3)) return false;

  const lines = corners.map((corner, index) => lineThrough(corner, corners[(index + 1) % 4]));
  const [lightest, darkest] = (['max', 'min'] as const).map((kind) => filtered(scene.light, kind, 3).data);
  const around = { all: 0, white: 0, even: 0, written: 0 };
  for (let at = 0; at < lightest.length; at++) {
    const [x, y] = [at % scene.width, Math.floor(at / scene.width)];
    if (lines.every(({ normalX, normalY, offset }) => x * normalX + y * normalY - offset > -MARGIN)) continue;
    around.all++;
    if (scene.marked.data[at] >= SCANNER_WHITE) around.white++;
    if (lightest[at] - darkest[at] > EVEN_GROUND || darkest[at] < 100) continue;
    around.even++;
    around.written += ramp(scene.ink.data[at], 0.1, 0.2);
  }
  if (around.white > 0.5 * around.all) return true;
  return around.even > 0.6 * around.all && around.written > 0.01 * around.all;
}
