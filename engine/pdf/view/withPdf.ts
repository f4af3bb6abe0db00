import type { PdfPageSource, PdfSource } from '@/engine/protocol/pdfView';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { TaskContext } from '@/engine/worker/task';

import { fontsWereMissed, loadMissedFonts } from './fallbackFonts';
import { explainTrap, loadPdfium } from './pdfium';
import { PdfiumDocument, type PdfiumPage } from './PdfiumDocument';

const keptDocument = keepOpen<PdfiumDocument>((document) => document.close());
// A document remembers the fonts that it went without, so it is opened anew once they have loaded.
let fontLoads = 0;

/** Runs `work` on the document, which stays open for this worker's next task. */
export async function withPdf<T>(
  { path, password }: PdfSource,
  context: TaskContext,
  work: (document: PdfiumDocument) => T,
): Promise<T> {
  try {
    const document = await keptDocument([path, fontLoads, password].join('\n'), async () => {
      const [lib, file] = await Promise.all([loadPdfium(context), context.read(path)]);
      return new PdfiumDocument(lib, file, password);
    });
    return work(document);
  } catch (error) {
    throw explainTrap(error);
  }
}

/** Runs `work` on a page that has the fallback fonts that it needs. It may run more than once. */
export async function withPdfPage<T>(
  source: PdfPageSource,
  context: TaskContext,
  work: (page: PdfiumPage) => T,
): Promise<T> {
  for (;;) {
    // A page asks for its fonts as it loads, and its annotations for theirs as they are drawn.
    const done = await withPdf(source, context, (document) =>
      document.withPage(source.page, (page) => (fontsWereMissed() ? undefined : { result: work(page) })),
    );
    if (done && !fontsWereMissed()) return done.result;
    fontLoads++;
    await loadMissedFonts(context);
  }
}
