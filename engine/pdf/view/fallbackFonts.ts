import type { Assets } from '@/engine/worker/task';

import { allocateStruct } from './heap';
import type { Pdfium } from './pdfium';

const CHARSET = { symbol: 2, japanese: 128, korean: 129, simplifiedChinese: 134, traditionalChinese: 136 };
const HAN_CHARSETS = [CHARSET.japanese, CHARSET.simplifiedChinese, CHARSET.traditionalChinese];
const FIXED_PITCH = 1;
const SERIF = 16;

const fonts: { name: string; bytes: Uint8Array }[] = [];
const missed = new Set<string>();

/** Arimo, Tinos and Cousine have the letter widths of Arial, Times and Courier, and add Greek, Cyrillic and Hebrew. */
function chooseFont(face: string, charset: number, traits: number, weight: number, italic: boolean): string {
  if (charset === CHARSET.korean || /batang|gulim|dotum|malgun/i.test(face)) return 'noto-sans-korean.otf';
  if (HAN_CHARSETS.includes(charset) || /simsun|simhei|yahei|mingliu|mincho|meiryo|ms-?p?gothic/i.test(face)) {
    return 'noto-sans-han.otf';
  }
  const bold = weight >= 600 || /bold|black|-bd/i.test(face) ? '-bold' : '';
  if (traits & FIXED_PITCH || /courier|consolas/i.test(face)) return `cousine${bold}.ttf`;
  if (traits & SERIF || /times|georgia|cambria|garamond/i.test(face))
    return `tinos${bold}${italic ? '-italic' : ''}.ttf`;
  return `arimo${bold}.ttf`;
}

/** Answers PDFium's requests for fonts that a document names but doesn't embed. A handle is an index plus one. */
export function installFallbackFonts(lib: Pdfium): void {
  const { pdfium } = lib;

  function mapFont(_: number, weight: number, italic: number, charset: number, traits: number, face: number): number {
    if (charset === CHARSET.symbol) return 0;
    const name = chooseFont(pdfium.UTF8ToString(face), charset, traits, weight, italic !== 0);
    const handle = fonts.findIndex((font) => font.name === name) + 1;
    if (!handle) missed.add(name);
    return handle;
  }

  function answer(bytes: Uint8Array, buffer: number, capacity: number): number {
    if (capacity >= bytes.length) pdfium.HEAPU8.set(bytes, buffer);
    return bytes.length;
  }

  function getFontData(_: number, handle: number, table: number, buffer: number, capacity: number): number {
    return table ? 0 : answer(fonts[handle - 1].bytes, buffer, capacity);
  }

  function getFaceName(_: number, handle: number, buffer: number, capacity: number): number {
    return answer(new TextEncoder().encode(fonts[handle - 1].name), buffer, capacity);
  }

  const systemFontInfo = {
    version: 2,
    release: 0,
    enumFonts: 0,
    mapFont: pdfium.addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: pdfium.addFunction(getFontData, 'iiiiii'),
    getFaceName: pdfium.addFunction(getFaceName, 'iiiii'),
    getFontCharset: 0,
    deleteFont: 0,
  };
  lib.FPDF_SetSystemFontInfo(allocateStruct(lib, Object.values(systemFontInfo)));
}

/** PDFium can't wait for a font, so it goes on without, and its work has to be done again. */
export function fontsWereMissed(): boolean {
  return missed.size > 0;
}

export async function loadMissedFonts(assets: Assets): Promise<void> {
  await Promise.all(
    [...missed].map(async (name) => {
      fonts.push({ name, bytes: new Uint8Array(await (await assets.asset(name)).arrayBuffer()) });
      missed.delete(name);
    }),
  );
}
