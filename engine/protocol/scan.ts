import type { Rotation } from '@/utils/geometry';
import type { Quad } from '@/utils/quad';

import type { Preview, WrittenImage } from './image';

export type ScanFilter = 'original' | 'gray' | 'bw';

export interface ScanPage {
  /** The photo as it was taken. */
  path: string;
  /** Null keeps the whole photo. */
  corners: Quad | null;
  filter: ScanFilter;
  rotation: Rotation;
}

/** All corners are in fractions of the upright photo, and are null where it shows no page. */
export interface ScanTasks {
  findPageCorners(request: { path: string }): Quad | null;
  /** The same for a small JPEG of the camera's preview, which is never stored. */
  outlinePage(request: { base64: string }): Quad | null;
  previewScanPage(request: ScanPage & { maxSide: number }): Preview;
  /** A 1-bit PNG for B/W, and otherwise a JPEG with the photo's own resolution, up to `maxPixels`. */
  writeScanPage(request: ScanPage & { quality: number; maxPixels?: number; output: string }): WrittenImage;
}
