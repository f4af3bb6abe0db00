import { PDFContext } from 'pdf-lib';

import { createRename } from '@/engine/pdf/merge/createRename';
import { scriptForGroup } from '@/engine/pdf/merge/fieldMentions';
import { mergeContents } from '@/engine/pdf/merge/mergeContents';
import { byteText, readNameTree } from '@/engine/pdf/structure/trees';
import { dictAt, dictsAt, itemsAt, textOf, valueAt } from '@/engine/pdf/rewrite/entries';
import { readPdf } from '@/engine/pdf/rewrite/read/readPdf';

import { onePage, rawPdf, rawStream } from '../fixtures/rawPdf';
import { fc } from './property';

function fileWith(catalogEntries, annotations = '', objects = {}) {
  return rawPdf({
    ...onePage(''),
    1: `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    3: `<</Type/Page/Annots[${annotations}]>>`,
    ...objects,
  });
}

function merged(...files) {
  const context = PDFContext.create();
  const inputs = files.map((file) => ({ ...readPdf(file, context), bookmark: null }));
  const { catalog, pages } = mergeContents(context, inputs);
  return { catalog, pages, annotations: pages.map((page) => dictsAt(context.lookup(page), 'Annots')) };
}

test('names never clash between files, and the first file keeps its own', () => {
  const anyFiles = fc.array(fc.subarray(['a', 'a-2', 'a-3', 'a-2-2', 'b', '\xfe\xff\0a']), { minLength: 1 });
  fc.assert(
    fc.property(anyFiles, (files) => {
      const taken = new Set();
      const renamed = files.map((names, index) => names.map(createRename(taken, index + 1)));
      expect(renamed[0]).toEqual(files[0]);
      expect(new Set(renamed.flat()).size).toBe(files.flat().length);
    }),
  );
});

test.each([
  ['this.getField( "Row" + n).value', 'this.getField( "file2.Row" + n).value'],
  [
    'AFSimple_Calculate("SUM", new Array ("a", "b.0"));',
    'AFSimple_Calculate("SUM", new Array ("file2.a", "file2.b.0"));',
  ],
  [
    'AFSimple_Calculate("SUM", "a, b"); app.alert("a")',
    'AFSimple_Calculate("SUM", "file2.a, file2.b"); app.alert("a")',
  ],
])('the script %s follows its fields', (script, expected) => {
  expect(scriptForGroup(script, 'file2')).toBe(expected);
});

test('links by old-style name and by page index stay within their own file', () => {
  const file = fileWith('/Dests<</top[3 0 R/Fit]>>', '<</Dest/top>><</Dest[0/Fit]>>');
  const { catalog, pages, annotations } = merged(file, file);
  const destinations = new Map(readNameTree(dictAt(dictAt(catalog, 'Names'), 'Dests')));
  expect(annotations.map(([byName]) => destinations.get(byteText(valueAt(byName, 'Dest'))).get(0))).toEqual(pages);
  expect(annotations.map(([, byIndex]) => itemsAt(byIndex, 'Dest')[0])).toEqual(pages);
});

test('a widget that its form forgot is still kept apart, and a Reset button follows it', () => {
  const file = fileWith('/AcroForm<</Fields[]/XFA[]>>', '6 0 R', {
    6: '<</Subtype/Widget/FT/Tx/T(name)/A<</S/ResetForm/Fields[(name)]>>>>',
  });
  const { catalog, annotations } = merged(file, file);
  const form = dictAt(catalog, 'AcroForm');
  expect(dictsAt(form, 'Fields').map((field) => textOf(valueAt(field, 'T')))).toEqual(['name', 'file2']);
  expect(annotations.map(([button]) => textOf(itemsAt(dictAt(button, 'A'), 'Fields')[0]))).toEqual([
    'name',
    'file2.name',
  ]);
  expect(valueAt(form, 'XFA')).toBeUndefined();
});

test('bookmarks, name trees and fields that loop are merged all the same', () => {
  const file = fileWith('/Outlines<</First 6 0 R>>/Names<</Dests 7 0 R>>/AcroForm<</Fields[7 0 R 8 0 R]>>', '', {
    6: '<</Title(A)/Next 6 0 R>>',
    7: '<</Kids[7 0 R]>>',
    8: '<</Parent 8 0 R>>',
  });
  expect(String(valueAt(dictAt(merged(file, file).catalog, 'Outlines'), 'Count'))).toBe('2');
});

test('the result claims PDF/A only if every file did', () => {
  const archival = fileWith('/Metadata 6 0 R', '', { 6: rawStream('pdfaid:part="2"') });
  expect(valueAt(merged(archival, archival).catalog, 'Metadata')).toBeDefined();
  expect(valueAt(merged(archival, fileWith('')).catalog, 'Metadata')).toBeUndefined();
});

test('fields of pages that were cut out of their form are kept apart too', () => {
  const file = fileWith('', '6 0 R', { 6: '<</Subtype/Widget/FT/Tx/T(name)>>' });
  const fields = dictsAt(dictAt(merged(file, file).catalog, 'AcroForm'), 'Fields');
  expect(fields.map((field) => textOf(valueAt(field, 'T')))).toEqual(['name', 'file2']);
});
