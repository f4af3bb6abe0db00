import { blocksOf } from '@/engine/ocr/layout/columns';
import { textOf } from '@/engine/ocr/layout/paragraphs';
import { phrasesByDirection } from '@/engine/ocr/layout/phrases';
import { mendSplitWords } from '@/engine/ocr/layout/splitWords';
import { rotated } from '@/engine/ocr/lines/lineShape';

import { fc } from './property';

const PICTURE = { width: 1000, height: 500 };

/** Sets rows in type 10 wide and 20 high. Two spaces or more part one detected line from the next. */
function typeset(rows: string[], angle = 0) {
  return rows.flatMap((row, index) =>
    [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: line, index: column }) => {
      const length = 10 * line.length;
      const centre = rotated({ x: 10 * column + length / 2, y: 24 * index + 10 }, angle);
      const words = [...line.matchAll(/\S+/g)].map(({ 0: text, index: at }) => {
        const start = 10 * at - length / 2;
        return { text, start, end: start + 10 * text.length, confidence: 1 };
      });
      return { shape: { centre, angle, length, height: 20, sag: 0 }, words };
    }),
  );
}

function read(rows: string[], angle?: number) {
  return phrasesByDirection(typeset(rows, angle), PICTURE).flatMap(blocksOf).map(textOf).join('\n\n');
}

test('columns are read in turn, under their heading and around a caption, at any angle', () => {
  const page = [
    '                 A walk through the old town',
    '',
    'The river runs past the mill      A market fills the square on',
    'and under the stone bridge,       most days, with its bread',
    'where children all                      and its cheeses from',
    'like to fish on the     Figure one      the farms that lie in',
    'long and warm summer days of      the hills to the north of',
    'their school holidays.            the old town walls.',
    '',
    '',
    'Page 4',
  ];
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), (degrees) => {
      expect(read(page, (degrees * Math.PI) / 180).split('\n\n')).toEqual([
        'A walk through the old town',
        expect.stringMatching(/^The river .* children all like to fish .* holidays\.$/),
        expect.stringMatching(/^A market .* cheeses from the farms .* walls\.$/),
        'Figure one',
        'Page 4',
      ]);
    }),
    { numRuns: 30 },
  );
});

test.each([
  [
    'a receipt',
    ['Large flat white coffee      3.80', 'toast with plum jam          4.25', 'Total to pay                 8.05'],
  ],
  [
    'a form',
    [
      'Name of the firm      Example Trading Ltd',
      'Place of business     Old Mill Road',
      'Kind of goods sold    Bread and cheese',
    ],
  ],
  ['an address', ['Example Trading Company', 'Unit 4 Old Mill Road', 'Northern Industrial Park']],
  [
    'a numbered list',
    ['1. a copy of the signed agreement', '2. two recent passport photos', 'a) one of them signed on the back'],
  ],
])('%s keeps one row a line', (_, rows) => {
  expect(read(rows)).toBe(rows.join('\n').replace(/ +/g, ' '));
});

const isWord = async (word) => ['resign', 'sign', 'ignorant', 'email'].includes(word);

test.each([
  ['igno-', 'rant people', 'ignorant people'],
  ['well-', 'known people', 'well-known people'],
  ['e-', 'mail after e-mail', 'e-mail after e-mail'],
])('"%s" at the margin, then "%s", reads "%s"', async (end, start, joined) => {
  const text = read([`They wrote at length about ${end}`, `${start} and other such matters`]);
  expect(await mendSplitWords(text, isWord)).toBe(`They wrote at length about ${joined} and other such matters`);
});

test('an indent starts a paragraph, and a word split at the margin keeps a hyphen that may matter', async () => {
  const rows = [
    'Both parties agree that they will re-',
    'sign the deed in the coming month.',
    '   Nothing else in it is changed by',
    'this letter.',
  ];
  expect((await mendSplitWords(read(rows), isWord)).split('\n')).toEqual([
    'Both parties agree that they will re-sign the deed in the coming month.',
    'Nothing else in it is changed by this letter.',
  ]);
});

test('every word comes out once, whatever the layout', () => {
  const row = fc.array(fc.constantFrom('the ', 'river ', 'Bridge ', '4.25 ', '   ', '         '), { maxLength: 14 });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 12 }), (parts) => {
      const rows = parts.map((each) => each.join(''));
      const wordsOf = (text: string) => (text.match(/\S+/g) ?? []).sort();
      expect(wordsOf(read(rows))).toEqual(wordsOf(rows.join(' ')));
    }),
    { numRuns: 60 },
  );
});

test('a word’s corners start at its own top left', () => {
  const [[{ words }]] = phrasesByDirection(typeset(['Net total']), PICTURE);
  expect(words[1].corners).toEqual([
    { x: 0.04, y: 0 },
    { x: 0.09, y: 0 },
    { x: 0.09, y: 0.04 },
    { x: 0.04, y: 0.04 },
  ]);
});
