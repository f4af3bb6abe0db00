import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import sirv from 'sirv';

import { whenStale } from '@/scripts/whenStale';

import { runExpo } from './expo';

const BUILD = 'dev/.cache/web';
const SOURCES = [
  '{app,components,constants,features,hooks,services,utils,dev}/**',
  'assets/**',
  '!assets/engine',
  '!dev/{node,bench,generators,public/engine}',
];

export function buildBrowserApp(): Promise<void> {
  return whenStale(BUILD, SOURCES, () =>
    runExpo('dev', ['export', '--platform', 'web', '--output-dir', resolve(BUILD), '--no-minify']),
  );
}

export interface BuildServer {
  url: string;
  /** A URL at which the page can read or write that one file. */
  expose(file: string): string;
  close(): void;
}

/** Serves the browser build and the engine on a free loopback port. */
export async function serveBrowserApp(): Promise<BuildServer> {
  const app = sirv(BUILD, { dev: true });
  const engine = sirv('assets', { dev: true });
  const exposed = new Map<string, string>();

  const server = createServer((request, response) => {
    const file = exposed.get(request.url!);
    if (!file) return (request.url!.startsWith('/engine/') ? engine : app)(request, response);
    const transfer =
      request.method === 'PUT'
        ? pipeline(request, createWriteStream(file))
        : pipeline(createReadStream(file), response);
    transfer.then(
      () => response.end(),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    expose(file) {
      const url = `/file/${crypto.randomUUID()}`;
      exposed.set(url, file);
      return url;
    },
    close: () => server.close().closeAllConnections(),
  };
}
