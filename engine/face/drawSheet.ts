import { range } from 'es-toolkit';

import { createSurface, type Surface } from '@/engine/image/canvas';
import type { PhotoSheet } from '@/utils/photoSheet';

const CUT_LINE_COLOR = '#8C8C8C';

export function drawSheet(photo: OffscreenCanvas, { paper, corner, columns, rows }: PhotoSheet): Surface {
  const surface = createSurface(paper, 'white');
  const xs = range(columns + 1).map((column) => corner.x + column * photo.width);
  const ys = range(rows + 1).map((row) => corner.y + row * photo.height);
  for (const y of ys.slice(0, -1)) for (const x of xs.slice(0, -1)) surface.drawImage(photo, x, y);

  // The lines run to the paper's edge, where a trimmer can be lined up with them.
  surface.fillStyle = CUT_LINE_COLOR;
  for (const x of xs) if (x > 0) surface.fillRect(x, 0, 1, paper.height);
  for (const y of ys) if (y > 0) surface.fillRect(0, y, paper.width, 1);
  return surface;
}
