import { loadPersonModel } from '@/engine/cutout/personMask';
import { previewOf } from '@/engine/image/canvas';
import { openPicture } from '@/engine/image/openPicture';
import { tfliteModel } from '@/engine/models/tflite';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { Assets, Task, TaskContext } from '@/engine/worker/task';
import { limitedSize } from '@/utils/geometry';

import { FAR, NEAR } from './detectors';
import { drawSheet } from './drawSheet';
import { MESH_MODEL } from './faceMesh';
import { Pyramid } from './Pyramid';
import { Sitter } from './Sitter';

/** Leaves a head far more pixels than a print has, and keeps a 50 MP photo out of memory while the user crops. */
const WORKING_SIDE = 4096;
const PREVIEW_SIDE = 1200;

const kept = keepOpen<Sitter>(({ picture }) => picture.close());

function sitterIn(path: string, context: TaskContext): Promise<Sitter> {
  return kept(path, async () => {
    const picture = new Pyramid(await openPicture({ path, maxSide: WORKING_SIDE }, context));
    return Sitter.find(picture, context).catch((error: unknown) => {
      picture.close();
      throw error;
    });
  });
}

export async function warm(assets: Assets): Promise<void> {
  for (const model of [NEAR.model, FAR.model, MESH_MODEL]) await tfliteModel(model, assets);
  await loadPersonModel(assets);
}

export const measurePortrait: Task<'measurePortrait'> = async ({ path }, context) =>
  (await sitterIn(path, context)).portrait;

export const previewPortrait: Task<'previewPortrait'> = async ({ path, cutOut }, context) => {
  const sitter = await sitterIn(path, context);
  const { area } = sitter.portrait;
  return previewOf(sitter.draw(area, limitedSize({ width: area.w, height: area.h }, PREVIEW_SIDE), cutOut), 'png');
};

export const drawPortrait: Task<'drawPortrait'> = async (request, context) => {
  const { path, crop, size, cutOut, background, sheet, output } = request;
  const photo = (await sitterIn(path, context)).draw(crop, size, cutOut, background);
  const { canvas } = sheet ? drawSheet(photo.canvas, sheet) : photo;
  await context.write(output, [await canvas.convertToBlob({ type: 'image/png' })]);
  return { path: output, width: canvas.width, height: canvas.height };
};
