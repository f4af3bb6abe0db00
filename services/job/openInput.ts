import type { InputKind } from '@/constants/fileTypes';
import { AppError, failure } from '@/utils/errors';
import { FORMAT_PROBE_BYTES, formatOf, type FileFormat } from '@/utils/fileFormat';
import { requireRewritableSize } from '@/utils/pdfSizeLimit';

import type { Services } from '..';
import type { Storage } from '../Device';
import { explainFailure } from './freeSpace';
import type { InputFile, InputSource, JobInput, ReadyInput } from './inputs';
import type { ToolLogic } from './tool';

const WRONG_KIND = {
  pdf: 'This is a PDF, and this tool takes images',
  image: 'This is an image, and this tool takes PDFs',
};

async function storedFormat(storage: Storage, path: string): Promise<FileFormat | undefined> {
  return formatOf(await storage.read(path, 0, FORMAT_PROBE_BYTES));
}

export function kindOf(copied: InputFile): InputKind {
  return copied.path.endsWith('.pdf') ? 'pdf' : 'image';
}

/** Makes the job's own copy of a file, under the extension that its bytes call for. */
export async function copyIn(storage: Storage, source: InputSource, file: InputFile): Promise<JobInput> {
  try {
    if ('uri' in source) await storage.adopt(source.uri, file.path);
    else if (source.handedOver) await storage.move(source.path, file.path);
    else await storage.copy(source.path, file.path);
    const format = await storedFormat(storage, file.path);
    if (!format) throw failure('unreadable');
    const path = `${file.path}.${format}`;
    await storage.move(file.path, path);
    return { ...file, path, sizeBytes: await storage.size(path), status: 'opening' };
  } catch (error) {
    return { ...file, status: 'refused', error: explainFailure(error, 'unreadable') };
  }
}

async function openImage({ device, engines }: Services, file: InputFile): Promise<ReadyInput> {
  const wasHeic = file.path.endsWith('.heic');
  const path = file.path.replace(/heic$/, 'jpeg');
  if (wasHeic) {
    // A draft may hold half of an earlier conversion.
    await device.storage.remove(path);
    await device.convertHeic(file.path, path);
  }
  return { ...file, path, status: 'ready', kind: 'image', wasHeic, facts: await engines.image.inspectImage({ path }) };
}

async function openPdf(
  { engines }: Services,
  tool: ToolLogic,
  file: InputFile,
  typed: string | null,
): Promise<ReadyInput> {
  if (tool.protection) requireRewritableSize(file.sizeBytes);
  const facts = await engines.pdf.inspectPdf({ path: file.path, password: typed });
  if (facts.protection !== 'none' && tool.protection === 'changed' && !typed) throw failure('wrongPassword');
  return { ...file, status: 'ready', kind: 'pdf', facts, password: facts.protection === 'none' ? null : typed };
}

/** Finds out what a copied file is, and whether the tool can use it. */
export async function openInput(
  services: Services,
  tool: ToolLogic,
  { id, name, path, sizeBytes }: InputFile,
  password: string | null,
): Promise<JobInput> {
  const file = { id, name, path, sizeBytes };
  const kind = kindOf(file);
  try {
    if (!tool.accepts.includes(kind)) throw new AppError('wrongKind', WRONG_KIND[kind]);
    const input = await (kind === 'pdf' ? openPdf(services, tool, file, password || null) : openImage(services, file));
    tool.checkInput?.(input);
    return input;
  } catch (thrown) {
    const error = explainFailure(thrown, 'unreadable');
    if (error.code !== 'wrongPassword') return { ...file, status: 'refused', error };
    return { ...file, status: 'locked', error: password ? error : failure('passwordNeeded') };
  }
}
