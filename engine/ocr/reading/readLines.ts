import { partition, sumBy } from 'es-toolkit';
import pMap from 'p-map';

import type { Gray, Sampler } from '../gray';
import { fittedToInk, linePicture } from '../lines/linePicture';
import { mainAngle, turnBetween, upended, type LineShape } from '../lines/lineShape';
import type { Reading, TextModels, WordReading } from '../models';
import { withSecondOpinion } from './secondOpinion';

// Enough to keep the workers of both readers busy, while few lines' pictures are held at once.
const LINES_AT_ONCE = 16;
const SAMPLE_LINES = 4;
const PLAINLY_UPRIGHT = 0.8;
const UPRIGHT_ADVANTAGE = 0.08;
// Fur, leaves and logos read as a few unsure characters, so a short line must be surer than a long one.
const SHORT_LINE = { characters: 3, confidence: 0.7 };
const MIN_CONFIDENCE = 0.45;

/** Its words start and end at distances along the line from its centre. */
export interface ReadLine {
  shape: LineShape;
  words: Reading[];
}

interface Attempt {
  shape: LineShape;
  picture: Gray;
  words: WordReading[];
}

function confidenceOf(words: Reading[]): number {
  const characters = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, confidence }) => text.length * confidence) / Math.max(1, characters);
}

function isText({ words }: ReadLine): boolean {
  const characters = sumBy(words, ({ text }) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0);
  const needed = characters > SHORT_LINE.characters ? MIN_CONFIDENCE : SHORT_LINE.confidence;
  return characters > 0 && confidenceOf(words) >= needed;
}

/** Reads each line the right way up, and leaves out those that turn out not to be text. */
export async function readLines(
  sampler: Sampler,
  shapes: LineShape[],
  models: TextModels,
  onProgress: (fraction: number) => void,
): Promise<ReadLine[]> {
  let done = 0;

  async function attempt(found: LineShape, upend: boolean): Promise<Attempt> {
    const shape = fittedToInk(sampler, upend ? upended(found) : found);
    const picture = linePicture(sampler, shape);
    return { shape, picture, words: await models.readWords(picture) };
  }

  async function finish({ shape, picture, words }: Attempt): Promise<ReadLine> {
    const settled = await withSecondOpinion(picture, words, models);
    const along = (column: number): number => (column / picture.width - 0.5) * shape.length;
    onProgress(++done / shapes.length);
    return { shape, words: settled.map((word) => ({ ...word, start: along(word.start), end: along(word.end) })) };
  }

  /** Lines that run the same way are the same way up, so the longest few decide for all. */
  async function readAlike(alike: LineShape[]): Promise<ReadLine[]> {
    const longestFirst = [...alike].sort((a, b) => b.length / b.height - a.length / a.height);
    const trySample = async (upend: boolean): Promise<{ upend: boolean; attempts: Attempt[]; confidence: number }> => {
      const attempts = await pMap(longestFirst.slice(0, SAMPLE_LINES), (shape) => attempt(shape, upend));
      return { upend, attempts, confidence: confidenceOf(attempts.flatMap(({ words }) => words)) };
    };
    const asFound = await trySample(false);
    const other = asFound.confidence < PLAINLY_UPRIGHT ? await trySample(true) : asFound;
    const { upend, attempts } = other.confidence > asFound.confidence + UPRIGHT_ADVANTAGE ? other : asFound;
    return pMap(longestFirst, async (shape, index) => finish(attempts[index] ?? (await attempt(shape, upend))), {
      concurrency: LINES_AT_ONCE,
    });
  }

  const angle = mainAngle(shapes);
  const [level, crosswise] = partition(shapes, (shape) => Math.abs(turnBetween(angle, shape.angle)) < Math.PI / 4);
  const upwards = crosswise.map((shape) => (Math.sin(shape.angle - angle) > 0 ? upended(shape) : shape));
  return (await Promise.all([level, upwards].map(readAlike))).flat().filter(isText);
}
