declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface ResultIterator {
    Next(level: number): boolean;
    Empty(level: number): boolean;
    GetUTF8Text(level: number): string;
    Confidence(level: number): number;
    WordIsFromDictionary(): boolean;
    getBoundingBox(level: number): { x0: number; x1: number };
  }

  export interface TessBaseAPI {
    /** Returns 0 on success. */
    Init(folder: null, language: string, mode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Reads the file `/input`. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetIterator(): ResultIterator;
    IsValidWord(word: string): number;
  }

  export interface TesseractModule {
    FS: { writeFile(path: string, bytes: Uint8Array, options: { canOwn: boolean }): void; unlink(path: string): void };
    TessBaseAPI: new () => TessBaseAPI;
    getPointer(object: object): number;
    destroy(object: object): void;
  }

  export default function createTesseract(options: {
    instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => void): void;
    printErr(message: string): void;
  }): Promise<TesseractModule>;
}
