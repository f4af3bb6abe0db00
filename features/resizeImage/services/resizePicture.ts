import type { WrittenImage } from '@/engine/protocol/image';
import type { EncodedImage, SavedFormat } from '@/engine/protocol/imageResize';
import { stage } from '@/services/engines/control';
import { rotationOf, type ImageInput } from '@/services/job/inputs';
import type { RunContext } from '@/services/job/tool';
import { AppError } from '@/utils/errors';
import type { Size } from '@/utils/geometry';
import { isSameSize } from '@/utils/imageLayout';
import { cleanLadder, losslessLadder, qualityLadder, standardLadder, type Ladder } from '@/utils/imageSizeSearch';
import { byteBoundsOf } from '@/utils/kbRange';

import { outputFormat, unturnedLayout, type ResizeOptions } from './options';

const MAX_ENLARGED_MEGAPIXELS = 50;

/** One picture of an input: a TIFF may hold several. */
interface Picked {
  input: ImageInput;
  page: number;
}

export interface Resized extends Omit<EncodedImage, 'quality'> {
  input: ImageInput;
  format: SavedFormat;
  /** Null where the original was kept. */
  quality: number | null;
  /** It was meant to shrink, but its original's format couldn't be kept. */
  grew?: boolean;
}

function ladderOf({ quality, widthPx, heightPx, cleaner }: ResizeOptions, format: SavedFormat): Ladder {
  const mayShrink = !widthPx && !heightPx;
  if (format === 'png') return losslessLadder(mayShrink);
  return (cleaner ? cleanLadder : mayShrink ? standardLadder : qualityLadder)(Math.round(quality));
}

function refuseHugeEnlargement(source: Size, { width, height }: Size): void {
  if (width * height <= Math.max(MAX_ENLARGED_MEGAPIXELS * 1e6, source.width * source.height)) return;
  throw new AppError(
    'tooLarge',
    `${width}×${height} px is too large. An image can be enlarged up to ${MAX_ENLARGED_MEGAPIXELS} megapixels.`,
  );
}

/** The original's format, if the user would take a file of that format as the result. */
function keepableFormat({ facts: { format }, wasHeic }: ImageInput, options: ResizeOptions): SavedFormat | undefined {
  const wanted = outputFormat(options, format === 'png');
  return format === wanted && !wasHeic ? wanted : undefined;
}

export async function resizePicture(
  { input, page }: Picked,
  batchSize: number,
  { options, engines: { image }, storage, scratchPath, control }: RunContext<ResizeOptions, 'image'>,
): Promise<Resized> {
  const { signature } = options;
  const rotation = rotationOf(input, options);
  const original = { path: input.path, page, ...input.facts.pages[page - 1] };
  const source: WrittenImage = signature
    ? await image.cleanSignature({ ...original, output: scratchPath('png') }, stage(control, 0, 0.2))
    : original;

  const transparent = input.facts.transparent && !signature;
  const format = outputFormat(options, transparent);
  const layout = unturnedLayout(source, options, rotation);
  refuseHugeEnlargement(source, layout.frame);

  const resized = await image.resizeImage(
    {
      ...layout,
      ...byteBoundsOf(options),
      source,
      foreign: !signature && input.facts.format !== 'jpeg',
      transparent,
      rotation,
      format,
      ladder: ladderOf(options, format),
      batchSize,
      output: scratchPath(format),
    },
    stage(control, 0.2, 1),
  );

  const onlyCompresses = isSameSize(layout.frame, source) && !rotation && !signature && !options.minKb;
  const grew = onlyCompresses && resized.sizeBytes >= input.sizeBytes;
  const keptFormat = grew && keepableFormat(input, options);
  if (!keptFormat) return { ...resized, input, format, grew };

  const path = scratchPath(keptFormat);
  const { sizeBytes } = await image.copyWithoutLocation({ path: input.path, output: path }, { signal: control.signal });
  return { path, width: source.width, height: source.height, sizeBytes, input, format: keptFormat, quality: null };
}
