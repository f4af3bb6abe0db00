import { deburr } from 'es-toolkit';

import { FILE_TYPES, type FileKind } from '@/constants/fileTypes';
import type { OutputFile } from '@/services/library/outputFile';

function searchable(text: string): string {
  return deburr(text).toLowerCase();
}

/** Files whose name holds every typed word, whatever its case and accents. */
export function findFiles(files: OutputFile[], kind: FileKind | null, query: string): OutputFile[] {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return files.filter(
    (file) =>
      (!kind || FILE_TYPES[file.mimeType].kind === kind) && words.every((word) => searchable(file.name).includes(word)),
  );
}
