import { constants, deflateRawSync, deflateSync } from 'node:zlib';

import { onePage, rawPdf, rawStream } from './rawPdf';

const ZLIB_HEADER = Buffer.of(0x78, 0x9c);

/** A few KB whose page shows well, but whose document information lies in an object stream of 4 GB. */
export function inflatingPdf(): Buffer {
  const megabyte = deflateRawSync(Buffer.alloc(1_000_000), { finishFlush: constants.Z_FULL_FLUSH });
  const packedTwice = deflateSync(Buffer.concat([ZLIB_HEADER, ...Array(4000).fill(megabyte)]));
  const objects = {
    ...onePage('Inflating'),
    6: rawStream(packedTwice, '/Type/ObjStm/N 1/First 4/Filter[/FlateDecode/FlateDecode]'),
    7: rawStream(Buffer.of(2, 6, 0), '/Type/XRef/W[1 1 1]/Index[8 1]/Size 100'),
  };
  return rawPdf(objects, { trailer: `/Info 8 0 R/XRefStm ${rawPdf(objects).indexOf('7 0 obj')}` });
}
