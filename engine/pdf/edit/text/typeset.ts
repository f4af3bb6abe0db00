import { memoize } from 'es-toolkit';
import type { Font } from 'fontkit';

import { openTextFont, PLAIN_GLYPHS } from '@/engine/fonts/embedTextFont';
import type { Assets } from '@/engine/worker/task';
import type { TextBlock } from '@/utils/marks/drawing';

import { layOut, type TextLayout } from './layOut';
import { canvasMeasure } from './paintText';

// What needs no joining, reordering or stacking of marks, none of which pdf-lib does.
const UNSHAPED = /^(?:(?![\p{M}\p{Cf}])[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}])*$/u;

let font: Font | undefined;

export async function loadMeasuringFont(assets: Assets): Promise<Font> {
  return (font ??= await openTextFont(assets));
}

function printable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** Lays text out in the bundled font if that can write it. Any other text is `painted`, in the phone's own fonts. */
export async function typeset(block: TextBlock, assets: Assets): Promise<TextLayout & { painted: boolean }> {
  const bundled = await loadMeasuringFont(assets);
  const text = printable(block.text);
  const hasGlyph = (char: string): boolean => char === '\n' || bundled.hasGlyphForCodePoint(char.codePointAt(0)!);
  const painted = !UNSHAPED.test(text) || ![...text].every(hasGlyph);
  const measure = painted
    ? await canvasMeasure(assets)
    : (piece: string) => bundled.layout(piece, { ...PLAIN_GLYPHS }).advanceWidth / bundled.unitsPerEm;
  return { ...layOut({ ...block, text }, memoize(measure)), painted };
}

/** The very glyphs that the PDF will hold, as an SVG path. */
export async function outlineOf({ runs, fontSize }: TextLayout, assets: Assets): Promise<string> {
  const bundled = await loadMeasuringFont(assets);
  const scale = fontSize / bundled.unitsPerEm;
  let outline = '';
  for (const run of runs) {
    let { x } = run;
    for (const glyph of bundled.layout(run.text, { ...PLAIN_GLYPHS }).glyphs) {
      outline += glyph.path.transform(scale, 0, 0, -scale, x, run.y).toSVG();
      x += glyph.advanceWidth * scale;
    }
  }
  return outline;
}
