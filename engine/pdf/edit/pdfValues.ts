import { clamp } from 'es-toolkit';
import type { PDFDict, PDFDocument, PDFPage } from 'pdf-lib';

import { AppError } from '@/utils/errors';
import type { Rect, Rotation } from '@/utils/geometry';
import { boundsOf, pairedPoints } from '@/utils/pageSpace';

import { numberAt, numbersAt } from '../rewrite/entries';

export function rectOf(annotation: PDFDict): Rect {
  return boundsOf(pairedPoints(numbersAt(annotation, 'Rect')));
}

export function pageOf(document: PDFDocument, page: number): PDFPage {
  const found = document.getPages()[page - 1];
  if (!found) throw new AppError('badPage', `This PDF has no page ${page}`);
  return found;
}

export function edgesOf({ x, y, w, h }: Rect): number[] {
  return [x, y, x + w, y + h];
}

/** Files also say -90 and 450. */
export function rotationAt(dict: PDFDict | undefined, key: string): Rotation {
  const degrees = numberAt(dict, key) ?? 0;
  return ((((Math.trunc(degrees / 90) % 4) + 4) % 4) * 90) as Rotation;
}

/** From #RRGGBB to red, green and blue from 0 to 1. */
export function componentsOf(color: string): number[] {
  return [1, 3, 5].map((start) => (parseInt(color.slice(start, start + 2), 16) || 0) / 255);
}

/** From grey, RGB or CMYK components. None means transparent. */
export function colorOf(components: number[]): string | undefined {
  const [first, , , black] = components;
  const cmyk = components.slice(0, 3).map((ink) => (1 - ink) * (1 - black));
  const rgb = { 1: [first, first, first], 3: components, 4: cmyk }[components.length];
  const hex = (share: number): string =>
    Math.round(clamp(share, 0, 1) * 255)
      .toString(16)
      .padStart(2, '0');
  return rgb && `#${rgb.map(hex).join('')}`;
}
