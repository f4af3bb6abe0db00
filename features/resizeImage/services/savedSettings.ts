import * as z from 'zod/mini';

import { StoredValue } from '@/services/StoredValue';
import { AppError } from '@/utils/errors';
import { FITS } from '@/utils/imageLayout';
import { tidyName } from '@/utils/names';

import { PERCENT, type ResizeSettings } from './options';

const savedSchema = z.object({
  name: z.string(),
  settings: z.object({
    widthPx: z.nullable(z.number()),
    heightPx: z.nullable(z.number()),
    percent: z.number(),
    fit: z.enum(FITS),
    quality: z.number(),
    targetKb: z.nullable(z.number()),
    minKb: z.nullable(z.number()),
    format: z.enum(['auto', 'jpeg', 'png']),
    signature: z.boolean(),
  }),
});

export interface Saved {
  name: string;
  settings: ResizeSettings;
}

export function createSavedSettings(): StoredValue<Saved[]> {
  return new StoredValue<Saved[]>('resizeImageSettings', z.array(savedSchema), []);
}

/** The list with these settings first, in place of any of the same name. */
export function withSaved(list: Saved[], typedName: string, settings: ResizeSettings): Saved[] {
  const name = tidyName(typedName);
  if (!name) throw new AppError('badName', 'Enter a name');
  // Parsing drops the options that belong to one job.
  const saved = savedSchema.parse({ name, settings });
  return [saved, ...list.filter((other) => other.name.toLowerCase() !== name.toLowerCase())];
}

function describePixels({ widthPx, heightPx, percent }: ResizeSettings): string {
  if (widthPx && heightPx) return `${widthPx}×${heightPx} px`;
  if (widthPx) return `${widthPx} px wide`;
  if (heightPx) return `${heightPx} px high`;
  return percent < PERCENT.max ? `${percent}%` : 'Original size';
}

function describeBytes({ minKb, targetKb, quality, format }: ResizeSettings): string | false {
  if (minKb && targetKb) return `${minKb}–${targetKb} KB`;
  if (targetKb) return `under ${targetKb} KB`;
  if (minKb) return `over ${minKb} KB`;
  return format !== 'png' && `quality ${quality}`;
}

/** "200×230 px · 20–50 KB · JPG". */
export function describeSettings(settings: ResizeSettings): string {
  const format = { auto: false, jpeg: 'JPG', png: 'PNG' }[settings.format];
  const facts = [describePixels(settings), describeBytes(settings), format, settings.signature && 'signature'];
  return facts.filter(Boolean).join(' · ');
}
