import { chunk } from 'es-toolkit';

import { fitInside, mmToPoints, PAPER, turnedSize, type Size } from '@/utils/geometry';
import { layOutPages, type LaidOutPage } from '@/utils/pageLayout';

export type Paper = keyof typeof PAPER;

// As the Unicode CLDR lists them.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
/** ID-1, the size of identity cards, driving licences and bank cards. */
const CARD = { width: mmToPoints(53.98), height: mmToPoints(85.6) };
// How far proportions that were measured in a photo may be off. A4 and Letter are 9% apart.
const TOLERANCE = 0.045;

export function paperOfRegion(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';
}

function turnedLike(picture: Size, portrait: Size): Size {
  return turnedSize(portrait, picture.width > picture.height ? 90 : 0);
}

function hasShapeOf(picture: Size, portrait: Size): boolean {
  const { width, height } = turnedLike(picture, portrait);
  return Math.abs(Math.log((picture.width * height) / (picture.height * width))) < TOLERANCE;
}

export function isCardShaped(picture: Size): boolean {
  return hasShapeOf(picture, CARD);
}

/** A sheet of the paper's own shape fills its page. Any other keeps its proportions within it. */
export function layOutSheets<Picture extends Size>(pictures: Picture[], paper: Paper): LaidOutPage<Picture>[] {
  return layOutPages(
    pictures.map((picture) =>
      hasShapeOf(picture, PAPER[paper]) ? { ...picture, ...turnedLike(picture, PAPER[paper]) } : picture,
    ),
    { pageSize: paper, orientation: 'auto', picturesPerPage: 1, marginMm: 0 },
  );
}

/** Front above back, each at its true size. What isn't a card's shape is not stretched into one. */
export function layOutCards<Picture extends Size>(pictures: Picture[], paper: Paper): LaidOutPage<Picture>[] {
  const page = PAPER[paper];
  return chunk(pictures, 2).map((sides) => ({
    ...page,
    pictures: sides.map((picture, index) => {
      const card = turnedLike(picture, CARD);
      const { w, h } = fitInside(isCardShaped(picture) ? card : picture, card);
      return { ...picture, rect: { x: (page.width - w) / 2, y: (page.height * (index + 1)) / 3 - h / 2, w, h } };
    }),
  }));
}
