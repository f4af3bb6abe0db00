import { attempt } from 'es-toolkit';
import { PDFContext, PDFHexString, PDFName, PDFRawStream, PDFRef } from 'pdf-lib';

import { byteString, byteText } from '@/engine/pdf/structure/trees';
import { dictsAt, textOf, valueAt } from '@/engine/pdf/rewrite/entries';
import { readPdf } from '@/engine/pdf/rewrite/read/readPdf';
import { Scanner } from '@/engine/pdf/rewrite/read/Scanner';

import { numberedPdf } from '../fixtures/basics';
import { onePage, rawPdf, rawStream, shownText } from '../fixtures/rawPdf';
import { richPdf } from '../fixtures/richPdf';
import { fc } from './property';

const context = PDFContext.create();
const parsed = (text) => new Scanner(Buffer.from(text, 'latin1'), 0, { context, refer: PDFRef.of }).value();

function pagesOf(bytes) {
  const own = PDFContext.create();
  return readPdf(bytes, own).pages.map((page) => own.lookup(page));
}

const contentOf = (page) => Buffer.from(valueAt(page, 'Contents').contents).toString();

const anyBytes = fc.uint8Array({ maxLength: 12 }).map((bytes) => Buffer.from(bytes));
const { value: anyObject } = fc.letrec((tie) => ({
  name: anyBytes.map((bytes) => PDFName.of(bytes.toString('latin1'))),
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(fc.integer(), fc.boolean(), fc.constant(null)).map((plain) => context.obj(plain)),
    fc.integer().map((whole) => context.obj(whole / 1000)),
    fc.tuple(fc.nat(), fc.nat(9)).map((numbers) => PDFRef.of(...numbers)),
    tie('name'),
    anyBytes.map((bytes) => byteString(bytes.toString('latin1'))),
    anyBytes.map((bytes) => PDFHexString.of(bytes.toString('hex'))),
    fc.array(tie('value'), { maxLength: 5 }).map((items) => context.obj(items)),
    fc.dictionary(fc.string(), tie('value'), { maxKeys: 4 }).map((entries) => context.obj(entries)),
  ),
}));

test('any object that pdf-lib writes reads back the same', () => {
  fc.assert(fc.property(anyObject, (object) => void expect(String(parsed(String(object)))).toBe(String(object))));
});

test('any bytes survive as a string', () => {
  const anyText = anyBytes.map((bytes) => `${bytes.toString('latin1')}\\)\r(`);
  fc.assert(fc.property(anyText, (text) => byteText(parsed(String(byteString(text)))) === text));
});

test('a name keeps its bytes, in whichever case they are escaped', () => {
  expect(String(parsed('[/Caf#c3#A9 %note\n/A#20b]'))).toBe('[ /Caf#C3#A9 /A#20b ]');
});

test('an update replaces objects, and what it freed stays gone', () => {
  const previous = rawPdf({
    ...onePage('Old'),
    3: '<</Type/Page/Contents 4 0 R/Annots[6 0 R 7 0 R]>>',
    6: '<</Contents(deleted)>>',
    7: '<</Contents(kept)>>',
  });
  const [page] = pagesOf(rawPdf({ 4: rawStream(shownText('New')), 6: null }, { previous }));
  expect(contentOf(page)).toContain('(New)');
  expect(dictsAt(page, 'Annots').map((note) => textOf(valueAt(note, 'Contents')))).toEqual(['kept']);
});

test('a stream is as long as an indirect length says, whatever it holds', () => {
  const [page] = pagesOf(rawPdf({ ...onePage(''), 4: '<</Length 6 0 R>>stream\r\nendstream x\nendstream', 6: '11' }));
  expect(valueAt(page, 'Contents')).toBeInstanceOf(PDFRawStream);
  expect(contentOf(page)).toBe('endstream x');
});

test('a page without a type, listed twice, is two pages with what they inherit', () => {
  const pages = pagesOf(
    rawPdf({ ...onePage('A'), 2: '<</Kids[3 0 R 3 0 R]/Rotate 90/MediaBox[0 0 9 9]>>', 3: '<</Contents 4 0 R>>' }),
  );
  expect(new Set(pages).size).toBe(2);
  expect(pages.map((page) => `${page.Rotate()} ${page.MediaBox()}`)).toEqual(Array(2).fill('90 [ 0 0 9 9 ]'));
});

test('a page tree may loop or end nowhere, but not lose a page', () => {
  const withCount = (count) => rawPdf({ ...onePage(''), 2: `<</Type/Pages/Count ${count}/Kids[3 0 R 2 0 R 9 0 R]>>` });
  expect(pagesOf(withCount(1))).toHaveLength(1);
  expect(() => pagesOf(withCount(2))).toThrow('Pages are missing');
});

test.each([
  ['stream length', rawPdf({ ...onePage(''), 4: '<</Length 4 0 R>>stream\nx\nendstream' }), /a stream/],
  ['update', rawPdf(onePage(''), { trailer: `/Prev ${rawPdf(onePage('')).indexOf('xref')}` }), /loop/],
])('a looping %s is refused', (_, bytes, message) => {
  expect(() => pagesOf(bytes)).toThrow(message);
});

test('a damaged file is read with all its pages, or not at all', async () => {
  const files = [richPdf('A'), await numberedPdf('B', 2)];
  expect(files.map((file) => pagesOf(file).length)).toEqual([2, 2]);
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.nat(), fc.nat(255), fc.boolean(), (file, place, byte, cut) => {
      const damaged = Uint8Array.from(cut ? file.subarray(0, place % file.length) : file);
      damaged[place % file.length] = byte;
      const [error, pages] = attempt(() => pagesOf(damaged));
      return error !== null || pages.length === 2;
    }),
  );
});

test('a file of over a million objects is refused by naming the limit', () => {
  const table = `xref\n0 1000001\n${'0000000009 00000 n \n'.repeat(1_000_001)}`;
  const bytes = Buffer.from(`%PDF-1.7\n${table}trailer\n<</Root 1 0 R>>\nstartxref\n9\n%%EOF\n`);
  expect(() => pagesOf(bytes)).toThrow('The limit is 1 million objects');
});
