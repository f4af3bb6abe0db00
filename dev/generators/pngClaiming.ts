import { crc32 } from 'node:zlib';

import { noise } from './noise';

/** Under 1 KB, whatever size its header states. */
export async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await noise(16, 16, 3).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
