import { discard, resized } from '@/engine/image/canvas';
import { isOpaque, pictureStrips, surfaceStrips, type Strip } from '@/engine/image/strips';
import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { pageStrips } from '../../view/pageStrips';
import { explainTrap, loadPdfium } from '../../view/pdfium';
import { PdfiumDocument } from '../../view/PdfiumDocument';
import type { DecodingPlan } from '../decodingPlan';

/** For the browser a plain JPEG, and for PDFium a PDF whose only page is the picture. It is stretched to `size`. */
export type Decodable = DecodingPlan & { file: Blob; size: Size };

interface Opened {
  strips: Iterable<Strip>;
  close(): void;
}

class Undrawn extends Error {}

async function open(source: Decodable, task: TaskContext): Promise<Opened> {
  const { file, size } = source;
  if (source.decoder === 'pdfium') {
    const [lib] = await Promise.all([loadPdfium(task), task.endWorker('afterJob')]);
    const document = new PdfiumDocument(lib, file, null);
    const strips = pageStrips(document.loadPage(1), size, source.tile, { transparent: true });
    return { strips, close: () => document.close() };
  }
  const picture = await createImageBitmap(file).catch(() => Promise.reject(new Undrawn()));
  if (!source.makesCopy) return { strips: pictureStrips(picture, size), close: () => picture.close() };
  const copy = resized(picture, size);
  picture.close();
  // The next worker's turn at decoding can start here.
  await task.reserveMemory(0);
  return { strips: surfaceStrips(copy), close: () => discard(copy) };
}

/** Neither PDFium nor a canvas that is short of memory reports a failure: they leave the picture undrawn. */
function* checked(strips: Iterable<Strip>): Generator<Strip> {
  for (const strip of strips) {
    if (!isOpaque(strip)) throw new Undrawn();
    yield strip;
  }
}

/** What `read` makes of the picture, or undefined if it doesn't decode. */
export async function decode<T>(
  source: Decodable,
  task: TaskContext,
  read: (strips: Iterable<Strip>) => T | Promise<T>,
): Promise<T | undefined> {
  let opened: Opened | undefined;
  let result: T | undefined;
  try {
    opened = await open(source, task);
    result = await read(checked(opened.strips));
  } catch (error) {
    // Nothing is closed, because a throw from inside PDFium leaves it unfit to be called again.
    if (!(error instanceof Undrawn)) throw explainTrap(error);
  }
  opened?.close();
  return result;
}
