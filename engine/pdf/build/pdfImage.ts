import type { OutputPart } from '@/engine/worker/task';
import type { ByteRange } from '@/utils/bytes';
import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';
import type { Orientation } from '@/utils/orientation';

/** A picture in a form that a PDF holds. The size is that of the stored pixels. */
export interface PdfImage extends Size {
  orientation: Orientation;
  /** A JPEG, the compressed rows of a PNG, or a fax. */
  coding: 'jpeg' | 'png' | 'group4';
  components: number;
  bitsPerComponent: number;
  data: OutputPart[];
  /** Compressed PNG rows of one component. */
  alpha?: OutputPart[];
  profile?: OutputPart[];
  /** Red, green and blue for each value of the one component. */
  palette?: Uint8Array;
}

export function inFile(path: string, ranges: ByteRange[]): OutputPart[] {
  return ranges.map((range) => ({ path, ...range }));
}

/** Made of ranges of the file, so the photo is neither decoded nor sent over the bridge. */
export function jpegImage(path: string, { picture, profile, ...jpeg }: JpegLayout): PdfImage {
  return {
    ...jpeg,
    coding: 'jpeg',
    bitsPerComponent: 8,
    data: inFile(path, picture),
    profile: profile.length > 0 ? inFile(path, profile) : undefined,
  };
}
