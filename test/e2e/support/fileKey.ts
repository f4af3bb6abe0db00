import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';

/** ISO 32000-2, algorithm 2.B. */
function hardenedHash(password: Buffer, salt: Buffer) {
  let key = createHash('sha256').update(password).update(salt).digest();
  for (let round = 1; ; round++) {
    const repeated = Buffer.concat(Array(64).fill([password, key]).flat());
    const mixed = createCipheriv('aes-128-cbc', key.subarray(0, 16), key.subarray(16, 32)).update(repeated);
    const choice = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte) % 3;
    key = createHash(['sha256', 'sha384', 'sha512'][choice]).update(mixed).digest();
    if (round >= 64 && mixed.at(-1) <= round - 32) return key.subarray(0, 32);
  }
}

/** The key that a PDF's contents are encrypted with. Throws unless the file is AES-256 of revision 6. */
export function fileKeyOf(pdf: Buffer, userPassword: string) {
  const entry = (name) => Buffer.from(new RegExp(`/${name} ?<(\\w+)>`).exec(pdf.toString('latin1'))[1], 'hex');
  const decrypted = (data, key) =>
    createDecipheriv('aes-256-cbc', key, Buffer.alloc(16)).setAutoPadding(false).update(data);
  const fileKey = decrypted(entry('UE'), hardenedHash(Buffer.from(userPassword), entry('U').subarray(40, 48)));
  if (decrypted(entry('Perms'), fileKey).toString('latin1', 9, 12) !== 'adb') throw new Error('Not the file’s key');
  return fileKey;
}
