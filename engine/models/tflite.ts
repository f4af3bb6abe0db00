import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import type { Assets } from '@/engine/worker/task';

/** Runs a model that has one input, and returns all its outputs in the model's order. */
export type TfliteModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

let runtime: Promise<void> | undefined;
const models = new Map<string, Promise<TfliteModel>>();

async function startRuntime(assets: Assets): Promise<void> {
  const [script, wasm] = await Promise.all([assets.asset('litert.js'), assets.asset('litert.wasm')]);
  // LiteRT takes Emscripten's options from this global, and knows a script from a folder by the URL's ending.
  Object.assign(self, { Module: { wasmBinary: await wasm.arrayBuffer(), printErr() {} } });
  await loadLiteRt(`${URL.createObjectURL(new Blob([script], { type: 'text/javascript' }))}#.js`);
}

async function compile(name: string, assets: Assets): Promise<TfliteModel> {
  const [file] = await Promise.all([assets.asset(name), (runtime ??= startRuntime(assets))]);
  const model = await loadAndCompile(new Uint8Array(await file.arrayBuffer()), { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return async (values) => {
    const input = new Tensor(values, shape);
    const outputs = await model.run([input]);
    const results = outputs.map((output) => output.toTypedArray() as Float32Array);
    [input, ...outputs].forEach((tensor) => tensor.delete());
    return results;
  };
}

/** Loads once for the worker's life. */
export function tfliteModel(name: string, assets: Assets): Promise<TfliteModel> {
  if (!models.has(name)) models.set(name, compile(name, assets));
  return models.get(name)!;
}
