import { zlibSync } from 'fflate';
import { PDFName, type PDFRawStream } from 'pdf-lib';

import { nameAt, valueAt } from '../rewrite/entries';
import { filtersOf, restated, unpacked } from '../structure/streams';

const MAX_UNPACKED_BYTES = 32_000_000;

/** The stream deflated, if it is stored plainly or under a weaker filter; otherwise the stream itself. */
export function packed(stream: PDFRawStream): PDFRawStream {
  const { dict, contents } = stream;
  // PDF/A wants its metadata readable as it stands.
  if (nameAt(dict, 'Type') === 'Metadata' || valueAt(dict, 'F')) return stream;
  const plain = filtersOf(stream).join() !== 'FlateDecode' && unpacked(stream, MAX_UNPACKED_BYTES);
  const deflated = plain && zlibSync(plain);
  return deflated && deflated.length + '/Filter/FlateDecode'.length < contents.length
    ? restated(stream, deflated, { Filter: PDFName.FlateDecode })
    : stream;
}
