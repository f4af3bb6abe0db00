import { MESSAGES } from '@/constants/messages';
import type { ShrunkPdf } from '@/engine/protocol/pdfShrink';
import { pdfSource } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { ceilingBytes, formatBytes, savingPercent } from '@/utils/sizes';

import { LEVELS, type ResizePdfOptions } from './options';

type Context = RunContext<ResizePdfOptions, 'pdf'>;

/** What Result's comparison needs. It is missing when the original was kept. */
export type ResizeDetails = { pageToCompare?: number };

const LEGIBLE_DPI = 90;

async function keepingOriginal({ inputs: [pdf], storage, scratchPath }: Context): Promise<ToolOutcome> {
  const path = scratchPath('pdf');
  await storage.copy(pdf.path, path);
  return { outputs: [{ path, mimeType: 'pdf', pageCount: pdf.facts.pageCount }], message: MESSAGES.alreadyOptimized };
}

function outcomeOf({ path, pageCount, recoded }: ShrunkPdf): ToolOutcome {
  const details: ResizeDetails = { pageToCompare: recoded?.page ?? 1 };
  return { outputs: [{ path, mimeType: 'pdf', pageCount }], details };
}

async function bestOf(shrunk: ShrunkPdf, context: Context): Promise<ToolOutcome> {
  const saves = savingPercent(context.inputs[0].sizeBytes, shrunk.sizeBytes) > 0;
  return saves ? outcomeOf(shrunk) : keepingOriginal(context);
}

function settingNotes({ recoded }: ShrunkPdf): string[] {
  if (!recoded) return [];
  const advice = recoded.dpi < LEGIBLE_DPI ? ' Check that any small print in them still reads.' : '';
  return [`Setting used for the images: quality ${recoded.quality}, ${recoded.dpi} dpi.${advice}`];
}

async function fitUnder(maxBytes: number, context: Context): Promise<ToolOutcome> {
  const { inputs, engines, control, scratchPath } = context;
  const limit = formatBytes(maxBytes);
  if (inputs[0].sizeBytes <= maxBytes) {
    return { ...(await keepingOriginal(context)), notes: [`This PDF already fits under ${limit}.`] };
  }

  const request = { ...pdfSource(inputs[0]), maxBytes, output: scratchPath('pdf') };
  const shrunk = await engines.pdf.fitPdfUnder(request, control);
  if (shrunk.sizeBytes <= maxBytes) {
    return { ...outcomeOf(shrunk), message: `Fits under ${limit}`, notes: settingNotes(shrunk) };
  }

  const smallest = await bestOf(shrunk, context);
  const smallestBytes = await context.storage.size(smallest.outputs[0].path);
  return {
    ...smallest,
    fellShort: true,
    message: `Smallest size reached: ${formatBytes(smallestBytes)}`,
    notes: [`This PDF can’t be made to fit under ${limit}.`, ...(smallest.details ? settingNotes(shrunk) : [])],
  };
}

export async function resize(context: Context): Promise<ToolOutcome> {
  const { inputs, options, engines, control, scratchPath } = context;
  if (options.targetKb) return fitUnder(ceilingBytes(options.targetKb), context);
  const { quality, dpi } = LEVELS[options.level];
  const request = { ...pdfSource(inputs[0]), quality, dpi, output: scratchPath('pdf') };
  return bestOf(await engines.pdf.shrinkPdf(request, control), context);
}
