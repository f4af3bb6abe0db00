import { PDFDict, PDFName, PDFString, type PDFContext, type PDFObject } from 'pdf-lib';

import { dictAt, dictsAt, itemsAt, nameAt, setEntries, textOf, valueAt } from '../rewrite/entries';
import { needsAppearances } from '../structure/fieldTree';
import { followGroupedFields } from './fieldMentions';
import { mergeFormResources } from './formResources';
import type { MergeInput } from './MergeInput';

/** Each field, with the reference that leads to it. */
type Fields = Map<PDFDict, PDFObject>;

const formOf = ({ catalog }: MergeInput): PDFDict | undefined => dictAt(catalog, 'AcroForm');

/** Readers also fill in a widget that the form forgot to list, so those count too. */
function topFields(input: MergeInput): Fields {
  const { context } = input.catalog;
  const widgets = input.pages
    .flatMap((page) => itemsAt(context.lookup(page, PDFDict), 'Annots'))
    .filter((item) => {
      const annotation = context.lookup(item);
      return annotation instanceof PDFDict && nameAt(annotation, 'Subtype') === 'Widget';
    });
  const fields: Fields = new Map();
  const candidates = new Set([...itemsAt(formOf(input), 'Fields'), ...widgets]);
  for (const candidate of candidates) {
    const field = context.lookup(candidate);
    if (!(field instanceof PDFDict)) continue;
    if (dictAt(field, 'Parent')) candidates.add(field.get(PDFName.Parent)!);
    else fields.set(field, candidate);
  }
  return fields;
}

/** The first part of every field's full name. */
function topNames(fields: Fields): string[] {
  const names: string[] = [];
  const nodes = new Set(fields.keys());
  for (const node of nodes) {
    const name = textOf(valueAt(node, 'T'));
    if (name) names.push(name.split('.')[0]);
    else dictsAt(node, 'Kids').forEach((kid) => nodes.add(kid));
  }
  return names;
}

/** The merged form has one default font and alignment, so each field takes its own file's with it. */
function handDownDefaults(form: PDFDict | undefined, fields: Fields): void {
  for (const field of fields.keys()) {
    setEntries(field, {
      DA: valueAt(field, 'DA') ?? valueAt(form, 'DA'),
      Q: valueAt(field, 'Q') ?? valueAt(form, 'Q'),
    });
  }
}

function groupFields(input: MergeInput, fields: Fields, name: string): PDFObject {
  const { context } = input.catalog;
  const group = context.register(context.obj({ T: PDFString.of(name), Kids: [...fields.values()] }));
  for (const field of fields.keys()) field.set(PDFName.Parent, group);
  followGroupedFields(input.dicts, name);
  return group;
}

/**
 * Fields of one name share one value. So where a file's names clash with an earlier file's, all its fields move into
 * a group: the second file's "total" becomes "file2.total".
 */
export function mergeForms(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  const forms = inputs.flatMap((input) => formOf(input) ?? []);
  const fieldsByInput = inputs.map(topFields);
  if (forms.length === 0 && fieldsByInput.every((fields) => fields.size === 0)) return undefined;
  const resources = mergeFormResources(context, inputs);

  const taken = new Set<string>();
  const allFields = inputs.flatMap((input, index) => {
    const fields = fieldsByInput[index];
    handDownDefaults(formOf(input), fields);
    const names = topNames(fields);
    if (!names.some((name) => taken.has(name))) {
      names.forEach((name) => taken.add(name));
      return [...fields.values()];
    }
    let number = index + 1;
    while (taken.has(`file${number}`)) number++;
    taken.add(`file${number}`);
    return [groupFields(input, fields, `file${number}`)];
  });

  // XFA is left out: it repeats the fields, and Adobe Reader would show it in place of all the pages.
  return context.register(
    context.obj({
      Fields: allFields,
      DR: resources,
      DA: forms.map((form) => valueAt(form, 'DA')).find(Boolean),
      CO: forms.flatMap((form) => itemsAt(form, 'CO')),
      NeedAppearances: inputs.some(({ catalog }) => needsAppearances(catalog)),
    }),
  );
}
