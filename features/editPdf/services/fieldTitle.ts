import type { PdfField } from '@/utils/marks/pdfField';

// Such as "f1 07(0)" or "p1-t12".
const CODE_NAME = /^(?:[a-z]\d[\d ()[\].-]*)+$/i;
const LONG_LABEL = /^(.{20,45}) .{10,}? (.{1,30})$/;

/**
 * What a dialog calls a field. A label may be a whole paragraph, which would push the answer under the keyboard. Its
 * end is kept too, because that is where it differs from its neighbours'.
 */
export function fieldTitle({ label }: Pick<PdfField, 'label'>): string {
  return CODE_NAME.test(label) ? 'Your answer' : label.replace(/\s+/g, ' ').replace(LONG_LABEL, '$1 … $2');
}
