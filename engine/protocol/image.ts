import type { ImageFormat } from '@/utils/fileFormat';
import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

export interface ImageSource {
  path: string;
  /** From 1; only a TIFF has more than one. */
  page?: number;
}

/** Sizes are those of the upright picture. */
export interface ImageFacts extends Size {
  format: ImageFormat;
  /** Whether any pixel is see-through. */
  transparent: boolean;
  /** `dpi` is the density that the file states. */
  pages: (Size & { dpi?: number })[];
  jpeg?: JpegLayout;
}

/** A picture for the screen, as a data URI, so that it never touches the disk. */
export interface Preview extends Size {
  uri: string;
}

export interface WrittenImage extends Size {
  path: string;
}

export interface ImageTasks {
  /** Fails with `unreadable`, or with a message that names the limit. */
  inspectImage(request: { path: string }): ImageFacts;
  previewImage(request: ImageSource & { maxSide: number }): Preview;
}
