import { sumBy } from 'es-toolkit';

import { partOf, type Gray } from '../gray';
import { LINE_HEIGHT, type Reading, type TextModels, type WordReading } from '../models';
import { splitWhere } from '../splitWhere';
import { rivalsOf } from './rivals';
import { settle } from './settle';

const SURE_OF_KNOWN_WORD = 0.8;
const SURE_OF_OTHER_WORD = 0.92;
// Paddle also sees this much on either side, since it needs some context and Tesseract's word boxes are rough.
const CONTEXT = LINE_HEIGHT;
// Tesseract's Spanish, Polish and Turkish have no @, and put a letter in its place.
const ADDRESS = /^[^@]+\w\.[a-z]{2,}\W?$/;

function isDoubtful({ text, confidence, inDictionary }: WordReading): boolean {
  const known = inDictionary && /^\p{L}{2}/u.test(text);
  return confidence < (known ? SURE_OF_KNOWN_WORD : SURE_OF_OTHER_WORD) || ADDRESS.test(text);
}

/** Has Paddle read the parts of a line that Tesseract is unsure of. It is too slow to read everything. */
export async function withSecondOpinion(line: Gray, words: WordReading[], models: TextModels): Promise<Reading[]> {
  const doubts = splitWhere(words.filter(isDoubtful), (before, word) => word.start - before.end > 2 * CONTEXT);
  const parts = doubts.map((close) => ({
    start: Math.max(0, close[0].start - CONTEXT),
    end: Math.min(line.width, close[close.length - 1].end + CONTEXT),
  }));
  const whole = words.length === 0 || sumBy(parts, ({ start, end }) => end - start) > 0.75 * line.width;

  const characters = await Promise.all(
    (whole ? [{ start: 0, end: line.width }] : parts).map(async ({ start, end }) => {
      const read = await models.readCharacters(partOf(line, { x: start, y: 0, w: end - start, h: line.height }));
      return read.map((character) => ({ ...character, start: character.start + start, end: character.end + start }));
    }),
  );
  const settled = rivalsOf(words, characters.flat()).map((contest) =>
    contest.words.length === 0 || contest.words.some(isDoubtful) ? settle(contest, models) : contest.words,
  );
  return (await Promise.all(settled)).flat();
}
