import type { PageText } from '@/engine/protocol/pdfView';
import type { Point, Rect, Rotation } from '@/utils/geometry';
import { centreOf, unionOf } from '@/utils/pageSpace';

import { nearest } from './markGeometry';

type Word = PageText['words'][number];

const KANA_OR_HAN = /[\u3040-\u30ff\u3400-\u9fff]/;

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
function splitUnspaced(word: Word): Word[] {
  if (!KANA_OR_HAN.test(word.text)) return [word];
  const { x, y, w, h } = word.rect;
  return [...word.text].map((text, index, { length }) => ({
    ...word,
    text,
    rect:
      w >= h
        ? { x: x + (w * index) / length, y, w: w / length, h }
        : { x, y: y + h - (h * (index + 1)) / length, w, h: h / length },
  }));
}

/** One area for each line of the words from one point to another. None if no word is within reach of the first. */
export function snapToWords(pageWords: Word[], from: Point, to: Point, reach: number, rotation: Rotation): Rect[] {
  const words = pageWords.filter(({ rect }) => rect.w > 0 && rect.h > 0).flatMap(splitUnspaced);
  const first = nearest(words, ({ rect }) => [rect], from, reach);
  const last = nearest(words, ({ rect }) => [rect], to, Infinity);
  if (!first || !last) return [];

  // A file may hold a footer or a sidebar between two lines of its text. The finger never came by those.
  const span = unionOf(first.rect, last.rect);
  const [down, extent] = rotation % 180 === 0 ? (['y', 'h'] as const) : (['x', 'w'] as const);
  const isPassed = ({ rect }: Word): boolean =>
    Math.abs(centreOf(rect)[down] - centreOf(span)[down]) <= span[extent] / 2;

  const [start, end] = [words.indexOf(first), words.indexOf(last)].sort((a, b) => a - b);
  const lines = new Map<number, Rect>();
  for (const { line, rect } of words.slice(start, end + 1).filter(isPassed)) {
    lines.set(line, unionOf(lines.get(line) ?? rect, rect));
  }
  return [...lines.values()];
}
