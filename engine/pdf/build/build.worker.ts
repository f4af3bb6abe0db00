import { once } from 'es-toolkit';
import { PDFName, type PDFDocument, type PDFFont } from 'pdf-lib';

import { embedTextFont } from '@/engine/fonts/embedTextFont';
import type { PicturePage, PlacedPicture } from '@/engine/protocol/pdfBuild';
import type { Task, TaskContext } from '@/engine/worker/task';

import { LazyStream } from '../rewrite/LazyStream';
import { newDocument } from '../rewrite/newDocument';
import { writePdf } from '../rewrite/writePdf';
import { registerImage } from './imageStream';
import { jpegImage, type PdfImage } from './pdfImage';
import { imageToPage, pictureToPage } from './placement';
import { textLayer } from './textLayer';

const PICTURES_IN_HAND = 4;
const TEXT_FONT = PDFName.of('Text');

type ImageLoader = (picture: PlacedPicture) => Promise<PdfImage>;

/** Asking for one picture starts other workers on the next few. */
function loadingAhead(pictures: PlacedPicture[], task: TaskContext): ImageLoader {
  const { preparePdfImage } = task.delegate<typeof import('./pdfImage.worker')>();
  const loaders = pictures.map(({ path, page, jpeg }) =>
    once(async () => (jpeg ? jpegImage(path, jpeg) : preparePdfImage({ path, page }))),
  );
  return (picture) => {
    const index = pictures.indexOf(picture);
    // A failure surfaces when that picture's turn comes.
    loaders.slice(index, index + PICTURES_IN_HAND).forEach((load) => load().catch(() => {}));
    return loaders[index]();
  };
}

function addPage(document: PDFDocument, page: PicturePage, load: ImageLoader, font?: PDFFont): void {
  const { context } = document;
  const { node } = document.addPage([page.width, page.height]);
  const contents = page.pictures.flatMap((picture, index) => {
    const name = PDFName.of(`Picture${index + 1}`);
    const toPage = pictureToPage(picture, page.height);
    node.setXObject(
      name,
      registerImage(context, () => load(picture)),
    );
    const drawing = new LazyStream(context.obj({}), async () => {
      const matrix = imageToPage((await load(picture)).orientation, toPage);
      return [new TextEncoder().encode(`q ${matrix.join(' ')} cm ${name} Do Q\n`)];
    });
    if (!font || !picture.words?.length) return [drawing];
    node.setFontDictionary(TEXT_FONT, font.ref);
    return [drawing, context.contentStream(textLayer(picture.words, toPage, font, TEXT_FONT))];
  });
  node.set(PDFName.Contents, context.obj(contents.map((stream) => context.register(stream))));
}

export const buildPdf: Task<'buildPdf'> = async ({ pages, output }, task) => {
  const document = await newDocument();
  const pictures = pages.flatMap((page) => page.pictures);
  const font = pictures.some(({ words }) => words?.length) ? await embedTextFont(document, task) : undefined;
  const load = loadingAhead(pictures, task);
  for (const page of pages) addPage(document, page, load, font);

  return writePdf({ document }, output, task, (fraction) => {
    task.progress(fraction, `Writing page ${Math.max(1, Math.ceil(fraction * pages.length))} of ${pages.length}`);
  });
};
