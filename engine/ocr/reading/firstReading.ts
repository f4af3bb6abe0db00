import { clamp } from 'es-toolkit';

import { partOf, type Gray, type Sampler } from '../gray';
import { fittedToInk, linePicture } from '../lines/linePicture';
import type { LineShape } from '../lines/lineShape';
import { confidenceOf, LINE_HEIGHT, type TextModels, type WordReading } from '../models';

// Tesseract makes up quotes and bars in a wider margin.
const END_PIXELS = 4;
// The step from one character to the next in ordinary type, which both readers learned on.
const USUAL_STEP = 0.32 * LINE_HEIGHT;
const ODD_WIDTH = 1.2;
const WELL_READ = 0.8;

export interface FirstReading {
  shape: LineShape;
  picture: Gray;
  words: WordReading[];
}

async function readInk(picture: Gray, models: TextModels): Promise<WordReading[]> {
  const { data, width, height } = picture;
  let [first, last] = [width, -1];
  for (let at = (width * height) / 4; at < (width * height * 3) / 4; at++) {
    if (data[at] > 160) continue;
    first = Math.min(first, at % width);
    last = Math.max(last, at % width);
  }
  if (last < first) return [];
  const x = Math.max(0, first - END_PIXELS);
  const words = await models.readWords(
    partOf(picture, { x, y: 0, w: Math.min(width, last + 1 + END_PIXELS) - x, h: height }),
  );
  return words.map((word) => ({ ...word, start: word.start + x, end: word.end + x }));
}

/** Has Tesseract read a line. Wide or narrow type, as on receipts, gets a second try in ordinary proportions. */
export async function firstReading(sampler: Sampler, found: LineShape, models: TextModels): Promise<FirstReading> {
  const shape = fittedToInk(sampler, found);
  const read = async (stretch: number): Promise<FirstReading> => {
    const picture = linePicture(sampler, shape, stretch);
    return { shape, picture, words: await readInk(picture, models) };
  };
  const asPrinted = await read(1);
  const { words } = asPrinted;
  const characters = words.map(({ text }) => text).join(' ').length;
  if (characters < 4 || confidenceOf(words) >= WELL_READ) return asPrinted;

  const stretch = (USUAL_STEP * characters) / Math.max(1, words[words.length - 1].end - words[0].start);
  if (stretch < ODD_WIDTH && stretch > 1 / ODD_WIDTH) return asPrinted;
  const reshaped = await read(clamp(stretch, 0.5, 1.6));
  return confidenceOf(reshaped.words) > confidenceOf(words) ? reshaped : asPrinted;
}
