import { ceilingBytes } from '@/utils/sizes';
import { readTypedNumber, withAsciiDigits } from '@/utils/typedNumber';

const KB_PER_UNIT = { KB: 1, MB: 1000 };
export type Unit = keyof typeof KB_PER_UNIT;

export interface TypedLimit {
  amount: string;
  unit: Unit;
}

const UNIT_AT_END = /([km])[bo]?\s*$/i;
const MIN_KB = 10;
const COMMON_LIMITS_KB = [50, 100, 200, 300, 500, 1000, 2000, 5000, 10_000, 25_000];
const SUGGESTIONS = 4;

/** The unit in "500 kb" or "2M", which counts over the one that is chosen. */
export function typedUnit(amount: string): Unit | undefined {
  const [, letter] = UNIT_AT_END.exec(withAsciiDigits(amount)) ?? [];
  return letter ? (`${letter.toUpperCase()}B` as Unit) : undefined;
}

export function withoutUnit(amount: string): string {
  return withAsciiDigits(amount).replace(UNIT_AT_END, '');
}

export function readLimit({ amount, unit }: TypedLimit): { kb: number | null; problem?: string } {
  const { value, problem } = readTypedNumber(amount, unit);
  if (value === null) return { kb: null, problem };
  const kb = Number((value * KB_PER_UNIT[unit]).toFixed(3));
  return kb < MIN_KB ? { kb: null, problem: `Enter ${MIN_KB} KB or more` } : { kb };
}

export function asTyped(kb: number): TypedLimit {
  const unit = kb % KB_PER_UNIT.MB === 0 ? 'MB' : 'KB';
  return { amount: String(kb / KB_PER_UNIT[unit]), unit };
}

/** In KB: the limits that portals set most, as far as a file of this size is over them. */
export function suggestedLimits(sizeBytes: number): number[] {
  return COMMON_LIMITS_KB.filter((kb) => ceilingBytes(kb) < sizeBytes).slice(-SUGGESTIONS);
}
