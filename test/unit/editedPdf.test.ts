import { PDFContext, PDFName } from 'pdf-lib';

import { decodeStyle } from '@/engine/pdf/edit/marks/savedStyle';
import { pruneResources } from '@/engine/pdf/edit/pages/pruneResources';
import { createContentsReader, namesIn } from '@/engine/pdf/structure/contents';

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
      expect(new Set(namesIn(createContentsReader()([stream])))).toEqual(new Set(used.map(([name]) => name)));
    }),
    { numRuns: 40 },
  );
});

test('content that can’t be unpacked is not taken for content that uses nothing', () => {
  expect(createContentsReader()([PDFContext.create().stream('/Photo Do', { Filter: 'FlateDecode' })])).toBeUndefined();
});

test('a damaged page keeps its own pictures, but stops the deletion of a page that it may share one with', () => {
  const context = PDFContext.create();
  const listing = () => context.obj({ XObject: { Photo: context.register(context.stream('pixels')) } });
  const Resources = listing();
  const damaged = context.obj({ Resources, Contents: context.stream('cut short', { Filter: 'FlateDecode' }) });
  pruneResources([damaged], [context.obj({ Resources: listing() })], undefined);
  expect(String(Resources)).toContain('/Photo');
  expect(() => pruneResources([damaged], [context.obj({ Resources })], undefined)).toThrow('can’t be deleted safely');
});
