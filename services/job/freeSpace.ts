import { AppError, failure, toAppError } from '@/utils/errors';
import { formatBytes } from '@/utils/sizes';

import type { Storage } from '../Device';

// What Android, iOS and SQLite say when a write finds the disk full.
const DISK_FULL = /ENOSPC|no space left|out of space|enough space|disk is full/i;

/** A job needs twice its inputs' size, and so does a save, which goes by way of named copies. */
export async function requireFreeSpace(storage: Storage, inputBytes: number): Promise<void> {
  const needed = 2 * inputBytes;
  const free = await storage.freeBytes();
  if (free >= needed) return;
  throw new AppError(
    'lowStorage',
    `Not enough free storage. This needs ${formatBytes(needed)}, and ${formatBytes(free)} is free.`,
  );
}

/** The failure as the user should read it, which is low storage where a write found the disk full. */
export function explainFailure(thrown: unknown, otherwise: 'unexpected' | 'unreadable' = 'unexpected'): AppError {
  const error = toAppError((thrown as Partial<AggregateError> | undefined)?.errors?.[0] ?? thrown, otherwise);
  return DISK_FULL.test(error.detail ?? '') ? failure('lowStorage') : error;
}
