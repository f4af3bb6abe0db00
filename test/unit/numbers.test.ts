import { ceilingBytes, floorBytes, formatBytes, savingPercent } from '@/utils/sizes';
import { readTypedNumber } from '@/utils/typedNumber';

import { fc } from './property';

test.each([
  [' 200 kb ', 'KB', 200],
  ['1,5', 'KB', 1.5],
  [',5', 'KB', 0.5],
  ['0', 'KB', 0],
  ['200.', 'KB', 200],
  ['0,500', 'KB', 0.5],
  ['1,600', 'KB', 1600],
  ['1.600', 'px', 1600],
  ['1\u00a0600 pixels', 'px', 1600],
  ['1 000', 'mm', 1000],
  ['２００', 'KB', 200],
  ['\u200f٢٠٠\u200e', 'KB', 200],
  ['١٫٥٠٠', 'KB', 1.5],
  ['2 MB', 'KB', 2000],
  ['1,5 Mo', 'KB', 1500],
  ['1,500 KB', 'MB', 1.5],
  ['3,5 cm', 'mm', 35],
  ['2"', 'mm', 50.8],
])('%j in a field of %s reads as %p', (typed, unit, value) => {
  expect(readTypedNumber(typed, unit)).toEqual({ value });
});

test.each([
  ['', 'KB', 'Enter a number'],
  ['-3', 'KB', 'Enter a number in KB, without “-”'],
  ['1 GB', 'KB', 'Enter a number in KB, without “GB”'],
  ['35 mm', 'px', 'Enter a number in px, without “mm”'],
  ['20 50', 'KB', 'Enter just one number'],
  ['20–50', 'KB', 'Enter just one number'],
  ['600x600', 'px', 'Enter just one number'],
  ['1,2,3', 'KB', 'Enter just one number'],
  ['1.250', 'MB', 'That could mean 1250 or 1.25'],
  ['1,250 MB', 'KB', 'That could mean 1250 or 1.25'],
])('%j in a field of %s is refused with %j', (typed, unit, problem) => {
  expect(readTypedNumber(typed, unit)).toEqual({ value: null, problem });
});

test('a number reads back from the way that any country writes it', () => {
  const locale = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'en-IN', 'ar-EG', 'fa', 'mr', 'bn', 'my', 'th-u-nu-thai');
  fc.assert(
    fc.property(fc.nat(1e9), locale, (hundredths, tag) => {
      expect(readTypedNumber((hundredths / 100).toLocaleString(tag), 'KB')).toEqual({ value: hundredths / 100 });
    }),
  );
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
