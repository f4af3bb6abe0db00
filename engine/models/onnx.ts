import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import type { Assets } from '@/engine/worker/task';

/** Runs a model that has one input, and returns its first output. */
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
  const session = await InferenceSession.create(await (await assets.asset(name)).arrayBuffer(), {
    logSeverityLevel: 3,
  });
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;
  return async (input, shape) => {
    const { data, dims } = (await session.run({ [inputName]: new Tensor(input, shape) }, [outputName]))[outputName];
    return { data: data as Float32Array, dims };
  };
}

/** Loads once for the worker's life. */
export function onnxModel(name: string, assets: Assets): Promise<OnnxModel> {
  if (!models.has(name)) models.set(name, load(name, assets));
  return models.get(name)!;
}
