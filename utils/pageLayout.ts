import { chunk, clamp, maxBy, sumBy } from 'es-toolkit';

import { fitInside, mmToPoints, PAPER, POINTS_PER_INCH, turnedSize, type Rect, type Size } from './geometry';

/** What PDF readers accept for a side of a page, in points. */
const PAGE_SIDE = { min: 3, max: 14_400 };
/** Cameras and screens state 72 or 96 dpi, which says nothing about the size of what they show. */
const CREDIBLE_DPI = { min: 100, max: 2400 };

export interface PageSetup {
  /** With `fit`, each picture has a page of its own shape, whatever the two settings below say. */
  pageSize: keyof typeof PAPER | 'fit';
  orientation: 'auto' | 'portrait' | 'landscape';
  picturesPerPage: 1 | 2 | 4;
  marginMm: number;
}

/** In pixels, as the picture will stand on the page. */
interface PictureSize extends Size {
  dpi?: number;
}

/** In points, from the page's top left. */
export interface LaidOutPage<Picture> extends Size {
  pictures: (Picture & { rect: Rect })[];
}

/** A scan keeps its true size. Any other picture is as wide as A4 across its shorter side, so pages match. */
function pageAround<Picture extends PictureSize>(picture: Picture, margin: number): LaidOutPage<Picture> {
  const { width, height, dpi = 0 } = picture;
  const credible = dpi >= CREDIBLE_DPI.min && dpi <= CREDIBLE_DPI.max;
  const wanted = credible ? POINTS_PER_INCH / dpi : PAPER.a4.width / Math.min(width, height);
  const scale = Math.min(wanted, (PAGE_SIDE.max - 2 * margin) / Math.max(width, height));
  const rect = { x: margin, y: margin, w: width * scale, h: height * scale };
  const side = (length: number): number => clamp(length + 2 * margin, PAGE_SIDE.min, PAGE_SIDE.max);
  return { width: side(rect.w), height: side(rect.h), pictures: [{ ...picture, rect }] };
}

/** The margin also runs between pictures that share a page. */
function paperWith<Picture extends PictureSize>(
  pictures: Picture[],
  paper: Size,
  cells: number,
  margin: number,
): LaidOutPage<Picture> {
  const columns = (paper.width > paper.height ? Math.ceil : Math.floor)(Math.sqrt(cells));
  const pitch = { x: (paper.width - margin) / columns, y: (paper.height - margin) / (cells / columns) };
  const placed = pictures.map((picture, index) => {
    const { x, y, w, h } = fitInside(picture, { width: pitch.x - margin, height: pitch.y - margin });
    const [column, row] = [index % columns, Math.floor(index / columns)];
    return { ...picture, rect: { x: margin + column * pitch.x + x, y: margin + row * pitch.y + y, w, h } };
  });
  return { ...paper, pictures: placed };
}

/** Puts pictures on pages, whole and in order. Auto turns each page whichever way shows its pictures larger. */
export function layOutPages<Picture extends PictureSize>(
  pictures: Picture[],
  { pageSize, orientation, picturesPerPage, marginMm }: PageSetup,
): LaidOutPage<Picture>[] {
  const margin = mmToPoints(marginMm);
  if (pageSize === 'fit') return pictures.map((picture) => pageAround(picture, margin));

  const ways = { portrait: PAPER[pageSize], landscape: turnedSize(PAPER[pageSize], 90) };
  const papers = orientation === 'auto' ? [ways.portrait, ways.landscape] : [ways[orientation]];
  return chunk(pictures, picturesPerPage).map((group) => {
    const candidates = papers.map((paper) => paperWith(group, paper, picturesPerPage, margin));
    // Rounded, so that a tie goes to portrait.
    return maxBy(candidates, (page) => Math.round(sumBy(page.pictures, ({ rect }) => rect.w * rect.h)))!;
  });
}
