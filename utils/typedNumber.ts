// The zeros of Arabic-Indic, Persian, Devanagari and Bengali, which those keypads type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Full-width and non-Latin digits as 0–9. */
export function withAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero ? String(code - zero) : digit;
  });
}

/**
 * A positive number as people type it: "1,5", "1.5", " 1 600 ", "1,600", "200 KB". Null if it is none.
 * Three digits after a separator are thousands unless `fractional`, where "1.250" is too ambiguous to guess.
 */
export function parseTypedNumber(
  typed: string,
  { unit = '', fractional = false }: { unit?: string; fractional?: boolean } = {},
): number | null {
  let text = withAsciiDigits(typed)
    .replace(/[\s'’٬]/g, '')
    .replace('٫', '.')
    .toLowerCase();
  if (unit && text.endsWith(unit.toLowerCase())) text = text.slice(0, -unit.length);
  if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(text)) return fractional ? null : Number(text.replace(/[.,]/g, ''));
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}
