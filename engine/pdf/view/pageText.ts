import type { PageText } from '@/engine/protocol/pdfView';
import type { Rect } from '@/utils/geometry';
import { unionOf } from '@/utils/pageSpace';

import { readFloats } from './heap';
import { hasPicture } from './pagePictures';
import type { PdfiumPage } from './PdfiumDocument';

const MAX_CODE_POINT = 0x10ffff;

/** In reading order. Spaces and line breaks have no box. */
function* charactersOf({ lib, handle }: PdfiumPage): Generator<{ char: string; rect?: Rect }> {
  const textPage = lib.FPDFText_LoadPage(handle);
  const count = lib.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    // PDFium marks a hyphen that ends a line, and leaves out the break after it.
    const endsLine = lib.FPDFText_IsHyphen(textPage, index) === 1;
    const code = Math.min(lib.FPDFText_GetUnicode(textPage, index) >>> 0, MAX_CODE_POINT);
    const char = endsLine ? '-' : String.fromCodePoint(code);
    if (char === '\n') yield { char };
    else if (/[\t\p{Z}]/u.test(char)) yield { char: ' ' };
    else if (char > ' ') {
      const [left, top, right, bottom] = readFloats(lib, 4, (out) =>
        lib.FPDFText_GetLooseCharBox(textPage, index, out),
      )!;
      yield { char, rect: { x: left, y: bottom, w: right - left, h: top - bottom } };
      if (endsLine) yield { char: '\n' };
    }
  }
  lib.FPDFText_ClosePage(textPage);
}

export function readPageText(page: PdfiumPage): PageText {
  const words: PageText['words'] = [];
  let text = '';
  let line = 0;
  let word: PageText['words'][number] | undefined;
  for (const { char, rect } of charactersOf(page)) {
    text += char;
    if (char === '\n') line++;
    if (!rect) word = undefined;
    else if (word) Object.assign(word, { text: word.text + char, rect: unionOf(word.rect, rect) });
    else words.push((word = { text: char, rect, line }));
  }
  return { text: text.trim(), words, hasPicture: hasPicture(page) };
}
