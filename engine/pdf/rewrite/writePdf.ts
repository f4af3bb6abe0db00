import type { PDFDocument } from 'pdf-lib';

import type { WrittenPdf } from '@/engine/protocol/pdfView';
import type { OutputPart, TaskContext } from '@/engine/worker/task';

import { pdfParts } from './pdfParts';
import type { Protection } from './protection';
import { cheapestPart } from './storedBytes';
import { createSeal } from './write/createSeal';

/** Streams a document into storage, under the protection that it was opened with. */
export async function writePdf(
  { document, protection }: { document: PDFDocument; protection?: Protection | null },
  output: string,
  task: TaskContext,
  onProgress?: (fraction: number) => void,
): Promise<WrittenPdf & { sizeBytes: number }> {
  const seal = protection ? createSeal(document, protection, task) : undefined;
  async function* parts(): AsyncGenerator<OutputPart> {
    for await (const part of pdfParts(document, onProgress, seal)) {
      yield part instanceof Uint8Array ? cheapestPart(part) : part;
    }
  }
  return { path: output, sizeBytes: await task.write(output, parts()), pageCount: document.getPageCount() };
}
