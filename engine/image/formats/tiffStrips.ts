import { range } from 'es-toolkit';
import UTIF from 'utif2';

import { stripBounds, type Strip } from '../strips';
import { rgbaOf } from './tiffColors';
import { COMPRESSION, holdsJpeg, PHOTOMETRIC, planeCount, toUtif, type TiffTags } from './tiffTags';

/** UTIF takes the byte order from the start of whatever it is given. */
const BYTE_ORDER_BYTES = 2;
/** What UTIF makes of any JPEG, a grey one too. */
const DECODED_JPEG = { photometric: [PHOTOMETRIC.rgb], samplesPerPixel: [3], bitsPerSample: [8, 8, 8] };

/** Editors store an uncompressed picture as a single strip, which would have to be read whole. */
function withRowsAsStrips(tags: TiffTags): TiffTags {
  if (tags.compression[0] !== COMPRESSION.none || tags.stripOffsets.length !== 1) return tags;
  const rowBytes = Math.ceil((tags.width[0] * tags.samplesPerPixel[0] * tags.bitsPerSample[0]) / 8);
  const stripOffsets = range(tags.height[0]).map((row) => tags.stripOffsets[0] + row * rowBytes);
  return { ...tags, rowsPerStrip: [1], stripOffsets, stripBytes: stripOffsets.map(() => rowBytes) };
}

function interleaved(planes: Uint8Array[], sampleBytes: number): Uint8Array {
  const pixels = new Uint8Array(planes.length * planes[0].length);
  for (let from = 0, to = 0; to < pixels.length; from += sampleBytes) {
    for (const plane of planes) for (let byte = 0; byte < sampleBytes; byte++) pixels[to++] = plane[from + byte];
  }
  return pixels;
}

/**
 * A page's pixels. UTIF is handed a band of rows at a time, as if it were a picture, which bounds memory; and a
 * plane at a time, since it can't read a file whose colours are stored apart.
 */
export async function* tiffStrips(file: Blob, page: TiffTags): AsyncGenerator<Strip> {
  const tags = withRowsAsStrips({ ...page, ...(holdsJpeg(page) && DECODED_JPEG), profile: [] });
  const [[width], [height]] = [tags.width, tags.height];
  // Whatever its strips say, the old kind of JPEG points all over the file.
  const isOneStream = tags.compression[0] === COMPRESSION.oldJpeg;
  const tiled = tags.tileWidth.length > 0;
  const [offsets, sizes] = tiled ? (['tileOffsets', 'tileBytes'] as const) : (['stripOffsets', 'stripBytes'] as const);
  const pieceRows = Math.min(height, (tiled ? tags.tileHeight[0] : tags.rowsPerStrip[0]) || height);
  const piecesAcross = tiled ? Math.ceil(width / tags.tileWidth[0]) : 1;
  const piecesAbove = (row: number): number => Math.ceil(row / pieceRows) * piecesAcross;
  const planes = planeCount(tags);
  if (tags[offsets].length < planes * piecesAbove(height)) throw new RangeError('Part of the TIFF is missing');

  async function decodePlane(plane: number, top: number, rows: number): Promise<Uint8Array> {
    const [first, end] = [top, top + rows].map((row) => plane * piecesAbove(height) + piecesAbove(row));
    const [starts, lengths] = [tags[offsets].slice(first, end), tags[sizes].slice(first, end)];
    const from = isOneStream ? BYTE_ORDER_BYTES : Math.min(...starts);
    const to = isOneStream
      ? file.size
      : Math.max(...starts.map((start, index) => start + (lengths[index] ?? file.size)));
    const band = toUtif({
      ...tags,
      ...(planes > 1 && { samplesPerPixel: [1], bitsPerSample: tags.bitsPerSample.slice(0, 1) }),
      height: [rows],
      [offsets]: starts.map((start) => BYTE_ORDER_BYTES + start - from),
      [sizes]: lengths,
    });
    UTIF.decodeImage(await new Blob([file.slice(0, BYTE_ORDER_BYTES), file.slice(from, to)]).arrayBuffer(), band);
    return band.data;
  }

  const wanted = isOneStream ? height : stripBounds({ width, height })[0].height;
  const bandRows = pieceRows * Math.ceil(wanted / pieceRows);
  for (const bandTop of range(0, height, bandRows)) {
    const rows = Math.min(bandRows, height - bandTop);
    // Some writers fill up the last strip, and UTIF drops a strip that it has no room for.
    const storedRows = pieceRows * Math.ceil(rows / pieceRows);
    const decoded = await Promise.all(range(planes).map((plane) => decodePlane(plane, bandTop, storedRows)));
    const band = planes > 1 ? interleaved(decoded, tags.bitsPerSample[0] / 8) : decoded[0];
    const rowBytes = band.length / storedRows;
    for (const { top, ...size } of stripBounds({ width, height: rows })) {
      const samples = band.subarray(top * rowBytes, (top + size.height) * rowBytes);
      yield { ...size, top: bandTop + top, data: rgbaOf(samples, size, tags) };
    }
  }
}
