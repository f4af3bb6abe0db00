import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNumber, PDFString, type PDFObject } from 'pdf-lib';

// Real files hold entries of the wrong type. These read such an entry as absent, where pdf-lib's lookups throw.

export function valueAt(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function dictAt(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function numberAt(dict: PDFDict | undefined, key: string): number | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function nameAt(dict: PDFDict | undefined, key: string): string | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

/** An array's items as they stand, so a reference stays a reference. */
export function itemsAt(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = valueAt(dict, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

/** An entry that may be one value or an array of them. */
export function valuesAt(dict: PDFDict | undefined, key: string): (PDFObject | undefined)[] {
  const value = valueAt(dict, key);
  if (value instanceof PDFArray) return value.asArray().map((item) => dict?.context.lookup(item));
  return value ? [value] : [];
}

export function numbersAt(dict: PDFDict | undefined, key: string): number[] {
  return valuesAt(dict, key)
    .filter((value) => value instanceof PDFNumber)
    .map((value) => value.asNumber());
}

/** The dictionaries among an array's items. */
export function dictsAt(dict: PDFDict | undefined, key: string): PDFDict[] {
  return itemsAt(dict, key)
    .map((item) => dict?.context.lookup(item))
    .filter((item) => item instanceof PDFDict);
}

/** Sets each entry, or deletes it where its value is undefined. */
export function setEntries(dict: PDFDict, entries: Record<string, PDFObject | undefined>): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value) dict.set(PDFName.of(key), value);
    else dict.delete(PDFName.of(key));
  }
}

/** A text string, in whichever of PDF's three encodings it is. */
export function textOf(value: PDFObject | undefined): string | undefined {
  if (!(value instanceof PDFString || value instanceof PDFHexString)) return undefined;
  const bytes = value.asBytes();
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  return bytes[0] === 0xef && bytes[1] === 0xbb ? new TextDecoder().decode(bytes) : value.decodeText();
}
