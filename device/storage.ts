import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileRange } from '@/engine/protocol/bridge';
import type { Storage } from '@/services/Device';

import { isDisposable, uriOf } from './places';

// A range is copied in pieces, so that no whole file sits in the JavaScript heap.
const COPY_BYTES = 2 * 1024 * 1024;

function fileAt(path: string): File {
  return new File(uriOf(path));
}

function newFileAt(path: string): File {
  new Directory(uriOf(path.slice(0, path.lastIndexOf('/')))).create({ intermediates: true, idempotent: true });
  return fileAt(path);
}

function readRange({ path, start, end }: FileRange): Uint8Array {
  const handle = fileAt(path).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

// On Android, `File.write` makes one attempt with bytes and ignores a short write. A handle writes them all or throws.
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function appendRange(file: File, { path, start, end }: FileRange): void {
  for (let from = start; from < end; from += COPY_BYTES) {
    appendBytes(file, readRange({ path, start: from, end: Math.min(end, from + COPY_BYTES) }));
  }
}

function appendBase64(file: File, base64: string): void {
  if (Platform.OS !== 'ios') return file.write(base64, { encoding: 'base64', append: true });

  // On iOS, `append` meets a full disk with an exception that Swift can't catch. Decoding is slow in JavaScript, so
  // the piece goes through a file of its own.
  const piece = new File(`${file.uri}.piece`);
  try {
    piece.write(base64, { encoding: 'base64' });
    appendBytes(file, piece.bytesSync());
  } finally {
    if (piece.exists) piece.delete();
  }
}

function createFile(path: string): File {
  const file = newFileAt(path);
  file.create({ overwrite: true });
  return file;
}

export async function takeIn(uri: string, target: File): Promise<void> {
  // An Android app may hand its file over as a pipe, which has no size. `File.copy` makes an empty file of that.
  if (uri.startsWith('content:')) await BlobUtil.fs.cp(uri, target.uri);
  else if (isDisposable(uri)) await new File(uri).move(target);
  else await new File(uri).copy(target);
}

export const storage: Storage = {
  uri: uriOf,
  adopt: async (uri, path) => takeIn(uri, newFileAt(path)),
  async discard(uri) {
    if (isDisposable(uri) && new File(uri).exists) new File(uri).delete();
  },
  async openWriter(path) {
    const file = createFile(path);
    return {
      async append(parts) {
        for (const part of parts) {
          if ('base64' in part) appendBase64(file, part.base64);
          else appendRange(file, part);
        }
      },
      close: async () => {},
    };
  },
  write: async (path, content) =>
    typeof content === 'string' ? createFile(path).write(content) : appendBytes(createFile(path), content),
  read: async (path, start, end) => readRange({ path, start, end }),
  readText: async (path) => fileAt(path).text(),
  async size(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`No file at ${path}`);
    return file.size;
  },
  copy: async (from, to) => fileAt(from).copy(newFileAt(to)),
  move: async (from, to) => fileAt(from).move(newFileAt(to)),
  async remove(path) {
    // Each of the two exists only if the path is of its kind.
    [fileAt(path), new Directory(uriOf(path))].find((entry) => entry.exists)?.delete();
  },
  async list(folder) {
    const directory = new Directory(uriOf(folder));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
