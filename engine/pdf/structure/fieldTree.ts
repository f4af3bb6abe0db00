import { PDFBool, type PDFDict } from 'pdf-lib';

import { dictAt, dictsAt, textOf, valueAt } from '../rewrite/entries';

/** Whether the form has each reader draw its fields anew. */
export function needsAppearances(catalog: PDFDict): boolean {
  return valueAt(dictAt(catalog, 'AcroForm'), 'NeedAppearances') === PDFBool.True;
}

/** The groups, fields and boxes that a form lists, parents first. */
export function listedFields(form: PDFDict | undefined): PDFDict[] {
  const nodes = new Set(dictsAt(form, 'Fields'));
  for (const node of nodes) dictsAt(node, 'Kids').forEach((kid) => nodes.add(kid));
  return [...nodes];
}

/** Itself first. */
export function ancestorsOf(node: PDFDict): PDFDict[] {
  const chain = new Set([node]);
  for (const link of chain) chain.add(dictAt(link, 'Parent') ?? link);
  return [...chain];
}

/** The parts of a field's name, its own last. */
export function namePartsOf(node: PDFDict): string[] {
  return ancestorsOf(node)
    .flatMap((link) => textOf(valueAt(link, 'T')) ?? [])
    .reverse();
}

export function fullNameOf(node: PDFDict): string {
  return namePartsOf(node).join('.');
}
