import { PDFDict, type PDFDocument, type PDFObject, type PDFRawStream } from 'pdf-lib';

import { PAPER, type Size } from '@/utils/geometry';
import { chained, type Matrix } from '@/utils/orientation';

import { dictAt, nameAt, numberAt, numbersAt, valueAt, valuesAt } from '../rewrite/entries';
import { LIMITS, pastLimit } from '../rewrite/limits';
import { createContentsReader, spelledName, xObjectsOf } from '../structure/contents';
import { drawingCalls, IDENTITY, type DrawingCall } from './drawingCalls';
import { isStream } from '../structure/streams';

/** The largest size, in points, at which a picture is drawn. For a form it is the largest scale. */
export interface Placement extends Size {
  /** The first page that draws it, from 1. */
  page: number;
  /** That page's size. */
  paper: Size;
}

const MAX_NESTING = 40;

function matrixOf(form: PDFDict): Matrix {
  const numbers = numbersAt(form, 'Matrix');
  return numbers.length === 6 ? (numbers as Matrix) : IDENTITY;
}

function boxSize(dict: PDFDict, key: string): Size | undefined {
  const edges = numbersAt(dict, key);
  const [left, bottom, right, top] = edges;
  return edges.length !== 4 || left === right || top === bottom
    ? undefined
    : { width: Math.abs(right - left), height: Math.abs(top - bottom) };
}

const scaling = (scale: number): Matrix => [scale, 0, 0, scale, 0, 0];
const unitOf = (page: PDFDict): number => numberAt(page, 'UserUnit') || 1;

export function paperOf(page: PDFDict): Size {
  const { width, height } = boxSize(page, 'MediaBox') ?? PAPER.letter;
  return { width: width * unitOf(page), height: height * unitOf(page) };
}

/** A stamp's or a field's appearance, and the most that it is enlarged to fill its rectangle, whichever way it is turned. */
function appearanceOf(annotation: PDFObject | undefined): [PDFRawStream, number] | undefined {
  if (!(annotation instanceof PDFDict)) return undefined;
  const form = valueAt(dictAt(annotation, 'AP'), 'N');
  if (!isStream(form) || !xObjectsOf(form.dict)) return undefined;
  const [rect, box] = [boxSize(annotation, 'Rect'), boxSize(form.dict, 'BBox')];
  if (!rect || !box) return undefined;
  const scales = [Math.max, Math.min].map((side) => side(rect.width, rect.height) / side(box.width, box.height));
  return [form, Math.max(...scales)];
}

interface Survey {
  placements: Map<PDFRawStream, Placement>;
  /** The pages and forms whose drawing was measured. */
  followed: Set<PDFObject>;
}

/** Where pages, and the forms and stamps on them, draw pictures and forms. */
export function findPlacements(document: PDFDocument): Survey {
  const placements = new Map<PDFRawStream, Placement>();
  const formCalls = new Map<PDFRawStream, DrawingCall[]>();
  const readContents = createContentsReader();
  const followed = new Set<PDFObject>();
  let steps = 0;

  function callsOf(owner: PDFObject, streams: (PDFObject | undefined)[]): DrawingCall[] {
    const content = readContents(streams);
    if (content) followed.add(owner);
    return content ? drawingCalls(content) : [];
  }

  document.getPages().forEach(({ node }, index) => {
    const where = { page: index + 1, paper: paperOf(node) };
    const unit = unitOf(node);

    function follow(calls: DrawingCall[], xObjects: PDFDict | undefined, outer: Matrix, within: PDFRawStream[]): void {
      for (const { name, matrix } of calls) {
        if (++steps > LIMITS.objects) throw pastLimit('objects');
        const drawn = xObjects?.lookup(spelledName(name));
        if (!isStream(drawn) || within.includes(drawn) || within.length > MAX_NESTING) continue;
        const isForm = nameAt(drawn.dict, 'Subtype') !== 'Image';
        const own = isForm ? matrixOf(drawn.dict) : IDENTITY;
        const total = chained(own, matrix, outer);
        if (enlarge(drawn, total) && isForm) enter(drawn, xObjects, total, within);
      }
    }

    /** False if it was already drawn as large, in which case so was all that it draws. */
    function enlarge(drawn: PDFRawStream, [a, b, c, d]: Matrix): boolean {
      const known = placements.get(drawn);
      const width = Math.max(Math.hypot(a, b), known?.width ?? 0);
      const height = Math.max(Math.hypot(c, d), known?.height ?? 0);
      placements.set(drawn, { ...where, ...known, width, height });
      return width !== known?.width || height !== known.height;
    }

    function enter(form: PDFRawStream, inherited: PDFDict | undefined, matrix: Matrix, within: PDFRawStream[]): void {
      if (!formCalls.has(form)) formCalls.set(form, callsOf(form, [form]));
      follow(formCalls.get(form)!, xObjectsOf(form.dict) ?? inherited, matrix, [...within, form]);
    }

    const xObjects = xObjectsOf(node);
    if (xObjects) follow(callsOf(node, valuesAt(node, 'Contents')), xObjects, scaling(unit), []);
    for (const appearance of valuesAt(node, 'Annots').map(appearanceOf)) {
      if (appearance) enter(appearance[0], undefined, scaling(appearance[1] * unit), []);
    }
  });
  return { placements, followed };
}
