import { PDFHeader, PDFName, type PDFContext, type PDFDocument, type PDFPageLeaf, type PDFRef } from 'pdf-lib';

import type { PdfSource } from '@/engine/protocol/pdfView';
import type { TaskContext } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';
import { AppError, failure } from '@/utils/errors';

import { newDocument } from './newDocument';
import { decrypt, type Protection } from './protection';
import { readPdf, type PdfContents } from './read/readPdf';
import { removeSignatures } from './removeSignatures';
import { readStored } from './storedBytes';

export interface OpenedPdf {
  /** Its streams are views of the whole file: copy one before changing it or sending it to another worker. */
  document: PDFDocument;
  protection: Protection | null;
}

export type OpenedContents = PdfContents & Pick<OpenedPdf, 'protection'>;

interface RewriteSource extends PdfSource {
  /** Working out the protection takes two more runs of qpdf, which a tool that replaces it can spare. */
  keepsProtection?: boolean;
}

type Repairer = typeof import('../view/pdfium.worker');

/** Reads a file into a context: as it is if it is sound, else as qpdf rewrites it, else as PDFium repairs it. */
export async function openInto(context: PDFContext, source: RewriteSource, task: TaskContext): Promise<OpenedContents> {
  const { path, password, keepsProtection = true } = source;
  let fault: unknown;

  function read(bytes: Uint8Array, protection: Protection | null): OpenedContents | undefined {
    try {
      return { ...readPdf(bytes, context), protection };
    } catch (error) {
      if (error instanceof AppError) throw error;
      fault = error;
      return undefined;
    }
  }

  async function readOrNormalise(bytes: Uint8Array): Promise<OpenedContents | undefined> {
    const contents = read(bytes, null);
    if (contents) return contents;
    const decrypted = await decrypt(bytes, password, keepsProtection, task);
    return decrypted && read(decrypted.plain, decrypted.protection);
  }

  const opened =
    (await readOrNormalise(await readStored(path, task))) ??
    (await readOrNormalise(await bytesOf(await task.delegate<Repairer>().repairPdf({ path, password }))));
  if (!opened) throw failure('unreadable', fault);
  removeSignatures(opened);
  return opened;
}

/** Makes an empty document consist of contents that were read into its context. */
export function fillDocument({ context, catalog }: PDFDocument, contents: Omit<PdfContents, 'dicts'>): void {
  for (const [key, value] of contents.catalog.entries()) if (!catalog.has(key)) catalog.set(key, value);
  const pageTree = catalog.get(PDFName.of('Pages')) as PDFRef;
  for (const page of contents.pages) {
    (context.lookup(page) as PDFPageLeaf).setParent(pageTree);
    catalog.Pages().pushLeafNode(page);
  }
  const [major, minor] = contents.version.toFixed(1).split('.').map(Number);
  context.header = PDFHeader.forVersion(major, minor);
  context.trailerInfo.Info = contents.info;
  context.trailerInfo.ID = contents.permanentId && context.obj([contents.permanentId, contents.permanentId]);
}

/** The way in for every tool that rewrites a PDF. `writePdf` is the way out. */
export async function openForRewrite(source: RewriteSource, task: TaskContext): Promise<OpenedPdf> {
  const document = await newDocument();
  const contents = await openInto(document.context, source, task);
  fillDocument(document, contents);
  return { document, protection: contents.protection };
}
