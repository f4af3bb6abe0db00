import type { Layout } from '@/utils/imageLayout';

import type { ImageSource, Preview, WrittenImage } from './image';

/** What the image manipulator can't do. */
export interface ImageResizeTasks {
  /** Writes any picture as a PNG in this layout. With `opaque`, what is see-through turns white. */
  redrawImage(request: ImageSource & Layout & { opaque: boolean; output: string }): WrittenImage;
  /** Trims to the ink and whitens the paper, and writes a PNG. */
  cleanSignature(request: ImageSource & { output: string }): WrittenImage;
  /** The size is that of what `cleanSignature` writes. */
  previewSignature(request: ImageSource): Preview;
  /** Copies a JPEG or a PNG with the same pixels, and without the camera's notes. */
  copyWithoutLocation(request: { path: string; output: string }): { sizeBytes: number };
  /** Copies a JPEG or a PNG, padded up to `minBytes`. A JPEG is tagged with `dpi`. */
  finishImage(request: { path: string; output: string; minBytes: number; dpi?: number }): { sizeBytes: number };
}
