import { buf as crc32 } from 'crc-32';
import { PDFArray, PDFDict, PDFName, PDFNumber, PDFRef, type PDFDocument, type PDFObject } from 'pdf-lib';

import { viewOf } from '@/utils/bytes';

import { dictAt, itemsAt, nameAt, valueAt } from '../rewrite/entries';
import { isStream } from '../structure/streams';

const RESOURCE_KINDS = ['XObject', 'Font', 'ColorSpace', 'ExtGState', 'Pattern', 'Shading'];
/** Two of these are two things, however alike they look. */
const INDIVIDUALS = ['OCG', 'Page', 'Pages', 'Catalog', 'Annot', 'StructElem'];
const MAX_DEPTH = 60;
// A deflated stream ends in its own checksum, and a match is compared in full anyway.
const HASHED_TAIL_BYTES = 16 * 1024;

const byName = (a: PDFName, b: PDFName): number => (a.asString() < b.asString() ? -1 : 1);

function sameContents(a: PDFObject, b: PDFObject): boolean {
  if (!isStream(a) || !isStream(b)) return true;
  const [left, right] = [viewOf(a.contents), viewOf(b.contents)];
  const { length } = a.contents;
  let at = 0;
  for (; at + 4 <= length; at += 4) if (left.getInt32(at) !== right.getInt32(at)) return false;
  for (; at < length; at++) if (left.getUint8(at) !== right.getUint8(at)) return false;
  return true;
}

/**
 * Makes equal fonts, pictures and page contents one object. Annotations are left alone, because a viewer that fills
 * in one field rewrites its appearance in place.
 */
export function mergeDuplicates(document: PDFDocument): void {
  const { context } = document;
  const firsts = new Map<string, PDFRef>();
  const settled = new Map<PDFRef, PDFRef>();

  function firstLike(ref: PDFRef, depth: number): PDFRef {
    const known = settled.get(ref);
    if (known) return known;
    // Until its parts are settled it is only itself, which also ends any loop.
    settled.set(ref, ref);
    const object = context.lookup(ref);
    if (!object || depth > MAX_DEPTH) return ref;
    if (object instanceof PDFDict && INDIVIDUALS.includes(nameAt(object, 'Type') ?? '')) return ref;

    const key = describe(object, depth + 1).join(' ');
    const first = firsts.get(key);
    if (!first) firsts.set(key, ref);
    if (!first || !sameContents(object, context.lookup(first)!)) return ref;
    context.assign(ref, context.lookup(first)!);
    settled.set(ref, first);
    return first;
  }

  /** Adds to `words`, and returns them. */
  function describe(object: PDFObject, depth: number, words: string[] = []): string[] {
    if (object instanceof PDFNumber || object instanceof PDFName) {
      words.push(object.toString());
    } else if (object instanceof PDFRef) {
      words.push(firstLike(object, depth).tag);
    } else if (object instanceof PDFArray) {
      words.push('[');
      for (let index = 0; index < object.size(); index++) describe(object.get(index), depth, words);
      words.push(']');
    } else if (object instanceof PDFDict) {
      words.push('<<');
      for (const key of object.keys().sort(byName)) {
        words.push(key.asString());
        describe(object.get(key, true)!, depth, words);
      }
      words.push('>>');
    } else if (isStream(object)) {
      const { dict, contents } = object;
      describe(dict, depth, words).push(`${contents.length} ${crc32(contents.subarray(-HASHED_TAIL_BYTES))}`);
    } else {
      words.push(object.toString());
    }
    return words;
  }

  const pages = document.getPages().map(({ node }) => node);
  // Thousands of pages may share one list of thousands of pictures.
  const lists = new Set(pages.flatMap((page) => RESOURCE_KINDS.map((kind) => dictAt(dictAt(page, 'Resources'), kind))));
  const contents = pages.flatMap((page) =>
    isStream(valueAt(page, 'Contents')) ? page.get(PDFName.Contents) : itemsAt(page, 'Contents'),
  );
  for (const object of [...lists, ...contents]) if (object) describe(object, 0);
}
