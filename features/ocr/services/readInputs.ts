import { range, sumBy } from 'es-toolkit';

import { mapWithProgress, type Control } from '@/services/engines/control';
import { pdfSource, type PdfInput, type ReadyInput } from '@/services/job/inputs';
import type { RunContext } from '@/services/job/tool';
import { AppError } from '@/utils/errors';
import { counted } from '@/utils/words';

import type { OcrOptions } from './options';

const MAX_PAGES = 5000;
// Scanners and e-filing systems stamp a line of real text on a page that is otherwise a picture.
const STAMP_WORDS = 30;

type Context = RunContext<OcrOptions>;

function pageCountOf(input: ReadyInput): number {
  return input.kind === 'pdf' ? input.facts.pageCount : input.facts.pages.length;
}

async function readPdfPage(
  { engines, options }: Context,
  input: PdfInput,
  page: number,
  control: Control,
): Promise<string> {
  const source = { ...pdfSource(input), page };
  const own = await engines.pdf.readPdfPageText(source, { signal: control.signal });
  if (own.words.length > (own.hasPicture ? STAMP_WORDS : 0)) return own.text;
  const seen = await engines.ocr.recognizePdfPage({ ...source, language: options.language }, control);
  return seen.text.length > 1.5 * own.text.length ? seen.text : own.text;
}

/** The text of every page of every input, with an empty line between pages. */
export async function readInputs(context: Context): Promise<string> {
  const { inputs, engines, options } = context;
  if (sumBy(inputs, pageCountOf) > MAX_PAGES) {
    throw new AppError('tooManyPages', `Image to Text reads up to ${counted(MAX_PAGES, 'page')} at a time`);
  }
  const pages = inputs.flatMap((input) => range(1, pageCountOf(input) + 1).map((page) => ({ input, page })));
  // One page keeps every core busy.
  const pace = { step: pages.length > 1 ? 'Reading page' : 'Reading the text', concurrency: 1 };
  const texts = await mapWithProgress(pages, context.control, pace, async ({ input, page }, control) => {
    if (input.kind === 'pdf') return readPdfPage(context, input, page, control);
    const request = { path: input.path, page, language: options.language, region: options.crops[input.id] };
    return (await engines.ocr.recognizeText(request, control)).text;
  });
  return texts.filter(Boolean).join('\n\n');
}
