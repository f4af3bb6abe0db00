import type { Rect, Rotation } from '../geometry';
import { centreOf, grown, rectAround, shownSize } from '../pageSpace';
import {
  ellipsePath,
  figureIn,
  polygonPath,
  rectPath,
  strokePath,
  type Drawing,
  type Shape,
  type TextBlock,
} from './drawing';
import { CROSS, DIAMOND, SQUARE, STAR, TICK } from './figures';

const TICK_FIGURES = { check: TICK, cross: CROSS, square: SQUARE, diamond: DIAMOND, star: STAR };

export type Tick = keyof typeof TICK_FIGURES | 'circle';

/** One box of a form. Boxes that share a name, such as a group's radio buttons, share their values. */
export interface PdfField extends Pick<TextBlock, 'color' | 'fontSize' | 'align' | 'flow'> {
  page: number;
  /** Its place among the page's annotations. */
  index: number;
  name: string;
  label: string;
  kind: 'text' | 'checkbox' | 'radio' | 'choice' | 'signature' | 'button';
  fillable: boolean;
  rect: Rect;
  rotation: Rotation;
  /** The text, the chosen options, or the state of the ticked box. None where the field is blank. */
  values: string[];
  /** The value at which this box shows ticked. */
  onValue: string;
  /** What it then shows. */
  tick?: Tick;
  options: { value: string; label: string }[];
  takesSeveral: boolean;
  /** A choice that also takes typed text. */
  takesOther: boolean;
  maxLength?: number;
  background?: string;
  border?: { color: string; width: number; underline: boolean };
}

const TEXT_PADDING = 2;

export function isTickBox({ kind }: PdfField): boolean {
  return kind === 'checkbox' || kind === 'radio';
}

export function showsValue(field: PdfField): boolean {
  return isTickBox(field) ? field.values.includes(field.onValue) : field.values.length > 0;
}

export function shownText({ values, options }: PdfField): string {
  return values.map((value) => options.find((option) => option.value === value)?.label ?? value).join('\n');
}

function frameShapes({ kind, tick, rect, rotation, background, border }: PdfField): Shape[] {
  const outline = kind === 'radio' && tick === 'circle' ? ellipsePath : rectPath;
  const shapes: Shape[] = background ? [{ path: outline(rect), color: background }] : [];
  if (!border) return shapes;
  const inner = grown(rect, -border.width / 2);
  const [foot] = figureIn(inner, rotation, [[0, 1].map((x) => [x, 1])]);
  const path = border.underline ? strokePath(foot) : outline(inner);
  return [...shapes, { path, color: border.color, lineWidth: border.width }];
}

function tickShape({ tick = 'check', rect, rotation, color }: PdfField): Shape {
  const side = Math.min(rect.w, rect.h) * (tick === 'circle' ? 0.5 : 0.8);
  const square = rectAround(centreOf(rect), { width: side, height: side });
  if (tick === 'circle') return { path: ellipsePath(square), color };
  const lines = figureIn(square, rotation, TICK_FIGURES[tick]);
  return tick === 'check' || tick === 'cross'
    ? { path: lines.flatMap(strokePath), color, lineWidth: side / 7 }
    : { path: lines.flatMap(polygonPath), color };
}

export function fieldDrawing(field: PdfField): Drawing {
  const { rect, rotation, color, fontSize, align, flow } = field;
  const frame = { rect, rotation, shapes: frameShapes(field) };
  if (!showsValue(field)) return frame;
  if (isTickBox(field)) return { ...frame, shapes: [...frame.shapes, tickShape(field)] };
  const style = { color, fontSize, align, flow, padding: TEXT_PADDING };
  return { ...frame, text: { text: shownText(field), ...style, ...shownSize(rect, rotation) } };
}
