import { failure } from '@/utils/errors';
import type { Peer } from '@/utils/rpc';

import type { AppFunctions } from '../protocol/bridge';
import type { Assets } from '../worker/task';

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

function remembered<T>(cache: Map<string, Promise<T>>, load: (key: string) => Promise<T>): typeof load {
  return (key) => {
    let value = cache.get(key);
    if (!value) {
      value = load(key);
      cache.set(key, value);
      value.catch(() => cache.delete(key));
    }
    return value;
  };
}

export function createLoader(app: Peer<AppFunctions>): Loader {
  const asset = async (name: string): Promise<Blob> => download(await app.locateAsset(name));
  // Only the latest file is kept: several workers share one PDF, while photos are read once each.
  const files = new Map<string, Promise<Blob>>();
  const readFile = remembered(files, async (path) => download(await app.locateFile(path)));

  return {
    asset,
    wasm: remembered(new Map(), async (name) => WebAssembly.compile(await (await asset(name)).arrayBuffer())),
    scriptUrl: remembered(new Map(), async (name) =>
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
