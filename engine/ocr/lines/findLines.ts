import { free } from '@/engine/worker/free';

import type { Sampler } from '../gray';
import type { TextModels } from '../models';
import { cutOut } from './cutOut';
import { areaAround, covers, mainAngle, pointOn, turnBetween, typical, upended, type LineShape } from './lineShape';
import { GRID, mapInTiles } from './mapInTiles';
import { withBreaksMended } from './mendBreaks';
import { traceLines } from './traceLines';

const FIRST_LOOK_PIXELS = 700_000;
const CLOSE_LOOK_PIXELS = 4_000_000;
const MAX_ENLARGEMENT = 2;
// In the detector's pixels: lines under the first height get lost or run together, and it does best near the second.
const SMALL_LINE = 13;
const CLEAR_LINE = 20;
// Taller ones fall apart at the edge of a tile.
const HUGE_LINE = 80;
const MAX_SKEW = (5 * Math.PI) / 180;
// In heights. A shorter line's own angle is less sure than the page's.
const STEADY_LENGTH = 4;

/** The lines within `area`, which the detector sees level and at `scale`. */
async function look(sampler: Sampler, area: LineShape, scale: number, models: TextModels): Promise<LineShape[]> {
  const onGrid = (side: number): number => GRID * Math.ceil((side * scale) / GRID + 0.25);
  const size = { width: onGrid(area.length), height: onGrid(area.height) };
  const seen = cutOut(sampler, { ...area, length: size.width / scale, height: size.height / scale }, size);
  const map = await mapInTiles(seen, models);
  const lines = traceLines(map);
  free(seen.data, map.data);
  return lines.map(({ centre, angle, length, height, sag }) => ({
    centre: pointOn(area, (centre.x - size.width / 2) / scale, (centre.y - size.height / 2) / scale),
    angle: angle + area.angle,
    length: length / scale,
    height: height / scale,
    sag: sag / scale,
  }));
}

function facingOneWay(lines: LineShape[]): LineShape[] {
  const angle = mainAngle(lines);
  return lines.map((line) => {
    const slight = Math.abs(turnBetween(angle, line.angle)) < Math.PI / 8;
    if (slight && line.length < STEADY_LENGTH * line.height) return { ...line, angle };
    return Math.cos(line.angle - angle) < 0 ? upended(line) : line;
  });
}

function tidied(lines: LineShape[]): LineShape[] {
  return withBreaksMended(facingOneWay(lines));
}

/**
 * Every line of text, though perhaps all upside down. A first look takes in the whole picture. Where that shows turned,
 * small or huge text, a second is taken at the angle and the size that suit it.
 */
export async function findLines(sampler: Sampler, models: TextModels): Promise<LineShape[]> {
  const { width, height } = sampler.picture;
  const whole = { centre: { x: width / 2, y: height / 2 }, angle: 0, length: width, height, sag: 0 };
  const scale = Math.min(1, Math.sqrt(FIRST_LOOK_PIXELS / (width * height)));
  const lines = await look(sampler, whole, scale, models);
  if (lines.length === 0) return [];

  const angle = mainAngle(lines);
  const lineHeight = typical(lines, (line) => line.height);
  if (lineHeight * scale > HUGE_LINE) {
    const large = await look(sampler, whole, (2 * CLEAR_LINE) / lineHeight, models);
    const finePrint = lines.filter(({ centre }) => !large.some((line) => covers(line, centre)));
    return tidied([...large, ...finePrint]);
  }
  if (Math.abs(angle) <= MAX_SKEW && lineHeight * scale >= SMALL_LINE) return tidied(lines);

  const area = areaAround(lines, angle, 4 * lineHeight);
  const affordable = Math.sqrt(CLOSE_LOOK_PIXELS / (area.length * area.height));
  const closer = await look(
    sampler,
    area,
    Math.min(Math.max(scale, CLEAR_LINE / lineHeight), MAX_ENLARGEMENT, affordable),
    models,
  );
  return tidied(closer.length > 0 ? closer : lines);
}
