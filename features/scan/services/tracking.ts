import { distance } from '@/utils/geometry';
import { turnedQuad, type Quad } from '@/utils/quad';

// All in fractions of the frame.
const JITTER = 0.006;
const HAND_TREMOR = 0.02;
const ANOTHER_PLACE = 0.1;

const LOOKS_TO_LOSE = 2;
const LOOKS_TO_SETTLE = 2;

/** What the camera has seen of the page, over its last few looks. */
export interface Tracking {
  outline: Quad | null;
  stillLooks: number;
  missedLooks: number;
  /** Where the last page was captured, until it has left that place. The shutter may come before the first look. */
  captured: Quad | 'unseen' | null;
}

export const NOT_TRACKING: Tracking = { outline: null, stillLooks: 0, missedLooks: 0, captured: null };

/** How far the corner that moved most has moved, whichever corner each outline starts from. */
function movement(from: Quad, to: Quad): number {
  const turns = ([0, 90, 180, 270] as const).map((rotation) => turnedQuad(to, rotation));
  return Math.min(...turns.map((turned) => Math.max(...turned.map((corner, index) => distance(corner, from[index])))));
}

/** The outline ignores jitter, and outlasts one look that missed the page. */
export function tracked({ outline, stillLooks, missedLooks, captured }: Tracking, seen: Quad | null): Tracking {
  if (!seen)
    return missedLooks + 1 < LOOKS_TO_LOSE
      ? { outline, captured, stillLooks: 0, missedLooks: missedLooks + 1 }
      : NOT_TRACKING;
  const moved = outline ? movement(outline, seen) : Infinity;
  const place = captured === 'unseen' ? seen : captured;
  return {
    outline: moved < JITTER ? outline : seen,
    stillLooks: moved < HAND_TREMOR ? stillLooks + 1 : 0,
    missedLooks: 0,
    captured: place && movement(place, seen) < ANOTHER_PLACE ? place : null,
  };
}

export function afterCapture(tracking: Tracking): Tracking {
  return { ...tracking, stillLooks: 0, captured: tracking.outline ?? 'unseen' };
}

export function isReadyToCapture({ stillLooks, captured }: Tracking): boolean {
  return stillLooks >= LOOKS_TO_SETTLE && !captured;
}
