import { clamp } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { failure } from '@/utils/errors';
import { remembered } from '@/utils/remembered';
import type { Peer } from '@/utils/rpc';

import type { AppFunctions } from '../protocol/bridge';
import type { Assets } from '../worker/task';
import { unpacked } from './packing';

/** A file is read to be checked, to be shown and to be worked on. The latest is kept whatever its size. */
const KEPT_BYTES = 32e6;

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

/** Those who ask for one thing at the same time share one reading of it. */
function shared(load: (key: string) => Promise<Blob>, underWay = new Map<string, Promise<Blob>>()): typeof load {
  const loadOnce = remembered(load, underWay);
  return (key) => loadOnce(key).finally(() => underWay.delete(key));
}

export function createLoader(app: Peer<AppFunctions>): Loader {
  const asset = shared(async (name) => unpacked(name, await download(await app.locateAsset(name))));
  const files = new LRUCache<string, Blob>({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ size }) => clamp(size, 1, KEPT_BYTES),
  });
  const filesUnderWay = new Map<string, Promise<Blob>>();
  const readFile = shared(async (path) => {
    const file = await download(await app.locateFile(path));
    if (filesUnderWay.has(path)) files.set(path, file);
    return file;
  }, filesUnderWay);

  return {
    asset,
    wasm: remembered(async (name) => WebAssembly.compile(await (await asset(name)).arrayBuffer())),
    scriptUrl: remembered(async (name) =>
      URL.createObjectURL(new Blob([await asset(name)], { type: 'text/javascript' })),
    ),
    read: async (path) => files.get(path) ?? readFile(path),
    release(pathPrefix) {
      for (const held of [files, filesUnderWay]) {
        for (const path of [...held.keys()]) if (path.startsWith(pathPrefix)) held.delete(path);
      }
    },
  };
}
