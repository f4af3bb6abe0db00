import type { ComponentType } from 'react';

import type { OutputType } from '@/constants/fileTypes';
import type { WirePart } from '@/engine/protocol/bridge';
import type { Point } from '@/utils/geometry';

export interface FileWriter {
  append(parts: WirePart[]): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private folder. Paths are relative to it, because iOS moves it on an update, and never hold users' text.
 * Writing creates the folders above a file. A path is written once: caches rely on that.
 */
export interface Storage {
  uri(path: string): string;
  /** Takes in a file from outside: moves what a picker or the camera left in the cache, and copies anything else. */
  adopt(uri: string, path: string): Promise<void>;
  /** Deletes what a picker, the camera or the manipulator left in the cache, and leaves anything else alone. */
  discard(uri: string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Stops at the file's end. */
  read(path: string, start: number, end: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  size(path: string): Promise<number>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** The names of a folder's files and folders; none if it doesn't exist. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}

/** A file from a picker, the camera or another app. */
export interface OutsideFile {
  name: string;
  uri: string;
  /** Where the picker tells it. */
  sizeBytes?: number;
}

/** A stored file, and the name under which it leaves the app. */
export interface NamedFile {
  name: string;
  path: string;
  mimeType: OutputType;
}

export interface EngineHostProps {
  /** The page has loaded, and takes messages through `send`. */
  onConnect(send: (message: string) => void): void;
  onMessage(message: string): void;
  /** The page died or didn't load. The host starts another. */
  onDisconnect(): void;
}

export interface PdfPreviewProps {
  path: string;
  password: string | null;
  pageCount: number;
  /** A new object scrolls to its page. */
  jumpTo: { page: number };
  onPageChange(page: number): void;
}

/** A see-through pad that fills its parent. It shows a stroke while it is drawn, then reports it and clears. */
export interface InkPadProps {
  color: string;
  strokeWidth: number;
  /** In the pad's own layout units, from its top left. */
  onStroke(points: Point[]): void;
}

/** What a phone has and a browser lacks. A refused permission throws a `PermissionDenied`. */
export interface Device {
  storage: Storage;
  EngineHost: ComponentType<EngineHostProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
  InkPad: ComponentType<InkPadProps>;
  /** The URL at which the engine page can read one of its built files. */
  locateEngineAsset(name: string): Promise<string>;
  /** Writes an upright, full-size JPEG. */
  convertHeic(path: string, output: string): Promise<void>;
  share(files: NamedFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
  openWith(file: NamedFile): Promise<void>;
  /** Resolves to where the files went, in the user's words, or to null if the user backed out. */
  save(files: NamedFile[], folderName: string): Promise<string | null>;
  openSettings(): Promise<void>;
  /** Hears files that another app shares or opens with this one. Returns the way to stop. */
  onIncomingFiles(listener: (files: OutsideFile[]) => void): () => void;
}
