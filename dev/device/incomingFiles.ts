import type { OutsideFile } from '@/services/Device';

const EVENT = 'incomingfiles';

/** Acts as another app that shares these files with this one. */
export function shareIntoApp(files: File[]): void {
  window.dispatchEvent(new CustomEvent(EVENT, { detail: files }));
}

export function onIncomingFiles(listener: (files: OutsideFile[]) => void): () => void {
  const hear = (event: Event): void =>
    listener(
      (event as CustomEvent<File[]>).detail.map((file) => ({ name: file.name, uri: URL.createObjectURL(file) })),
    );
  window.addEventListener(EVENT, hear);
  return () => window.removeEventListener(EVENT, hear);
}
