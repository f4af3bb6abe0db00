import { isEqual } from 'es-toolkit';

import type { Portrait } from '@/engine/protocol/face';

import { automaticFraming, type Framing, type PhotoFormat } from './framing';
import { backgroundOf, formatOf, type PassportOptions } from './options';

/** All that decides how the photo looks. The screen shows it and the run draws it. */
export interface Composition {
  portrait: Portrait;
  format: PhotoFormat;
  framing: Framing;
  color: string;
  cutOut: boolean;
}

export function compose(inputId: string, portrait: Portrait, options: PassportOptions): Composition {
  const format = formatOf(options);
  const { color, cutOut } = backgroundOf(options);
  const own = options.adjustment?.inputId === inputId ? options.adjustment : undefined;
  const framing = own && isEqual(own.format, format) ? own : automaticFraming(portrait, format, cutOut, own);
  return { portrait, format, framing, color, cutOut };
}
