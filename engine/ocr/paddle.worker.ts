import { onnxModel } from '@/engine/models/onnx';
import { free } from '@/engine/worker/free';
import type { Assets } from '@/engine/worker/task';

import { blankGray, type Gray } from './gray';
import type { Reading } from './models';
import { decodeCharacters, latinClasses, type CharacterClass } from './reading/decodeCharacters';

const DETECTOR = 'paddle-detector.onnx';

/** The mean and the deviation by which a model wants each of its three channels normalised. */
type Channels = [mean: number, deviation: number][];
const DETECTOR_CHANNELS: Channels = [
  [0.485, 0.229],
  [0.456, 0.224],
  [0.406, 0.225],
];
const READER_CHANNELS: Channels = Array(3).fill([0.5, 0.5]);

let classes: CharacterClass[] | undefined;

function asInput({ data, width, height }: Gray, channels: Channels): [Float32Array, number[]] {
  const input = new Float32Array(3 * data.length);
  channels.forEach(([mean, deviation], channel) => {
    const plane = input.subarray(channel * data.length);
    for (let at = 0; at < data.length; at++) plane[at] = (data[at] / 255 - mean) / deviation;
  });
  return [input, [1, 3, height, width]];
}

export function warm(assets: Assets): Promise<unknown> {
  return onnxModel(DETECTOR, assets);
}

export async function loadDetector(_: null, assets: Assets): Promise<void> {
  await warm(assets);
}

export async function mapText(picture: Gray, assets: Assets): Promise<Gray> {
  const detect = await onnxModel(DETECTOR, assets);
  const { data } = await detect(...asInput(picture, DETECTOR_CHANNELS));
  const map = blankGray(picture);
  for (let at = 0; at < data.length; at++) map.data[at] = data[at] * 255;
  free(data, picture.data);
  return map;
}

export async function readCharacters(line: Gray, assets: Assets): Promise<Reading[]> {
  classes ??= latinClasses(await (await assets.asset('paddle-alphabet.txt')).text());
  const read = await onnxModel('paddle-reader.onnx', assets);
  const { data, dims } = await read(...asInput(line, READER_CHANNELS));
  const characters = decodeCharacters(data, dims[1], line.width, classes);
  free(data, line.data);
  return characters;
}
