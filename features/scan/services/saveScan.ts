import { clamp } from 'es-toolkit';

import type { WrittenImage } from '@/engine/protocol/image';
import type { RecognizedWord } from '@/engine/protocol/ocr';
import type { ScanPage } from '@/engine/protocol/scan';
import { mapWithProgress, stage, type Control } from '@/services/engines/control';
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
}

function typeOf({ filter }: ScanPage): 'png' | 'jpeg' {
  return filter === 'bw' ? 'png' : 'jpeg';
}

function cutPages({ inputs, options, settings, engines, scratchPath }: Run, control: Control): Promise<CutPage[]> {
  const encoding = {
    quality: settings.defaultJpgQuality,
    maxPixels: options.saveAs === 'pdf' ? PDF_PAGE_PIXELS : undefined,
  };
  const largest = Math.max(...inputs.map(({ facts }) => facts.width * facts.height));
  const concurrency = clamp(Math.floor(PIXELS_AT_ONCE / largest), 1, 3);
  return mapWithProgress(inputs, control, { step: 'Straightening page', concurrency }, async (input, each) => {
    const page = pageOf(input, options);
    if (!isSearched(input, options))
      page.corners = await engines.image.findPageCorners({ path: input.path }, stage(each, 0, 0.4));
    const request = { ...page, ...encoding, output: scratchPath(typeOf(page)) };
    return { page, image: await engines.image.writeScanPage(request, stage(each, 0.4, 1)) };
  });
}

function readPages(
  cut: CutPage[],
  { options, engines, scratchPath }: Run,
  control: Control,
): Promise<RecognizedWord[][]> {
  return mapWithProgress(cut, control, { step: 'Reading page', concurrency: 1 }, async ({ page, image }, each) => {
    // Letters read better with their grey edges.
    const inGray = { ...page, filter: 'gray' as const, quality: READING_QUALITY, maxPixels: PDF_PAGE_PIXELS };
    const { path } =
      page.filter === 'bw'
        ? await engines.image.writeScanPage({ ...inGray, output: scratchPath('jpeg') }, stage(each, 0, 0.1))
        : image;
    return (await engines.ocr.recognizeText({ path, language: options.language }, each)).words;
  });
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
  const outcome = options.saveAs === 'pdf' ? await asPdf(cut, run, stage(control, cutShare, 1)) : asImages(cut);
  const { corners } = cut[0].page;
  return { ...outcome, details: { corners: corners && rescaledQuad(corners, UNIT, inputs[0].facts) } };
}
