import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

// Outputs are read with pdf.js and libvips, neither of which the app uses.

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));

export async function openPdf(file: string | Uint8Array, password?: string) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(typeof file === 'string' ? readFileSync(file) : file);
  return getDocument({
    data,
    password,
    verbosity: 0,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
  }).promise;
}

export function pagesOf(pdf) {
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

export async function pageTexts(pdf) {
  const contents = await Promise.all((await pagesOf(pdf)).map((page) => page.getTextContent()));
  return contents.map(({ items }) =>
    items
      .map((item) => item.str)
      .join(' ')
      .trim(),
  );
}

/** A PNG of the page, at `scale` pixels a point. */
export async function renderPage(pdf, number: number, scale = 1): Promise<Buffer> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale });
  const { canvas } = pdf.canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas.toBuffer('image/png');
}

/** Red, green, blue and alpha at a place given in fractions of the picture. */
export async function colorAt(picture: string | Buffer, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(picture)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset = 4 * (Math.round(y * (info.height - 1)) * info.width + Math.round(x * (info.width - 1)));
  return [...data.subarray(offset, offset + 4)];
}

/** The nearest of the eight corner colours. */
export async function colorNameAt(picture: string | Buffer, x?: number, y?: number) {
  const [red, green, blue] = (await colorAt(picture, x, y)).map((value) => Number(value > 127));
  return ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'][red * 4 + green * 2 + blue];
}

/** The mean difference in brightness, along the row or the column where it is greatest. A seam stands out in it. */
export async function worstLineError(picture, wanted) {
  const grayOf = (image) => image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const [found, { data, info }] = await Promise.all([grayOf(sharp(picture)), grayOf(wanted)]);
  const { width, height } = info;
  if (found.data.length !== data.length) return Infinity;
  const [rows, columns] = [new Float64Array(height), new Float64Array(width)];
  for (let at = 0; at < data.length; at++) {
    const error = Math.abs(found.data[at] - data[at]);
    rows[Math.floor(at / width)] += error / width;
    columns[at % width] += error / height;
  }
  return Math.max(...rows, ...columns);
}
