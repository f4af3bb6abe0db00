import { getLocales } from 'expo-localization';

import { OCR_LANGUAGE_IDS, OCR_LANGUAGES, type OcrLanguage } from '@/constants/ocrLanguages';
import { OCR_WORKERS } from '@/constants/workers';

/** The workers that recognising text keeps busy. */
export const OCR_WARMS = { recognizeText: 1, mapText: OCR_WORKERS.paddle, readWords: OCR_WORKERS.tesseract };

/** The first of the phone's languages that can be read, or else English. */
export function defaultOcrLanguage(): OcrLanguage {
  const readable = getLocales().flatMap(({ languageCode }) =>
    OCR_LANGUAGE_IDS.filter((id) => OCR_LANGUAGES[id].code === languageCode),
  );
  return readable[0] ?? 'eng';
}
