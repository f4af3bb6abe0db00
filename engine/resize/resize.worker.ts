import { discard, halvedToward, previewOf, resized, type Surface } from '@/engine/image/canvas';
import { drawnJpeg } from '@/engine/image/jpeg';
import { encodePng } from '@/engine/image/encodePng';
import { openPicture } from '@/engine/image/openPicture';
import { readPictureFile } from '@/engine/image/pictureFile';
import { drawnStrips, pictureStrips } from '@/engine/image/strips';
import type { ImageSource } from '@/engine/protocol/image';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { Task, TaskContext } from '@/engine/worker/task';
import { limitedSize, turnedSize } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import { paddedJpeg, withJpegDpi, withoutLocation } from '@/utils/jpegSegments';
import { ORIENTATION_OF_TURN, UPRIGHTING } from '@/utils/orientation';

import { paddedPng, pngWithoutNotes } from './pngNotes';
import { Signature } from './Signature';

const MAX_SIGNATURE_SIDE = 4096;
const PREVIEW_SIDE = 800;

const keptSignature = keepOpen<OffscreenCanvas>();

async function withPicture<T>(
  { path, page }: ImageSource,
  context: TaskContext,
  work: (picture: ImageBitmap) => T | Promise<T>,
): Promise<T> {
  const picture = await openPicture({ path, page }, context);
  try {
    return await work(picture);
  } finally {
    picture.close();
  }
}

function cleanedSignature(source: ImageSource, context: TaskContext): Promise<OffscreenCanvas> {
  return keptSignature(`${source.path} ${source.page ?? 1}`, () =>
    withPicture(source, context, (picture) => {
      const signature = new Signature(picture);
      const { w, h } = signature.area;
      return signature.onWhite(limitedSize({ width: w, height: h }, MAX_SIGNATURE_SIDE)).canvas;
    }),
  );
}

export const redrawImage: Task<'redrawImage'> = (request, context) =>
  withPicture(request, context, async (picture) => {
    const { crop, size, frame, opaque, jpegQuality, rotation = 0, output } = request;
    const [across, down] = [size.width / crop.w, size.height / crop.h];
    const whole = { width: picture.width * across, height: picture.height * down };
    const halved = halvedToward(picture, { width: Math.ceil(whole.width), height: Math.ceil(whole.height) });
    const { x, y } = centredIn(frame, size);
    const turned = turnedSize(frame, rotation);
    const draw = (surface: Surface): void => {
      const [a, b, c, d, e, f] = UPRIGHTING[ORIENTATION_OF_TURN[rotation]];
      surface.transform(a, b, c, d, e * turned.width, f * turned.height);
      surface.drawImage(halved?.canvas ?? picture, x - crop.x * across, y - crop.y * down, whole.width, whole.height);
    };
    const file = jpegQuality
      ? [await drawnJpeg(turned, draw, jpegQuality, context)]
      : encodePng(
          { ...turned, colors: opaque ? 'rgb' : 'rgba' },
          drawnStrips(turned, draw, opaque ? 'white' : undefined),
        );
    await context.write(output, file);
    if (halved) discard(halved);
    return { path: output, ...turned };
  });

export const cleanSignature: Task<'cleanSignature'> = async ({ output, ...source }, context) => {
  const canvas = await cleanedSignature(source, context);
  await context.write(output, [await canvas.convertToBlob({ type: 'image/png' })]);
  return { path: output, width: canvas.width, height: canvas.height };
};

export const previewSignature: Task<'previewSignature'> = async (source, context) => {
  const canvas = await cleanedSignature(source, context);
  const { uri } = await previewOf(resized(canvas, limitedSize(canvas, PREVIEW_SIDE)));
  return { uri, width: canvas.width, height: canvas.height };
};

export const copyWithoutLocation: Task<'copyWithoutLocation'> = async ({ path, output }, context) => {
  const { format, bytes, pages } = await readPictureFile(path, context);
  if (pages[0].orientation === 1) {
    return { sizeBytes: await context.write(output, [(format === 'png' ? pngWithoutNotes : withoutLocation)(bytes)]) };
  }
  // A PNG's orientation goes with its notes, so the pixels are turned instead.
  return withPicture({ path }, context, async (picture) => {
    const png = encodePng({ width: picture.width, height: picture.height, colors: 'rgba' }, pictureStrips(picture));
    return { sizeBytes: await context.write(output, png) };
  });
};

export const finishImage: Task<'finishImage'> = async ({ path, output, minBytes, dpi }, context) => {
  const { format, bytes } = await readPictureFile(path, context);
  const finished =
    format === 'png' ? paddedPng(bytes, minBytes) : paddedJpeg(dpi ? withJpegDpi(bytes, dpi) : bytes, minBytes);
  return { sizeBytes: await context.write(output, [finished]) };
};
