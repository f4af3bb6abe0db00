import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFDocument, type PDFObject } from 'pdf-lib';

import { DEFAULT_FONT_SIZE } from '@/utils/marks/annotation';
import { isTickBox, type PdfField } from '@/utils/marks/pdfField';

import { unstreamed } from '../../structure/unstreamed';
import { dictAt, nameAt, numberAt, numbersAt, textOf, valueAt, valuesAt } from '../../rewrite/entries';
import { createUnpacker, type Unpack } from '../../rewrite/read/createUnpacker';
import { ancestorsOf, fullNameOf, namePartsOf } from '../../structure/fieldTree';
import { colorOf, rectOf, rotationAt } from '../pdfValues';
import { fillColorIn, operandsIn } from './operators';
import { tickOf } from './tickOf';

/** A field's box, with the dictionaries behind it. */
export interface Widget {
  field: PdfField;
  annotation: PDFDict;
  /** Where the value belongs: the annotation itself, or the nearest ancestor that has a name. */
  owner: PDFDict;
  onState: PDFName;
}

const FIELD_FLAGS = {
  readOnly: 1,
  multiline: 13,
  password: 14,
  radio: 16,
  push: 17,
  combo: 18,
  edit: 19,
  several: 22,
  comb: 25,
};
const HIDDEN_OR_NO_VIEW = 2 | 32;
const ALIGNMENTS = ['start', 'centre', 'right'] as const;
export const OFF = PDFName.of('Off');
const UNTICKED = /^(off|no|false|)$/i;

/** Programs that fill forms also write a value as a number or a name. */
function valueText(value: PDFObject | undefined): string | undefined {
  if (value instanceof PDFName) return value === OFF ? undefined : value.decodeText();
  return value instanceof PDFNumber ? String(value) : textOf(value);
}

function textsIn(dict: PDFDict, value: PDFObject | undefined): string[] {
  const items = value instanceof PDFArray ? value.asArray() : [value];
  return items.flatMap((item) => valueText(dict.context.lookup(item)) ?? []);
}

/** A box without a drawn tick names its ticked state only by being in it. */
function onStateOf(annotation: PDFDict): PDFName {
  const drawn = ['N', 'D'].flatMap((face) => dictAt(dictAt(annotation, 'AP'), face)?.keys() ?? []);
  const current = nameAt(annotation, 'AS') ?? '';
  return drawn.find((state) => state !== OFF) ?? PDFName.of(UNTICKED.test(current) ? 'Yes' : current);
}

function textStyleOf(defaultAppearance = ''): Pick<PdfField, 'color' | 'fontSize'> {
  const [size] = operandsIn(defaultAppearance, 'Tf', 1);
  // Size 0 asks for whatever fits, and any text that doesn't fit is shrunk.
  return { color: fillColorIn(defaultAppearance), fontSize: size > 0 ? size : DEFAULT_FONT_SIZE };
}

function frameOf(annotation: PDFDict): Pick<PdfField, 'rect' | 'rotation' | 'background' | 'border'> {
  const [look, borderStyle] = [dictAt(annotation, 'MK'), dictAt(annotation, 'BS')];
  const color = colorOf(numbersAt(look, 'BC'));
  const width = numberAt(borderStyle, 'W') ?? numbersAt(annotation, 'Border')[2] ?? 1;
  return {
    rect: rectOf(annotation),
    rotation: rotationAt(look, 'R'),
    background: colorOf(numbersAt(look, 'BG')),
    border: color && width > 0 ? { color, width, underline: nameAt(borderStyle, 'S') === 'U' } : undefined,
  };
}

function readWidget(
  annotation: PDFDict,
  form: PDFDict | undefined,
  page: number,
  index: number,
  unpack: Unpack,
): Widget | undefined {
  const chain = ancestorsOf(annotation);
  const inherited = <T>(read: (dict: PDFDict | undefined, key: string) => T, key: string): T =>
    read(chain.find((node) => node.has(PDFName.of(key))) ?? form, key);
  const flags = inherited(numberAt, 'Ff') ?? 0;
  const is = (flag: keyof typeof FIELD_FLAGS): boolean => Boolean(flags & (1 << (FIELD_FLAGS[flag] - 1)));
  const button = is('push') ? 'button' : is('radio') ? 'radio' : 'checkbox';
  const kinds: Record<string, PdfField['kind']> = { Tx: 'text', Ch: 'choice', Sig: 'signature', Btn: button };
  const kind = kinds[inherited(nameAt, 'FT') ?? ''];
  const frame = frameOf(annotation);
  if (!kind || !(frame.rect.w > 0 && frame.rect.h > 0)) return undefined;

  const value =
    kind === 'button' ? valueAt(dictAt(annotation, 'MK'), 'CA') : unstreamed(inherited(valueAt, 'V'), unpack);
  const onState = onStateOf(annotation);
  const maxLength = inherited(numberAt, 'MaxLen') || undefined;
  const wraps = kind === 'text' ? is('multiline') : kind === 'choice' && !is('combo');
  const shows = !((numberAt(annotation, 'F') ?? 0) & HIDDEN_OR_NO_VIEW);
  const options = kind === 'choice' ? inherited(valuesAt, 'Opt').map((item) => textsIn(annotation, item)) : [];
  const field: PdfField = {
    ...frame,
    ...textStyleOf(textOf(inherited(valueAt, 'DA'))),
    page,
    index,
    kind,
    name: fullNameOf(annotation) || `page ${page}, annotation ${index}`,
    label:
      textOf(inherited(valueAt, 'TU'))?.trim() ||
      namePartsOf(annotation)
        .at(-1)
        ?.replace(/\[\d+\]$/, '')
        .replaceAll('_', ' ') ||
      'Field',
    // What is typed goes into the draft, where no password may be.
    fillable: shows && !is('readOnly') && !is('password') && kind !== 'button' && !(value instanceof PDFDict),
    values: is('password') ? [] : textsIn(annotation, value).filter(Boolean),
    onValue: onState.asString(),
    options: options.flatMap(([exported, label = exported]) =>
      exported && label.trim() ? { value: exported, label } : [],
    ),
    takesSeveral: is('several'),
    takesOther: is('edit'),
    maxLength,
    align: kind === 'button' ? 'centre' : (ALIGNMENTS[inherited(numberAt, 'Q') ?? 0] ?? 'start'),
    flow: wraps ? 'wrap' : is('comb') && maxLength ? { cells: maxLength } : 'line',
  };
  if (isTickBox(field)) {
    // Readers show a box's own state, whatever the field's value says.
    field.values = valueText(valueAt(annotation, 'AS') ?? value) === onState.decodeText() ? [field.onValue] : [];
    field.tick = tickOf(annotation, onState) ?? (kind === 'radio' ? 'circle' : 'check');
  }
  return { field, annotation, onState, owner: chain.find((node) => node.has(PDFName.of('T'))) ?? annotation };
}

/** Read from the pages, since some files leave fields out of the form's own list. */
export function readWidgets(document: PDFDocument): Widget[] {
  const form = dictAt(document.catalog, 'AcroForm');
  const unpack = createUnpacker();
  return document.getPages().flatMap(({ node }, pageIndex) =>
    valuesAt(node, 'Annots').flatMap((annotation, index) => {
      const isWidget = annotation instanceof PDFDict && nameAt(annotation, 'Subtype') === 'Widget';
      return (isWidget && readWidget(annotation, form, pageIndex + 1, index, unpack)) || [];
    }),
  );
}

export function readFields(document: PDFDocument): PdfField[] {
  const fields = readWidgets(document).map(({ field }) => field);
  const valuesByName = new Map(
    fields.filter(({ values }) => values.length > 0).map(({ name, values }) => [name, values]),
  );
  return fields.map((field) => ({ ...field, values: valuesByName.get(field.name) ?? [] }));
}
