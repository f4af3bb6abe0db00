import { Mutex } from 'es-toolkit';

import type { WrittenImage } from '@/engine/protocol/image';
import type { EncodedImage, Encodings } from '@/engine/protocol/imageResize';
import { throwIfCancelled } from '@/utils/abort';
import { scaledSize, turnedSize } from '@/utils/geometry';
import { bestTrial } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';
import type { Control } from './control';
import { ScaledPicture, type Manipulation } from './ScaledPicture';

/** It gets one picture at a time, which bounds the memory that a batch takes. */
const manipulator = new Mutex();

/** Has the manipulator write each trial into `folder`, which the caller deletes. Resolves to the one chosen. */
export async function manipulate(
  storage: Storage,
  request: Manipulation & Encodings & { source: WrittenImage; folder: string },
  { signal, onProgress }: Control,
): Promise<EncodedImage> {
  const { source, size, rotation, format, folder } = request;
  let picture: ScaledPicture | undefined;
  await manipulator.acquire();
  try {
    return await bestTrial(request, onProgress, async ({ quality, scale }) => {
      throwIfCancelled(signal);
      picture ??= await ScaledPicture.open(storage, source, request);
      const uri = await picture.save({ quality, scale }, format);
      const path = `${folder}/${quality}-${scale}.${format}`;
      await (signal?.aborted ? storage.discard(uri) : storage.adopt(uri, path));
      throwIfCancelled(signal);
      return { path, ...scaledSize(turnedSize(size, rotation), scale), quality, sizeBytes: await storage.size(path) };
    });
  } finally {
    manipulator.release();
    picture?.close();
  }
}
