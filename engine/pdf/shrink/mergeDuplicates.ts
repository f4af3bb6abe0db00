import { buf as crc32 } from 'crc-32';
import { PDFArray, PDFDict, PDFName, PDFRef, type PDFDocument, type PDFObject } from 'pdf-lib';

import { dictAt, itemsAt, nameAt, valueAt } from '../rewrite/entries';
import { isStream } from './streams';

const RESOURCE_KINDS = ['XObject', 'Font', 'ColorSpace', 'ExtGState', 'Pattern', 'Shading'];
/** Two of these are two things, however alike they look. */
const INDIVIDUALS = ['OCG', 'Page', 'Pages', 'Catalog', 'Annot', 'StructElem'];
const MAX_DEPTH = 60;
// A deflated stream ends in its own checksum, and a match is compared in full anyway.
const HASHED_TAIL_BYTES = 16 * 1024;

function sameContents(a: PDFObject, b: PDFObject): boolean {
  if (!isStream(a) || !isStream(b)) return true;
  const [left, right] = [a.contents, b.contents];
  for (let at = 0; at < left.length; at++) if (left[at] !== right[at]) return false;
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
    if (settled.has(ref)) return settled.get(ref)!;
    // Until its parts are settled it is only itself, which also ends any loop.
    settled.set(ref, ref);
    const object = context.lookup(ref);
    if (!object || depth > MAX_DEPTH) return ref;
    if (object instanceof PDFDict && INDIVIDUALS.includes(nameAt(object, 'Type') ?? '')) return ref;

    const key = describe(object, depth + 1);
    const first = firsts.get(key);
    if (!first) firsts.set(key, ref);
    if (!first || !sameContents(object, context.lookup(first)!)) return ref;
    context.assign(ref, context.lookup(first)!);
    settled.set(ref, first);
    return first;
  }

  function describe(object: PDFObject, depth: number): string {
    if (object instanceof PDFRef) return String(firstLike(object, depth));
    if (object instanceof PDFArray) {
      const items = object.asArray().map((item) => describe(item, depth));
      return `[${items.join(' ')}]`;
    }
    if (object instanceof PDFDict) {
      const entries = object.entries().map(([key, value]) => `${key} ${describe(value, depth)}`);
      return `<<${entries.sort().join(' ')}>>`;
    }
    if (!isStream(object)) return String(object);
    const { dict, contents } = object;
    return `${describe(dict, depth)}${contents.length} ${crc32(contents.subarray(-HASHED_TAIL_BYTES))}`;
  }

  const pages = document.getPages().map(({ node }) => node);
  // Thousands of pages may share one list of thousands of pictures.
  const lists = new Set(pages.flatMap((page) => RESOURCE_KINDS.map((kind) => dictAt(dictAt(page, 'Resources'), kind))));
  const contents = pages.flatMap((page) =>
    isStream(valueAt(page, 'Contents')) ? page.get(PDFName.Contents) : itemsAt(page, 'Contents'),
  );
  for (const object of [...lists, ...contents]) if (object) describe(object, 0);
}
