import { memoize } from 'es-toolkit';

import type { RequestOf, ResultOf } from '@/engine/protocol';
import type { WrittenImage } from '@/engine/protocol/image';
import { throwIfCancelled } from '@/utils/abort';
import { scaledSize } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import { searchEncoding, type ByteBounds, type Encoding, type Ladder } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';
import type { Control } from './control';
import { ScaledPicture, type Manipulation, type SavedFormat } from './ScaledPicture';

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
  finishImage(request: RequestOf<'finishImage'>, control: Control): Promise<ResultOf<'finishImage'>>;
}

/** Crops, scales, turns and compresses with the image manipulator, into the range of bytes where that can be done. */
export async function resizeImage(
  { storage, finishImage }: Means,
  request: ResizeRequest,
  { signal, onProgress }: Control = {},
): Promise<ResizedImage> {
  const { source, output, format, ladder, minBytes, dpi } = request;
  const { crop = centredIn(source, source), size = source, rotation = 0 } = request;
  const maxBytes = request.maxBytes && request.maxBytes - (dpi ? DPI_TAG_BYTES : 0);
  const trials = `${output}.trials`;
  let tried = 0;

  throwIfCancelled(signal);
  onProgress?.(0);
  const picture = await ScaledPicture.open(storage, source, { crop, size, rotation });

  const trial = memoize(
    async (encoding: Encoding) => {
      throwIfCancelled(signal);
      // How many trials a search takes isn't known ahead, so each covers a part of what is left.
      onProgress?.(1 - 0.75 ** ++tried);
      const uri = await picture.save(encoding, format);
      const path = `${trials}/${tried}.${format}`;
      await (signal?.aborted ? storage.discard(uri) : storage.adopt(uri, path));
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
    return { path: output, ...scaledSize(picture.size, chosen.scale), quality: chosen.quality, ...finished };
  } finally {
    picture.close();
    await storage.remove(trials);
  }
}
