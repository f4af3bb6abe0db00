import type { Rect, Rotation, Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

import type { ImageSource } from './image';
import type { RecognizedWord } from './ocr';
import type { WrittenPdf } from './pdfView';

export interface PlacedPicture extends ImageSource {
  /** Applied to the upright picture. */
  rotation: Rotation;
  /** What the turned picture fills, in points from the page's top left. */
  rect: Rect;
  /** Laid invisibly over the picture, which makes it searchable. */
  words?: RecognizedWord[];
  /** From the picture's facts. With it, the file need not be read again. */
  jpeg?: JpegLayout;
}

/** In points. */
export interface PicturePage extends Size {
  pictures: PlacedPicture[];
}

export interface PdfBuildTasks {
  /** A JPEG goes in without re-encoding, and a 1-bit PNG stays 1-bit. */
  buildPdf(request: { pages: PicturePage[]; output: string }): WrittenPdf;
}
