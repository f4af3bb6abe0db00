/** Of one script. */
export const MAX_WORKERS = 4;

/** As many as fit in memory beside a photo: each of Paddle's holds about 100 MB, and each of Tesseract's about 40. */
export const OCR_WORKERS = { paddle: 2, tesseract: 3 };
