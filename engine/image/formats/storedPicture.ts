import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';
import type { Orientation } from '@/utils/orientation';

/** One picture of a file, as its header describes it. The size is the one to show it at, before `orientation`. */
export interface StoredPicture extends Size {
  /** What remains to be done after the browser has decoded it. */
  orientation: Orientation;
  /** False where the format leaves no room for transparency. */
  mayHaveAlpha: boolean;
  /** Whether its compression has already lost detail. */
  lossy?: boolean;
  dpi?: number;
  jpeg?: JpegLayout;
  /** For a format that the engine decodes itself: the same pixels, as a PNG. */
  toPng?(): Promise<Blob>;
  /** The picture in a form that Chromium and WebKit decode alike. */
  decodable(): Blob | Promise<Blob>;
}

/** Lists a file's pictures without decoding them. It throws where the file is cut short. */
export type FormatReader = (bytes: Uint8Array<ArrayBuffer>, file: Blob) => StoredPicture[];
