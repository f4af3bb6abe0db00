export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'bmp' | 'tiff' | 'avif';
export type FileFormat = ImageFormat | 'heic' | 'pdf';

/** Readers accept a PDF header anywhere in the first kilobyte. */
export const FORMAT_PROBE_BYTES = 1032;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['gif', /^GIF8[79]a/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['avif', /^[^]{4}ftyp([^]{4}){0,6}avi[fs]/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/],
  ['pdf', /%PDF-/],
  ['bmp', /^BM[^]{13}\0\0\0/],
];

/** A file's format by its first bytes, whatever it is named. */
export function formatOf(head: Uint8Array): FileFormat | undefined {
  const text = String.fromCharCode(...head.subarray(0, FORMAT_PROBE_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0];
}
