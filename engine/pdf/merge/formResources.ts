import { PDFDict, PDFName, type PDFContext } from 'pdf-lib';

import { dictAt, valueAt } from '../rewrite/entries';
import type { MergeInput } from './MergeInput';
import { byteString, byteText } from '../structure/trees';

const DEFAULT_APPEARANCE = PDFName.of('DA');

function faceOf(fonts: PDFDict, key: PDFName): unknown {
  const font = fonts.lookup(key);
  return (font instanceof PDFDict && valueAt(font, 'BaseFont')) || font;
}

/** Two files' "/F1" may be different fonts. The later one is renamed, in the fields that use it too. */
function addFonts(merged: PDFDict, fonts: PDFDict, { dicts }: MergeInput): void {
  const renamed = new Map<string, string>();
  for (const [key, font] of fonts.entries()) {
    let free = key;
    for (let number = 2; merged.has(free) && faceOf(merged, free) !== faceOf(fonts, key); number++) {
      free = PDFName.of(`${key.decodeText()}-${number}`);
    }
    if (!merged.has(free)) merged.set(free, font);
    if (free !== key) renamed.set(key.asString(), free.asString());
  }
  if (renamed.size === 0) return;
  for (const dict of dicts) {
    const appearance = byteText(dict.lookup(DEFAULT_APPEARANCE));
    const changed = appearance?.replace(/\/[^\s/]+/g, (name) => renamed.get(name) ?? name);
    if (changed) dict.set(DEFAULT_APPEARANCE, byteString(changed));
  }
}

/** What a reader draws a field with once its value changes. */
export function mergeFormResources(context: PDFContext, inputs: MergeInput[]): PDFDict {
  const mergedFonts = context.obj({});
  const merged = context.obj({ Font: mergedFonts });
  for (const input of inputs) {
    const resources = dictAt(dictAt(input.catalog, 'AcroForm'), 'DR');
    const fonts = dictAt(resources, 'Font');
    if (fonts) addFonts(mergedFonts, fonts, input);
    for (const [kind, value] of resources?.entries() ?? []) if (!merged.has(kind)) merged.set(kind, value);
  }
  return merged;
}
