import { range } from 'es-toolkit';

import { interleavedInput } from '@/engine/models/modelInput';
import { tfliteModel } from '@/engine/models/tflite';
import type { Assets } from '@/engine/worker/task';
import type { Point } from '@/utils/geometry';

import { direction, pointIn, type Square } from './pose';
import type { Pyramid } from './Pyramid';

/** A box's centre and size, then six landmarks, of which the eyes come first. */
const VALUES_PER_BOX = 16;
const LOWEST_SCORE = 0.4;

/** One of MediaPipe's BlazeFace models. */
export interface Detector {
  model: string;
  pixels: number;
  anchors: Point[];
}

/** Something that may be a face, turned so that its eyes are level. `score` runs from 0 to 1. */
export interface Sighting extends Square {
  score: number;
}

function anchorGrid(cells: number, perCell: number): Point[] {
  return range(cells * cells * perCell).map((index) => {
    const cell = Math.floor(index / perCell);
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
  });
}

export const NEAR: Detector = {
  model: 'face-near.tflite',
  pixels: 128,
  anchors: [...anchorGrid(16, 2), ...anchorGrid(8, 6)],
};
export const FAR: Detector = { model: 'face-far.tflite', pixels: 192, anchors: anchorGrid(48, 1) };

/** Looks for faces that stand roughly upright in `view`. Each is reported several times. */
export async function detect(
  { model, pixels, anchors }: Detector,
  picture: Pyramid,
  view: Square,
  assets: Assets,
): Promise<Sighting[]> {
  const run = await tfliteModel(model, assets);
  const outputs = await run(interleavedInput(picture.square(view, pixels), -1));
  const [logits, boxes] = outputs.sort((a, b) => a.length - b.length);

  return anchors.flatMap((anchor, index) => {
    const score = 1 / (1 + Math.exp(-logits[index]));
    if (score < LOWEST_SCORE) return [];
    const box = boxes.subarray(index * VALUES_PER_BOX);
    const pointAt = (at: number): Point => pointIn(view, anchor.x + box[at] / pixels, anchor.y + box[at + 1] / pixels);
    const side = (Math.max(box[2], box[3]) / pixels) * view.side;
    return { origin: pointAt(0), angle: direction(pointAt(4), pointAt(6)), side, score };
  });
}
