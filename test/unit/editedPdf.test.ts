import { PDFContext, PDFName } from 'pdf-lib';

import { decodeStyle } from '@/engine/pdf/edit/marks/savedStyle';
import { namesInContent } from '@/engine/pdf/edit/pages/namesInContent';

import { fc } from './property';

test('a mark that was saved in format 1 is still known, and another program’s is left alone', () => {
  const saved = '{"format":1,"type":"ink","color":"#1D4ED8","fontSize":null,"lineWidth":2,"rotation":90}';
  expect(decodeStyle(saved)).toEqual({ type: 'ink', color: '#1D4ED8', fontSize: null, lineWidth: 2, rotation: 90 });
  expect(['', '{}', saved.replace('#1D4ED8', 'url(x)')].map(decodeStyle)).toEqual([undefined, undefined, undefined]);
});

test('every name in a content stream is found, whatever ends it and wherever it lies', () => {
  const names = fc.string({ unit: 'grapheme-ascii', minLength: 1 }).map((name) => PDFName.of(name));
  const uses = fc.array(fc.tuple(names, fc.constantFrom('', ' Do ', '\r', '<<>>', '[1]', '(text)', '%\n')));
  fc.assert(
    fc.property(fc.constantFrom(0, 65_530), uses, (indent, used) => {
      const stream = PDFContext.create().flateStream(' '.repeat(indent) + used.flat().join(''));
      expect(new Set(namesInContent(stream))).toEqual(new Set(used.map(([name]) => name)));
    }),
    { numRuns: 40 },
  );
});

test('content that can’t be unpacked is not taken for content that uses nothing', () => {
  expect(namesInContent(PDFContext.create().stream('/Photo Do', { Filter: 'FlateDecode' }))).toBeUndefined();
});
