import { arrayAsString, PDFRawStream, typedArrayFor, type PDFDict } from 'pdf-lib';

import { setEntries, valueAt } from '../../rewrite/entries';
import { restated, unpacked } from '../../structure/streams';

const MAX_METADATA_BYTES = 10_000_000;
const THUMBNAIL = /<(x[am]pGImg:image)>[^<]*<\/\1>|x[am]pGImg:image="[^"]*"/g;

/** Design programs keep a working copy of the whole file behind each page, and thumbnails of pages in its metadata. */
export function dropPageCopies(catalog: PDFDict, keptPages: PDFDict[]): void {
  for (const owner of [catalog, ...keptPages]) setEntries(owner, { PieceInfo: undefined });

  const metadata = valueAt(catalog, 'Metadata');
  if (!(metadata instanceof PDFRawStream)) return;
  const bytes = unpacked(metadata, MAX_METADATA_BYTES);
  const rest = bytes && typedArrayFor(arrayAsString(bytes).replace(THUMBNAIL, ''));
  setEntries(catalog, { Metadata: rest && catalog.context.register(restated(metadata, rest, { Filter: undefined })) });
}
