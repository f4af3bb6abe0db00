import { Mutex } from 'es-toolkit';

import type { RequestOf } from '@/engine/protocol';
import type { WrittenImage } from '@/engine/protocol/image';
import { throwIfCancelled } from '@/utils/abort';
import { scaledSize, type Size } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import type { Encoding } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';
import { ScaledPicture, type Manipulation, type SavedFormat } from './ScaledPicture';

/** The manipulator holds several whole copies in the app's own memory, where running out ends the app. */
const MANIPULATOR_PIXELS = 17e6;
/** Up to this size, a picture crosses the bridge in a fraction of a second. */
const SMALL_PIXELS = 5e6;
/** What this loses is far below what the compression after it does, and it is many times as fast as a PNG. */
const DRAFT_QUALITY = 100;

/** Writes one picture at any quality and scale. */
export interface Encoder {
  write(encoding: Encoding, path: string): Promise<unknown>;
  close?(): void;
}

interface Means {
  storage: Storage;
  signal: AbortSignal | undefined;
  redraw(request: RequestOf<'redrawImage'>): Promise<WrittenImage>;
  /** The caller deletes it. */
  draftPath: string;
}

const pixelsIn = ({ width, height }: Size): number => width * height;
const isHuge = (size: Size): boolean => pixelsIn(size) > MANIPULATOR_PIXELS;

/** It gets one picture at a time, which bounds the memory that a batch takes. */
const manipulator = new Mutex();

async function manipulatorEncoder(
  { storage, signal }: Means,
  source: WrittenImage,
  manipulation: Manipulation,
  format: SavedFormat,
): Promise<Encoder> {
  await manipulator.acquire();
  try {
    throwIfCancelled(signal);
    const picture = await ScaledPicture.open(storage, source, manipulation);
    return {
      async write(encoding, path) {
        const uri = await picture.save(encoding, format);
        await (signal?.aborted ? storage.discard(uri) : storage.adopt(uri, path));
      },
      close() {
        manipulator.release();
        picture.close();
      },
    };
  } catch (error) {
    manipulator.release();
    throw error;
  }
}

/**
 * The manipulator does the work, except that the engine scales a picture that is huge or gets small. The engine then
 * writes the result too, unless a search needs a draft for the manipulator to try many qualities on.
 */
export async function openEncoder(
  means: Means,
  source: WrittenImage,
  { crop, size, rotation, format, searches }: Manipulation & { format: SavedFormat; searches: boolean },
): Promise<Encoder> {
  const { redraw, draftPath } = means;
  const redrawing = ({ quality, scale }: Encoding, output: string): RequestOf<'redrawImage'> => {
    const frame = scaledSize(size, scale);
    const opaque = format === 'jpeg';
    return { path: source.path, crop, size: frame, frame, opaque, jpegQuality: opaque ? quality : undefined, output };
  };
  const engineScales = isHuge(source) || pixelsIn(size) < Math.min(pixelsIn(source), SMALL_PIXELS);
  if (isHuge(size) || (engineScales && !searches)) {
    return { write: (encoding, path) => redraw({ ...redrawing(encoding, path), rotation }) };
  }

  const draft = engineScales && (await redraw(redrawing({ quality: DRAFT_QUALITY, scale: 1 }, draftPath)));
  return manipulatorEncoder(
    means,
    draft || source,
    { crop: draft ? centredIn(size, size) : crop, size, rotation },
    format,
  );
}
