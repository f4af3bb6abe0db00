import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { free } from '@/engine/worker/free';
import type { Assets } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';

/** Runs a model that has one input, which it frees, and returns its first output. */
export type OnnxModel = (
  input: Float32Array,
  shape: number[],
) => Promise<{ data: Float32Array; dims: readonly number[] }>;

let runtime: Promise<void> | undefined;
const models = new Map<string, Promise<OnnxModel>>();

async function configureRuntime(assets: Assets): Promise<void> {
  const wasm = new Blob([await assets.asset('onnx-runtime.wasm')], { type: 'application/wasm' });
  env.wasm.numThreads = 1;
  env.wasm.wasmPaths = { 'ort-wasm-simd.wasm': URL.createObjectURL(wasm) };
}

async function load(name: string, assets: Assets): Promise<OnnxModel> {
  await (runtime ??= configureRuntime(assets));
  const file = await bytesOf(await assets.asset(name));
  const session = await InferenceSession.create(file, { logSeverityLevel: 3 });
  free(file);
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;
  return async (input, shape) => {
    const { data, dims } = (await session.run({ [inputName]: new Tensor(input, shape) }, [outputName]))[outputName];
    free(input);
    return { data: data as Float32Array, dims };
  };
}

/** Loads once for the worker's life. */
export function onnxModel(name: string, assets: Assets): Promise<OnnxModel> {
  if (!models.has(name)) models.set(name, load(name, assets));
  return models.get(name)!;
}
