import { asciiAt, viewOf } from '@/utils/bytes';

// WebKit shows as much of a picture as there is. Each of these says where the picture's data ends.

export function endOfAvif(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  let offset = 0;
  let hasPixels = false;
  while (!hasPixels) {
    const stated = view.getUint32(offset);
    const size = stated === 1 ? Number(view.getBigUint64(offset + 8)) : stated;
    hasPixels = asciiAt(bytes, offset + 4, 4) === 'mdat';
    // A size of 0 means "to the end of the file".
    offset = size ? offset + size : bytes.length;
  }
  return offset;
}

export function endOfBmp(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  const compressed = view.getUint32(30, true) > 0;
  const rowBytes = 4 * Math.ceil((view.getInt32(18, true) * view.getUint16(28, true)) / 32);
  const pixelBytes = compressed ? view.getUint32(34, true) : rowBytes * Math.abs(view.getInt32(22, true));
  return view.getUint32(10, true) + pixelBytes;
}

/** Of its first frame, which is the one shown. */
export function endOfGif(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  const paletteBytes = (flags: number): number => (flags & 0x80 ? 6 << (flags & 7) : 0);
  let offset = 13 + paletteBytes(bytes[10]);
  for (let isFrame = false; !isFrame; offset++) {
    isFrame = view.getUint8(offset) === 0x2c;
    offset += isFrame ? 11 + paletteBytes(bytes[offset + 9]) : 2;
    while (view.getUint8(offset) > 0) offset += 1 + bytes[offset];
  }
  return offset;
}
