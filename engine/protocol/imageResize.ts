import type { Rotation } from '@/utils/geometry';
import type { Layout } from '@/utils/imageLayout';
import type { ByteBounds, Ladder } from '@/utils/imageSizeSearch';

import type { ImageSource, Preview, WrittenImage } from './image';

export type SavedFormat = 'jpeg' | 'png';

/** The ways in which a picture may be encoded, and the bytes that it should come to. */
export interface Encodings extends ByteBounds {
  format: SavedFormat;
  ladder: Ladder;
}

export interface Redrawing extends ImageSource, Layout, Encodings {
  /** Otherwise, and in a JPEG, what is see-through turns white. */
  transparent: boolean;
  /** Applied last. */
  rotation: Rotation;
  output: string;
}

export interface EncodedImage extends WrittenImage {
  quality: number;
  sizeBytes: number;
}

/** What the image manipulator can't do, or can't do in little memory. */
export interface ImageResizeTasks {
  /** Writes any picture in this layout. */
  redrawImage(request: Redrawing): EncodedImage;
  /** Trims to the ink and whitens the paper, and writes a PNG. */
  cleanSignature(request: ImageSource & { output: string }): WrittenImage;
  /** The size is that of what `cleanSignature` writes. */
  previewSignature(request: ImageSource): Preview;
  /** Copies a JPEG or a PNG with the same pixels, and without the camera's notes. */
  copyWithoutLocation(request: { path: string; output: string }): { sizeBytes: number };
  /** Copies a JPEG or a PNG, padded up to `minBytes`. A JPEG is tagged with `dpi`. */
  finishImage(request: { path: string; output: string; minBytes: number; dpi?: number }): { sizeBytes: number };
}
