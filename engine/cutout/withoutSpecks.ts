import type { Mask } from '@/engine/pixels/grid';
import { islandsOf } from '@/engine/pixels/islands';

const SHOWS = 0.3;
/** Of the weightiest island's weight. */
const SPECK = 0.03;

/** Clears the islands that are tiny or faint beside the main one. They would show as dirt, and upset centring. */
export function withoutSpecks(mask: Mask): Mask {
  const data = mask.data.slice();
  const islands = islandsOf(mask, (cell) => data[cell] > SHOWS);
  const weights = islands.map((cells) => cells.reduce((sum, cell) => sum + (data[cell] - SHOWS) ** 2, 0));
  const heaviest = weights.reduce((most, weight) => Math.max(most, weight), 0);
  const specks = islands.filter((_, index) => weights[index] < SPECK * heaviest);
  for (const cells of specks) for (const cell of cells) data[cell] = 0;
  return { ...mask, data };
}
