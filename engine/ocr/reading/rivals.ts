import { deburr, medianBy, minBy } from 'es-toolkit';

import { LINE_HEIGHT, type Reading, type WordReading } from '../models';
import { splitWhere } from '../splitWhere';
import { align } from './align';

// In steps from one character to the next. With a space between them, they stand further apart than this.
const UNSPACED = 1.25;

/** One of Paddle's characters, with Tesseract's in the same place. */
export interface Rival extends Reading {
  startsWord: boolean;
  against?: string;
}

/** What each reader makes of one place: mostly one word, or several where Paddle sees no gap between them. */
export interface Contest {
  words: WordReading[];
  rivals: Rival[];
}

interface Place {
  word: WordReading;
  rivals: Rival[];
}

/** Without what Paddle can't be trusted on: accents, case and the curl of quotes. */
export function plain(text: string): string {
  return deburr(text.normalize('NFD')).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').toLowerCase();
}

/** Whether Paddle, having read both words whole, saw them as one. Tesseract splits words in fixed-width type. */
function runOn(before: Place, next: Place, step: number): boolean {
  if ([before, next].some(({ word, rivals }) => rivals.length < word.text.length)) return false;
  const [last, first] = [before.rivals[before.rivals.length - 1], next.rivals[0]];
  return (
    !first.startsWord &&
    /^(\d\d|\p{L}\p{L})$/u.test(last.text + first.text) &&
    first.start - last.start <= UNSPACED * step
  );
}

export function rivalsOf(words: WordReading[], characters: Reading[]): Contest[] {
  const rivals = characters
    .map((character, index): Rival => ({ ...character, startsWord: characters[index - 1]?.text === ' ' }))
    .filter(({ text }) => text !== ' ');
  if (words.length === 0) return [{ words, rivals }];

  const places = words.map((word): Place => ({ word, rivals: [] }));
  const letters = places.flatMap((place) => {
    const { text, start, end } = place.word;
    return Array.from(text, (letter, index) => ({
      place,
      text: letter,
      plain: plain(letter),
      x: start + ((end - start) * (index + 0.5)) / text.length,
    }));
  });
  const placed = rivals.map((rival) => ({ rival, plain: plain(rival.text), x: (rival.start + rival.end) / 2 }));
  // Distance counts too, so that a letter pairs with the same letter nearby and not with one in another word.
  const pairs = align(
    letters,
    placed,
    (a, b) => (a.plain === b.plain ? 0 : 1.3) + Math.abs(a.x - b.x) / LINE_HEIGHT / 2,
  );
  for (const [letter, other] of pairs) {
    if (!other) continue;
    const place = letter?.place ?? minBy(places, ({ word }) => Math.max(word.start - other.x, other.x - word.end))!;
    place.rivals.push({ ...other.rival, against: letter?.text });
  }

  const step = medianBy([...placed.slice(1).entries()], ([index, { x }]) => x - placed[index].x);
  return splitWhere(places, (before, next) => !runOn(before, next, step)).map((run) => ({
    words: run.map(({ word }) => word),
    rivals: run.flatMap((place) => place.rivals),
  }));
}
