import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { decode, type Decodable } from './recode/decode';

const GREY = { from: 96, to: 160 };
const MAX_GREY_SHARE = 0.2;
const MIN_INK_SHARE = 0.15;
const MIN_EDGES_A_LINE = 10;

/** Much ink, little grey, and many edges across or down. Bold lettering passes too, and costs a few kilobytes. */
export async function looksLikeBarcode(
  { source, size }: { source: Decodable; size: Size },
  task: TaskContext,
): Promise<boolean> {
  const pixels = await decode(source, size, task);
  if (!pixels) return false;
  const { data, width, height } = pixels;
  let [ink, grey, edgesAcross, edgesDown] = [0, 0, 0, 0];
  for (let at = width * 4 + 1; at < data.length; at += 4) {
    const green = data[at];
    if (green < 128) ink++;
    if (green > GREY.from && green < GREY.to) grey++;
    edgesAcross += (green ^ data[at - 4]) >> 7;
    edgesDown += (green ^ data[at - width * 4]) >> 7;
  }
  return (
    ink > width * height * MIN_INK_SHARE &&
    grey < width * height * MAX_GREY_SHARE &&
    Math.max(edgesAcross / height, edgesDown / width) > MIN_EDGES_A_LINE
  );
}
