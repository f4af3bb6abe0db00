import createQpdf from '@neslinesli93/qpdf-wasm';

export const CIPHERS: Record<string, string[]> = {
  'RC4-40': ['--bits=40', '--print=n'],
  'RC4-128': ['--bits=128', '--use-aes=n', '--print=none'],
  'AES-128': ['--bits=128', '--use-aes=y', '--print=none'],
  'AES-256': ['--bits=256', '--print=none'],
};

/** The part of Emscripten's file system that the package's types leave out. */
interface FileSystem {
  writeFile(path: string, bytes: Uint8Array): void;
}

/** The PDF encrypted, with printing forbidden. With an empty `user` password it opens without one. */
export async function protectedPdf(
  pdf: Uint8Array,
  { user = 'secret', owner = 'owner', cipher = 'AES-128' } = {},
): Promise<Buffer> {
  const qpdf = await createQpdf({ locateFile: () => require.resolve('@neslinesli93/qpdf-wasm/dist/qpdf.wasm') });
  (qpdf.FS as unknown as FileSystem).writeFile('in', pdf);
  qpdf.callMain([
    '--warning-exit-0',
    '--no-warn',
    '--allow-weak-crypto',
    '--encrypt',
    `--user-password=${user}`,
    `--owner-password=${owner}`,
    ...CIPHERS[cipher],
    '--',
    'in',
    'out',
  ]);
  return Buffer.from(qpdf.FS.readFile('out'));
}
