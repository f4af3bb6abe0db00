import { concatBytes } from '@noble/hashes/utils.js';
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFStream,
  PDFString,
  type PDFDocument,
  type PDFObject,
} from 'pdf-lib';

import type { OutputPart, TaskContext } from '@/engine/worker/task';

import { dictAt, setEntries, valueAt, valuesAt } from '../entries';
import type { Protection } from '../protection';
import { partBytes } from '../storedBytes';
import { encryptStream } from './cipher';

/** Encrypts a document as it is written. Everything else lies in object streams, so only streams need it. */
export interface Seal extends Pick<Protection, 'dictionary' | 'permanentId'> {
  encrypt(objectNumber: number, dict: PDFDict, data: OutputPart[]): Promise<OutputPart[]>;
}

function holdsString(value: PDFObject): boolean {
  if (value instanceof PDFDict) return value.values().some(holdsString);
  if (value instanceof PDFArray) return value.asArray().some(holdsString);
  return value instanceof PDFString || value instanceof PDFHexString;
}

/** A stream's dictionary is written in the clear, so its strings move out to objects of their own. */
function moveStringsOut(dict: PDFDict): void {
  for (const [key, value] of dict.entries()) if (holdsString(value)) dict.set(key, dict.context.register(value));
}

/** Left over from an earlier encryption, it would tell readers that the stream isn't encrypted. */
function dropCryptFilter(dict: PDFDict): void {
  if (valuesAt(dict, 'Filter')[0] !== PDFName.of('Crypt')) return;
  for (const key of ['Filter', 'DecodeParms']) {
    const rest = valuesAt(dict, key).slice(1);
    setEntries(dict, { [key]: rest.length > 0 ? dict.context.obj(rest) : undefined });
  }
}

export function createSeal({ catalog, context }: PDFDocument, protection: Protection, task: TaskContext): Seal {
  const { dictionary, permanentId, method } = protection;
  if (method === 'AESv3') {
    const extensions = dictAt(catalog, 'Extensions') ?? context.obj({});
    setEntries(extensions, { ADBE: context.obj({ BaseVersion: '1.7', ExtensionLevel: 8 }) });
    setEntries(catalog, { Extensions: extensions });
  }
  const openMetadata = valueAt(dictionary, 'EncryptMetadata') === PDFBool.False && valueAt(catalog, 'Metadata');

  return {
    dictionary,
    permanentId,
    async encrypt(objectNumber, dict, data) {
      moveStringsOut(dict);
      if (openMetadata instanceof PDFStream && openMetadata.dict === dict) return data;
      dropCryptFilter(dict);
      const pieces = await Promise.all(data.map((part) => partBytes(part, task)));
      return encryptStream(protection, objectNumber, pieces.length === 1 ? pieces[0] : concatBytes(...pieces));
    },
  };
}
