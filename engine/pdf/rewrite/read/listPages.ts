import { PDFDict, PDFName, PDFPageLeaf, PDFRef, type PDFObject } from 'pdf-lib';

import { dictAt, itemsAt, nameAt, numberAt } from '../entries';

const INHERITED = [PDFName.Resources, PDFName.MediaBox, PDFName.CropBox, PDFName.Rotate];
const KIDS = PDFName.of('Kids');
const LETTER = [0, 0, 612, 792];

type Attributes = Map<PDFName, PDFObject>;

/** The pages in order, each made to stand without its ancestors. Throws where the tree has lost a page. */
export function listPages(catalog: PDFDict): PDFRef[] {
  const { context } = catalog;
  const pages = new Set<PDFRef>();
  const branches = new Set<PDFDict>();
  let damaged = false;

  function addPage(entry: PDFObject | undefined, node: PDFDict, inherited: Attributes): void {
    const page = PDFPageLeaf.fromMapWithContext(node.asMap(), context);
    page.set(PDFName.Type, PDFName.Page);
    for (const [key, value] of inherited) if (!page.has(key)) page.set(key, value.clone());
    // A page that the tree lists twice becomes two pages.
    const ref = entry instanceof PDFRef && !pages.has(entry) ? entry : context.nextRef();
    context.assign(ref, page);
    pages.add(ref);
  }

  function visit(entry: PDFObject | undefined, inherited: Attributes): void {
    const node = context.lookup(entry);
    if (!(node instanceof PDFDict) || branches.has(node)) {
      damaged = true;
      return;
    }
    if (!node.has(KIDS) && nameAt(node, 'Type') !== 'Pages') return addPage(entry, node, inherited);
    branches.add(node);
    const handedDown = new Map(inherited);
    for (const key of INHERITED) {
      const value = node.get(key);
      if (value) handedDown.set(key, value instanceof PDFDict ? context.register(value) : value);
    }
    for (const kid of itemsAt(node, 'Kids')) visit(kid, handedDown);
    // Whatever still points to the old tree must not keep a removed page in the file.
    node.delete(KIDS);
    node.set(PDFName.Type, PDFName.of('Pages'));
  }

  visit(catalog.get(PDFName.of('Pages')), new Map([[PDFName.MediaBox, context.obj(LETTER)]]));
  // A loop or a dead end does no harm if all the pages were found elsewhere.
  const expected = damaged ? (numberAt(dictAt(catalog, 'Pages'), 'Count') ?? Infinity) : 0;
  if (pages.size === 0 || pages.size < expected) throw new Error('Pages are missing');
  return [...pages];
}
