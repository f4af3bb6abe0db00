import { PDFArray, PDFHexString, type PDFDict, type PDFObject } from 'pdf-lib';

import { nameAt, setEntries, textOf, valueAt } from '../rewrite/entries';
import { createUnpacker } from '../rewrite/read/createUnpacker';
import { unstreamed } from '../structure/unstreamed';

const FIELD_LOOKUP = /\bgetField\s*\(\s*["']/g;
// Acrobat writes "the sum of these fields" as AFSimple_Calculate("SUM", new Array("a", "b")), or with "a, b".
const CALCULATION = /(\bAFSimple_Calculate\s*\(\s*["']\w+["']\s*,)([^;\r\n]*)/g;

/** Covers the names that a script spells out, which is how form designers' own calculations are written. */
export function scriptForGroup(script: string, group: string): string {
  const prefixed = (names: string): string => names.replace(/^"|,\s*/g, `$&${group}.`);
  return script
    .replace(FIELD_LOOKUP, `$&${group}.`)
    .replace(CALCULATION, (_, call: string, fields: string) => call + fields.replace(/"[^"]+"/g, prefixed));
}

/** Keeps a file's buttons and sums working on its own fields, now that their names start with `group`. */
export function followGroupedFields(dicts: PDFDict[], group: string): void {
  const unpack = createUnpacker();

  function grouped(mention: PDFObject | undefined): PDFObject | undefined {
    const name = textOf(mention);
    return name ? PDFHexString.fromText(`${group}.${name}`) : mention;
  }

  function follow(action: PDFDict, key: string): void {
    const value = valueAt(action, key);
    const changed = value instanceof PDFArray ? action.context.obj(value.asArray().map(grouped)) : grouped(value);
    setEntries(action, { [key]: changed });
  }

  for (const action of dicts) {
    const type = nameAt(action, 'S');
    if (type === 'ResetForm' || type === 'SubmitForm') follow(action, 'Fields');
    if (type === 'Hide') follow(action, 'T');
    // A script that can't be read is carried over as it is.
    const script = type === 'JavaScript' && textOf(unstreamed(valueAt(action, 'JS'), unpack));
    const changed = script && scriptForGroup(script, group);
    if (changed && changed !== script) setEntries(action, { JS: PDFHexString.fromText(changed) });
  }
}
