import type { Size } from '@/utils/geometry';

const GREY = { from: 96, to: 160 };
const MAX_GREY_SHARE = 0.2;
const MIN_INK_SHARE = 0.15;
const MIN_EDGES_A_LINE = 10;

/** Much ink, little grey, and many edges across or down. Bold lettering passes too, and costs a few kilobytes. */
export function isBarcode(lumas: Uint8Array, { width, height }: Size): boolean {
  let [ink, grey, edgesAcross, edgesDown] = [0, 0, 0, 0];
  for (let at = width; at < lumas.length; at++) {
    const luma = lumas[at];
    if (luma < 128) ink++;
    if (luma > GREY.from && luma < GREY.to) grey++;
    edgesAcross += (luma ^ lumas[at - 1]) >> 7;
    edgesDown += (luma ^ lumas[at - width]) >> 7;
  }
  return (
    ink > width * height * MIN_INK_SHARE &&
    grey < width * height * MAX_GREY_SHARE &&
    Math.max(edgesAcross / height, edgesDown / width) > MIN_EDGES_A_LINE
  );
}
