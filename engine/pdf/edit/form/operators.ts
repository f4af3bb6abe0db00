import { arrayAsString, type PDFObject } from 'pdf-lib';

import { isStream, unpacked } from '../../structure/streams';
import { colorOf } from '../pdfValues';

const MAX_APPEARANCE_BYTES = 100_000;

/** An appearance's operators. Empty if it is missing or can't be read. */
export function contentOf(appearance: PDFObject | undefined): string {
  return arrayAsString((isStream(appearance) && unpacked(appearance, MAX_APPEARANCE_BYTES)) || []);
}

/** The numbers that the operator's last use takes. */
export function operandsIn(content: string, operator: string, count: number): number[] {
  const tokens = content.trim().split(/\s+|(?=\/)/);
  return tokens
    .slice(0, Math.max(0, tokens.lastIndexOf(operator)))
    .slice(-count)
    .map(Number)
    .filter(Number.isFinite);
}

export function fillColorIn(content: string): string {
  const setBy = (operator: string, count: number): string | undefined => colorOf(operandsIn(content, operator, count));
  return setBy('rg', 3) ?? setBy('k', 4) ?? setBy('g', 1) ?? '#000000';
}
