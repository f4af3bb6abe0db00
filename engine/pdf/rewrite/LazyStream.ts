import { PDFStream, type PDFDict } from 'pdf-lib';

import type { OutputPart } from '@/engine/worker/task';

/**
 * A stream whose bytes exist only while the writer is at it, so a long document never sits in memory.
 * `load` may still complete the dictionary and register the objects that it refers to.
 */
export class LazyStream extends PDFStream {
  constructor(
    dict: PDFDict,
    readonly load: () => OutputPart[] | Promise<OutputPart[]>,
  ) {
    super(dict);
  }
}
