import { memoize, range, rangeRight } from 'es-toolkit';

/** One way to encode a picture. `scale` is a share of the size that was asked for. */
export interface Encoding {
  quality: number;
  scale: number;
}

/** The size of the file, in bytes. A search may ask twice about one encoding. */
type Weigh = (encoding: Encoding) => Promise<number>;

/** Flights of encodings, from the heaviest down. A flight is tried only when none of the last one's fits. */
export type Ladder = Encoding[][];

export interface ByteBounds {
  minBytes: number | null;
  maxBytes: number | null;
}

export function isBounded({ minBytes, maxBytes }: ByteBounds): boolean {
  return minBytes !== null || maxBytes !== null;
}

const LOWEST_QUALITY = 10;
const HIGHEST_QUALITY = 100;
/** Under this quality, JPEG's blocks show. */
export const BLOCKY_QUALITY = 40;
const CLEAN_QUALITY = 60;

const SCALES = rangeRight(1, 10).map((tenths) => tenths / 10);
const FINE_SCALES = range(1, 50).map((step) => 0.92 ** step);

function qualitiesDown(from: number, floor: number): Encoding[] {
  return [...range(from, floor, -10), floor].map((quality) => ({ quality, scale: 1 }));
}

/** Lowers the quality in steps of 10, and keeps every pixel. */
export function qualityLadder(quality: number): Ladder {
  return [qualitiesDown(quality, LOWEST_QUALITY)];
}

/** Lowers the quality in steps of 10, then the scale by 10% at a time. */
export function standardLadder(quality: number): Ladder {
  return [...qualityLadder(quality), SCALES.map((scale) => ({ quality: LOWEST_QUALITY, scale }))];
}

/** Gives up pixels before the quality suffers. */
export function cleanLadder(quality: number): Ladder {
  return [qualitiesDown(quality, CLEAN_QUALITY), FINE_SCALES.map((scale) => ({ quality: CLEAN_QUALITY, scale }))];
}

/** For PNG, which has no quality to lower. */
export function losslessLadder(mayShrink: boolean): Ladder {
  return (mayShrink ? [[1], SCALES] : [[1]]).map((scales) =>
    scales.map((scale) => ({ quality: HIGHEST_QUALITY, scale })),
  );
}

/** By bisection, so every item after one that passes must pass too. The list's length where none does. */
async function indexOfFirst<T>(items: T[], passes: (item: T) => Promise<boolean>): Promise<number> {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (await passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

async function descend(ladder: Ladder, maxBytes: number, weigh: Weigh): Promise<Encoding> {
  for (const flight of ladder) {
    const index = await indexOfFirst(flight, async (encoding) => (await weigh(encoding)) <= maxBytes);
    if (index < flight.length) return flight[index];
  }
  return ladder.flat().at(-1)!;
}

// Steps of 10 would jump over a narrow range.
async function raise(start: Encoding, minBytes: number, maxBytes: number, weigh: Weigh): Promise<Encoding> {
  const better = range(start.quality, HIGHEST_QUALITY + 1).map((quality) => ({ ...start, quality }));
  const index = await indexOfFirst(better, async (encoding) => (await weigh(encoding)) >= minBytes);
  return index < better.length && (await weigh(better[index])) <= maxBytes ? better[index] : better[index - 1];
}

/**
 * The ladder's first encoding within `maxBytes`, or its last if none is; then the quality is raised to reach
 * `minBytes`. What stays short of that is left for padding.
 */
export async function searchEncoding(
  ladder: Ladder,
  { minBytes, maxBytes }: ByteBounds,
  weigh: Weigh,
): Promise<Encoding> {
  const fitting = maxBytes === null ? ladder[0][0] : await descend(ladder, maxBytes, weigh);
  if (minBytes === null || (await weigh(fitting)) >= minBytes) return fitting;
  return raise(fitting, minBytes, maxBytes ?? Infinity, weigh);
}

/** Has `write` make each file that the search asks about, once, and resolves to the one that it chooses. */
export async function bestTrial<Trial extends { sizeBytes: number }>(
  { ladder, minBytes, maxBytes }: ByteBounds & { ladder: Ladder },
  onProgress: ((fraction: number) => void) | undefined,
  write: (encoding: Encoding) => Promise<Trial>,
): Promise<Trial> {
  let tried = 0;
  const trial = memoize(
    (encoding: Encoding) => {
      // How many trials a search takes isn't known ahead, so each covers a part of what is left.
      onProgress?.(1 - 0.75 ** ++tried);
      return write(encoding);
    },
    { getCacheKey: ({ quality, scale }) => `${quality} ${scale}` },
  );
  return trial(await searchEncoding(ladder, { minBytes, maxBytes }, async (one) => (await trial(one)).sizeBytes));
}
