import { sumBy } from 'es-toolkit';

import type { Gray } from './gray';

/** A word or a character, between two columns of a line's picture. */
export interface Reading {
  text: string;
  start: number;
  end: number;
  /** From 0 to 1. */
  confidence: number;
}

export interface WordReading extends Reading {
  inDictionary: boolean;
}

/** What recognition asks of the models, which run in workers of their own. */
export interface TextModels {
  /** How likely each pixel is to lie in the core of a line, out of 255. Both sides are multiples of 32. */
  mapText(picture: Gray): Promise<Gray>;
  /** Tesseract: quick, and knows the language's words and accents. */
  readWords(line: Gray): Promise<WordReading[]>;
  /** Whether Tesseract's dictionary of the language holds it. */
  isWord(text: string): Promise<boolean>;
  /** Paddle: slower, without most accents and careless of spaces, but better on worn or unusual type. */
  readCharacters(line: Gray): Promise<Reading[]>;
}

/** Of the pictures that both readers take. */
export const LINE_HEIGHT = 48;

/** The mean over the words' characters. */
export function confidenceOf(words: Reading[]): number {
  const characters = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, confidence }) => text.length * confidence) / Math.max(1, characters);
}
