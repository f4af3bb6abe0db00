import { createNamer, nameProblem, outputStem, stemOf } from '@/utils/names';

import { fc } from './property';

test('an output is named after its tool and the local time', () => {
  expect(outputStem('scan', new Date(2027, 0, 8, 9, 5, 3).getTime())).toBe('scan_20270108_090503');
});

test('a collision adds " (n)", whatever the case', () => {
  const name = createNamer(['A.pdf', 'a (1).pdf']);
  expect([name('a', 'pdf'), name('a', 'pdf'), name('a', 'jpeg')]).toEqual(['a (2).pdf', 'a (3).pdf', 'a.jpg']);
});

test('names never repeat', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'A', 'a (1)', 'b')), (stems) => {
      const name = createNamer([]);
      expect(new Set(stems.map((stem) => name(stem, 'pdf').toLowerCase())).size).toBe(stems.length);
    }),
  );
});

test('a typed extension is never doubled', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.array(fc.constantFrom('.jpg', '.JPEG', ' .Jpg')),
      (stem, endings) => {
        expect(stemOf(stem + endings.join(''), 'jpeg')).toBe(stemOf(stem, 'jpeg'));
      },
    ),
  );
});

test.each(['', '  ', 'a/b', '..', 'a\nb', '文'.repeat(80)])('%j is refused as a name', (name) => {
  expect(nameProblem(name)).toEqual(expect.any(String));
});

test.each(['50% #1', 'it’s "mine"', 'a..b', '🙂'])('%j is a name', (name) => {
  expect(nameProblem(name)).toBeUndefined();
});

test.each([
  ['\u202aMy\u00a0lease.pdf\u202c', 'My lease'],
  ['\u200b', ''],
  ['می\u200cخواهم', 'می\u200cخواهم'],
])('the pasted name %j is %j', (typed, stem) => {
  expect(stemOf(typed, 'pdf')).toBe(stem);
});
