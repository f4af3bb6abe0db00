import { ceilingBytes, floorBytes, formatBytes, savingPercent } from '@/utils/sizes';
import { parseTypedNumber } from '@/utils/typedNumber';

test.each([
  ['200', 200],
  [' 200 kb ', 200],
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['0,500', 0.5],
  ['1,600', 1600],
  ['1.600', 1600],
  ['1\u202f600', 1600],
  ['２００', 200],
  ['२००', 200],
  ['٢٠٫٥', 20.5],
  ['', null],
  ['-3', null],
  ['1e3', null],
  ['2 MB', null],
  ['1,2,3', null],
])('%j reads as %p', (typed, value) => {
  expect(parseTypedNumber(typed, { unit: 'KB' })).toBe(value);
});

test('"1.250" is not guessed where fractions are usual', () => {
  expect(parseTypedNumber('1.250', { fractional: true })).toBeNull();
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [20_480, '20.5 KB'],
  [199_600, '199 KB'],
  [200_000, '200 KB'],
  [200_400, '201 KB'],
  [999_900, '999 KB'],
  [1_000_001, '1.01 MB'],
  [1_999_000, '1.99 MB'],
  [1_234_567, '1.23 MB'],
])('%d bytes show as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test('a KB range satisfies both meanings of KB', () => {
  expect([floorBytes(20), ceilingBytes(50)]).toEqual([20_480, 50_000]);
});

test('the saving is rounded and never negative', () => {
  expect([savingPercent(1000, 334), savingPercent(1000, 2000), savingPercent(0, 5)]).toEqual([67, 0, 0]);
});
