import { clamp } from 'es-toolkit';

import { MAX_WORKERS } from '@/constants/workers';

/** A rewrite may take 200 MB and three times its input, of which the idle workers and the file take their part. */
const ALLOWANCE = { least: 130e6, perInputByte: 2, most: 380e6 };
const ENCODER_BYTES = 3e6;
// So that each worker finds its next picture waiting.
const QUEUED_PICTURES = 2;

/** The memory that decoding one picture takes. */
export interface Load {
  /** Given back before the encoding starts. */
  borrowedBytes: number;
  /** Held to the end. What PDFium takes is held for good, since its heap never shrinks. */
  keptBytes: number;
}

/** How much of the recoding goes on at once. */
export interface Pace {
  pictures: number;
  /** What they may take together. */
  allowance: number;
  /** The part of that which is there to be borrowed. */
  decodingBytes: number;
}

/** Decoding is short and takes the most memory, so the workers take turns at it and encode side by side. */
export function paceFor(bytes: { input: number; output: number }, loads: Load[]): Pace {
  // A size search holds its best output beside the one that it is making.
  const spare = ALLOWANCE.perInputByte * bytes.input - 2 * bytes.output;
  const allowance = Math.min(ALLOWANCE.most, ALLOWANCE.least + spare);
  const most = (key: keyof Load): number => loads.reduce((found, load) => Math.max(found, load[key]), 0);
  const kept = ENCODER_BYTES + most('keptBytes');
  const pictures = clamp(Math.floor((allowance - most('borrowedBytes')) / kept), 1, MAX_WORKERS + QUEUED_PICTURES);
  return { pictures, allowance, decodingBytes: allowance - Math.min(pictures, MAX_WORKERS) * kept };
}
