import type { PDFDict, PDFName } from 'pdf-lib';

import type { Tick } from '@/utils/marks/pdfField';

import { dictAt, textOf, valueAt } from '../../rewrite/entries';
import { contentOf } from './operators';

/** ZapfDingbats' characters, and the letter that stands for a cross in any other font. */
const CHARACTERS: [Tick, RegExp][] = [
  ['check', /^[34]$/],
  ['cross', /^[5-8Xx]$/],
  ['circle', /^l$/],
  ['square', /^n$/],
  ['diamond', /^u$/],
  ['star', /^H$/],
];

/** A cross is two strokes, and a check one that bends. */
const STROKES: [Tick, RegExp][] = [
  ['cross', /\bm l (S )?m l [Ss]\b/],
  ['check', /\bm l l S\b/],
];

function matching(patterns: [Tick, RegExp][], text = ''): Tick | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

function characterIn(content: string): string | undefined {
  const [, plain, octal, hex] = /(?:\((.)\)|\(\\(\d{1,3})\)|<(\w{2,4})>)[\s\]]*T[jJ]/.exec(content) ?? [];
  if (octal) return String.fromCharCode(parseInt(octal, 8));
  return hex ? String.fromCharCode(parseInt(hex, 16)) : plain;
}

/** What a box shows when it is ticked. Its appearance decides, since some programs name one style and draw another. */
export function tickOf(annotation: PDFDict, onState: PDFName): Tick | undefined {
  const content = contentOf(dictAt(dictAt(annotation, 'AP'), 'N')?.lookup(onState));
  const character = characterIn(content);
  if (character) return matching(CHARACTERS, character);
  const operators = content.match(/[a-z]+/gi)?.join(' ');
  return matching(STROKES, operators) ?? matching(CHARACTERS, textOf(valueAt(dictAt(annotation, 'MK'), 'CA')));
}
