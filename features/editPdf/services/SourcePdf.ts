import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { createStore } from 'zustand';

import type { PageGeometry, PageText, PdfSource } from '@/engine/protocol/pdfView';
import type { PdfEngine } from '@/services/engines';
import type { Annotation } from '@/utils/marks/annotation';
import type { PdfField } from '@/utils/marks/pdfField';

interface Known {
  /** From the first page on. */
  geometries: PageGeometry[];
  marksByPage: Record<number, Annotation[] | undefined>;
  fields: PdfField[];
}

/** What the editor has learnt of the file. Nothing is read before it is needed, so length costs nothing at the start. */
export class SourcePdf {
  readonly store = createStore<Known>(() => ({ geometries: [], marksByPage: {}, fields: [] }));
  private readonly wordsByPage = new LRUCache<number, PageText['words']>({ max: 8 });
  private fieldsAskedFor = false;

  constructor(
    readonly engine: PdfEngine,
    readonly source: PdfSource,
    readonly pageCount: number,
  ) {}

  get known(): Known {
    return this.store.getState();
  }

  async measure(upToPage: number, signal: AbortSignal): Promise<void> {
    const count = Math.min(upToPage, this.pageCount);
    if (count <= this.known.geometries.length) return;
    const geometries = await this.engine.measurePdfPages({ ...this.source, pages: range(1, count + 1) }, { signal });
    this.store.setState({ geometries });
  }

  /** Learns a page's saved marks, and the whole form at the first page that has a part of it. */
  async readPage(page: number, signal: AbortSignal): Promise<void> {
    if (this.known.marksByPage[page]) return;
    const { marks, hasFields } = await this.engine.readPdfPageMarks({ ...this.source, page }, { signal });
    this.store.setState(({ marksByPage }) => ({ marksByPage: { ...marksByPage, [page]: marks } }));
    if (!hasFields || this.fieldsAskedFor) return;
    this.fieldsAskedFor = true;
    const fields = await this.engine.readPdfFields(this.source).catch((error: unknown) => {
      this.fieldsAskedFor = false;
      throw error;
    });
    this.store.setState({ fields });
  }

  async words(page: number): Promise<PageText['words']> {
    const words = this.wordsByPage.get(page) ?? (await this.engine.readPdfPageText({ ...this.source, page })).words;
    this.wordsByPage.set(page, words);
    return words;
  }
}
