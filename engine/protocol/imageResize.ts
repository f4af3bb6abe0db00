import type { Rotation } from '@/utils/geometry';
import type { Layout } from '@/utils/imageLayout';

import type { ImageSource, Preview, WrittenImage } from './image';

export interface Redrawing extends ImageSource, Layout {
  /** What is see-through turns white. */
  opaque: boolean;
  /** Makes an opaque picture a JPEG of this quality. Without it, it becomes a PNG. */
  jpegQuality?: number;
  /** Applied last. */
  rotation?: Rotation;
  output: string;
}

/** What the image manipulator can't do, or can't do in little memory. */
export interface ImageResizeTasks {
  /** Writes any picture in this layout. */
  redrawImage(request: Redrawing): WrittenImage;
  /** Trims to the ink and whitens the paper, and writes a PNG. */
  cleanSignature(request: ImageSource & { output: string }): WrittenImage;
  /** The size is that of what `cleanSignature` writes. */
  previewSignature(request: ImageSource): Preview;
  /** Copies a JPEG or a PNG with the same pixels, and without the camera's notes. */
  copyWithoutLocation(request: { path: string; output: string }): { sizeBytes: number };
  /** Copies a JPEG or a PNG, padded up to `minBytes`. A JPEG is tagged with `dpi`. */
  finishImage(request: { path: string; output: string; minBytes: number; dpi?: number }): { sizeBytes: number };
}
