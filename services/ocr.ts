import { getLocales } from 'expo-localization';

import { OCR_LANGUAGE_IDS, OCR_LANGUAGES, type OcrLanguage } from '@/constants/ocrLanguages';

/** The workers that recognising text keeps busy. */
export const OCR_WARMS = { recognizeText: 1, mapText: 2, readWords: 4 };

/** The first of the phone's languages that can be read, or else English. */
export function defaultOcrLanguage(): OcrLanguage {
  const readable = getLocales().flatMap(({ languageCode }) =>
    OCR_LANGUAGE_IDS.filter((id) => OCR_LANGUAGES[id].code === languageCode),
  );
  return readable[0] ?? 'eng';
}
