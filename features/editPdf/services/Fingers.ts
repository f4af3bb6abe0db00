import type { KeptPage } from '@/engine/protocol/pdfEdit';
import type { Point, Rect } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { chained, type Matrix } from '@/utils/orientation';
import { mapPoint, mapRect, pageToUpright, rectToRect, shownSize, uprightToPage } from '@/utils/pageSpace';

import { indexAt, sheetRect, type Strip } from './camera';
import { Drag } from './Drag';
import { drawStroke } from './drawStroke';
import type { Editor } from './Editor';
import type { ShownPage } from './newMarks';
import { tapOnPage, targetAt, type Touch } from './tapOnPage';

const DOUBLE_TAP_MS = 300;

interface Sheet {
  page: ShownPage;
  toPage: Matrix;
  toStrip: Matrix;
  pointsPerUnit: number;
}

/** Hears what fingers do at places on the strip, and does it on the page that is there. */
export class Fingers {
  private layout: { strip: Strip; pages: KeptPage[] } | undefined;
  private dragging: Drag | undefined;
  private lastIdleTap = 0;
  private lastInkId: string | undefined;
  /** Whether a second finger has joined this touch, which makes it a move of the page and no mark. */
  private joined = false;

  constructor(private readonly editor: Editor) {}

  lay(strip: Strip, pages: KeptPage[]): void {
    this.layout = { strip, pages };
  }

  readonly touch = (fingerCount: number): void => {
    this.joined = fingerCount > 1;
    this.drop(false);
  };

  /** Says whether this was the second of two quick taps that met no tool, mark or field, which asks for a zoom. */
  tap(point: Point, zoom: number): boolean {
    const sheet = this.sheetAt(point);
    if (!sheet) return false;
    const touch = touchOn(sheet, point, zoom);
    tapOnPage(this.editor, touch);
    const idle = !this.editor.state.tool && !targetAt(this.editor, touch);
    const doubled = idle && Date.now() - this.lastIdleTap < DOUBLE_TAP_MS;
    this.lastIdleTap = idle && !doubled ? Date.now() : 0;
    return doubled;
  }

  readonly drag = (from: Point, to: Point, zoom: number): void => {
    const sheet = this.sheetAt(from);
    if (!sheet) return;
    this.dragging ??= new Drag(this.editor, touchOn(sheet, from, zoom));
    this.dragging.moveTo(mapPoint(sheet.toPage, to));
  };

  readonly drop = (lifted: boolean): void => {
    if (lifted) this.dragging?.drop();
    else this.dragging?.cancel();
    this.dragging = undefined;
  };

  stroke(points: Point[], zoom: number): void {
    const sheet = points.length > 0 && this.sheetAt(points[Math.floor(points.length / 2)]);
    if (!sheet) return;
    const onPage = points.map((point) => mapPoint(sheet.toPage, point));
    this.editor.inTurn(() => {
      this.lastInkId = drawStroke(this.editor, touchOn(sheet, points[0], zoom), onPage, this.lastInkId);
    });
  }

  private sheetAt({ y }: Point): Sheet | undefined {
    if (!this.layout || this.joined) return undefined;
    const { strip, pages } = this.layout;
    return sheetOf(this.editor, strip, pages, indexAt(strip, y));
  }
}

function touchOn({ page, toPage, pointsPerUnit }: Sheet, point: Point, zoom: number): Touch {
  return { page, point: mapPoint(toPage, point), grain: pointsPerUnit / zoom };
}

/** How a page lies on the strip. Undefined until it has been measured. */
export function sheetOf(editor: Editor, strip: Strip, pages: KeptPage[], index: number): Sheet | undefined {
  if (!pages[index] || !editor.pdf.known.geometries[pages[index].page - 1]) return undefined;
  const page = editor.shownPage(pages[index].page);
  const { width, height } = shownSize(page.box, page.rotation);
  const [upright, onStrip] = [{ x: 0, y: 0, w: width, h: height }, sheetRect(strip, index)];
  return {
    page,
    toPage: chained(rectToRect(onStrip, upright), uprightToPage(page.box, page.rotation)),
    toStrip: chained(pageToUpright(page.box, page.rotation), rectToRect(upright, onStrip)),
    pointsPerUnit: width / onStrip.w,
  };
}

export function markOnStrip(editor: Editor, strip: Strip, pages: KeptPage[], mark: Annotation): Rect | undefined {
  const index = pages.findIndex(({ page }) => page === mark.page);
  const sheet = sheetOf(editor, strip, pages, index);
  return sheet && mapRect(sheet.toStrip, mark.rect);
}
