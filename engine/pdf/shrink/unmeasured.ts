import { PDFDict, type PDFObject } from 'pdf-lib';

import { valueAt } from '../rewrite/entries';
import { createContentsReader, spelledName, xObjectsOf } from '../structure/contents';
import { drawingCalls } from './drawingCalls';
import { isStream } from '../structure/streams';

/**
 * What is drawn at an unknown size, by those of `objects` that weren't `followed`: patterns, soft masks, drawn glyphs,
 * a button's other faces, and content that can't be read.
 */
export function drawnUnmeasured(objects: PDFObject[], followed: Set<PDFObject>): Set<PDFObject | undefined> {
  const readContents = createContentsReader();

  function drawnBy(object: PDFObject | undefined): (PDFObject | undefined)[] {
    const isPageOrFont = object instanceof PDFDict && (valueAt(object, 'Contents') ?? valueAt(object, 'CharProcs'));
    const list = isStream(object) ? xObjectsOf(object.dict) : isPageOrFont && xObjectsOf(object);
    if (!list) return [];
    const content = isStream(object) && readContents([object]);
    const names = content ? drawingCalls(content).map(({ name }) => spelledName(name)) : list.keys();
    return names.map((name) => list.lookup(name));
  }

  const drawn = new Set<PDFObject | undefined>();
  const addDrawnBy = (object: PDFObject | undefined): void => drawnBy(object).forEach((inner) => drawn.add(inner));
  objects.filter((object) => !followed.has(object)).forEach(addDrawnBy);
  drawn.forEach(addDrawnBy);
  return drawn;
}
