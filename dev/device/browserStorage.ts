import type { Storage } from '@/services/Device';
import { newId } from '@/utils/ids';

import { loadRows, saveRows } from './storedRows';

interface StoredFile {
  blobKey: string;
  blob: Blob;
  url?: string;
}

// A path points to a blob's key, so moving a file doesn't write its bytes again.
const PATH = 'path:';

async function loadFiles(): Promise<Map<string, StoredFile>> {
  const rows = await loadRows();
  const paths = [...rows].filter((row): row is [string, string] => row[0].startsWith(PATH));
  return new Map(paths.map(([key, blobKey]) => [key.slice(PATH.length), { blobKey, blob: rows.get(blobKey) as Blob }]));
}

/** The app's folder as blobs in IndexedDB, which survive a reload. */
export async function openBrowserStorage(): Promise<Storage> {
  const files = await loadFiles();

  function fileAt(path: string): StoredFile {
    const file = files.get(path);
    if (!file) throw new Error(`No file at ${path}`);
    return file;
  }

  async function put(path: string, blob: Blob): Promise<void> {
    const blobKey = files.get(path)?.blobKey ?? newId();
    files.set(path, { blobKey, blob });
    await saveRows([
      [PATH + path, blobKey],
      [blobKey, blob],
    ]);
  }

  const pathsUnder = (folder: string): string[] => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

  return {
    uri(path) {
      const file = files.get(path);
      return file ? (file.url ??= URL.createObjectURL(file.blob)) : 'blob:missing';
    },
    async adopt(uri, path) {
      // Fetching copies the bytes. A picked file's own blob only points to the user's disk.
      await put(path, await (await fetch(uri)).blob());
      URL.revokeObjectURL(uri);
    },
    discard: async (uri) => URL.revokeObjectURL(uri),
    async openWriter(path) {
      const pieces: Blob[] = [];
      void put(path, new Blob());
      return {
        async append(parts) {
          pieces.push(
            new Blob(
              parts.map((part) =>
                'base64' in part
                  ? Uint8Array.fromBase64(part.base64)
                  : fileAt(part.path).blob.slice(part.start, part.end),
              ),
            ),
          );
        },
        async close() {
          // As on a phone, a file that was deleted while open stays deleted.
          if (files.has(path)) await put(path, new Blob(pieces));
        },
      };
    },
    write: (path, content) => put(path, new Blob([content as BlobPart])),
    read: async (path, start, end) => new Uint8Array(await fileAt(path).blob.slice(start, end).arrayBuffer()),
    readText: async (path) => fileAt(path).blob.text(),
    size: async (path) => fileAt(path).blob.size,
    copy: async (from, to) => put(to, fileAt(from).blob),
    async move(from, to) {
      const file = fileAt(from);
      files.delete(from);
      files.set(to, file);
      await saveRows([
        [PATH + from, undefined],
        [PATH + to, file.blobKey],
      ]);
    },
    async remove(target) {
      const keys = (files.has(target) ? [target] : pathsUnder(target)).flatMap((path) => {
        const { blobKey, url } = fileAt(path);
        files.delete(path);
        if (url) URL.revokeObjectURL(url);
        return [PATH + path, blobKey];
      });
      await saveRows(keys.map((key) => [key, undefined]));
    },
    list: async (folder) => [...new Set(pathsUnder(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
