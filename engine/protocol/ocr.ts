import type { Point } from '@/utils/geometry';

import type { ImageSource } from './image';

export interface RecognizedWord {
  text: string;
  /** The word's own top left, top right, bottom right and bottom left, in fractions of the upright picture. */
  corners: [Point, Point, Point, Point];
}

export interface OcrTasks {
  /** The text is empty where nothing is recognised. */
  recognizeText(request: ImageSource & { language: string }): { text: string; words: RecognizedWord[] };
}
