import type { Point, Rect } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { CROSS, TICK } from '@/utils/marks/figures';
import { isTickBox, showsValue, type PdfField } from '@/utils/marks/pdfField';
import { unionOf } from '@/utils/pageSpace';

import type { Editor } from './Editor';
import { filledField } from './edits';
import { nearest, shifted, touchAreasOf } from './markGeometry';
import type { MarkTool } from './markTools';
import {
  newFigure,
  newMark,
  newSignature,
  newTextBox,
  pageUnit,
  START_SIZES,
  startRect,
  todayText,
  type ShownPage,
} from './newMarks';
import { snapToWords } from './snapToWords';

/** Where a finger came down. */
export interface Touch {
  page: ShownPage;
  /** In the page's own coordinates. */
  point: Point;
  /** How many of the page's points one point of the screen covers. */
  grain: number;
}

// On the screen. A tap this near counts, which makes even a dot a target of 44.
const TAP_REACH = 22;
const WORD_REACH = 10;

/** The words from the touch to `to`. Where there are none, as on a scan, `area`. */
export async function newHighlight(editor: Editor, touch: Touch, to: Point, area: Rect): Promise<Annotation> {
  const { page, point, grain } = touch;
  const areas = snapToWords(await editor.pdf.words(page.page), point, to, WORD_REACH * grain, page.rotation);
  const { highlight: color } = editor.state.colors;
  return areas.length > 0
    ? { ...newMark('highlight', page, areas.reduce(unionOf), color), areas }
    : shifted(newMark('highlight', page, area, color), page.box);
}

export function newRectangle({ state }: Editor, page: ShownPage, rect: Rect): Annotation {
  const lineWidth = state.lineWidth * pageUnit(page);
  return shifted({ ...newMark('rect', page, rect, state.colors.rect), lineWidth }, page.box);
}

/** The first tap selects a mark, and the next opens its text. */
export function pressMark(editor: Editor, mark: Annotation): void {
  if (mark.id === editor.selected?.id && mark.text !== null) editor.ask({ about: 'markText', mark });
  else editor.select(mark);
}

export function pressField(editor: Editor, field: PdfField): void {
  editor.select(undefined);
  if (isTickBox(field)) editor.fill(field, showsValue(filledField(editor.edits, field)) ? [] : [field.onValue]);
  else if (field.kind === 'signature') editor.sign(field);
  else editor.ask({ about: field.kind === 'choice' ? 'fieldChoice' : 'fieldText', field });
}

export function targetAt(editor: Editor, { page, point, grain }: Touch): Annotation | PdfField | undefined {
  const marks = editor.marksOn(page.page);
  const fields = editor.pdf.known.fields.filter((field) => field.page === page.page && field.fillable);
  const areas = (thing: Annotation | PdfField): Rect[] => ('kind' in thing ? [thing.rect] : touchAreasOf(thing));
  // While a mark is selected, a tap beside things means to let go of it.
  const reach = (editor.selected ? WORD_REACH : TAP_REACH) * grain;
  const frames = marks.filter(({ type }) => type === 'rect');
  return nearest([...fields, ...marks], areas, point, reach) ?? nearest(frames, ({ rect }) => [rect], point, 0);
}

function press(editor: Editor, found: Annotation | PdfField | undefined): void {
  if (!found) editor.select(undefined);
  else if ('kind' in found) pressField(editor, found);
  else pressMark(editor, found);
}

async function applyTool(editor: Editor, tool: MarkTool, touch: Touch): Promise<void> {
  const { page, point } = touch;
  const color = editor.state.colors[tool];
  const around = (size: keyof typeof START_SIZES): Rect => startRect(page, point, START_SIZES[size]);
  const textBox = (): Annotation => newTextBox(page, point, color, editor.state.fontSize * pageUnit(page));
  switch (tool) {
    case 'text':
      return editor.ask({ about: 'markText', mark: textBox() });
    case 'date':
      return editor.write(textBox(), todayText());
    case 'note':
      return editor.ask({ about: 'markText', mark: shifted(newMark('note', page, around('note'), color), page.box) });
    case 'highlight':
      return editor.put(await newHighlight(editor, touch, point, around('band')));
    case 'rect':
      return editor.place(newRectangle(editor, page, around('area')));
    case 'tick':
    case 'cross':
      return editor.put(shifted(newFigure(page, point, tool === 'tick' ? TICK : CROSS, color), page.box));
    case 'signature': {
      const strokes = editor.signature.store.getState();
      return editor.place(shifted(newSignature(page, around('signature'), strokes, color), page.box));
    }
  }
}

export function tapOnPage(editor: Editor, touch: Touch): void {
  const { tool } = editor.state;
  editor.inTurn(() => (tool ? applyTool(editor, tool, touch) : press(editor, targetAt(editor, touch))));
}
