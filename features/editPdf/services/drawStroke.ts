import type { Point } from '@/utils/geometry';
import { inkOf, strokesOf } from '@/utils/marks/annotation';
import { distanceToRect } from '@/utils/pageSpace';

import type { Editor } from './Editor';
import { newInk, onPage, pageUnit } from './newMarks';
import type { Touch } from './tapOnPage';

// On the screen.
const JOINING_REACH = 32;

/**
 * Adds a stroke of ink, and returns its mark's id. A stroke near the one before, in the same pen, joins its mark, so a
 * written word moves as one.
 */
export function drawStroke(editor: Editor, { page, grain }: Touch, points: Point[], lastId?: string): string {
  const stroke = points.map((point) => onPage(point, page));
  const color = editor.state.colors.ink;
  const lineWidth = editor.state.lineWidth * pageUnit(page);
  const last = editor.marksOn(page.page).find(({ id }) => id === lastId);
  const joins =
    last?.color === color &&
    last.lineWidth === lineWidth &&
    stroke.some((point) => distanceToRect(point, last.rect) < JOINING_REACH * grain);
  const mark = joins
    ? { ...last, ...inkOf([...strokesOf(last), stroke], lineWidth) }
    : newInk(page, [stroke], color, lineWidth);
  editor.put(mark);
  return mark.id;
}
