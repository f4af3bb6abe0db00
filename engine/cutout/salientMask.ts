import type { Picture } from '@/engine/image/canvas';
import { imageNetInput } from '@/engine/models/modelInput';
import { onnxModel, type OnnxModel } from '@/engine/models/onnx';
import type { Mask } from '@/engine/pixels/grid';
import { opaquePixels } from '@/engine/pixels/surfaces';
import type { Assets } from '@/engine/worker/task';

const SALIENT_SIZE = { width: 320, height: 320 };

export function loadSalientModel(assets: Assets): Promise<OnnxModel> {
  return onnxModel('u2netp.onnx', assets);
}

/** Whatever stands out in the picture, by one pass of U²-Netp: a couple of seconds, and a heap of over 200 MB. */
export async function salientMask(picture: Picture, assets: Assets): Promise<Mask> {
  const model = await loadSalientModel(assets);
  const input = imageNetInput(opaquePixels(picture, SALIENT_SIZE));
  const { data } = await model(input, [1, 3, SALIENT_SIZE.height, SALIENT_SIZE.width]);
  return { ...SALIENT_SIZE, data };
}
