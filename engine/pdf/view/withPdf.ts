import type { PdfPageSource, PdfSource } from '@/engine/protocol/pdfView';
import { keepOpen } from '@/engine/worker/keepOpen';
import type { TaskContext } from '@/engine/worker/task';

import { fontsWereMissed, loadMissedFonts } from './fallbackFonts';
import { explainTrap, loadPdfium } from './pdfium';
import { PdfiumDocument, type PdfiumPage } from './PdfiumDocument';

const keptDocument = keepOpen<PdfiumDocument>((document) => document.close());
// A document is opened anew when it has grown large, and once the fonts that it went without have loaded.
let reopenings = 0;

/** Runs `work` on the document, which stays open for this worker's next task. */
export async function withPdf<T>(
  { path, password }: PdfSource,
  context: TaskContext,
  work: (document: PdfiumDocument) => T,
): Promise<T> {
  try {
    const document = await keptDocument([path, reopenings, password].join('\n'), async () => {
      const [lib, file] = await Promise.all([loadPdfium(context), context.read(path)]);
      return new PdfiumDocument(lib, file, password);
    });
    const result = work(document);
    if (document.isOvergrown) reopenings++;
    return result;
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
    reopenings++;
    await loadMissedFonts(context);
  }
}
