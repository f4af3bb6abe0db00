import { inRange, memoize } from 'es-toolkit';

import { MESSAGES } from '@/constants/messages';
import { AppError } from '@/utils/errors';
import type { Size } from '@/utils/geometry';
import { orientationIn } from '@/utils/orientation';
import { tiffDirectories, type ByteSource, type TiffDirectory } from '@/utils/tiffDirectories';

import { blobOf, deflated, stored } from '../deflate';
import { encodePng, type PngHeader } from '../encodePng';
import { profileComponents } from '../iccProfile';
import { checkPictureSize, MAX_TIFF_PAGES, pastLimit } from '../limits';
import type { StoredPicture } from './storedPicture';
import { tiffStrips } from './tiffStrips';
import { COMPRESSION, holdsJpeg, PHOTOMETRIC, planeCount, TAG, tagsIn, type TiffTags } from './tiffTags';

const BLOCK_BYTES = 16 * 1024;
const THUMBNAIL_OR_MASK = 0b101;
const UNITS_PER_INCH: Record<number, number> = { 2: 1, 3: 2.54 };
const UNSIGNED_SAMPLES = 1;
const MAX_EXTRA_SAMPLES = 4;
const MAX_PIXEL_TALLNESS = 5;
const COLOR_SAMPLES = {
  [PHOTOMETRIC.whiteIsZero]: 1,
  [PHOTOMETRIC.blackIsZero]: 1,
  [PHOTOMETRIC.palette]: 1,
  [PHOTOMETRIC.rgb]: 3,
  [PHOTOMETRIC.yCbCr]: 3,
  [PHOTOMETRIC.cmyk]: 4,
};

function isSupported(tags: TiffTags): boolean {
  const [[photometric], [bits], [samples]] = [tags.photometric, tags.bitsPerSample, tags.samplesPerPixel];
  const extraSamples = samples - COLOR_SAMPLES[photometric];
  if (holdsJpeg(tags)) return bits === 8 && samples <= 3 && extraSamples === 0 && planeCount(tags) === 1;
  const depths = samples > 1 ? [8, 16] : photometric === PHOTOMETRIC.palette ? [1, 2, 4, 8] : [1, 2, 4, 8, 16];
  return (
    Object.values(COMPRESSION).includes(tags.compression[0]) &&
    photometric !== PHOTOMETRIC.yCbCr &&
    depths.includes(bits) &&
    inRange(extraSamples, MAX_EXTRA_SAMPLES + 1) &&
    tags.sampleFormat.every((format) => format === UNSIGNED_SAMPLES)
  );
}

/** UTIF gives a blank or garbled picture, and no error, for what it can't read. */
function checkReadable(tags: TiffTags, fileBytes: number): void {
  if (!isSupported(tags)) {
    throw new AppError('unreadable', `${MESSAGES.unreadable}. It is a rare kind of TIFF: save it as PNG or JPG first.`);
  }
  if (tags.tileWidth.length > 0) checkPictureSize({ width: tags.tileWidth[0], height: tags.tileHeight[0] });
  const sizes = [...tags.stripBytes, ...tags.tileBytes];
  const cutShort = [...tags.stripOffsets, ...tags.tileOffsets].some((at, index) => at + sizes[index] > fileBytes);
  if (cutShort) throw new RangeError('The TIFF is cut short');
}

function colorsOf(tags: TiffTags): PngHeader['colors'] {
  const [photometric] = tags.photometric;
  if (tags.extraSamples.length > 0 || (photometric === PHOTOMETRIC.rgb && tags.samplesPerPixel[0] > 3)) return 'rgba';
  if (photometric > PHOTOMETRIC.blackIsZero) return 'rgb';
  return tags.bitsPerSample[0] === 1 ? 'bilevel' : 'gray';
}

/** A standard fax has half as many rows to the inch as columns. */
function withSquarePixels({ width, height }: Size, tags: TiffTags): Size {
  const stated = tags.xResolution[0] / tags.yResolution[0];
  const tallness = Math.max(stated, 1 / stated) < MAX_PIXEL_TALLNESS ? stated : 1;
  return { width: Math.round(width / Math.min(1, tallness)), height: Math.round(height * Math.max(1, tallness)) };
}

function pageOf(file: Blob, directory: TiffDirectory): StoredPicture {
  const tags = tagsIn(directory);
  checkReadable(tags, file.size);
  const header: PngHeader = { width: tags.width[0], height: tags.height[0], colors: colorsOf(tags) };
  const profile = Uint8Array.from(tags.profile);
  if (header.colors.startsWith('rgb') && profileComponents(profile) === 3) header.profile = profile;
  const asPng = (compress: typeof deflated): Promise<Blob> =>
    blobOf(encodePng(header, tiffStrips(file, tags), compress));
  return {
    ...withSquarePixels(header, tags),
    orientation: orientationIn(directory),
    mayHaveAlpha: header.colors === 'rgba',
    lossy: holdsJpeg(tags),
    dpi: Math.max(tags.xResolution[0], tags.yResolution[0]) * UNITS_PER_INCH[tags.resolutionUnit[0]] || undefined,
    toPng: () => asPng(deflated),
    // As a PNG it has its profile applied by the browser, like any other picture.
    decodable: () => asPng(stored),
  };
}

/** Directories lie anywhere in a file that may be too large to hold. */
function readOnDemand(file: Blob): ByteSource {
  const blockAt = memoize(
    (start: number) => new Uint8Array(new FileReaderSync().readAsArrayBuffer(file.slice(start, start + BLOCK_BYTES))),
  );
  return { length: file.size, at: (offset) => blockAt(offset - (offset % BLOCK_BYTES))[offset % BLOCK_BYTES] };
}

export function readTiff(file: Blob): StoredPicture[] {
  const directories: TiffDirectory[] = [];
  for (const directory of tiffDirectories(readOnDemand(file))) {
    if (directories.push(directory) > MAX_TIFF_PAGES) throw pastLimit(`${MAX_TIFF_PAGES.toLocaleString('en')} pages`);
  }
  return directories
    .filter((directory) => !(directory(TAG.subfileType)[0] & THUMBNAIL_OR_MASK))
    .map((directory) => pageOf(file, directory));
}
