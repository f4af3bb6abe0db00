import { range } from 'es-toolkit';
import UTIF, { type IFD } from 'utif2';

import { stripBounds, type Strip } from '../strips';
import { COMPRESSION, PHOTOMETRIC, TAG, type TiffTags } from './tiffTags';

const SEPARATE_PLANES = 2;
const EXTRA_SAMPLE = { unspecified: 0, premultipliedAlpha: 1 };

// UTIF looks for `window` when it converts CMYK.
Object.assign(globalThis, { window: globalThis });

function toUtif(tags: TiffTags): IFD {
  const present = Object.entries(tags).filter(([, values]) => values.length > 0);
  // It changes the values that it is given.
  return Object.fromEntries(present.map(([name, values]) => [`t${TAG[name as keyof TiffTags]}`, [...values]])) as IFD;
}

/** UTIF reads every depth of a palette, and alpha beside it, but not of grey. */
function withGrayAsPalette(tags: TiffTags): TiffTags {
  const [photometric = PHOTOMETRIC.whiteIsZero] = tags.photometric;
  const [bits = 1] = tags.bitsPerSample;
  if (photometric > PHOTOMETRIC.blackIsZero || bits > 8) return tags;
  const ramp = range(2 ** bits).map((level) => (level * 0xffff) / (2 ** bits - 1));
  if (photometric === PHOTOMETRIC.whiteIsZero) ramp.reverse();
  return { ...tags, photometric: [PHOTOMETRIC.palette], palette: [...ramp, ...ramp, ...ramp] };
}

/** Editors store an uncompressed picture as a single strip, which would have to be read whole. */
function withRowsAsStrips(tags: TiffTags): TiffTags {
  const [compression = COMPRESSION.none] = tags.compression;
  if (compression !== COMPRESSION.none || tags.stripOffsets.length !== 1) return tags;
  const rowBytes = Math.ceil((tags.width[0] * (tags.samplesPerPixel[0] ?? 1) * (tags.bitsPerSample[0] ?? 1)) / 8);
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

function withPlainAlpha(data: Strip['data'], extraSample: number | undefined): Strip['data'] {
  if (extraSample === EXTRA_SAMPLE.unspecified) for (let at = 3; at < data.length; at += 4) data[at] = 255;
  if (extraSample === EXTRA_SAMPLE.premultipliedAlpha) {
    for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] *= 255 / data[at | 3];
  }
  return data;
}

/**
 * A page's pixels. UTIF is handed a band of rows at a time, as if it were a picture, which bounds memory; and a
 * plane at a time, since it can't read a file whose colours are stored apart.
 */
export async function* tiffStrips(file: Blob, page: TiffTags): AsyncGenerator<Strip> {
  const tags = withGrayAsPalette(withRowsAsStrips({ ...page, profile: [] }));
  const [[width], [height]] = [tags.width, tags.height];
  // Whatever its strips say, the old kind of JPEG points all over the file.
  const isOneStream = tags.compression[0] === COMPRESSION.oldJpeg;
  const tiled = tags.tileWidth.length > 0;
  const [offsets, sizes] = tiled ? (['tileOffsets', 'tileBytes'] as const) : (['stripOffsets', 'stripBytes'] as const);
  const pieceRows = Math.min(height, (tiled ? tags.tileHeight[0] : tags.rowsPerStrip[0]) || height);
  const piecesAcross = tiled ? Math.ceil(width / tags.tileWidth[0]) : 1;
  const piecesAbove = (row: number): number => Math.ceil(row / pieceRows) * piecesAcross;
  const planes = tags.planarConfiguration[0] === SEPARATE_PLANES ? (tags.samplesPerPixel[0] ?? 1) : 1;
  if (tags[offsets].length < planes * piecesAbove(height)) throw new RangeError('Part of the TIFF is missing');

  async function decodePlane(plane: number, top: number, rows: number): Promise<IFD> {
    const [first, end] = [top, top + rows].map((row) => plane * piecesAbove(height) + piecesAbove(row));
    const [starts, lengths] = [tags[offsets].slice(first, end), tags[sizes].slice(first, end)];
    const from = isOneStream ? 0 : Math.min(...starts);
    const to = isOneStream
      ? file.size
      : Math.max(...starts.map((start, index) => start + (lengths[index] ?? file.size)));
    const band = toUtif({
      ...tags,
      ...(planes > 1 && { samplesPerPixel: [1], bitsPerSample: tags.bitsPerSample.slice(0, 1) }),
      height: [rows],
      [offsets]: starts.map((start) => start - from),
      [sizes]: lengths,
    });
    UTIF.decodeImage(await file.slice(from, to).arrayBuffer(), band);
    return band;
  }

  async function decodeBand(top: number, rows: number): Promise<IFD> {
    if (planes === 1) return decodePlane(0, top, rows);
    const decoded = await Promise.all(range(planes).map(async (plane) => (await decodePlane(plane, top, rows)).data));
    return { ...toUtif(tags), width, data: interleaved(decoded, Math.ceil(tags.bitsPerSample[0] / 8)) };
  }

  const wanted = isOneStream ? height : stripBounds({ width, height })[0].height;
  const bandRows = pieceRows * Math.ceil(wanted / pieceRows);
  for (const bandTop of range(0, height, bandRows)) {
    const rows = Math.min(bandRows, height - bandTop);
    const band = await decodeBand(bandTop, rows);
    const rowBytes = band.data.length / rows;
    for (const { top, ...size } of stripBounds({ width, height: rows })) {
      const samples = band.data.slice(top * rowBytes, (top + size.height) * rowBytes);
      const rgba = UTIF.toRGBA8({ ...band, ...size, data: samples }).buffer as ArrayBuffer;
      yield { ...size, top: bandTop + top, data: withPlainAlpha(new Uint8ClampedArray(rgba), tags.extraSamples[0]) };
    }
  }
}
