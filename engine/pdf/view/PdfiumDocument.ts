import { MESSAGES } from '@/constants/messages';
import { AppError, failure } from '@/utils/errors';

import { blobReader } from './blobReader';
import { mixesCiphers } from './fileEnds';
import { allocateStruct } from './heap';
import { passwordSpellings } from './passwords';
import type { Pdfium } from './pdfium';

const LOAD_ERROR = { password: 4, unknownSecurity: 5 };
/** The most that earlier pages leave in PDFium's heap. */
export const MAX_GROWTH_BYTES = 10e6;

export interface PdfiumPage {
  lib: Pdfium;
  document: PdfiumDocument;
  number: number;
  handle: number;
}

function oddLock(reason: string): AppError {
  return new AppError('unknownSecurity', `${MESSAGES.unreadable}: its lock ${reason}`);
}

function loadDocument(lib: Pdfium, file: Blob, fileAccess: number, password: string): number | AppError {
  for (const spelling of passwordSpellings(password)) {
    const handle = lib.FPDF_LoadCustomDocument(fileAccess, spelling);
    if (handle) return handle;
    const error = lib.FPDF_GetLastError();
    if (error === LOAD_ERROR.unknownSecurity) return oddLock('isn’t a password. It may be a certificate or DRM.');
    if (error !== LOAD_ERROR.password) return failure('unreadable', `PDFium error ${error}`);
  }
  return mixesCiphers(file) ? oddLock('is of a rare kind that Pocketfold can’t read.') : failure('wrongPassword');
}

/** A PDF that is read from its Blob as pages are asked for, so its length costs neither time nor memory. */
export class PdfiumDocument {
  readonly handle: number;
  /** The form environment, without which fields show no values. */
  readonly form: number;
  private readonly cleanups: (() => void)[] = [];
  /** Open until the next has loaded, because PDFium drops a font and its drawn glyphs with the last page that uses it. */
  private lastPage = { number: 0, handle: 0 };
  private bytesRead = 0;
  private bytesForFirstPage: number | undefined;

  constructor(
    readonly lib: Pdfium,
    readonly file: Blob,
    password: string | null,
  ) {
    const handle = loadDocument(lib, file, this.createFileAccess(), password ?? '');
    if (handle instanceof AppError) {
      this.close();
      throw handle;
    }
    const formInfo = lib.PDFiumExt_OpenFormFillInfo();
    this.handle = handle;
    this.form = lib.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
    this.cleanups.unshift(() => {
      lib.FPDF_ClosePage(this.lastPage.handle);
      lib.PDFiumExt_ExitFormFillEnvironment(this.form);
      lib.PDFiumExt_CloseFormFillInfo(formInfo);
      lib.FPDF_CloseDocument(handle);
    });
  }

  get pageCount(): number {
    return this.lib.FPDF_GetPageCount(this.handle);
  }

  /** PDFium keeps each stream that it has read, until the document closes. */
  get isOvergrown(): boolean {
    return this.bytesRead - (this.bytesForFirstPage ?? Infinity) > MAX_GROWTH_BYTES;
  }

  /** Pages count from 1. It is of use until another is loaded, and its form fields aren't drawn. */
  loadPage(number: number): PdfiumPage {
    const { lib, lastPage } = this;
    if (!lastPage.handle || number !== lastPage.number) {
      const handle = lib.FPDF_LoadPage(this.handle, number - 1);
      if (!handle) throw failure('unreadable', `Page ${number} does not load`);
      lib.FPDF_ClosePage(lastPage.handle);
      this.lastPage = { number, handle };
    }
    return { lib, document: this, number, handle: this.lastPage.handle };
  }

  /** The page with its form fields, until `work` returns. */
  withPage<T>(number: number, work: (page: PdfiumPage) => T): T {
    const { lib, form } = this;
    const page = this.loadPage(number);
    lib.FORM_OnAfterLoadPage(page.handle, form);
    const result = work(page);
    // Not in a `finally`: a throw from inside PDFium leaves it unfit to be called again.
    lib.FORM_OnBeforeClosePage(page.handle, form);
    this.bytesForFirstPage ??= this.bytesRead;
    return result;
  }

  close(): void {
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
  }

  private createFileAccess(): number {
    const { pdfium } = this.lib;
    const read = blobReader(this.file);
    const getBlock = pdfium.addFunction((_: number, position: number, buffer: number, size: number) => {
      read(pdfium.HEAPU8.subarray(buffer, buffer + size), position >>> 0);
      this.bytesRead += size;
      return 1;
    }, 'iiiii');
    const fileAccess = allocateStruct(this.lib, [this.file.size, getBlock, 0]);
    this.cleanups.unshift(() => {
      pdfium.wasmExports.free(fileAccess);
      pdfium.removeFunction(getBlock);
    });
    return fileAccess;
  }
}
