import { distance, type Point } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { centreOf, mapPoint, pageToUpright, shownSize } from '@/utils/pageSpace';

import type { Editor } from './Editor';
import { stretched } from './fitText';
import { handleOf, resizingRotation, scaled, shifted } from './markGeometry';
import type { MarkTool } from './markTools';
import { draggedRect, onPage } from './newMarks';
import { newHighlight, newRectangle, tapOnPage, type Touch } from './tapOnPage';

// On the screen.
export const FRAME_GAP = 8;
export const HANDLE_REACH = 22;

function pulledByHandle(editor: Editor, mark: Annotation, from: Touch, to: Point): Annotation | Promise<Annotation> {
  const rotation = resizingRotation(mark, from.page);
  const pull = mapPoint(pageToUpright({ ...from.point, w: 0, h: 0 }, rotation), to);
  if (mark.type !== 'ink' && mark.type !== 'note') return stretched(editor.pdf.engine, mark, from.page, pull);
  const { width, height } = shownSize(mark.rect, rotation);
  return scaled(mark, from.page, 1 + (pull.x * width + pull.y * height) / (width ** 2 + height ** 2));
}

/** One finger's way across a page: it draws a highlight or a rectangle, or moves or resizes the selected mark. */
export class Drag {
  private to: Point;
  /** Kept, because the user may pick up another while the engine is still busy with this drag. */
  private readonly tool: MarkTool | null;

  constructor(
    private readonly editor: Editor,
    readonly from: Touch,
  ) {
    this.to = from.point;
    this.tool = editor.state.tool;
  }

  moveTo(point: Point): void {
    this.to = point;
    this.editor.inTurn(async () => {
      // While the engine was busy, the finger may have gone on.
      if (point === this.to) this.editor.store.setState({ dragged: await this.markAt(point) });
    });
  }

  drop(): void {
    const { editor, from, tool } = this;
    editor.inTurn(() => {
      const { dragged } = editor.state;
      if (dragged && tool === 'rect') editor.place(dragged);
      else if (dragged) editor.put(dragged);
      else if (tool) tapOnPage(editor, { ...from, point: onPage(this.to, from.page) });
      editor.store.setState({ dragged: null });
    });
  }

  cancel(): void {
    this.editor.inTurn(() => this.editor.store.setState({ dragged: null }));
  }

  private markAt(to: Point): Annotation | Promise<Annotation> | null {
    const { editor, from, tool } = this;
    const { page, point, grain } = from;
    const { selected } = editor;
    if (tool === 'highlight') return newHighlight(editor, from, to, draggedRect(page, point, to));
    if (tool === 'rect') return newRectangle(editor, page, draggedRect(page, point, to));
    if (selected?.page !== page.page) return null;

    const toHandle = distance(point, handleOf(selected, page, FRAME_GAP * grain));
    return toHandle < Math.min(HANDLE_REACH * grain, distance(point, centreOf(selected.rect)))
      ? pulledByHandle(editor, selected, from, to)
      : shifted(selected, page.box, { x: to.x - point.x, y: to.y - point.y });
  }
}
