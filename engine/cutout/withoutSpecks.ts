import { mappedMask, type Mask } from '@/engine/pixels/grid';

const SHOWS = 0.3;
/** Of the weightiest island's weight. */
const SPECK = 0.03;

/** Clears the islands that are tiny or faint beside the main one. They would show as dirt, and upset centring. */
export function withoutSpecks(mask: Mask): Mask {
  const { width, data } = mask;
  const islandOf = new Int32Array(data.length);
  const weights = [0];
  const reached: number[] = [];
  const reach = (cell: number): void => {
    if (!(data[cell] > SHOWS) || islandOf[cell]) return;
    islandOf[cell] = weights.length;
    reached.push(cell);
  };

  let heaviest = 0;
  for (let seed = 0; seed < data.length; seed++) {
    reach(seed);
    if (reached.length === 0) continue;
    let weight = 0;
    for (let cell = reached.pop(); cell !== undefined; cell = reached.pop()) {
      weight += (data[cell] - SHOWS) ** 2;
      reach(cell - width);
      reach(cell + width);
      if (cell % width > 0) reach(cell - 1);
      if (cell % width < width - 1) reach(cell + 1);
    }
    weights.push(weight);
    heaviest = Math.max(heaviest, weight);
  }
  return mappedMask(mask, (value, cell) => (islandOf[cell] && weights[islandOf[cell]] < SPECK * heaviest ? 0 : value));
}
