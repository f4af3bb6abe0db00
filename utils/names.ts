import { format } from 'date-fns/format';

import { FILE_TYPES, type OutputType } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';

// File systems allow 255 bytes; this leaves room for " (n)" and the extension.
const MAX_NAME_BYTES = 230;

const TYPED_EXTENSION: Record<OutputType, RegExp> = {
  pdf: /(\s*\.pdf)+$/i,
  jpeg: /(\s*\.jpe?g)+$/i,
  png: /(\s*\.png)+$/i,
  txt: /(\s*\.txt)+$/i,
};

export function outputStem(tool: ToolId, time: number): string {
  return `${tool}_${format(time, 'yyyyMMdd_HHmmss')}`;
}

/** Pasted text brings marks and spaces along that make a name differ from one that looks the same. */
export function tidyName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u00a0\u202f\u2028\u2029]/g, ' ')
    .trim();
}

/** A name without its extension, however often and in whichever case that was typed. */
export function stemOf(name: string, type: OutputType): string {
  return tidyName(name).replace(TYPED_EXTENSION[type], '');
}

/** Why a file or folder can't have this name, or undefined if it can. */
export function nameProblem(name: string): string | undefined {
  if (name.trim() === '') return 'Enter a name';
  if (name.includes('/')) return 'A name can’t contain "/"';
  if (/^\.+$/.test(name.trim())) return 'A name can’t be only dots';
  if (/\p{Cc}/u.test(name)) return 'A name must be one line of text';
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) return 'That name is too long';
  return undefined;
}

/** Hands out names that differ, whatever their case, from `existing` and from each other. */
export function createNamer(existing: string[]): (stem: string, type: OutputType) => string {
  const taken = new Set(existing.map((name) => name.toLowerCase()));
  return (stem, type) => {
    const { extension } = FILE_TYPES[type];
    let name = `${stem}.${extension}`;
    for (let n = 1; taken.has(name.toLowerCase()); n++) name = `${stem} (${n}).${extension}`;
    taken.add(name.toLowerCase());
    return name;
  };
}

/** Padded, so that the names sort in page order. */
export function pageSuffix(page: number, pageCount: number): string {
  return `_p${String(page).padStart(String(pageCount).length, '0')}`;
}
