import type * as z from 'zod/mini';

/** The version of everything that the app stores. Raising it takes a migration in `decodeStored`. */
const FORMAT = 1;

export function encodeStored(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Undefined where the text is missing or damaged. */
export function decodeStored<T>(text: string | null, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? '').value);
  } catch {
    return undefined;
  }
}
