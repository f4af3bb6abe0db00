import type { ScanFilter } from '@/engine/protocol/scan';
import { distance, scaledSize, type Size } from '@/utils/geometry';
import type { Quad } from '@/utils/quad';

import { trueShape } from './proportions';

// A4 at 220 dpi, at which even a dense page stays under 100 KB.
const BW_PIXELS = 4_700_000;
// With one bit a pixel, letters keep their shape only if a small photo is enlarged first.
const MOST_ENLARGEMENT = 2;

/** The size at which a page is cut: its true proportions, and as fine as the photo shows its nearest edge. */
export function pageSize(corners: Quad, photo: Size, filter: ScanFilter, maxPixels = Infinity): Size {
  const { aspect } = trueShape(corners, photo);
  const [top, right, bottom, left] = corners.map((corner, index) => distance(corner, corners[(index + 1) % 4]));
  const height = Math.max(left, right, top / aspect, bottom / aspect);
  const [mostScale, mostPixels] =
    filter === 'bw' ? [MOST_ENLARGEMENT, BW_PIXELS] : [1, Math.min(maxPixels, photo.width * photo.height)];
  return scaledSize({ width: height * aspect, height }, Math.min(mostScale, Math.sqrt(mostPixels / aspect) / height));
}
