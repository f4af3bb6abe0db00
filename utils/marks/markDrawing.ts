import { NOTE_OUTLINE } from '@/constants/markColors';

import { grown, shownSize } from '../pageSpace';
import { areasOf, DEFAULT_FONT_SIZE, DEFAULT_LINE_WIDTH, strokesOf, type Annotation } from './annotation';
import { figureIn, polygonPath, rectPath, strokePath, type Drawing, type Shape, type TextBlock } from './drawing';
import { NOTE_BUBBLE, NOTE_LINES } from './figures';

/** In units of the font's size. */
export const LINE_HEIGHT = 1.36;
const TEXT_PADDING = 0.15;

export function textBlockOf({ text, color, fontSize, rect, rotation = 0 }: Annotation): TextBlock {
  const size = fontSize ?? DEFAULT_FONT_SIZE;
  const layout = { padding: size * TEXT_PADDING, align: 'start', flow: 'wrap' } as const;
  return { text: text ?? '', color, fontSize: size, ...layout, ...shownSize(rect, rotation) };
}

function shapesOf(mark: Annotation): Shape[] {
  const { rect, color, lineWidth = DEFAULT_LINE_WIDTH, rotation = 0 } = mark;
  switch (mark.type) {
    case 'text':
      return [];
    case 'highlight': {
      const path = areasOf(mark).flatMap(rectPath);
      // Multiplying keeps print black, but does nothing to a dark page. The thin coat over it shows there.
      return [
        { path, color, opacity: 0.5, multiplies: true },
        { path, color, opacity: 0.18 },
      ];
    }
    case 'ink':
      return [{ path: strokesOf(mark).flatMap(strokePath), color, lineWidth }];
    case 'rect':
      return [{ path: rectPath(grown(rect, -lineWidth / 2)), color, lineWidth }];
    case 'note': {
      const bubble = figureIn(rect, rotation, NOTE_BUBBLE).flatMap(polygonPath);
      const lines = figureIn(rect, rotation, NOTE_LINES).flatMap(strokePath);
      return [
        { path: bubble, color },
        { path: [...bubble, ...lines], color: NOTE_OUTLINE, lineWidth: Math.min(rect.w, rect.h) / 20 },
      ];
    }
  }
}

export function markDrawing(mark: Annotation): Drawing {
  const text = mark.type === 'text' ? textBlockOf(mark) : undefined;
  return { rect: mark.rect, rotation: mark.rotation ?? 0, shapes: shapesOf(mark), text };
}
