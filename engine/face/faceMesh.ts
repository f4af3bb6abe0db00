import { interleavedInput } from '@/engine/models/modelInput';
import { tfliteModel } from '@/engine/models/tflite';
import type { Assets } from '@/engine/worker/task';
import { between, distance, type Point } from '@/utils/geometry';

import { direction, pointIn, type Pose, type Square } from './pose';
import type { Pyramid } from './Pyramid';

export const MESH_MODEL = 'face-mesh.tflite';
const MESH_PIXELS = 192;
/** The mesh was trained on faces with this much room around them. */
const ROOM = 1.5;
/** In the mesh's log-odds of a face. People score over 12 even in poor light, and a dog as much as 4. */
const PRESENCE = { possible: 0, sure: 7 };
/** Left and right are the viewer's. */
const LANDMARKS = { leftEye: [33, 133], rightEye: [362, 263], cheeks: [234, 454], forehead: 10, chin: 152 };

export interface Face {
  /** From midway between the eyes, and along them. */
  eyes: Pose;
  chin: Point;
  /** Midway between the cheeks. */
  middle: Point;
  box: Square;
}

async function fitOnce(
  picture: Pyramid,
  box: Square,
  leastPresence: number,
  assets: Assets,
): Promise<Face | undefined> {
  const view = { ...box, side: box.side * ROOM };
  const run = await tfliteModel(MESH_MODEL, assets);
  const outputs = await run(interleavedInput(picture.square(view, MESH_PIXELS)));
  const [[presence], mesh] = outputs.sort((a, b) => a.length - b.length);
  if (presence < leastPresence) return undefined;

  const at = (index: number): Point => pointIn(view, mesh[index * 3] / MESH_PIXELS, mesh[index * 3 + 1] / MESH_PIXELS);
  const midway = ([first, second]: number[]): Point => between(at(first), at(second), 0.5);
  const [leftEye, rightEye] = [LANDMARKS.leftEye, LANDMARKS.rightEye].map(midway);
  const [forehead, chin] = [LANDMARKS.forehead, LANDMARKS.chin].map(at);
  const angle = direction(leftEye, rightEye);
  return {
    eyes: { origin: between(leftEye, rightEye, 0.5), angle },
    chin,
    middle: midway(LANDMARKS.cheeks),
    box: { origin: between(forehead, chin, 0.5), angle, side: distance(forehead, chin) },
  };
}

/** The face in a detector's box, unless it is none. The second pass, on the first one's box, is the exact one. */
export async function fitFace(picture: Pyramid, box: Square, assets: Assets): Promise<Face | undefined> {
  const rough = await fitOnce(picture, box, PRESENCE.possible, assets);
  return rough && fitOnce(picture, rough.box, PRESENCE.sure, assets);
}
