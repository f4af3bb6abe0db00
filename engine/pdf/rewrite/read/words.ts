import { PDFBool, PDFName, PDFNull, PDFNumber, type PDFObject } from 'pdf-lib';

const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const KEYWORDS = new Map<string, PDFObject>([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
  ['null', PDFNull],
]);
const TEXT_STEP = 4096;

// A file repeats a few hundred words, whose objects never change and which pdf-lib is slow to make.
const RECENT_SLOTS = 1 << 13;
const recentWords = new Array<{ text: string; object: PDFObject | undefined } | undefined>(RECENT_SLOTS);

/** One character a byte. */
export function textBetween(bytes: Uint8Array, start: number, end: number): string {
  let text = '';
  for (; end - start > TEXT_STEP; start += TEXT_STEP) {
    text += String.fromCharCode(...bytes.subarray(start, start + TEXT_STEP));
  }
  while (start < end) text += String.fromCharCode(bytes[start++]);
  return text;
}

function objectFor(word: string): PDFObject | undefined {
  if (!word.startsWith('/')) return NUMBER.test(word) ? PDFNumber.of(Number(word)) : KEYWORDS.get(word);
  // pdf-lib decodes only upper-case escapes, and would turn `#c3` into `#23c3`.
  return PDFName.of(word.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

function spells(text: string, bytes: Uint8Array, start: number): boolean {
  for (let index = 0; index < text.length; index++) if (text.charCodeAt(index) !== bytes[start + index]) return false;
  return true;
}

/** The name, number or keyword that these bytes spell, if any. */
export function wordBetween(bytes: Uint8Array, start: number, end: number): PDFObject | undefined {
  let slot = 0;
  for (let at = start; at < end; at++) slot = (slot * 31 + bytes[at]) & (RECENT_SLOTS - 1);
  let word = recentWords[slot];
  if (word?.text.length !== end - start || !spells(word.text, bytes, start)) {
    const text = textBetween(bytes, start, end);
    recentWords[slot] = word = { text, object: objectFor(text) };
  }
  return word.object;
}
