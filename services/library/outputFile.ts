import * as z from 'zod/mini';

import { FILE_TYPES, OUTPUT_TYPES, type OutputType } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';
import { newId } from '@/utils/ids';

import { FOLDERS } from '../folders';

export const outputFileSchema = z.object({
  id: z.string(),
  /** With its extension. */
  name: z.string(),
  path: z.string(),
  mimeType: z.enum(OUTPUT_TYPES),
  sizeBytes: z.number(),
  pageCount: z.nullable(z.number()),
  widthPx: z.nullable(z.number()),
  heightPx: z.nullable(z.number()),
  sourceTool: z.custom<ToolId>((id) => typeof id === 'string'),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type OutputFile = z.infer<typeof outputFileSchema>;

/** What a file's path alone says about it, which is enough to list it again when the index is lost. */
export type FileIdentity = Pick<OutputFile, 'id' | 'path' | 'mimeType' | 'sourceTool' | 'createdAt'>;

export function newIdentity(
  sourceTool: ToolId,
  createdAt: number,
  position: number,
  mimeType: OutputType,
): FileIdentity {
  const id = [sourceTool, createdAt, String(position).padStart(5, '0'), newId()].join('-');
  return { id, path: `${FOLDERS.files}/${id}.${FILE_TYPES[mimeType].extension}`, mimeType, sourceTool, createdAt };
}

export function identityOf(storedName: string): FileIdentity | undefined {
  const [, id, tool, time, extension] = /^((\w+)-(\d+)-\d+-\w+)\.(\w+)$/.exec(storedName) ?? [];
  const mimeType = OUTPUT_TYPES.find((type) => FILE_TYPES[type].extension === extension);
  if (!mimeType) return undefined;
  return { id, path: `${FOLDERS.files}/${storedName}`, mimeType, sourceTool: tool as ToolId, createdAt: Number(time) };
}

/** The newest job first, and one job's outputs in their own order. */
export function newestFirst(files: OutputFile[]): OutputFile[] {
  return [...files].sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1));
}

export function givenNamePath(id: string): string {
  return `${FOLDERS.names}/${id}`;
}
