import { MESSAGES } from '@/constants/messages';
import { MAX_WORKERS } from '@/constants/workers';
import { mapWithProgress } from '@/services/engines/control';
import { pdfSource } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { AppError, toAppError } from '@/utils/errors';
import { pageSuffix } from '@/utils/names';

import type { PdfToJpgOptions } from './options';
import { allPages, formatPageRanges, inPageOrder, selectionProblem } from './pageRanges';

const DPI = 150;
// So that each worker finds its next page waiting.
const PAGES_AT_ONCE = 2 * MAX_WORKERS;

function namingPage(thrown: unknown, page: number): AppError {
  const error = toAppError(thrown);
  if (error.message !== MESSAGES.unreadable) return error;
  return new AppError('unreadable', `${MESSAGES.unreadable}: page ${page} is damaged`, error.detail);
}

function scalingNote(scaled: { page: number; dpi: number }[]): string {
  const pages = formatPageRanges(scaled.map(({ page }) => page));
  return scaled.length === 1
    ? `Page ${pages} is too large for ${DPI} dpi, so it was scaled down to ${scaled[0].dpi} dpi.`
    : `Pages ${pages} are too large for ${DPI} dpi, so they were scaled down.`;
}

export async function exportPages({
  inputs: [pdf],
  options,
  engines,
  control,
  scratchPath,
}: RunContext<PdfToJpgOptions, 'pdf'>): Promise<ToolOutcome> {
  const { pageCount, protection } = pdf.facts;
  const pages = inPageOrder(options.pages ?? allPages(pageCount));
  const problem = selectionProblem(pages, pageCount);
  if (problem) throw new AppError('badPages', problem);

  const pace = { step: 'Exporting page', concurrency: PAGES_AT_ONCE };
  const pictures = await mapWithProgress(pages, control, pace, async (page, { signal }) => {
    const request = { ...pdfSource(pdf), page, dpi: DPI, quality: options.quality, output: scratchPath('jpg') };
    try {
      return { page, ...(await engines.pdf.renderPdfPage(request, { signal })) };
    } catch (error) {
      throw namingPage(error, page);
    }
  });

  const scaled = pictures.filter(({ dpi }) => dpi < DPI);
  return {
    outputs: pictures.map(({ path, page, width, height }) => ({
      path,
      mimeType: 'jpeg',
      widthPx: width,
      heightPx: height,
      nameSuffix: pageSuffix(page, pageCount),
    })),
    notes: [
      ...(scaled.length > 0 ? [scalingNote(scaled)] : []),
      ...(protection === 'password' ? ['The PDF has a password, but images can’t have one.'] : []),
    ],
  };
}
