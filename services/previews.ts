import { LRUCache } from 'lru-cache';

import type { RequestOf } from '@/engine/protocol';
import type { Preview } from '@/engine/protocol/image';

import type { Engines } from './engines';

const CACHE_CHARACTERS = 12_000_000;

export type PreviewRequest = RequestOf<'previewImage'> | RequestOf<'previewPdfPage'> | RequestOf<'previewScanPage'>;

/** Pictures, PDF pages and scanned pages for the screen, kept in memory only. */
export interface Previews {
  get(request: PreviewRequest, signal?: AbortSignal): Promise<Preview>;
  forget(pathPrefix: string): void;
}

export function previewKey(request: PreviewRequest): string {
  return request.path + JSON.stringify({ ...request, password: undefined });
}

function draw({ pdf, image }: Engines, request: PreviewRequest, signal?: AbortSignal): Promise<Preview> {
  if ('password' in request) return pdf.previewPdfPage(request, { signal });
  return 'filter' in request ? image.previewScanPage(request, { signal }) : image.previewImage(request, { signal });
}

export function createPreviews(engines: Engines): Previews {
  const cache = new LRUCache<string, Preview>({ maxSize: CACHE_CHARACTERS, sizeCalculation: ({ uri }) => uri.length });
  return {
    async get(request, signal) {
      const key = previewKey(request);
      const preview = cache.get(key) ?? (await draw(engines, request, signal));
      cache.set(key, preview);
      return preview;
    },
    forget(pathPrefix) {
      [...cache.keys()].filter((key) => key.startsWith(pathPrefix)).forEach((key) => cache.delete(key));
    },
  };
}
