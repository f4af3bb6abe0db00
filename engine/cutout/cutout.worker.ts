import { discard, fitsCanvas, pixelsOf, previewOf, type Surface } from '@/engine/image/canvas';
import { encodeJpegStrips } from '@/engine/image/jpeg';
import { encodePng } from '@/engine/image/encodePng';
import { openPicture } from '@/engine/image/openPicture';
import type { Strip } from '@/engine/image/strips';
import { boundsOf, resizedMask } from '@/engine/pixels/grid';
import { opaquePixels, surfaceOf } from '@/engine/pixels/surfaces';
import type { BrushStroke, Subject } from '@/engine/protocol/cutout';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { OutputPart, Task, TaskContext } from '@/engine/worker/task';
import { ownFrame, productSquare } from '@/utils/cutoutLayout';
import { AppError } from '@/utils/errors';
import { limitedSize, type Rect, type Size } from '@/utils/geometry';

import { cutStrips, stripsOnColor } from './cutStrips';
import { readMask, writeMask } from './maskFile';
import { Matte, MATTE_SIDE } from './Matte';
import { refineMask } from './refineMask';

/** Out of 255. Fainter wisps don't count when the subject is centred. */
const VISIBLE = 64;

interface OpenSubject {
  picture: ImageBitmap;
  matte: Matte;
}

const lastPreviewed = keepOpen<OpenSubject>(({ picture }) => picture.close());

async function openSubject(
  { mask, ...source }: Subject & { maxSide?: number },
  context: TaskContext,
): Promise<OpenSubject> {
  const refined = await readMask(mask, context);
  const picture = await openPicture(source, context);
  const pixels = opaquePixels(picture, limitedSize(picture, MATTE_SIDE));
  return { picture, matte: new Matte(pixels, resizedMask(refined, pixels)) };
}

function cutSurface({ picture, matte }: OpenSubject, strokes: BrushStroke[], size: Size): Surface {
  return surfaceOf(size, cutStrips(picture, matte, strokes, ownFrame(size)));
}

/** Discards the surface. */
function visibleBounds(surface: Surface): Rect | null {
  const { data, width, height } = pixelsOf(surface);
  discard(surface);
  return boundsOf({ width, height }, (cell) => data[cell * 4 + 3] >= VISIBLE);
}

function* withProgress(strips: Iterable<Strip>, { height }: Size, context: TaskContext): Generator<Strip> {
  for (const strip of strips) {
    context.progress(strip.top / height);
    yield strip;
  }
}

/** A canvas encodes four times as fast, to a file that is a sixth larger. */
async function* transparentPng(size: Size, strips: Iterable<Strip>): AsyncGenerator<OutputPart> {
  if (!fitsCanvas(size)) return yield* encodePng({ ...size, colors: 'rgba' }, strips);
  const surface = surfaceOf(size, strips);
  yield surface.canvas.convertToBlob().finally(() => discard(surface));
}

export const refineSubject: Task<'refineSubject'> = async ({ mask, output, ...source }, context) => {
  const picture = await openPicture(source, context);
  const pixels = opaquePixels(picture, limitedSize(picture, MATTE_SIDE));
  picture.close();
  await writeMask(output, refineMask(pixels, await readMask(mask, context)), context);
  return { ...source, mask: output };
};

export const previewCutout: Task<'previewCutout'> = async ({ strokes, ...source }, context) => {
  const subject = await lastPreviewed(`${source.path} ${source.maxSide}`, () => openSubject(source, context));
  const surface = cutSurface(subject, strokes, subject.picture);
  return { ...(await previewOf(surface, 'png')), bounds: visibleBounds(surface) };
};

export const writeCutout: Task<'writeCutout'> = async (request, context) => {
  const { strokes, background, squarePx, quality, output, ...source } = request;
  const subject = await openSubject(source, context);
  const { picture, matte } = subject;
  try {
    let layout = ownFrame(picture);
    if (squarePx || strokes.length > 0) {
      const bounds = visibleBounds(cutSurface(subject, strokes, limitedSize(picture, MATTE_SIDE)));
      if (!bounds) throw new AppError('noSubject', 'All of the subject is erased');
      if (squarePx) layout = productSquare(picture, bounds, squarePx);
    }
    const size = { width: layout.width, height: layout.height };
    const strips = withProgress(cutStrips(picture, matte, strokes, layout), size, context);
    await context.write(
      output,
      background === 'transparent'
        ? transparentPng(size, strips)
        : [await encodeJpegStrips(size, stripsOnColor(strips, background), quality, context)],
    );
    return { ...size, path: output };
  } finally {
    picture.close();
  }
};
