import type { OcrLanguage } from '@/constants/ocrLanguages';
import type { Point, Rect } from '@/utils/geometry';

import type { ImageSource } from './image';
import type { PdfPageSource } from './pdfView';

export interface RecognizedWord {
  text: string;
  /** The word's own top left, top right, bottom right and bottom left, in fractions of the upright picture. */
  corners: [Point, Point, Point, Point];
}

export interface RecognizedText {
  /** Empty where nothing is recognised. */
  text: string;
  /** In reading order. */
  words: RecognizedWord[];
}

export interface OcrTasks {
  /** `region` is the part to read, in fractions of the upright picture. Corners are then fractions of that part. */
  recognizeText(request: ImageSource & { language: OcrLanguage; region?: Rect }): RecognizedText;
  /** The page is drawn in memory only, since its PDF may be protected. */
  recognizePdfPage(request: PdfPageSource & { language: OcrLanguage }): RecognizedText;
  /** Only workers call these two. The app names them to warm their workers. */
  mapText(request: never): never;
  readWords(request: never): never;
}
