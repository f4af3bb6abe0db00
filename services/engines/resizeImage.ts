import { memoize } from 'es-toolkit';

import type { RequestOf, ResultOf } from '@/engine/protocol';
import type { WrittenImage } from '@/engine/protocol/image';
import { throwIfCancelled } from '@/utils/abort';
import { scaledSize, turnedSize } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import { searchEncoding, type ByteBounds, type Encoding, type Ladder } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';
import type { Control } from './control';
import { openEncoder, type Encoder } from './openEncoder';
import type { Manipulation, SavedFormat } from './ScaledPicture';

/** The most that a dpi tag adds to a JPEG. */
const DPI_TAG_BYTES = 18;

export interface ResizeRequest extends Partial<Manipulation>, ByteBounds {
  /** A JPEG or a PNG. One that is to become a JPEG must be opaque. */
  source: WrittenImage;
  output: string;
  format: SavedFormat;
  ladder: Ladder;
  dpi?: number;
}

export interface ResizedImage extends WrittenImage {
  quality: number;
  sizeBytes: number;
}

interface Means {
  storage: Storage;
  redrawImage(request: RequestOf<'redrawImage'>, control: Control): Promise<WrittenImage>;
  finishImage(request: RequestOf<'finishImage'>, control: Control): Promise<ResultOf<'finishImage'>>;
}

/** Crops, scales, turns and compresses, into the range of bytes where that can be done. */
export async function resizeImage(
  { storage, redrawImage, finishImage }: Means,
  request: ResizeRequest,
  { signal, onProgress }: Control = {},
): Promise<ResizedImage> {
  const { source, output, format, ladder, minBytes, dpi } = request;
  const { crop = centredIn(source, source), size = source, rotation = 0 } = request;
  const maxBytes = request.maxBytes && request.maxBytes - (dpi ? DPI_TAG_BYTES : 0);
  const searches = minBytes !== null || maxBytes !== null;
  const trials = `${output}.trials`;
  const redraw = (asked: RequestOf<'redrawImage'>): Promise<WrittenImage> => redrawImage(asked, { signal });
  const means = { storage, signal, redraw, draftPath: `${trials}/draft.${format}` };
  let tried = 0;
  let encoder: Encoder | undefined;

  throwIfCancelled(signal);
  onProgress?.(0);

  const trial = memoize(
    async (encoding: Encoding) => {
      throwIfCancelled(signal);
      // How many trials a search takes isn't known ahead, so each covers a part of what is left.
      onProgress?.(1 - 0.75 ** ++tried);
      encoder ??= await openEncoder(means, source, { crop, size, rotation, format, searches });
      const path = `${trials}/${tried}.${format}`;
      await encoder.write(encoding, path);
      throwIfCancelled(signal);
      return { path, sizeBytes: await storage.size(path) };
    },
    { getCacheKey: ({ quality, scale }) => `${quality} ${scale}` },
  );

  try {
    const chosen = await searchEncoding(ladder, { minBytes, maxBytes }, async (one) => (await trial(one)).sizeBytes);
    const { path, sizeBytes } = await trial(chosen);
    const finished =
      dpi || sizeBytes < (minBytes ?? 0)
        ? await finishImage({ path, output, minBytes: minBytes ?? 0, dpi }, { signal })
        : await storage.move(path, output).then(() => ({ sizeBytes }));
    onProgress?.(1);
    return {
      path: output,
      ...scaledSize(turnedSize(size, rotation), chosen.scale),
      quality: chosen.quality,
      ...finished,
    };
  } finally {
    encoder?.close?.();
    await storage.remove(trials);
  }
}
