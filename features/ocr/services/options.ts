import type { OcrLanguage } from '@/constants/ocrLanguages';
import type { Rect } from '@/utils/geometry';

export interface OcrOptions {
  language: OcrLanguage;
  /** The part to read, in fractions of the picture, by input id. */
  crops: Record<string, Rect | undefined>;
  /** What is in the box. Null until something is recognised. */
  text: string | null;
  /** The `sourceKey` that the text was recognised with. */
  readFrom: string | null;
  edited: boolean;
}

/** Changes whenever recognising again could give another text. */
export function sourceKey(inputs: { id: string }[], { language, crops }: OcrOptions): string {
  return JSON.stringify([language, inputs.map(({ id }) => [id, crops[id]])]);
}
