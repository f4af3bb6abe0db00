import { partition, sumBy } from 'es-toolkit';
import pMap from 'p-map';

import type { Sampler } from '../gray';
import { mainAngle, turnBetween, upended, type LineShape } from '../lines/lineShape';
import { confidenceOf, type Reading, type TextModels } from '../models';
import { withBullet } from './bullets';
import { firstReading, type FirstReading } from './firstReading';
import { withLookalikesMended } from './lookalikes';
import { withSecondOpinion } from './secondOpinion';

// Enough to keep the workers of both readers busy, while few lines' pictures are held at once.
const LINES_AT_ONCE = 16;
const SAMPLE_LINES = 4;
const PLAINLY_UPRIGHT = 0.8;
const UPRIGHT_ADVANTAGE = 0.08;
// Fur, leaves and logos read as a few unsure characters, so a short line must be surer than a long one.
const SHORT_LINE = { characters: 3, confidence: 0.7 };
const MIN_CONFIDENCE = 0.45;
// Of the height of a line's picture. The rest is margin.
const TYPE_SHARE = 0.78;

/** Its words start and end at distances along the line from its centre. */
export interface ReadLine {
  shape: LineShape;
  words: Reading[];
}

function isText(words: Reading[]): boolean {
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

  const attempt = (shape: LineShape, upend: boolean): Promise<FirstReading> =>
    firstReading(sampler, upend ? upended(shape) : shape, models);

  async function finish({ shape, picture, words }: FirstReading): Promise<ReadLine> {
    const settled = await withSecondOpinion(picture, words, models);
    const along = (column: number): number => (column / picture.width - 0.5) * shape.length;
    onProgress(++done / shapes.length);
    const placed = settled.map(({ text, start, end, confidence }) => ({
      text: withLookalikesMended(text),
      start: along(start),
      end: along(end),
      confidence,
    }));
    return {
      shape: { ...shape, height: shape.height * TYPE_SHARE },
      words: isText(placed) ? withBullet(sampler, shape, placed) : [],
    };
  }

  /** Lines that run the same way are the same way up, so the longest few decide for all. */
  async function readAlike(alike: LineShape[]): Promise<ReadLine[]> {
    const longestFirst = [...alike].sort((a, b) => b.length / b.height - a.length / a.height);
    const trySample = async (
      upend: boolean,
    ): Promise<{ upend: boolean; attempts: FirstReading[]; confidence: number }> => {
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
  return (await Promise.all([level, upwards].map(readAlike))).flat().filter(({ words }) => words.length > 0);
}
