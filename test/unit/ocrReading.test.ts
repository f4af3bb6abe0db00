import { blankGray } from '@/engine/ocr/gray';
import { align } from '@/engine/ocr/reading/align';
import { decodeCharacters, latinClasses } from '@/engine/ocr/reading/decodeCharacters';
import { withLookalikesMended } from '@/engine/ocr/reading/lookalikes';
import { withSecondOpinion } from '@/engine/ocr/reading/secondOpinion';

import { fc } from './property';

function placed(line: string, pattern: RegExp, confidence: number) {
  return [...line.matchAll(pattern)].map(({ 0: text, index }) => ({
    text,
    confidence,
    start: 16 * index,
    end: 16 * (index + text.length),
  }));
}

test.each([
  ['a sure reading stands', 'Total 7.53', 0.95, 'Tota1 1.53', 0.99, 'Total 7.53'],
  ['the surer digits win', '1.53', 0.4, '7.53', 0.99, '7.53'],
  ['a known word beats a surer non-word', 'Amount', 0.5, 'Aaount', 0.9, 'Amount'],
  ['accents carry over', 'franné', 0.5, 'frappe', 0.9, 'frappé'],
  ['spaces carry over', 'Tctal due', 0.4, 'Total due', 0.9, 'Total due'],
  ['a false space goes', 'Amo unt', 0.5, 'Amount', 0.9, 'Amount'],
  ['a decimal point is kept', '80.91', 0.8, '8091', 0.99, '80.91'],
  ['a currency sign is kept', '€12', 0.5, 'E12', 0.9, '€12'],
  ['words that were half seen are kept', 'shown in this', 0.4, '    n in t', 0.97, 'shown in this'],
])('%s', async (_, first, firstConfidence, second, secondConfidence, expected) => {
  const models = {
    readCharacters: async () => placed(second, /\S/g, secondConfidence),
    isWord: async (text: string) => ['Amount', 'shown', 'this'].includes(text),
  };
  const line = blankGray({ width: 16 * first.length, height: 48 });
  const words = await withSecondOpinion(line, placed(first, /\S+/g, firstConfidence), models);
  expect(words.map(({ text }) => text).join(' ')).toBe(expected);
});

test('an alignment holds both sequences whole and in order', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (a, b) => {
      const pairs = align([...a], [...b], (x, y) => Number(x !== y));
      expect([0, 1].map((side) => pairs.map((pair) => pair[side]).join(''))).toEqual([a, b]);
    }),
  );
});

test('Paddle’s scores decode to Latin text, with doubled letters', () => {
  const classes = latinClasses('l\n中\n：\n');
  const steps = [1, 1, 0, 1, 2, 3, 4];
  const scores = Float32Array.from(
    steps.flatMap((best) => [0, 1, 2, 3, 4].map((index) => (index === best ? 0.9 : index ? 0 : 0.1))),
  );
  expect(decodeCharacters(scores, steps.length, 56, classes).map(({ text }) => text)).toEqual([...'ll: ']);
});

test('lookalikes are mended in words, and never in codes', () => {
  expect(["1'unanimité", "I'eau", '0ctober'].map(withLookalikesMended)).toEqual(["l'unanimité", "l'eau", 'October']);
  const sound = ["I'll", "I'm", "1'000", '0x1f', '0.50', '0ABCDEF'];
  expect(sound.map(withLookalikesMended)).toEqual(sound);
});
