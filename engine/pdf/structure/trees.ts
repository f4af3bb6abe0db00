import { chunk } from 'es-toolkit';
import {
  arrayAsString,
  PDFArray,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFContext,
  type PDFDict,
  type PDFObject,
} from 'pdf-lib';

import { dictAt, dictsAt, itemsAt, valueAt } from '../rewrite/entries';

/** A string's or a name's bytes, one a character, which is how PDF compares and sorts them. */
export function byteText(object: PDFObject | undefined): string | undefined {
  if (object instanceof PDFString && !object.asString().includes('\\')) return object.asString();
  const hasBytes = object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  return hasBytes ? arrayAsString(object.asBytes()) : undefined;
}

export function byteString(text: string): PDFString {
  return PDFString.of(text.replace(/[\\()\r]/g, (special) => (special === '\r' ? '\\r' : `\\${special}`)));
}

function readTree<Key>(
  root: PDFDict | undefined,
  leafKey: string,
  keyOf: (object: PDFObject | undefined) => Key | undefined,
): [Key, PDFObject][] {
  const pairs: [Key, PDFObject][] = [];
  // A set visits each node once, even where the tree loops.
  const nodes = new Set(root && [root]);
  for (const node of nodes) {
    dictsAt(node, 'Kids').forEach((kid) => nodes.add(kid));
    for (const [keyObject, value] of chunk(itemsAt(node, leafKey), 2)) {
      const key = keyOf(node.context.lookup(keyObject));
      if (key !== undefined && value) pairs.push([key, value]);
    }
  }
  return pairs;
}

export function readNameTree(root: PDFDict | undefined): [string, PDFObject][] {
  return readTree(root, 'Names', byteText);
}

export function readNumberTree(root: PDFDict | undefined): [number, PDFObject][] {
  return readTree(root, 'Nums', (key) => (key instanceof PDFNumber ? key.asNumber() : undefined));
}

export function nameTree(context: PDFContext, pairs: [string, PDFObject][]): PDFObject {
  const values = new Map(pairs);
  const Names = [...values.keys()].sort().flatMap((key) => [byteString(key), values.get(key)]);
  return context.register(context.obj({ Names }));
}

export function numberTree(context: PDFContext, pairs: [number, PDFObject][]): PDFObject {
  return context.register(context.obj({ Nums: [...new Map(pairs)].sort(([a], [b]) => a - b).flat() }));
}

export function namedDestinations(catalog: PDFDict): [string, PDFObject][] {
  // PDF 1.1 kept them in a plain dictionary, as some browsers still do.
  const plain = dictAt(catalog, 'Dests')?.entries() ?? [];
  return plain
    .map(([name, destination]): [string, PDFObject] => [byteText(name)!, destination])
    .concat(readNameTree(dictAt(dictAt(catalog, 'Names'), 'Dests')));
}

/** What stands under a tag, which is one kid or a list of them. A reference stays a reference. */
export function kidsOfTag(tag: PDFDict | undefined): PDFObject[] {
  const only = tag?.get(PDFName.of('K'));
  return !only || valueAt(tag, 'K') instanceof PDFArray ? itemsAt(tag, 'K') : [only];
}
