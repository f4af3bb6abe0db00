/** By Tesseract's name for each. `code` is the ISO 639-1 code that a phone reports. */
export const OCR_LANGUAGES = {
  eng: { code: 'en', name: 'English', ownName: 'English' },
  fra: { code: 'fr', name: 'French', ownName: 'Français' },
  deu: { code: 'de', name: 'German', ownName: 'Deutsch' },
  ita: { code: 'it', name: 'Italian', ownName: 'Italiano' },
  pol: { code: 'pl', name: 'Polish', ownName: 'Polski' },
  por: { code: 'pt', name: 'Portuguese', ownName: 'Português' },
  spa: { code: 'es', name: 'Spanish', ownName: 'Español' },
  tur: { code: 'tr', name: 'Turkish', ownName: 'Türkçe' },
  vie: { code: 'vi', name: 'Vietnamese', ownName: 'Tiếng Việt' },
} as const;

export type OcrLanguage = keyof typeof OCR_LANGUAGES;

export const OCR_LANGUAGE_IDS = Object.keys(OCR_LANGUAGES) as OcrLanguage[];
