import { PDFDict, PDFName, type PDFDocument, type PDFObject, type PDFRawStream } from 'pdf-lib';

import { dictAt, valueAt, valuesAt } from '../rewrite/entries';
import { createContentsReader, namesIn, xObjectsOf } from '../structure/contents';
import { reachableObjects } from '../structure/reachable';
import { isStream } from '../structure/streams';

/** Page thumbnails, and the working copy that a drawing program keeps of its own. No viewer needs either. */
const BAGGAGE = ['Thumb', 'PieceInfo'].map((key) => PDFName.of(key));

/** Forms, patterns and drawn glyphs, which may borrow the resources of the page that they are on. */
function borrowers(document: PDFDocument): (PDFObject | undefined)[] {
  return reachableObjects(document).flatMap((object) => {
    if (isStream(object)) return valueAt(object.dict, 'BBox') ? [object] : [];
    const glyphs = object instanceof PDFDict ? dictAt(object, 'CharProcs') : undefined;
    return glyphs?.values().map((glyph) => document.context.lookup(glyph)) ?? [];
  });
}

/**
 * A page cut from a longer file often still lists that file's every picture. One that wasn't seen to be `drawn` goes
 * only if no content that could draw it so much as holds its name, so a misread instruction can't cost a picture.
 */
export function dropUnused(document: PDFDocument, drawn: Map<PDFRawStream, unknown>): void {
  const readContents = createContentsReader();
  const pagesByList = new Map<PDFDict, PDFDict[]>();
  for (const { node } of document.getPages()) {
    BAGGAGE.forEach((key) => node.delete(key));
    const list = xObjectsOf(node);
    if (list && pagesByList.has(list)) pagesByList.get(list)!.push(node);
    else if (list) pagesByList.set(list, [node]);
  }

  /** Null if any of the streams can't be read. */
  function namesInAll(streams: (PDFObject | undefined)[]): Set<PDFName> | null {
    const names = new Set<PDFName>();
    for (const stream of streams) {
      const content = readContents([stream]);
      if (!content) return null;
      namesIn(content).forEach((name) => names.add(name));
    }
    return names;
  }

  const unnamed = [...pagesByList].flatMap(([list, pages]) => {
    const undrawn = list.keys().filter((name) => !drawn.has(list.lookup(name) as PDFRawStream));
    const named = undrawn.length > 0 && namesInAll(pages.flatMap((page) => valuesAt(page, 'Contents')));
    return named ? undrawn.filter((name) => !named.has(name)).map((name) => ({ list, name })) : [];
  });
  const borrowed = unnamed.length > 0 && namesInAll(borrowers(document));
  for (const { list, name } of unnamed) if (borrowed && !borrowed.has(name)) list.delete(name);
}
