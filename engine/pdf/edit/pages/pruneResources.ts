import { uniq } from 'es-toolkit';
import { PDFDict, PDFRawStream, type PDFName, type PDFObject } from 'pdf-lib';

import { AppError } from '@/utils/errors';

import { dictAt, dictsAt, nameAt, valueAt, valuesAt } from '../../rewrite/entries';
import { LIMITS } from '../../rewrite/limits';
import { namesIn, xObjectsOf } from '../../structure/contents';
import { isStream, unpacked } from '../../structure/streams';

// Colour spaces hold no content, and some apply without being named.
const KINDS = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];

const MAY_SHARE_PICTURES = 'These pages can’t be deleted safely: a damaged page that stays may share their images.';

/** `anything` stands for content that can't be read, and so may use every resource. */
type Wanted = PDFName | 'anything';

function valuesOf(object: PDFObject | undefined): (PDFObject | undefined)[] {
  return object instanceof PDFDict ? object.keys().map((key) => object.lookup(key)) : [object];
}

function wantedBy(contents: (PDFObject | undefined)[]): Wanted[] {
  return contents.filter(isStream).flatMap((stream): Wanted[] => {
    const content = unpacked(stream, LIMITS.unpackedBytes);
    return content ? namesIn(content) : ['anything'];
  });
}

/**
 * Many files give every page one list of all pictures and fonts, which would keep a deleted page's in the file.
 * This leaves in each list only what the remaining pages draw.
 */
export function pruneResources(pages: PDFDict[], deleted: PDFDict[], formResources: PDFDict | undefined): void {
  const deletedPictures = new Set(uniq(deleted.flatMap((page) => xObjectsOf(page) ?? [])).flatMap(valuesOf));
  const usedByList = new Map<PDFDict, Set<PDFName>>();
  const borrowedByResource = new Map<PDFObject | undefined, Wanted[]>();

  /** Notes the use of these names, and returns those that `resources` lacks: readers look for them further out. */
  function note(names: Wanted[], resources: PDFDict | undefined): Wanted[] {
    const lists = KINDS.flatMap((kind) => dictAt(resources, kind) ?? []);
    lists.forEach((list) => usedByList.set(list, usedByList.get(list) ?? new Set()));
    const lacking: Wanted[] = [];
    const wanted = new Set(names);
    for (const name of wanted) {
      if (name === 'anything') {
        // Keeping such a picture might leak it, and dropping it might spoil a page.
        if (valuesOf(dictAt(resources, 'XObject')).some((picture) => deletedPictures.has(picture))) {
          throw new AppError('damagedPage', MAY_SHARE_PICTURES);
        }
        lists.flatMap((list) => list.keys()).forEach((key) => wanted.add(key));
        if (!resources) lacking.push(name);
        continue;
      }
      const holders = lists.filter((list) => list.has(name));
      if (holders.length === 0) lacking.push(name);
      for (const list of holders) {
        usedByList.get(list)?.add(name);
        borrowedBy(list.lookup(name)).forEach((borrowed) => wanted.add(borrowed));
      }
    }
    return lacking;
  }

  /** Looks into a resource that draws with resources itself: a form, a pattern, a soft mask or a Type 3 font. */
  function borrowedBy(resource: PDFObject | undefined): Wanted[] {
    const known = borrowedByResource.get(resource);
    if (known) return known;
    borrowedByResource.set(resource, []);
    let borrowed: Wanted[] = [];
    if (
      resource instanceof PDFRawStream &&
      (nameAt(resource.dict, 'Subtype') === 'Form' || valueAt(resource.dict, 'BBox'))
    ) {
      borrowed = note(wantedBy([resource]), dictAt(resource.dict, 'Resources'));
    } else if (resource instanceof PDFDict) {
      const glyphs = wantedBy(valuesOf(dictAt(resource, 'CharProcs')));
      borrowed = [
        ...note(glyphs, dictAt(resource, 'Resources')),
        ...borrowedBy(valueAt(dictAt(resource, 'SMask'), 'G')),
      ];
    }
    borrowedByResource.set(resource, borrowed);
    return borrowed;
  }

  for (const page of pages) {
    const appearances = dictsAt(page, 'Annots').flatMap((annotation) => valuesOf(dictAt(annotation, 'AP')));
    const borrowed = appearances.flatMap(valuesOf).flatMap(borrowedBy);
    note([...wantedBy(valuesAt(page, 'Contents')), ...borrowed], dictAt(page, 'Resources'));
    note(borrowed, formResources);
  }
  // A field may be filled later, in any of the form's fonts.
  note(dictAt(formResources, 'Font')?.keys() ?? [], formResources);

  for (const [list, used] of usedByList) for (const name of list.keys()) if (!used.has(name)) list.delete(name);
}
