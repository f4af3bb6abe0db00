import { range, sum } from 'es-toolkit';

import { asciiAt, asciiBytes, bigEndian, bytesIn, joinBytes, viewOf, type ByteRange } from './bytes';
import { failure } from './errors';
import type { Size } from './geometry';
import { exifOrientation, ORIENTATION_TAG, type Orientation } from './orientation';

export const MARKER = {
  progressiveFrame: 0xc2,
  huffman: 0xc4,
  firstRestart: 0xd0,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  quantization: 0xdb,
  restartInterval: 0xdd,
  jfif: 0xe0,
  exif: 0xe1,
  profile: 0xe2,
  adobe: 0xee,
  comment: 0xfe,
};

/** Baseline, extended and progressive: the kinds that browsers and PDF readers decode. */
export const FRAME_MARKERS = [0xc0, 0xc1, MARKER.progressiveFrame];
/** Where a frame's fields lie, counted from its marker. */
export const FRAME = { bitsPerSample: 4, height: 5, width: 7, components: 9 };

const LABELS = { jfif: 'JFIF\0', exif: 'Exif\0', profile: 'ICC_PROFILE\0', adobe: 'Adobe' };
const JFIF_UNITS_PER_INCH = [0, 1, 2.54];
/** A segment's marker and length. */
export const HEAD_BYTES = 4;
const MAX_PAYLOAD_BYTES = 65533;

/** From its marker to the next one, so a scan takes in its compressed pixels. */
interface JpegSegment extends ByteRange {
  marker: number;
}

/** The size is that of the stored pixels, before `orientation`. */
export interface JpegLayout extends Size {
  components: number;
  /** What a decoder holds of a progressive JPEG until its last scan. Of any other, 0. */
  progressiveBytes: number;
  orientation: Orientation;
  dpi?: number;
  /** What makes a whole JPEG of the same pixels: no metadata, no profile, no trailing picture or video. */
  picture: ByteRange[];
  /** The pieces of its ICC profile, in order. */
  profile: ByteRange[];
}

/** Passes over compressed pixels, restart markers, fill bytes and the stray bytes that some writers leave. */
function nextMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1];
    if (code > 1 && code < 0xff && (code & 0xf8) !== MARKER.firstRestart) return at;
  }
  throw failure('unreadable', 'The JPEG is cut short');
}

/** Every segment of the first picture in the file. Fails with `unreadable` unless that picture is whole. */
export function jpegSegments(bytes: Uint8Array): JpegSegment[] {
  if (bytes[0] !== 0xff || bytes[1] !== MARKER.start) throw failure('unreadable', 'Not a JPEG');
  const segments = [{ marker: MARKER.start, start: 0, end: 2 }];
  for (let start = nextMarker(bytes, 2); ;) {
    const marker = bytes[start + 1];
    if (marker === MARKER.end) return [...segments, { marker, start, end: start + 2 }];
    if (marker < FRAME_MARKERS[0] || marker === MARKER.start) throw failure('unreadable', 'The JPEG is damaged');
    const end = start + 2 + ((bytes[start + 2] << 8) | bytes[start + 3]);
    const next = nextMarker(bytes, end);
    segments.push({ marker, start, end: marker === MARKER.scan ? next : end });
    start = next;
  }
}

function labelled(bytes: Uint8Array, segments: JpegSegment[], name: keyof typeof LABELS): JpegSegment[] {
  const label = LABELS[name];
  return segments.filter(
    ({ marker, start }) => marker === MARKER[name] && asciiAt(bytes, start + HEAD_BYTES, label.length) === label,
  );
}

/** What a decoder reads, and these labelled segments. A location can hide in any other, so all others go. */
function keeping(bytes: Uint8Array, segments: JpegSegment[], names: (keyof typeof LABELS)[]): ByteRange[] {
  const named = new Set(names.flatMap((name) => labelled(bytes, segments, name)));
  const ranges: ByteRange[] = [];
  for (const { start, end } of segments.filter((segment) => segment.marker < MARKER.jfif || named.has(segment))) {
    const last = ranges[ranges.length - 1];
    if (last?.end === start) last.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

function orientationOf(bytes: Uint8Array, segments: JpegSegment[]): Orientation {
  const [exif] = labelled(bytes, segments, 'exif');
  return exif ? exifOrientation(bytes.subarray(exif.start + HEAD_BYTES, exif.end)) : 1;
}

function dpiOf(bytes: Uint8Array, segments: JpegSegment[]): number | undefined {
  const [jfif] = labelled(bytes, segments, 'jfif');
  if (!jfif) return undefined;
  const [units, high, low] = bytes.subarray(jfif.start + HEAD_BYTES + LABELS.jfif.length + 2, jfif.end);
  return ((high << 8) | low) * JFIF_UNITS_PER_INCH[units] || undefined;
}

/** Each component has a byte that gives how many of its blocks go across and down in a unit. */
function samplesIn(frame: Uint8Array): number {
  const blocks = range(frame[FRAME.components]).map((index) => {
    const sampling = frame[FRAME.components + 2 + 3 * index];
    return (sampling >> 4) * (sampling & 15);
  });
  const pixels = viewOf(frame).getUint16(FRAME.width) * viewOf(frame).getUint16(FRAME.height);
  return (pixels * sum(blocks)) / Math.max(1, ...blocks);
}

export function jpegLayout(bytes: Uint8Array): JpegLayout {
  const segments = jpegSegments(bytes);
  const frame = segments.find(({ marker, start, end }) => FRAME_MARKERS.includes(marker) && end - start > 10);
  const complete = [MARKER.quantization, MARKER.scan].every((needed) =>
    segments.some(({ marker }) => marker === needed),
  );
  if (
    !frame ||
    !complete ||
    bytes[frame.start + FRAME.bitsPerSample] !== 8 ||
    ![1, 3, 4].includes(bytes[frame.start + FRAME.components])
  ) {
    throw failure('unreadable', 'The JPEG has no 8-bit grey, colour or CMYK picture');
  }
  const sequenceOffset = HEAD_BYTES + LABELS.profile.length;
  return {
    height: viewOf(bytes).getUint16(frame.start + FRAME.height),
    width: viewOf(bytes).getUint16(frame.start + FRAME.width),
    components: bytes[frame.start + FRAME.components],
    progressiveBytes: frame.marker === MARKER.progressiveFrame ? 2 * samplesIn(bytes.subarray(frame.start)) : 0,
    orientation: orientationOf(bytes, segments),
    dpi: dpiOf(bytes, segments),
    // These two say how the colours are coded.
    picture: keeping(bytes, segments, ['jfif', 'adobe']),
    profile: labelled(bytes, segments, 'profile')
      .sort((a, b) => bytes[a.start + sequenceOffset] - bytes[b.start + sequenceOffset])
      .map(({ start, end }) => ({ start: Math.min(end, start + sequenceOffset + 2), end })),
  };
}

export function newSegment(marker: number, payload: ArrayLike<number>): Uint8Array<ArrayBuffer> {
  return joinBytes([[0xff, marker], bigEndian(payload.length + 2, 2), payload]);
}

function orientationSegment(orientation: Orientation): ArrayLike<number> {
  if (orientation === 1) return [];
  const entry = [...bigEndian(ORIENTATION_TAG, 2), 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  return newSegment(MARKER.exif, [...asciiBytes('Exif\0\0MM\0*'), 0, 0, 0, 8, 0, 1, ...entry, 0, 0, 0, 0]);
}

function jfifSegment(unitsAndDensities: number[]): Uint8Array {
  return newSegment(MARKER.jfif, [...asciiBytes(LABELS.jfif), 1, 1, ...unitsAndDensities, 0, 0]);
}

function underNewHeader(bytes: Uint8Array, segments: JpegSegment[], jfif: ArrayLike<number>): Uint8Array<ArrayBuffer> {
  return joinBytes([
    [0xff, MARKER.start],
    jfif,
    orientationSegment(orientationOf(bytes, segments)),
    ...keeping(bytes, segments.slice(1), ['profile', 'adobe']).map(({ start, end }) => bytes.subarray(start, end)),
  ]);
}

/** The same pixels, orientation, density and profile, without EXIF, XMP, IPTC, comments or anything trailing. */
export function withoutLocation(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const segments = jpegSegments(bytes);
  return underNewHeader(bytes, segments, bytesIn(bytes, labelled(bytes, segments, 'jfif').slice(0, 1)));
}

/** Like `withoutLocation`, and tagged with this density alone, since EXIF may state another. */
export function withJpegDpi(bytes: Uint8Array, dpi: number): Uint8Array<ArrayBuffer> {
  const density = bigEndian(Math.round(dpi), 2);
  return underNewHeader(bytes, jpegSegments(bytes), jfifSegment([1, ...density, ...density]));
}

/** Grows a smaller file to `minBytes`, or up to three bytes more, with blank comments. Pad last: the others drop it. */
export function paddedJpeg(bytes: Uint8Array, minBytes: number): Uint8Array<ArrayBuffer> {
  const comments: Uint8Array[] = [];
  for (let missing = minBytes - bytes.length; missing > 0; missing -= comments[comments.length - 1].length) {
    const length = Math.max(0, Math.min(MAX_PAYLOAD_BYTES, missing - HEAD_BYTES));
    comments.push(newSegment(MARKER.comment, new Uint8Array(length).fill(0x20)));
  }
  // JFIF and EXIF must stay first.
  const { start } = jpegSegments(bytes).find((segment) => segment.start > 0 && segment.marker < MARKER.jfif)!;
  return joinBytes([bytes.subarray(0, start), ...comments, bytes.subarray(start)]);
}
