import { layOut } from '@/engine/pdf/edit/text/layOut';
import { lettersOf, wrapLines } from '@/engine/pdf/edit/text/wrapLines';

import { fc } from './property';

const oneEach = (text) => lettersOf(text).length;
const texts = fc.string({
  unit: fc.constantFrom('a', 'Ł', 'word', ' ', '-', ',', '合', '👍🏽', 'कि'),
  maxLength: 60,
  size: 'max',
});
const block = (changes) => ({
  fontSize: 10,
  padding: 2,
  align: 'start',
  flow: 'wrap',
  width: 104,
  height: 9000,
  ...changes,
});

test.each([
  ['pay the rent', 7, ['pay the', 'rent']],
  ['twenty-one', 8, ['twenty-', 'one']],
  ['owes -1,500.50', 10, ['owes', '-1,500.50']],
  ['abcdefg', 3, ['abc', 'def', 'g']],
  ['今天天气，很好', 4, ['今天', '天气，', '很好']],
])('%s wraps at %d', (text, width, lines) => {
  expect(wrapLines(text, width, oneEach)).toEqual(lines);
});

test('wrapping loses no letter, splits none, and overfills no line', () => {
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 30 }), (text, width) => {
      const lines = wrapLines(text, width, oneEach);
      const printed = (letters) => letters.filter((letter) => letter !== ' ');
      expect(printed(lines.flatMap(lettersOf))).toEqual(printed(lettersOf(text)));
      expect(Math.max(...lines.map(oneEach))).toBeLessThanOrEqual(width);
    }),
  );
});

test('a box that was drawn tight around its text, and then rounded, wraps as before', () => {
  fc.assert(
    fc.property(texts, (text) => {
      const loose = layOut(block({ text }), oneEach);
      const tight = layOut(block({ text, width: loose.width - 0.001, height: loose.height - 0.001 }), oneEach);
      expect(tight).toEqual(loose);
    }),
  );
});

test('text shrinks until all of it fits', () => {
  const { fontSize, width } = layOut(block({ text: 'a name that is far too long', flow: 'line', height: 20 }), oneEach);
  expect(width).toBeLessThanOrEqual(104);
  expect(fontSize).toBeGreaterThan(3.5);
});

test('a right-to-left paragraph starts at the right', () => {
  expect(layOut(block({ text: 'ab\n1 عقد' }), oneEach).runs).toMatchObject([
    { x: 2, rightToLeft: false },
    { x: 52, rightToLeft: true },
  ]);
});

test('a combed field centres each character in its cell', () => {
  const { runs } = layOut(block({ text: '123', flow: { cells: 5 }, width: 100, height: 20 }), oneEach);
  expect(runs.map(({ x }) => x)).toEqual([5, 25, 45]);
});
