import type { Picture } from '@/engine/image/canvas';
import { interleavedInput } from '@/engine/models/modelInput';
import { tfliteModel, type TfliteModel } from '@/engine/models/tflite';
import type { Mask } from '@/engine/pixels/grid';
import { opaquePixels } from '@/engine/pixels/surfaces';
import type { Assets } from '@/engine/worker/task';

const PERSON_SIZE = { width: 256, height: 256 };

export function loadPersonModel(assets: Assets): Promise<TfliteModel> {
  return tfliteModel('person-mask.tflite', assets);
}

/** The people in an upright picture, in a few hundredths of a second. It is best when they fill much of the frame. */
export async function personMask(picture: Picture, assets: Assets): Promise<Mask> {
  const model = await loadPersonModel(assets);
  const [data] = await model(interleavedInput(opaquePixels(picture, PERSON_SIZE)));
  return { ...PERSON_SIZE, data };
}
