import { uniq } from 'es-toolkit';
import { arrayAsString, toHexString, typedArrayFor } from 'pdf-lib';

import type { Assets } from '@/engine/worker/task';
import { failure } from '@/utils/errors';

import { passwordSpellings } from '../view/passwords';
import { runQpdf, type QpdfJob } from './qpdf';

/** What qpdf needs in order to encrypt a file. It holds a password, so it never leaves the worker. */
export type Protection = QpdfJob;

// In hexadecimal, no password can be taken for an option or for the name of an argument file.
const HEX_PASSWORDS = '--password-mode=hex-bytes';
const KEEP_STREAMS = '--stream-data=preserve';

const hex = (bytes: Iterable<number>): string => Array.from(bytes, toHexString).join('');
const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

/** The bytes that one typed password may be in a file: UTF-8 for AES-256, one byte a character before it. */
function spellings(password: string): string[] {
  const texts = passwordSpellings(password);
  const singleBytes = texts.filter((text) => !/[^\0-\xff]/.test(text)).map(typedArrayFor);
  return uniq([...texts.map(utf8), ...singleBytes].map(hex));
}

/** AES-256, revision 6. qpdf draws the file's key from `crypto.getRandomValues`. */
export function passwordProtection(password: string): Protection {
  // The standard has readers fold "²" into "2", and most don't. The file's two passwords serve both kinds.
  const [user, owner] = ['NFC', 'NFKC'].map((form) => hex(utf8(password.normalize(form))));
  return { options: ['--encrypt', user, owner, '256', '--'], files: {} };
}

/**
 * The file as qpdf rewrites it, decrypted and in the plainest syntax, with the protection that it had.
 * `undefined` means a wrong password, or damage that qpdf can't mend.
 */
export async function decrypt(
  input: Uint8Array,
  password: string | null,
  assets: Assets,
): Promise<{ plain: Uint8Array; protection: Protection | null } | undefined> {
  for (const spelling of spellings(password ?? '')) {
    const copying = ['--copy-encryption=model', `--encryption-file-password=${spelling}`];
    // An empty file under the same lock carries the protection, so the input needn't stay in memory.
    const model = await runQpdf({ options: [HEX_PASSWORDS, '--empty', ...copying], files: { model: input } }, assets);
    if (!model) continue;
    const options = [HEX_PASSWORDS, `--password=${spelling}`, '--decrypt', KEEP_STREAMS, '--object-streams=disable'];
    const plain = await runQpdf({ options: [...options, 'input'], files: { input } }, assets);
    const isEncrypted = arrayAsString(model).includes('/Encrypt');
    return plain && { plain, protection: isEncrypted ? { options: copying, files: { model } } : null };
  }
  return undefined;
}

export async function encrypt(
  input: Uint8Array,
  { options, files }: Protection,
  assets: Assets,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const job = { options: [HEX_PASSWORDS, KEEP_STREAMS, ...options, 'input'], files: { ...files, input } };
  const encrypted = await runQpdf(job, assets, onProgress);
  if (!encrypted) throw failure('unexpected', 'qpdf could not encrypt the file');
  return encrypted;
}
