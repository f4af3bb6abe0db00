import { areaAround, mainAngle, pointOn, rotated, type LineShape } from './lineShape';

// In line heights.
const MAX_BREAK = 0.25;

function carriesOn(before: LineShape, next: LineShape): boolean {
  const [end, start] = [pointOn(before, before.length / 2, 0), pointOn(next, -next.length / 2, 0)];
  const gap = rotated({ x: start.x - end.x, y: start.y - end.y }, -before.angle);
  const height = Math.min(before.height, next.height);
  const alike = Math.cos(before.angle - next.angle) > 0.999 && Math.max(before.height, next.height) < 1.5 * height;
  return alike && gap.x < MAX_BREAK * height && gap.x > -2 * height && Math.abs(gap.y) < 0.2 * height;
}

/** Joins pieces of one line that nearly touch, since each would otherwise read the other's nearest letter too. */
export function withBreaksMended(pieces: LineShape[]): LineShape[] {
  const angle = mainAngle(pieces);
  const along = ({ centre }: LineShape): number => rotated(centre, -angle).x;
  const lines: LineShape[] = [];
  for (const piece of [...pieces].sort((a, b) => along(a) - along(b))) {
    const index = lines.findIndex((line) => carriesOn(line, piece));
    const before = lines[index];
    if (before) lines[index] = areaAround([before, piece], (before.length > piece.length ? before : piece).angle, 0);
    else lines.push(piece);
  }
  return lines;
}
