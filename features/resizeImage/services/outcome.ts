import { uniq } from 'es-toolkit';

import { MESSAGES } from '@/constants/messages';
import type { ToolOutcome } from '@/services/job/tool';
import { BLOCKY_QUALITY } from '@/utils/imageSizeSearch';
import { ceilingBytes, formatBytes } from '@/utils/sizes';
import { counted } from '@/utils/words';

import type { ResizeOptions } from './options';
import type { Resized } from './resizePicture';

function namesOf(some: Resized[]): string {
  return uniq(some.map(({ input }) => input.name)).join(', ');
}

function missNote({ input, format, width, height, sizeBytes }: Resized, targetKb: number | null): string {
  const remedy = format === 'png' ? 'JPG would be smaller.' : 'Fewer pixels would make it smaller.';
  const reached = `${formatBytes(sizeBytes)}, at ${width}×${height} px`;
  return `${input.name} doesn’t fit in ${targetKb} KB. The smallest size reached is ${reached}. ${remedy}`;
}

function missHeadline(missed: Resized[], all: Resized[]): string {
  return all.length === 1
    ? `Smallest size reached: ${formatBytes(missed[0].sizeBytes)}`
    : `${missed.length} of ${counted(all.length, 'file')} didn’t fit`;
}

/** What Result says about a batch. */
export function outcomeOf(all: Resized[], { targetKb }: ResizeOptions): ToolOutcome & { notes: string[] } {
  const missed = all.filter(({ sizeBytes }) => targetKb && sizeBytes > ceilingBytes(targetKb));
  const kept = all.filter(({ quality }) => quality === null);
  const grown = all.filter(({ grew }) => grew);
  const allKept = kept.length === all.length;
  const keptNote = allKept
    ? 'Compressing would only add to the size, so this is the original, without its location.'
    : `${MESSAGES.alreadyOptimized}, so the original was kept: ${namesOf(kept)}`;

  return {
    outputs: all.map(({ path, format, width, height }) => ({
      path,
      mimeType: format,
      widthPx: width,
      heightPx: height,
    })),
    message: missed.length > 0 ? missHeadline(missed, all) : allKept ? MESSAGES.alreadyOptimized : undefined,
    fellShort: missed.length > 0,
    notes: [
      ...missed.map((one) => missNote(one, targetKb)),
      ...(kept.length > 0 ? [keptNote] : []),
      ...(grown.length > 0 ? [`${namesOf(grown)} grew, because the new format takes more room.`] : []),
    ],
    details: { blocky: Boolean(targetKb) && all.some(({ quality }) => quality !== null && quality < BLOCKY_QUALITY) },
  };
}
