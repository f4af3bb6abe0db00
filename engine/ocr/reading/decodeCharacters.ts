import { maxBy, sumBy } from 'es-toolkit';

import type { Reading } from '../models';

// Paddle passes over spaces and decimal points too readily.
const BLANK_WEIGHT = 0.4;

/** A character, and the places among Paddle's scores that stand for it. The empty one means "nothing new here". */
export interface CharacterClass {
  text: string;
  indexes: number[];
}

/** Paddle's alphabet is mostly Chinese. This keeps what Latin text uses, and counts full-width forms as plain ones. */
export function latinClasses(alphabet: string): CharacterClass[] {
  const indexesByText = new Map<string, number[]>();
  ['', ...alphabet.replace(/\n$/, '').split('\n'), ' '].forEach((character, index) => {
    const text = character.normalize('NFKC');
    if (/^[ -ÿ‘’“”•—]?$/.test(text)) indexesByText.set(text, [...(indexesByText.get(text) ?? []), index]);
  });
  return [...indexesByText].map(([text, indexes]) => ({ text, indexes }));
}

/** Takes the likeliest class at each step along the line, and counts a run of one class once. */
export function decodeCharacters(
  scores: Float32Array,
  steps: number,
  width: number,
  classes: CharacterClass[],
): Reading[] {
  const runs: Reading[] = [];
  for (let step = 0; step < steps; step++) {
    const offset = (step * scores.length) / steps;
    const scoreOf = ({ indexes }: CharacterClass): number => sumBy(indexes, (index) => scores[offset + index]);
    const best = maxBy(classes, (each) => scoreOf(each) * (each.text ? 1 : BLANK_WEIGHT))!;
    const end = ((step + 1) * width) / steps;
    const last = runs[runs.length - 1];
    if (last?.text === best.text) Object.assign(last, { end, confidence: Math.max(last.confidence, scoreOf(best)) });
    else runs.push({ text: best.text, start: (step * width) / steps, end, confidence: scoreOf(best) });
  }
  return runs.filter(({ text }) => text);
}
