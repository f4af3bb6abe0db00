import { deburr, meanBy, minBy } from 'es-toolkit';

import type { Reading, WordReading } from '../models';
import { splitWhere } from '../splitWhere';
import { align } from './align';

// What Tesseract's languages have and Paddle's alphabet lacks, apart from letters with accents.
const BEYOND_PADDLE = /[€£«»ßœæłđı¿¡ºª©]/i;

/** One of Paddle's characters, with Tesseract's in the same place. */
interface Rival extends Reading {
  startsWord: boolean;
  against?: string;
}

function plain(character: string): string {
  return deburr(character).replace(/[‘’]/, "'").replace(/[“”]/, '"').toLowerCase();
}

function agrees({ text, against }: Rival): boolean {
  return against !== undefined && plain(against) === plain(text);
}

/** Paddle's characters as words, with the accents that Tesseract saw on them. */
function asWords(rivals: Rival[]): WordReading[] {
  const spelled = (rival: Rival): string =>
    agrees(rival) && deburr(rival.text) === rival.text ? rival.against! : rival.text;
  return splitWhere(rivals, (_, { startsWord }) => startsWord).map((characters) => ({
    text: characters.map(spelled).join(''),
    start: characters[0].start - 6,
    end: characters[characters.length - 1].end + 6,
    confidence: meanBy(characters, ({ confidence }) => confidence),
    inDictionary: false,
  }));
}

function better(word: WordReading, rivals: Rival[]): WordReading[] {
  const other = asWords(rivals);
  const disputed = rivals.filter((rival) => !agrees(rival));
  const sureness = Math.min(
    meanBy(rivals, (r) => r.confidence),
    ...disputed.map(({ confidence }) => confidence),
  );
  if (BEYOND_PADDLE.test(word.text) && word.confidence > 0.5) return [word];
  if (rivals.length === 0) return word.confidence < 0.5 ? [] : [word];
  return sureness > word.confidence + (word.inDictionary ? 0.2 : 0) ? other : [word];
}

/** Settles word by word between Tesseract's reading of a stretch of a line and Paddle's. */
export function mergeReadings(words: WordReading[], characters: Reading[]): WordReading[] {
  const rivals = characters
    .map((character, index): Rival => ({ ...character, startsWord: characters[index - 1]?.text === ' ' }))
    .filter(({ text }) => text !== ' ');
  if (words.length === 0) return asWords(rivals);

  const letters = words.flatMap((word) => Array.from(word.text, (text) => ({ text, word })));
  const rivalsOf = new Map(words.map((word): [WordReading, Rival[]] => [word, []]));
  for (const [letter, rival] of align(letters, rivals, (a, b) => plain(a.text) === plain(b.text))) {
    if (!rival) continue;
    const word = letter?.word ?? minBy(words, ({ start, end }) => Math.max(start - rival.end, rival.start - end))!;
    rivalsOf.get(word)!.push({ ...rival, against: letter?.text });
  }
  return words.flatMap((word) => better(word, rivalsOf.get(word)!));
}
