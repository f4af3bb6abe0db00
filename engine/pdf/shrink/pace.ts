import { clamp } from 'es-toolkit';

/** A rewrite may take 200 MB and three times its input. The rest holds the file, the output and the idle workers. */
const ALLOWANCE = { least: 120e6, perInputByte: 1.75, most: 380e6 };
/** The decoded picture, and its first reduction. */
const DECODING_BYTES_PER_PIXEL = 5;
/** The scaled pixels, and the encoder's heap, which holds them three times over. */
const ENCODING_BYTES_PER_PIXEL = 15;
const WORKERS = 4;
// So that each worker finds its next picture waiting.
const QUEUED_PICTURES = 2;

/** One picture to recode. */
export interface Load {
  storedPixels: number;
  scaledPixels: number;
  /** The browser gives its memory back after decoding. PDFium's heap, like the encoder's, never shrinks. */
  browserDecodes: boolean;
}

/** How much of the recoding goes on at once. */
export interface Pace {
  pictures: number;
  /** What the pictures that the browser is decoding may take together. */
  decodingBytes: number;
}

export function bytesToDecode(storedPixels: number): number {
  return storedPixels * DECODING_BYTES_PER_PIXEL;
}

/** Decoding is short and takes the most memory, so the workers take turns at it and encode side by side. */
export function paceFor(inputBytes: number, loads: Load[]): Pace {
  const allowance = Math.min(ALLOWANCE.most, ALLOWANCE.least + ALLOWANCE.perInputByte * inputBytes);
  let [borrowed, kept] = [0, 1];
  for (const { storedPixels, scaledPixels, browserDecodes } of loads) {
    const decoding = bytesToDecode(storedPixels);
    borrowed = Math.max(borrowed, browserDecodes ? decoding : 0);
    kept = Math.max(kept, scaledPixels * ENCODING_BYTES_PER_PIXEL + (browserDecodes ? 0 : decoding));
  }
  const pictures = clamp(Math.floor((allowance - borrowed) / kept), 1, WORKERS + QUEUED_PICTURES);
  return { pictures, decodingBytes: allowance - Math.min(pictures, WORKERS) * kept };
}
