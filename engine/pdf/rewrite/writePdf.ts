import { sumBy } from 'es-toolkit';
import type { PDFDocument } from 'pdf-lib';

import type { WrittenPdf } from '@/engine/protocol/pdfView';
import type { OutputPart, TaskContext } from '@/engine/worker/task';

import { ByteSink } from './ByteSink';
import { pdfParts } from './pdfParts';
import { encrypt, type Protection } from './protection';
import { cheapestPart, partBytes, partSize } from './storedBytes';

type OnProgress = (fraction: number) => void;

const PROGRESS_STEP_BYTES = 1024 * 1024;

async function* plainParts(document: PDFDocument, onProgress: OnProgress): AsyncGenerator<OutputPart> {
  for await (const part of pdfParts(document, onProgress)) yield part instanceof Uint8Array ? cheapestPart(part) : part;
}

async function inMemory(document: PDFDocument, task: TaskContext, onProgress: OnProgress): Promise<Uint8Array> {
  const parts: OutputPart[] = [];
  for await (const part of pdfParts(document, onProgress)) parts.push(part);
  const file = new ByteSink(sumBy(parts, partSize));
  for (const part of parts) file.addBytes(await partBytes(part, task));
  return file.view();
}

/** The plain file exists only in this worker's memory. */
async function* protectedParts(
  document: PDFDocument,
  protection: Protection,
  task: TaskContext,
  onProgress: OnProgress,
): AsyncGenerator<OutputPart> {
  const encrypted = await encrypt(
    await inMemory(document, task, (fraction) => onProgress(0.1 * fraction)),
    protection,
    task,
    (fraction) => onProgress(0.1 + 0.5 * fraction),
  );
  for (let start = 0; start < encrypted.length; start += PROGRESS_STEP_BYTES) {
    yield encrypted.subarray(start, start + PROGRESS_STEP_BYTES);
    onProgress(0.6 + (0.4 * start) / encrypted.length);
  }
}

/** Streams a document into storage, under the protection that it was opened with. */
export async function writePdf(
  { document, protection }: { document: PDFDocument; protection?: Protection | null },
  output: string,
  task: TaskContext,
  onProgress: OnProgress = () => {},
): Promise<WrittenPdf & { sizeBytes: number }> {
  const parts = protection ? protectedParts(document, protection, task, onProgress) : plainParts(document, onProgress);
  return { path: output, sizeBytes: await task.write(output, parts), pageCount: document.getPageCount() };
}
