// TypeScript's WebWorker library can't be loaded beside its DOM library.
declare class FileReaderSync {
  readAsArrayBuffer(blob: Blob): ArrayBuffer;
  readAsDataURL(blob: Blob): string;
}
