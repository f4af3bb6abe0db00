import { PDFDocument, PDFName } from 'pdf-lib';

import { dictAt, dictsAt, valueAt } from '@/engine/pdf/rewrite/entries';
import { LazyStream } from '@/engine/pdf/rewrite/LazyStream';
import { newDocument } from '@/engine/pdf/rewrite/newDocument';
import { openForRewrite } from '@/engine/pdf/rewrite/openForRewrite';
import { writePdf } from '@/engine/pdf/rewrite/writePdf';

import { onePage, rawPdf, rawStream } from '../fixtures/rawPdf';

function fakeTask(input?) {
  const parts = [];
  const written = () => Buffer.concat(parts.map((part) => (part.path ? input.subarray(part.start, part.end) : part)));
  return {
    parts,
    written,
    read: async () => new Blob([input]),
    async write(_, source) {
      for await (const part of source) parts.push(part);
      return written().length;
    },
  };
}

async function rewritten(objects) {
  const task = fakeTask(rawPdf(objects));
  await writePdf(await openForRewrite({ path: 'input', password: null }, task), 'output', task);
  return { ...task, pdf: await PDFDocument.load(new Uint8Array(task.written())) };
}

test('an unchanged large stream is written as a range of its input', async () => {
  const content = 'q Q '.repeat(50_000);
  const { parts, pdf } = await rewritten({ ...onePage(''), 4: rawStream(content) });
  expect(parts.filter((part) => part.path).map(({ start, end }) => end - start)).toEqual([content.length]);
  expect(pdf.getPage(0).node.Contents().getContentsString()).toBe(content);
});

test('nothing of a removed page is written', async () => {
  const task = fakeTask(rawPdf(onePage('Confidential')));
  const opened = await openForRewrite({ path: 'input', password: null }, task);
  opened.document.addPage();
  opened.document.removePage(0);
  expect(await writePdf(opened, 'output', task)).toMatchObject({ pageCount: 1 });
  expect(task.written().includes('Confidential')).toBe(false);
});

test.each([
  ['1', false],
  ['2', true],
])('PDF/A-%s gets object streams: %s', async (part, packed) => {
  const { written, pdf } = await rewritten({
    ...onePage('A'),
    1: '<</Type/Catalog/Pages 2 0 R/Metadata 6 0 R>>',
    6: rawStream(`<pdfaid:part>${part}</pdfaid:part>`),
  });
  expect(written().includes('/ObjStm')).toBe(packed);
  expect(pdf.getPageCount()).toBe(1);
});

test('a signature is removed, and its look stays as a stamp', async () => {
  const { pdf } = await rewritten({
    ...onePage('A'),
    1: '<</Type/Catalog/Pages 2 0 R/Perms<</DocMDP 7 0 R>>/AcroForm<</SigFlags 3/Fields[6 0 R]>>>>',
    6: '<</FT/Sig/T(signer)/V 7 0 R/Subtype/Widget/AP<</N 4 0 R>>>>',
    7: '<</Type/Sig/ByteRange[0 1 2 3]/Contents<00>>>',
  });
  const [field] = dictsAt(dictAt(pdf.catalog, 'AcroForm'), 'Fields');
  expect(valueAt(field, 'V')).toBeUndefined();
  expect(valueAt(field, 'Subtype')).toBe(PDFName.of('Stamp'));
  expect(valueAt(pdf.catalog, 'Perms')).toBeUndefined();
});

test('a lazy stream loads only after the one before it has been written', async () => {
  const task = fakeTask();
  const document = await newDocument();
  const writtenBefore = [];
  for (const text of ['first', 'second']) {
    const stream = new LazyStream(document.context.obj({}), () => {
      writtenBefore.push(task.written().includes('first'));
      return [new Uint8Array(Buffer.from(text))];
    });
    document.addPage().node.set(PDFName.Contents, document.context.register(stream));
  }
  await writePdf({ document }, 'output', task);
  expect(writtenBefore).toEqual([false, true]);
});
