import type { ByteBounds } from './imageSizeSearch';
import { rangeProblem, type Problems } from './problems';
import { ceilingBytes, floorBytes } from './sizes';

/** The file sizes that a portal accepts. Either end may be open. */
export interface KbRange {
  minKb: number | null;
  targetKb: number | null;
}

const MAX_MINIMUM_KB = 20_000;
const MAX_TARGET_KB = 1_000_000;
// The smallest padding is a few bytes long, so a padded file may pass its minimum by that much.
const PADDING_SLACK_BYTES = 32;

export function byteBoundsOf({ minKb, targetKb }: KbRange): ByteBounds {
  return { minBytes: minKb && floorBytes(minKb), maxBytes: targetKb && ceilingBytes(targetKb) };
}

function overlapProblem(range: KbRange): string | undefined {
  const { minBytes, maxBytes } = byteBoundsOf(range);
  if (!minBytes || !maxBytes || minBytes + PADDING_SLACK_BYTES <= maxBytes) return undefined;
  const highest = Math.floor((maxBytes - PADDING_SLACK_BYTES) / floorBytes(1));
  return highest > 0 ? `With this target, the minimum can be up to ${highest} KB` : 'The minimum is above the target';
}

export function kbRangeProblems(range: KbRange): Problems<keyof KbRange> {
  return {
    targetKb: rangeProblem(range.targetKb, 1, MAX_TARGET_KB, 'KB'),
    minKb: rangeProblem(range.minKb, 0, MAX_MINIMUM_KB, 'KB') ?? overlapProblem(range),
  };
}
