import { clamp, sumBy } from 'es-toolkit';

import type { WrittenImage } from '@/engine/protocol/image';
import type { RecognizedWord } from '@/engine/protocol/ocr';
import type { ScanPage } from '@/engine/protocol/scan';
import { mapWithProgress, stage, type Control } from '@/services/engines/control';
import type { ImageInput } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { pageSuffix } from '@/utils/names';
import { rescaledQuad, UNIT } from '@/utils/quad';

import { isCardShaped, layOutCards, layOutSheets } from './layout';
import { isSearched, pageOf, type ScanOptions } from './options';

// A4 at 300 dpi. More would only make the PDF larger.
const PDF_PAGE_PIXELS = 2480 * 3508;
const READING_QUALITY = 92;
// A page in hand takes about 15 bytes a pixel of its photo, and the job stays under 500 MB.
const PIXELS_AT_ONCE = 26e6;

type Run = RunContext<ScanOptions, 'image'>;

interface CutPage {
  page: ScanPage;
  image: WrittenImage;
  toRead: WrittenImage;
}

function typeOf({ filter }: ScanPage): 'png' | 'jpeg' {
  return filter === 'bw' ? 'png' : 'jpeg';
}

function pixelsIn({ facts }: ImageInput): number {
  return facts.width * facts.height;
}

function cutPages({ inputs, options, settings, engines, scratchPath }: Run, control: Control): Promise<CutPage[]> {
  const encoding = {
    quality: settings.defaultJpgQuality,
    maxPixels: options.saveAs === 'pdf' ? PDF_PAGE_PIXELS : undefined,
  };
  const largest = Math.max(...inputs.map(pixelsIn));
  const concurrency = clamp(Math.floor(PIXELS_AT_ONCE / largest), 1, 3);
  return mapWithProgress(inputs, control, { step: 'Straightening page', concurrency }, async (input, each) => {
    const page = pageOf(input, options);
    if (!isSearched(input, options))
      page.corners = await engines.image.findPageCorners({ path: input.path }, stage(each, 0, 0.4));
    const request = { ...page, ...encoding, output: scratchPath(typeOf(page)) };
    const image = await engines.image.writeScanPage(request, stage(each, 0.4, 1));
    if (page.filter !== 'bw' || !options.searchable || options.saveAs !== 'pdf') return { page, image, toRead: image };

    // Letters read better with their grey edges.
    const inGray = { ...request, filter: 'gray' as const, quality: READING_QUALITY, output: scratchPath('jpeg') };
    return { page, image, toRead: await engines.image.writeScanPage(inGray, stage(each, 0.7, 1)) };
  });
}

/** Only ending the workers frees their garbage, and several photos leave too much of it to work beside. */
function freeWorkers({ inputs, engines }: Run): void {
  if (sumBy(inputs, pixelsIn) > PIXELS_AT_ONCE / 2) engines.release(inputs[0].path, true);
}

async function readPages(cut: CutPage[], run: Run, control: Control): Promise<RecognizedWord[][]> {
  const texts = await mapWithProgress(cut, control, { step: 'Reading page', concurrency: 1 }, ({ toRead }, each) =>
    run.engines.ocr.recognizeText({ path: toRead.path, language: run.options.language }, each),
  );
  freeWorkers(run);
  return texts.map(({ words }) => words);
}

/** "page 2" or "pages 1, 3": those that fail the test, if any do. */
function pagesWithout<T>(pages: T[], test: (page: T) => boolean): string | undefined {
  const numbers = pages.flatMap((page, index) => (test(page) ? [] : index + 1));
  return numbers.length > 0 ? `${numbers.length > 1 ? 'pages' : 'page'} ${numbers.join(', ')}` : undefined;
}

async function asPdf(cut: CutPage[], run: Run, control: Control): Promise<ToolOutcome> {
  const { searchable, idCard, paper } = run.options;
  const words = searchable ? await readPages(cut, run, stage(control, 0, 0.95)) : [];
  const pictures = cut.map(({ image }, index) => ({ ...image, rotation: 0 as const, words: words[index] }));
  const { path, pageCount } = await run.engines.pdf.buildPdf(
    { pages: (idCard ? layOutCards : layOutSheets)(pictures, paper), output: run.scratchPath('pdf') },
    stage(control, searchable ? 0.95 : 0, 1, 'Making the PDF'),
  );

  const unread = pagesWithout(words, (found) => found.length > 0);
  const misshapen = idCard && pagesWithout(pictures, isCardShaped);
  const notes = [];
  if (unread) notes.push(`No text found on ${unread}.`);
  if (misshapen) notes.push(`Not the shape of a card, so not at true size: ${misshapen}. Check the corners.`);
  return { outputs: [{ path, pageCount, mimeType: 'pdf' }], notes };
}

function asImages(cut: CutPage[]): ToolOutcome {
  return {
    outputs: cut.map(({ page, image }, index) => ({
      path: image.path,
      mimeType: typeOf(page),
      widthPx: image.width,
      heightPx: image.height,
      nameSuffix: cut.length > 1 ? pageSuffix(index + 1, cut.length) : '',
    })),
  };
}

export async function saveScan(run: Run): Promise<ToolOutcome> {
  const { inputs, options, control } = run;
  const cutShare = options.saveAs === 'images' ? 1 : options.searchable ? 0.2 : 0.9;
  const cut = await cutPages(run, stage(control, 0, cutShare));
  freeWorkers(run);
  const outcome = options.saveAs === 'pdf' ? await asPdf(cut, run, stage(control, cutShare, 1)) : asImages(cut);
  const { corners } = cut[0].page;
  return { ...outcome, details: { corners: corners && rescaledQuad(corners, UNIT, inputs[0].facts) } };
}
