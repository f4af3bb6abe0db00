import { deburr } from 'es-toolkit';

import { FILE_TYPES, type FileKind } from '@/constants/fileTypes';
import type { OutputFile } from '@/services/library/outputFile';
import { withAsciiDigits } from '@/utils/typedNumber';

function searchable(text: string): string {
  return deburr(withAsciiDigits(text)).toLowerCase();
}

/** Files whose name holds every typed word, whatever its case, accents and script of digits. */
export function findFiles(files: OutputFile[], kind: FileKind | null, query: string): OutputFile[] {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return files.filter(
    (file) =>
      (!kind || FILE_TYPES[file.mimeType].kind === kind) && words.every((word) => searchable(file.name).includes(word)),
  );
}
