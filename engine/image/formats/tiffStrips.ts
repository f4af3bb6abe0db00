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
export function* tiffStrips(file: ArrayBuffer, page: TiffTags): Generator<Strip> {
  const tags = withGrayAsPalette({ ...page, profile: [] });
  const [[width], [height]] = [tags.width, tags.height];
  const tiled = tags.tileWidth.length > 0;
  const [offsets, sizes] = tiled ? (['tileOffsets', 'tileBytes'] as const) : (['stripOffsets', 'stripBytes'] as const);
  const pieceRows = Math.min(height, (tiled ? tags.tileHeight[0] : tags.rowsPerStrip[0]) || height);
  const piecesAcross = tiled ? Math.ceil(width / tags.tileWidth[0]) : 1;
  const piecesAbove = (row: number): number => Math.ceil(row / pieceRows) * piecesAcross;
  const planes = tags.planarConfiguration[0] === SEPARATE_PLANES ? (tags.samplesPerPixel[0] ?? 1) : 1;
  if (tags[offsets].length < planes * piecesAbove(height)) throw new RangeError('Part of the TIFF is missing');

  function decodePlane(plane: number, top: number, rows: number): IFD {
    const [first, end] = [top, top + rows].map((row) => plane * piecesAbove(height) + piecesAbove(row));
    const band = toUtif({
      ...tags,
      ...(planes > 1 && { samplesPerPixel: [1], bitsPerSample: tags.bitsPerSample.slice(0, 1) }),
      height: [rows],
      [offsets]: tags[offsets].slice(first, end),
      [sizes]: tags[sizes].slice(first, end),
    });
    UTIF.decodeImage(file, band);
    return band;
  }

  function decodeBand(top: number, rows: number): IFD {
    if (planes === 1) return decodePlane(0, top, rows);
    const decoded = range(planes).map((plane) => decodePlane(plane, top, rows).data);
    return { ...toUtif(tags), width, data: interleaved(decoded, Math.ceil(tags.bitsPerSample[0] / 8)) };
  }

  // The old kind of JPEG is one stream, whatever its strips say.
  const wanted = tags.compression[0] === COMPRESSION.oldJpeg ? height : stripBounds({ width, height })[0].height;
  const bandRows = pieceRows * Math.ceil(wanted / pieceRows);
  for (const bandTop of range(0, height, bandRows)) {
    const rows = Math.min(bandRows, height - bandTop);
    const band = decodeBand(bandTop, rows);
    const rowBytes = band.data.length / rows;
    for (const { top, ...size } of stripBounds({ width, height: rows })) {
      const samples = band.data.slice(top * rowBytes, (top + size.height) * rowBytes);
      const rgba = UTIF.toRGBA8({ ...band, ...size, data: samples }).buffer as ArrayBuffer;
      yield { ...size, top: bandTop + top, data: withPlainAlpha(new Uint8ClampedArray(rgba), tags.extraSamples[0]) };
    }
  }
}
