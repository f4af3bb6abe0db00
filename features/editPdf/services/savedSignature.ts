import * as z from 'zod/mini';

import { StoredValue } from '@/services/StoredValue';
import type { Point } from '@/utils/geometry';

const strokesSchema = z.array(z.array(z.object({ x: z.number(), y: z.number() })));

/** The strokes as they were drawn on the pad; none until the user has signed. */
export function createSavedSignature(): StoredValue<Point[][]> {
  return new StoredValue('signature', strokesSchema, []);
}
