import type { Point, Size } from '@/utils/geometry';
import type { TextBlock } from '@/utils/marks/drawing';
import { LINE_HEIGHT } from '@/utils/marks/markDrawing';

import { lettersOf, wrapLines, type Measure } from './wrapLines';

/** A piece of text, at the left end of its baseline. */
export interface Run extends Point {
  text: string;
  rightToLeft: boolean;
}

export interface TextLayout extends Size {
  fontSize: number;
  runs: Run[];
}

// In units of the font's size. A single line needs no space between lines, so it fits a lower box.
const BASELINE = 1.03;
const SINGLE_LINE_HEIGHT = 1.15;
// In points. A box that comes back from a saved file has been rounded, and must still wrap the same.
const SLACK = 0.02;
const SMALLEST_SIZE = 1;

const RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}\p{sc=Adlam}]/u;

function inLines(block: TextBlock, fontSize: number, measure: Measure): TextLayout {
  const { padding, align } = block;
  const wraps = block.flow === 'wrap';
  const room = block.width - 2 * padding;
  const top = wraps ? 0 : (block.height - fontSize * LINE_HEIGHT) / 2;
  const runs: Run[] = [];
  let widest = 0;
  for (const paragraph of wraps ? block.text.split('\n') : [block.text.replaceAll('\n', ' ')]) {
    const rightToLeft = RIGHT_TO_LEFT.test(paragraph);
    const indent = align === 'centre' ? 1 / 2 : Number(align === 'right' || rightToLeft);
    for (const text of wraps ? wrapLines(paragraph, (room + SLACK) / fontSize, measure) : [paragraph]) {
      const width = measure(text) * fontSize;
      const y = top + fontSize * (runs.length * LINE_HEIGHT + BASELINE);
      runs.push({ text, rightToLeft, x: padding + indent * (room - width), y });
      widest = Math.max(widest, width);
    }
  }
  const height = fontSize * (wraps ? runs.length * LINE_HEIGHT : SINGLE_LINE_HEIGHT);
  return { fontSize, runs, width: widest + 2 * padding, height };
}

function inCells(block: TextBlock, cells: number, measure: Measure): TextLayout {
  const { width, height } = block;
  const fontSize = Math.min(block.fontSize, height / SINGLE_LINE_HEIGHT, (1.25 * width) / cells);
  const y = height / 2 + fontSize * (BASELINE - LINE_HEIGHT / 2);
  const runs = lettersOf(block.text).map((text, cell) => {
    const x = (width * (cell + 1 / 2)) / cells - (measure(text) * fontSize) / 2;
    return { text, rightToLeft: false, x, y };
  });
  return { fontSize, runs, width, height };
}

/** `measure` gives a text's width at size 1. */
export function layOut(block: TextBlock, measure: Measure): TextLayout {
  const { flow, text } = block;
  if (typeof flow === 'object' && lettersOf(text).length <= flow.cells) return inCells(block, flow.cells, measure);
  for (let fontSize = block.fontSize; ; fontSize *= 0.95) {
    const layout = inLines(block, fontSize, measure);
    const fits = layout.width <= block.width + 2 * SLACK && layout.height <= block.height + SLACK;
    if (fits || fontSize <= SMALLEST_SIZE) return layout;
  }
}
