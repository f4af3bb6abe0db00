import type { RecognizedText } from '@/engine/protocol/ocr';

import type { Sampler } from './gray';
import { blocksOf } from './layout/columns';
import { textOf } from './layout/paragraphs';
import { phrasesByDirection } from './layout/phrases';
import { mendSplitWords } from './layout/splitWords';
import { findLines } from './lines/findLines';
import type { TextModels } from './models';
import { readLines } from './reading/readLines';

const FINDING_SHARE = 0.3;

/** Finds the lines, reads each, and puts them in reading order. */
export async function recognize(
  sampler: Sampler,
  models: TextModels,
  progress: (fraction: number, step: string) => void,
): Promise<RecognizedText> {
  progress(FINDING_SHARE / 3, 'Finding the text');
  const shapes = await findLines(sampler, models);
  if (shapes.length === 0) return { text: '', words: [] };

  const onRead = (fraction: number): void =>
    progress(FINDING_SHARE + (1 - FINDING_SHARE) * fraction, 'Reading the text');
  onRead(0);
  const lines = await readLines(sampler, shapes, models, onRead);
  const blocks = phrasesByDirection(lines, sampler.picture).flatMap(blocksOf);
  const text = await mendSplitWords(blocks.map(textOf).join('\n\n'), models.isWord);
  return { text, words: blocks.flat().flatMap(({ words }) => words) };
}
