import { range } from 'es-toolkit';

import type { Gray, Sampler } from '../gray';
import { linePicture } from '../lines/linePicture';
import { pointOn, type LineShape } from '../lines/lineShape';
import { LINE_HEIGHT, type Reading } from '../models';
import { splitWhere } from '../splitWhere';

const MISREAD_BULLET = /^([^\p{L}\d]{1,2}|[eo])$/u;
// In line heights: how far before the text a bullet may stand.
const INDENT = 2;

/** The last mark before `textStart`, if it is a solid dot, square or dash that stands alone at mid height. */
function bulletIn({ data, width, height }: Gray, textStart: number): Reading | undefined {
  const inkRows = (x: number): number[] => range(4, height - 4).filter((y) => data[y * width + x] < 128);
  const inked = range(width).filter((x) => inkRows(x).length > 0);
  const marks = splitWhere(inked, (before, x) => x - before > height / 6).filter(
    (mark) => Math.max(...mark) < textStart,
  );
  const columns = marks.pop();
  if (!columns || columns[0] === 0 || columns.length < height / 8 || columns.length > height / 2) return undefined;

  const ink = columns.map(inkRows);
  const [top, bottom] = [Math.min(...ink.flat()), Math.max(...ink.flat()) + 1];
  const unbroken = ink.every((rows) => rows.length === rows[rows.length - 1] - rows[0] + 1);
  const solid = unbroken && ink.flat().length > 0.6 * columns.length * (bottom - top);
  if (!solid || Math.abs(top + bottom - height) > height / 4) return undefined;

  const place = { start: columns[0], end: columns[0] + columns.length, confidence: 1 };
  const tallness = (bottom - top) / columns.length;
  if (tallness > 0.65 && tallness < 1.5) return { ...place, text: '•' };
  return tallness < 0.45 && marks.length === 0 ? { ...place, text: '-' } : undefined;
}

/** The detector often leaves a list's bullet out, and neither reader can name one. This looks for it by its shape. */
export function withBullet(sampler: Sampler, shape: LineShape, words: Reading[]): Reading[] {
  const item = words.length > 1 && MISREAD_BULLET.test(words[0].text) ? words.slice(1) : words;
  if (item.length === 0) return words;

  // As much of the text is taken in, to show what is ink and what is paper.
  const around = { ...shape, centre: pointOn(shape, item[0].start, 0), length: 2 * INDENT * shape.height, sag: 0 };
  const bullet = bulletIn(linePicture(sampler, around, 1), INDENT * LINE_HEIGHT);
  // A dash that was read keeps its own length, and a stray one must never turn an amount negative.
  const takesDash = !/^[-–—]/.test(words[0].text) && item.length >= 3 && /^\p{L}/u.test(item[0].text);
  if (!bullet || (bullet.text === '-' && !takesDash)) return words;
  const along = (column: number): number => item[0].start + (column / LINE_HEIGHT - INDENT) * shape.height;
  return [{ ...bullet, start: along(bullet.start), end: along(bullet.end) }, ...item];
}
