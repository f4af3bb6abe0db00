import { md5 } from '@noble/hashes/legacy.js';

import type { Protection } from '../protection';

type Bytes = Uint8Array<ArrayBuffer>;

const AES_SALT = new TextEncoder().encode('sAlT');

/** ISO 32000-2, algorithm 1: before AES-256, each object has a key of its own. */
function objectKey({ method, key }: Protection, objectNumber: number): Bytes {
  if (method === 'AESv3') return key;
  const numberAndGeneration = [objectNumber, objectNumber >> 8, objectNumber >> 16, 0, 0];
  const salt = method === 'AESv2' ? AES_SALT : [];
  return md5(Uint8Array.of(...key, ...numberAndGeneration, ...salt)).slice(0, key.length + 5);
}

/** Only for a file that came with RC4: a better cipher would take its owner password, which the user may not have. */
function rc4(key: Bytes, data: Bytes): Bytes {
  const state = new Uint8Array(256).map((_, index) => index);
  let [i, j] = [0, 0];
  function mix(keyByte: number): void {
    const moved = state[i];
    j = (j + moved + keyByte) & 255;
    state[i] = state[j];
    state[j] = moved;
  }
  for (; i < 256; i++) mix(key[i % key.length]);
  i = j = 0;
  return data.map((byte) => {
    i = (i + 1) & 255;
    mix(0);
    return byte ^ state[(state[i] + state[j]) & 255];
  });
}

/** AES is the browser's, which uses the processor's instructions and is many times as fast as qpdf's. */
export async function encryptStream(protection: Protection, objectNumber: number, data: Bytes): Promise<Bytes[]> {
  const keyBytes = objectKey(protection, objectNumber);
  if (protection.method === 'RC4') return [rc4(keyBytes, data)];
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-CBC', false, ['encrypt']);
  const iv = crypto.getRandomValues(new Uint8Array(16));
  return [iv, new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-CBC', iv }, key, data))];
}
