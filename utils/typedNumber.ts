import { round } from 'es-toolkit';

export type NumberUnit = 'px' | 'mm' | 'KB' | 'MB';

type Reading = { value: number; problem?: undefined } | { value: null; problem: string };

const FILE_SIZES = { k: 1, kb: 1, ko: 1, m: 1000, mb: 1000, mo: 1000 };

/** The units that a field takes besides its own, as multiples of the smallest. */
const SCALES: Record<NumberUnit, Record<string, number>> = {
  px: { px: 1, pixels: 1 },
  mm: { mm: 1, cm: 10, in: 25.4, inch: 25.4, inches: 25.4, '"': 25.4, '”': 25.4 },
  KB: FILE_SIZES,
  MB: FILE_SIZES,
};

/** These come in whole numbers, so "1.250" of them is 1250. */
const COUNTED_UNIT = /^(|px|pixels|k[bo]?)$/;

const PLAIN = /^(\d*)(?:[.,٫。](\d*))?$/;
// India groups in twos before the last three.
const GROUPED = /^([1-9]\d{0,2}([ .,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,٫。](\d*))?$/;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Every script's digits as 0–9, without the invisible marks that pasted text brings along. */
export function withAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit);
}

function refusal(problem: string): Reading {
  return { value: null, problem };
}

function readFigure(figure: string, counted: boolean): Reading {
  const plain = PLAIN.exec(figure);
  const grouped = GROUPED.exec(figure.replace(/[\s'’٬]+/g, ' '));
  const asFraction = plain && Number(`${plain[1]}.${plain[2] ?? ''}`);
  const asThousands = grouped && Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  if (asFraction && asThousands && !counted)
    return refusal(`That could mean ${asThousands} or ${round(asFraction, 2)}`);
  const value = asThousands ?? asFraction;
  return value === null ? refusal('Enter just one number') : { value };
}

/** A number as people type it, in the field's `unit`: "1,5", " 1 600 ", "1,600.5", "200 KB", "2 MB", "3.5 cm". */
export function readTypedNumber(typed: string, unit?: NumberUnit): Reading {
  const [, before, figure, after] = /^(\D*?)([.,]?\d(?:[^]*\d)?[.,]?)(\D*)$/.exec(withAsciiDigits(typed).trim()) ?? [];
  if (!figure) return refusal('Enter a number');

  const scales = new Map(Object.entries(unit ? SCALES[unit] : { '': 1 }));
  const own = unit?.toLowerCase() ?? '';
  const meant = after.trim().toLowerCase() || own;
  const stray = before.trim() || (scales.has(meant) ? '' : after.trim());
  if (stray) return refusal(`Enter a number${unit ? ` in ${unit}` : ''}, without “${stray}”`);

  const reading = readFigure(figure, COUNTED_UNIT.test(meant));
  return reading.value ? { value: round((reading.value * scales.get(meant)!) / scales.get(own)!, 6) } : reading;
}

/** For a field with one message of its own. Null if the text is no number. */
export function parseTypedNumber(typed: string, { unit }: { unit?: NumberUnit } = {}): number | null {
  return readTypedNumber(typed, unit).value;
}
