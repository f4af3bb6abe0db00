import { create, type Font } from 'fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';

import type { Assets } from '../worker/task';

type PdfLibFontkit = Parameters<PDFDocument['registerFontkit']>[0];

/** One glyph a letter, so that every reader copies and finds the text as it was typed. */
export const PLAIN_GLYPHS = { liga: false, clig: false, kern: false };

let fontFile: Uint8Array | undefined;

async function readFontFile(assets: Assets): Promise<Uint8Array> {
  fontFile ??= new Uint8Array(await (await assets.asset('noto-sans.ttf')).arrayBuffer());
  return fontFile;
}

/** Noto Sans, to measure with. Its glyphs remember the first text that they stood for, so none is shared. */
export async function openTextFont(assets: Assets): Promise<Font> {
  return create((await readFontFile(assets)) as Buffer) as Font;
}

/** pdf-lib reads a subset as a stream, which fontkit 2 no longer offers. */
function withStreamedSubsets(font: Font): Font {
  const createSubset = font.createSubset.bind(font);
  font.createSubset = () => {
    const subset = createSubset();
    const stream = {
      on(event: string, listener: (bytes?: Uint8Array) => void) {
        if (event === 'data') listener(subset.encode());
        if (event === 'end') listener();
        return stream;
      },
    };
    return Object.assign(subset, { encodeStream: () => stream });
  };
  return font;
}

/**
 * Adds Noto Sans to a document, for NFC text in Latin, Greek or Cyrillic. Only the glyphs in use are written, when the
 * document is flushed. A character that the font lacks becomes its empty glyph, and is no error.
 */
export async function embedTextFont(pdf: PDFDocument, assets: Assets): Promise<PDFFont> {
  const font = withStreamedSubsets(await openTextFont(assets));
  pdf.registerFontkit({ create: () => font } as unknown as PdfLibFontkit);
  // fontkit adds to the features that it is given.
  return pdf.embedFont(await readFontFile(assets), { subset: true, features: { ...PLAIN_GLYPHS } });
}
