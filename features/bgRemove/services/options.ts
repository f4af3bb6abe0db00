import type { BrushStroke, CutoutLook } from '@/engine/protocol/cutout';
import { parseTypedNumber, withAsciiDigits } from '@/utils/typedNumber';

export interface BgRemoveOptions extends CutoutLook {
  /** By input id. */
  strokes: Record<string, BrushStroke[]>;
}

export const SQUARE_PX = { min: 100, usual: 1600, max: 4000 };
export const SIDE_RULE = `Type a whole number from ${SQUARE_PX.min} to ${SQUARE_PX.max}`;
export const COLOR_RULE = 'Type a color code such as #1A73E8';

const UNTOUCHED: BrushStroke[] = [];

export function strokesOn({ id }: { id: string }, { strokes }: BgRemoveOptions): BrushStroke[] {
  return strokes[id] ?? UNTOUCHED;
}

export function parseSquareSide(typed: string): number | null {
  const side = parseTypedNumber(typed, { unit: 'px' }) ?? 0;
  return Number.isInteger(side) && side >= SQUARE_PX.min && side <= SQUARE_PX.max ? side : null;
}

/** "#1a73e8", "1A73E8" or "#fc0" as #RRGGBB. Null if it is no colour. */
export function parseColor(typed: string): string | null {
  const digits = withAsciiDigits(typed).replace(/[\s#]/g, '').toUpperCase();
  if (!/^([\dA-F]{3}){1,2}$/.test(digits)) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
