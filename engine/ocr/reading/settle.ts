import { confidenceOf, LINE_HEIGHT, type Reading, type TextModels } from '../models';
import { splitWhere } from '../splitWhere';
import { plain, type Contest, type Rival } from './rivals';

// What Tesseract's languages have and Paddle's alphabet lacks, apart from letters with accents.
const BEYOND_PADDLE = /[€£«»ßœ¿¡ºª]/i;
// A digit or a capital amid a word is more often a misreading than a code.
const ODD_MIXTURE = /\p{Ll}\p{Lu}|\p{L}\d\p{L}|\d\p{L}\d|^\d['’]?\p{L}{3}|\p{L}{4}\d$/u;
const ACCENTED = /[^\P{L}A-Za-z]/u;
const DECIMAL_MARK = /\d[.,:](?=\d)/;

// On the scale of confidence, from 0 to 1.
const KNOWN_WORD_BONUS = 0.6;
const LOSS_PENALTY = 0.3;
const ODDNESS_PENALTY = 0.25;
const PADDLE_BONUS = 0.05;

type Dictionary = Pick<TextModels, 'isWord'>;

function agrees({ text, against }: Rival): boolean {
  return against !== undefined && plain(against) === plain(text);
}

/** Paddle's character, with the accent or the curl that Tesseract saw on it. */
function spelled(rival: Rival): string {
  const { text, against = '', confidence } = rival;
  if (BEYOND_PADDLE.test(against) && !(/\d/.test(text) && confidence > 0.9)) return against;
  return agrees(rival) && against > '~' ? against : text;
}

function asWords(rivals: Rival[]): Reading[] {
  return splitWhere(rivals, (_, { startsWord }) => startsWord).map((characters) => ({
    text: characters.map(spelled).join(''),
    // Paddle marks only the middle of a character.
    start: characters[0].start - LINE_HEIGHT / 8,
    end: characters[characters.length - 1].end + LINE_HEIGHT / 8,
    confidence: confidenceOf(characters),
  }));
}

async function plausibility(text: string, dictionary: Dictionary): Promise<number> {
  const stems = text.match(/[\p{L}\d]+/gu) ?? [];
  const known = await Promise.all(stems.map((stem) => /^\p{L}{3,}$/u.test(stem) && dictionary.isWord(stem)));
  const knownLetters = stems.filter((_, index) => known[index]).join('').length;
  // A short string is often a word by chance.
  const knownShare = knownLetters / Math.max(5, stems.join('').length);
  return KNOWN_WORD_BONUS * knownShare - (ODD_MIXTURE.test(text) ? ODDNESS_PENALTY : 0);
}

/** Paddle's confidence where it departs from Tesseract, less what it is known to get wrong while sure of itself. */
function trustIn(rivals: Rival[], own: string, other: string): number {
  const disputed = rivals.filter((rival) => !agrees(rival) && /\w/.test(rival.text));
  const confidence = Math.min(confidenceOf(rivals), ...disputed.map((rival) => rival.confidence));
  const lost = (pattern: RegExp): number => Math.max(0, own.split(pattern).length - other.split(pattern).length);
  const losses = lost(ACCENTED) + lost(DECIMAL_MARK) + Math.max(0, lost(/[\p{L}\d]/u) - 1);
  return confidence - LOSS_PENALTY * losses;
}

/** Picks between the two readings of a place, by each reader's confidence and by the language's dictionary. */
export async function settle({ words, rivals }: Contest, dictionary: Dictionary): Promise<Reading[]> {
  const others = asWords(rivals);
  if (words.length === 0) return others;
  if (rivals.length === 0) {
    // An unsure mark that only Tesseract sees is a speck.
    return words.filter(({ text, confidence }) => confidence > 0.6 || text.length > 2 || BEYOND_PADDLE.test(text));
  }

  const [ownText, otherText] = [words, others].map((side) => side.map(({ text }) => text).join(' '));
  const ownConfidence = Math.min(...words.map(({ confidence }) => confidence));
  const rivalConfidence = trustIn(rivals, ownText, otherText);
  const [own, other] = await Promise.all([plausibility(ownText, dictionary), plausibility(otherText, dictionary)]);
  if (rivalConfidence + other + PADDLE_BONUS > ownConfidence + own) return others;

  const confirmed = (confidenceOf(rivals) * rivals.filter(agrees).length) / Math.max(rivals.length, ownText.length);
  return words.map((word) => ({ ...word, confidence: Math.max(word.confidence, confirmed) }));
}
