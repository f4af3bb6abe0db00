import type { Point } from '@/utils/geometry';

import type { Edges } from './edges';

const ANGLES = 180;
const VOTE_SPREAD = 7;
const MOST_LINES = 48;
const LEAST_VOTES = 9;
// Edges this near a line are spent on it.
const CLAIM = 2;

/** The points where x · normalX + y · normalY = offset. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** Its normal points to the right of the way from `from` to `to`, which is into a clockwise outline. */
export function lineThrough(from: Point, to: Point): Line {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [normalX, normalY] = [(from.y - to.y) / length, (to.x - from.x) / length];
  return { normalX, normalY, offset: from.x * normalX + from.y * normalY };
}

/** Not finite for parallel lines. */
export function crossing(a: Line, b: Line): Point {
  const sine = a.normalX * b.normalY - a.normalY * b.normalX;
  return {
    x: (a.offset * b.normalY - b.offset * a.normalY) / sine,
    y: (b.offset * a.normalX - a.offset * b.normalX) / sine,
  };
}

const COSINES = Float32Array.from({ length: ANGLES }, (_, angle) => Math.cos((angle * Math.PI) / ANGLES));
const SINES = Float32Array.from({ length: ANGLES }, (_, angle) => Math.sin((angle * Math.PI) / ANGLES));

interface Voter extends Point {
  angle: number;
  weight: number;
}

function votersOf({ width, strength, acrossX, acrossY }: Edges): Voter[] {
  const voters: Voter[] = [];
  strength.forEach((weight, at) => {
    if (weight === 0) return;
    const angle = Math.round((Math.atan2(acrossY[at], acrossX[at]) / Math.PI + 1) * ANGLES) % ANGLES;
    voters.push({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5, angle, weight: weight * weight });
  });
  return voters;
}

/** A Hough transform. Each line that is taken withdraws its edges' votes, so one strong edge yields one line. */
export function findLines(edges: Edges): Line[] {
  const reach = Math.ceil(Math.hypot(edges.width, edges.height)) + 2;
  const votes = new Float32Array(ANGLES * 2 * reach);
  const vote = ({ x, y, angle: own, weight }: Voter, sign: number): void => {
    for (let near = own - VOTE_SPREAD; near <= own + VOTE_SPREAD; near++) {
      const angle = (near + ANGLES) % ANGLES;
      const cell = (2 * angle + 1) * reach + Math.round(x * COSINES[angle] + y * SINES[angle]);
      votes[cell] += sign * weight;
      votes[cell - 1] += sign * weight * 0.7;
      votes[cell + 1] += sign * weight * 0.7;
    }
  };
  let voters = votersOf(edges);
  voters.forEach((voter) => vote(voter, 1));
  const cells: number[] = [];
  for (let cell = 0; cell < votes.length; cell++) if (votes[cell] >= LEAST_VOTES) cells.push(cell);

  const lines: Line[] = [];
  while (lines.length < MOST_LINES) {
    let best = 0;
    for (const cell of cells) if (votes[cell] > votes[best]) best = cell;
    if (votes[best] < LEAST_VOTES) break;
    const angle = Math.floor(best / (2 * reach));
    const [normalX, normalY, offset] = [COSINES[angle], SINES[angle], (best % (2 * reach)) - reach];
    lines.push({ normalX, normalY, offset });
    voters = voters.filter((voter) => {
      const spent =
        Math.abs(voter.x * normalX + voter.y * normalY - offset) <= CLAIM &&
        SINES[Math.abs(voter.angle - angle)] <= SINES[2 * VOTE_SPREAD];
      if (spent) vote(voter, -1);
      return !spent;
    });
  }
  return lines;
}
