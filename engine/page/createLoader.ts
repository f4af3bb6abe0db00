import { failure } from '@/utils/errors';
import { remembered } from '@/utils/remembered';
import type { Peer } from '@/utils/rpc';

import type { AppFunctions } from '../protocol/bridge';
import type { Assets } from '../worker/task';
import { unpacked } from './packing';

export interface Loader extends Assets {
  read(path: string): Promise<Blob>;
  /** A blob URL, because a worker started from a file URL escapes the page's security policy. */
  scriptUrl(name: string): Promise<string>;
  release(pathPrefix: string): void;
}

// WebKit and Android's WebView refuse to `fetch` a file URL.
function download(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = (): void => reject(failure('unreadable', `Could not read ${url}`));
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => (request.status < 400 && request.response ? resolve(request.response) : fail());
    request.onerror = fail;
    request.send();
  });
}

export function createLoader(app: Peer<AppFunctions>): Loader {
  // Workers that start together share one reading of an asset.
  const loading = new Map<string, Promise<Blob>>();
  const loadAsset = remembered(async (name) => unpacked(name, await download(await app.locateAsset(name))), loading);
  const asset = (name: string): Promise<Blob> => loadAsset(name).finally(() => loading.delete(name));
  // Only the latest file is kept: several workers share one PDF, while photos are read once each.
  const files = new Map<string, Promise<Blob>>();
  const readFile = remembered(async (path) => download(await app.locateFile(path)), files);

  return {
    asset,
    wasm: remembered(async (name) => WebAssembly.compile(await (await asset(name)).arrayBuffer())),
    scriptUrl: remembered(async (name) =>
      URL.createObjectURL(new Blob([await asset(name)], { type: 'text/javascript' })),
    ),
    read(path) {
      if (!files.has(path)) files.clear();
      return readFile(path);
    },
    release(pathPrefix) {
      for (const path of files.keys()) if (path.startsWith(pathPrefix)) files.delete(path);
    },
  };
}
