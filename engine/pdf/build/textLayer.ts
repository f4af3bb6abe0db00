import { round } from 'es-toolkit';
import {
  beginText,
  endText,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFFont,
  type PDFName,
  type PDFOperator,
} from 'pdf-lib';

import type { RecognizedWord } from '@/engine/protocol/ocr';
import { distance } from '@/utils/geometry';
import type { Matrix } from '@/utils/orientation';

import { rounded } from './placement';

/** Sized and stretched so that a reader's selection covers the word in the picture. */
function wordOperators(word: RecognizedWord, [a, b, c, d, e, f]: Matrix, font: PDFFont, name: PDFName): PDFOperator[] {
  const [topLeft, , bottomRight, bottomLeft] = word.corners.map(({ x, y }) => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
  }));
  const text = word.text.normalize('NFC').trim();
  const width = distance(bottomLeft, bottomRight);
  const size = font.sizeAtHeight(distance(bottomLeft, topLeft));
  const naturalWidth = font.widthOfTextAtSize(text, size);
  if (!(width > 0 && naturalWidth > 0)) return [];

  const [cos, sin] = [(bottomRight.x - bottomLeft.x) / width, (bottomRight.y - bottomLeft.y) / width];
  const descent = font.heightAtSize(size) - font.heightAtSize(size, { descender: false });
  return [
    setFontAndSize(name, round(size, 2)),
    setCharacterSqueeze(round((100 * width) / naturalWidth, 2)),
    setTextMatrix(...rounded([cos, sin, -sin, cos, bottomLeft.x - sin * descent, bottomLeft.y + cos * descent])),
    // Without the space, some readers run close words together.
    showText(font.encodeText(`${text} `)),
  ];
}

/** Text that can be searched, selected and copied, and that doesn't show. */
export function textLayer(words: RecognizedWord[], toPage: Matrix, font: PDFFont, name: PDFName): PDFOperator[] {
  return [
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    ...words.flatMap((word) => wordOperators(word, toPage, font, name)),
    endText(),
  ];
}
