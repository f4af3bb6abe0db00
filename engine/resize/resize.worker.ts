import { ENCODING_BYTES_PER_PIXEL, fitsCanvas, previewOf, resized } from '@/engine/image/canvas';
import { blobOf } from '@/engine/image/deflate';
import { encodePng } from '@/engine/image/encodePng';
import { openPicture } from '@/engine/image/openPicture';
import { readPictureFile } from '@/engine/image/pictureFile';
import { pictureStrips } from '@/engine/image/strips';
import type { ImageSource } from '@/engine/protocol/image';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { Task, TaskContext } from '@/engine/worker/task';
import { limitedSize, scaledSize, turnedSize, type Size } from '@/utils/geometry';
import { bestTrial, isBounded } from '@/utils/imageSizeSearch';
import { paddedJpeg, withJpegDpi, withoutLocation } from '@/utils/jpegSegments';

import { encodeInLayout } from './encodeInLayout';
import { paddedPng, pngWithoutNotes } from './pngNotes';
import { Signature } from './Signature';

const MAX_SIGNATURE_SIDE = 4096;
const PREVIEW_SIDE = 800;

const keptSignature = keepOpen<OffscreenCanvas>();

async function withPicture<T>(
  { path, page, frame }: ImageSource & { frame?: Size },
  context: TaskContext,
  work: (picture: ImageBitmap) => T | Promise<T>,
): Promise<T> {
  const canvasPixels = frame && fitsCanvas(frame) ? frame.width * frame.height : 0;
  const picture = await openPicture({ path, page }, context, { besideBytes: canvasPixels * ENCODING_BYTES_PER_PIXEL });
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
    const { frame, rotation, output } = request;
    const { file, quality, scale, sizeBytes } = await bestTrial(request, context.progress, async (encoding) => {
      const pieces = encodeInLayout(picture, request, encoding, context);
      // Without a search, the one trial is the result, and is never held whole.
      const held = isBounded(request) ? await blobOf(pieces) : undefined;
      return { ...encoding, file: held, sizeBytes: held?.size ?? (await context.write(output, pieces)) };
    });
    if (file) await context.write(output, [file]);
    return { path: output, ...scaledSize(turnedSize(frame, rotation), scale), quality, sizeBytes };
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
