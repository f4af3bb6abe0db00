import type { RequestOf, ResultOf } from '@/engine/protocol';
import type { ImageSource } from '@/engine/protocol/image';
import type { EncodedImage, Encodings } from '@/engine/protocol/imageResize';
import { throwIfCancelled } from '@/utils/abort';
import type { Rotation, Size } from '@/utils/geometry';
import { centredIn, isSameSize, type Layout } from '@/utils/imageLayout';
import { isBounded, losslessLadder } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';
import type { Control } from './control';
import { manipulate } from './manipulate';

/** The manipulator holds its copies whole in the app's own memory, where running out ends the app. */
const MANIPULATOR_PIXELS = 17e6;
const COPIES_IN_A_SEARCH = 4;
/** Up to this size, a picture crosses the bridge in a fraction of a second. */
const SMALL_PIXELS = 5e6;
/** What a JPEG of the best quality loses is far below what the compression after it does. */
const DRAFT = { ladder: losslessLadder(false), minBytes: null, maxBytes: null, rotation: 0 } as const;
/** The most that a dpi tag adds to a JPEG. */
const DPI_TAG_BYTES = 18;

export interface ResizeRequest extends Partial<Layout>, Encodings {
  source: ImageSource & Size;
  /** Only a JPEG or our own PNG opens alike in every phone's manipulator. */
  foreign?: boolean;
  /** Kept see-through, in a PNG. */
  transparent?: boolean;
  rotation?: Rotation;
  /** How many pictures the job has. */
  batchSize?: number;
  dpi?: number;
  output: string;
}

interface Means {
  storage: Storage;
  redrawImage(request: RequestOf<'redrawImage'>, control: Control): Promise<EncodedImage>;
  finishImage(request: RequestOf<'finishImage'>, control: Control): Promise<ResultOf<'finishImage'>>;
}

const pixelsIn = ({ width, height }: Size): number => width * height;

/**
 * The manipulator does the work, unless the job would have it hold too many pixels. The engine also draws what the
 * manipulator can't open or pad, and what gets small: the result itself, or a draft for a search to try qualities on.
 */
async function encode(
  { storage, redrawImage }: Means,
  { source, foreign, transparent = false, batchSize = 1, ...request }: Omit<ResizeRequest, 'output'>,
  folder: string,
  control: Control,
): Promise<EncodedImage> {
  const { crop = centredIn(source, source), size = source, frame = size, rotation = 0, format } = request;
  const drawing = {
    ...request,
    ...source,
    crop,
    size,
    frame,
    rotation,
    transparent,
    output: `${folder}/drawn.${format}`,
  };
  const searches = isBounded(request);
  const isTooMuch = pixelsIn(frame) * batchSize * (searches ? COPIES_IN_A_SEARCH : 1) > MANIPULATOR_PIXELS;
  const getsSmall = pixelsIn(size) < Math.min(pixelsIn(source), SMALL_PIXELS);
  const engineDraws = foreign || !isSameSize(size, frame) || pixelsIn(source) > MANIPULATOR_PIXELS || getsSmall;

  if (isTooMuch || (engineDraws && !searches)) return redrawImage(drawing, control);
  if (!engineDraws) return manipulate(storage, { ...drawing, source, folder }, control);
  const draft = await redrawImage({ ...drawing, ...DRAFT }, { signal: control.signal });
  return manipulate(
    storage,
    { ...drawing, source: draft, crop: centredIn(frame, frame), size: frame, folder },
    control,
  );
}

/** Crops, scales, turns and compresses, into the range of bytes where that can be done. */
export async function resizeImage(
  means: Means,
  { output, dpi, ...request }: ResizeRequest,
  control: Control = {},
): Promise<EncodedImage> {
  const { storage, finishImage } = means;
  const { signal, onProgress } = control;
  const minBytes = request.minBytes ?? 0;
  const maxBytes = request.maxBytes && request.maxBytes - (dpi ? DPI_TAG_BYTES : 0);
  const trials = `${output}.trials`;

  throwIfCancelled(signal);
  onProgress?.(0);
  try {
    const { path, ...chosen } = await encode(means, { ...request, maxBytes }, trials, control);
    const finished =
      dpi || chosen.sizeBytes < minBytes
        ? await finishImage({ path, output, minBytes, dpi }, { signal })
        : await storage.move(path, output).then(() => chosen);
    onProgress?.(1);
    return { ...chosen, ...finished, path: output };
  } finally {
    await storage.remove(trials);
  }
}
