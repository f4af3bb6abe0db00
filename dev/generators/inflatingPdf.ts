import { constants, deflateRawSync, deflateSync } from 'node:zlib';

import { onePage, rawPdf, rawStream } from './rawPdf';

const ZLIB_HEADER = Buffer.of(0x78, 0x9c);
const FILTERS = '/Filter[/FlateDecode/FlateDecode]';

function packedGigabytes(): Buffer {
  const megabyte = deflateRawSync(Buffer.alloc(1_000_000), { finishFlush: constants.Z_FULL_FLUSH });
  return deflateSync(Buffer.concat([ZLIB_HEADER, ...Array(4000).fill(megabyte)]));
}

/** A few KB whose first page's contents come to 4 GB. The second page is empty. */
export function inflatingPage(): Buffer {
  return rawPdf({
    1: '<</Type/Catalog/Pages 2 0 R>>',
    2: '<</Type/Pages/Count 2/Kids[3 0 R 4 0 R]/MediaBox[0 0 200 200]>>',
    3: '<</Type/Page/Parent 2 0 R/Contents 5 0 R>>',
    4: '<</Type/Page/Parent 2 0 R>>',
    5: rawStream(packedGigabytes(), FILTERS),
  });
}

/** A few KB whose page shows well, but whose document information lies in an object stream of 4 GB. */
export function inflatingPdf(): Buffer {
  const objects = {
    ...onePage('Inflating'),
    6: rawStream(packedGigabytes(), `/Type/ObjStm/N 1/First 4${FILTERS}`),
    7: rawStream(Buffer.of(2, 6, 0), '/Type/XRef/W[1 1 1]/Index[8 1]/Size 100'),
  };
  return rawPdf(objects, { trailer: `/Info 8 0 R/XRefStm ${rawPdf(objects).indexOf('7 0 obj')}` });
}
