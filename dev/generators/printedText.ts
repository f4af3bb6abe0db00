import { openSync, type Font } from 'fontkit';
import sharp, { type Sharp } from 'sharp';

const FONT = openSync(require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf')) as Font;

/** Lines of one size, from the baseline at `x`, `y` downwards. */
export interface Block {
  lines: string[];
  x?: number;
  y?: number;
  size?: number;
}

function outlines({ lines, x = 60, y = 90, size = 30 }: Block): string[] {
  const scale = size / FONT.unitsPerEm;
  return lines.flatMap((line, index) => {
    let pen = x;
    return FONT.glyphsForString(line).map(({ path, advanceWidth }) => {
      const outline = path.scale(scale, -scale).translate(pen, y + index * size * 1.4);
      pen += advanceWidth * scale;
      return `<path d="${outline.toSVG()}"/>`;
    });
  });
}

/** The letters are outlines, so no system font is needed. `over` is further SVG. */
export function printedText(
  blocks: Block[],
  { width = 900, height = 400, ink = '#222', paper = '#f4f1e8', over = '' } = {},
): Sharp {
  const content = `<rect width="100%" height="100%" fill="${paper}"/><g fill="${ink}">${blocks.flatMap(outlines).join('')}</g>${over}`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`),
  );
}
