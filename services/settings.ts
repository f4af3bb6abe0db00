import * as z from 'zod/mini';

import { nameProblem } from '@/utils/names';

import { StoredValue } from './StoredValue';

export const JPG_QUALITY = { min: 10, max: 100 } as const;

const settingsSchema = z.object({
  defaultJpgQuality: z.number().check(z.gte(JPG_QUALITY.min), z.lte(JPG_QUALITY.max)),
  /** 0 is Never. */
  historyRetentionDays: z.literal([0, 7, 30]),
  exportFolderName: z.string().check(z.refine((name) => !nameProblem(name))),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettings(): StoredValue<Settings> {
  return new StoredValue<Settings>('settings', settingsSchema, {
    defaultJpgQuality: 80,
    historyRetentionDays: 0,
    exportFolderName: 'Pocketfold',
  });
}
