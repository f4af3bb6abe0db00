import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { uniq } from 'es-toolkit';
import { PDFContext, PDFDict, PDFName, PDFNumber, typedArrayFor, type PDFObject, type PDFRef } from 'pdf-lib';

import type { Assets } from '@/engine/worker/task';
import { failure } from '@/utils/errors';

import { passwordSpellings } from '../view/passwords';
import { itemsAt } from './entries';
import { startQpdf, type Qpdf } from './qpdf';
import { createUnpacker } from './read/createUnpacker';
import { ObjectLoader } from './read/ObjectLoader';
import { readCrossReferences } from './read/readCrossReferences';

/** All that the writer needs to encrypt a file. qpdf works it out, and it never leaves the worker. */
export interface Protection {
  /** The encryption dictionary, which holds the permissions and turns either password into the key. */
  dictionary: PDFDict;
  /** Before AES-256, the key depends on the file's ID too. */
  permanentId: PDFObject;
  method: 'RC4' | 'AESv2' | 'AESv3';
  key: Uint8Array<ArrayBuffer>;
}

// In hexadecimal, no password can be taken for an option or for the name of an argument file.
const HEX_PASSWORDS = '--password-mode=hex-bytes';
const SHOW_KEY = ['--json', '--json-key=encrypt', '--show-encryption-key'];
const PLAINEST = ['--decrypt', '--stream-data=preserve', '--object-streams=disable'];

/** The bytes that one typed password may be in a file: UTF-8 for AES-256, one byte a character before it. */
function spellings(password: string): string[] {
  const texts = passwordSpellings(password);
  const singleBytes = texts.filter((text) => !/[^\0-\xff]/.test(text)).map(typedArrayFor);
  return uniq([...texts.map(utf8ToBytes), ...singleBytes].map(bytesToHex));
}

/** Reads the protection off `model`, an empty PDF that qpdf wrote. */
function protectionOf(model: Uint8Array, spelling: string, qpdf: Qpdf): Protection | null {
  const unpack = createUnpacker();
  const { locations, trailers } = readCrossReferences(model, unpack);
  const stored = trailers[0].get(PDFName.of('Encrypt')) as PDFRef | undefined;
  if (!stored) return null;
  const loader = new ObjectLoader(PDFContext.create(), model, locations, unpack);
  const ref = loader.refer(stored.objectNumber, 0);
  loader.loadAll();
  const dictionary = loader.context.lookup(ref, PDFDict);

  const report = qpdf([HEX_PASSWORDS, `--password=${spelling}`, ...SHOW_KEY, 'model'], { model });
  if (!report) throw failure('unreadable', 'The protection could not be copied');
  const { key, method } = JSON.parse(new TextDecoder().decode(report)).encrypt.parameters;
  // Where the input left the key's length out, qpdf writes 0, which some readers refuse.
  dictionary.set(PDFName.Length, PDFNumber.of(key.length * 4));
  return { dictionary, permanentId: itemsAt(trailers[0], 'ID')[0], method, key: hexToBytes(key) };
}

/** AES-256, revision 6. qpdf draws the key from `crypto.getRandomValues`. */
export async function passwordProtection(password: string, assets: Assets): Promise<Protection> {
  const qpdf = await startQpdf(assets);
  // The standard has readers fold "²" into "2", and most don't. The file's two passwords serve both kinds.
  const [user, owner] = ['NFC', 'NFKC'].map((form) => bytesToHex(utf8ToBytes(password.normalize(form))));
  const model = qpdf([HEX_PASSWORDS, '--empty', '--encrypt', user, owner, '256', '--']);
  const protection = model && protectionOf(model, user, qpdf);
  if (!protection) throw failure('unexpected', 'qpdf made no key');
  return protection;
}

/**
 * The file as qpdf rewrites it, decrypted and in the plainest syntax, with the protection that it had if that is kept.
 * `undefined` means a wrong password, or damage that qpdf can't mend.
 */
export async function decrypt(
  input: Uint8Array,
  password: string | null,
  keepsProtection: boolean,
  assets: Assets,
): Promise<{ plain: Uint8Array; protection: Protection | null } | undefined> {
  const qpdf = await startQpdf(assets);
  for (const spelling of spellings(password ?? '')) {
    const plain = qpdf([HEX_PASSWORDS, `--password=${spelling}`, ...PLAINEST, 'input'], { input });
    if (!plain) continue;
    if (!keepsProtection) return { plain, protection: null };
    const copying = ['--empty', '--copy-encryption=input', `--encryption-file-password=${spelling}`];
    const model = qpdf([HEX_PASSWORDS, ...copying], { input });
    return model && { plain, protection: protectionOf(model, spelling, qpdf) };
  }
  return undefined;
}
