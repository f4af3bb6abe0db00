import * as z from 'zod/mini';

import type { Annotation } from '@/utils/marks/annotation';

/**
 * The entry by which the app knows its own marks in a saved file. It holds only their style. Their place and text are
 * read from the standard entries, so what another program changes there stands, and no old text lingers.
 */
export const STYLE_KEY = 'Pocketfold_Style';

const styleSchema = z.object({
  format: z.literal(1),
  type: z.enum(['text', 'highlight', 'ink', 'rect', 'note']),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  fontSize: z.nullable(z.number().check(z.positive())),
  lineWidth: z.optional(z.number().check(z.positive())),
  rotation: z.literal([0, 90, 180, 270]),
});

export function encodeStyle({ type, color, fontSize = null, lineWidth, rotation }: Annotation): string {
  return JSON.stringify({ format: 1, type, color, fontSize, lineWidth, rotation });
}

/** Undefined for an annotation that isn't this app's. */
export function decodeStyle(text: string): Omit<z.infer<typeof styleSchema>, 'format'> | undefined {
  try {
    const { format, ...style } = styleSchema.parse(JSON.parse(text));
    return style;
  } catch {
    return undefined;
  }
}
