import { clamp, maxBy } from 'es-toolkit';

import type { Pixels } from '@/engine/pixels/grid';
import { isConvex, mapQuad, rescaledQuad, uprightQuad, type Quad } from '@/utils/quad';

import { followBends } from './bends';
import { cutAtBinding } from './binding';
import { findEdges, type Edges } from './edges';
import { evidenceFor, type Evidence } from './evidence';
import { isBandedPage, withLetterheads } from './letterhead';
import { findLines } from './lines';
import { findOutlines, type Outline } from './outlines';
import { isCredible, rate } from './rating';
import { refineCorners } from './refine';
import { sceneOf, type Scene } from './scene';
import { liesOnLargerPage } from './surroundings';

const NARROWEST_PHOTO = 64;
const CLEAR_RATING = 0.65;
const LEAST_RATING = 0.45;
// Print makes thin lines too, so an outline of them counts for less.
const THIN_LINE_DOUBT = 0.15;

interface Candidate extends Outline {
  evidence: Evidence;
  rating: number;
}

function candidatesIn(scene: Scene, edges: Edges): Candidate[] {
  return findOutlines(edges, findLines(edges)).flatMap((outline) => {
    const evidence = evidenceFor(outline, scene, edges);
    return isCredible(evidence) ? { ...outline, evidence, rating: rate(evidence) } : [];
  });
}

function bestOutline(scene: Scene, edges: Edges): Candidate | undefined {
  const candidates = candidatesIn(scene, edges);
  if (!candidates.some(({ rating }) => rating > CLEAR_RATING)) {
    // White paper on a white desk shows only as a thin line of shadow, which was erased along with the writing.
    for (const thin of candidatesIn(scene, findEdges({ ...scene, light: scene.marked }))) {
      const { sides, plainness, light } = thin.evidence;
      const isWholeSheet = sides.length === 4 && plainness > 0.8 && light > 0.65;
      if (isWholeSheet) candidates.push({ ...thin, rating: thin.rating - THIN_LINE_DOUBT });
    }
  }
  return maxBy(candidates, ({ rating }) => rating);
}

/** The corners of the page in a photo of up to about a thousand pixels, or null where it shows none. */
export function findCorners(photo: Pixels): Quad | null {
  if (Math.min(photo.width, photo.height) < NARROWEST_PHOTO) return null;
  const scene = sceneOf(photo);
  const edges = findEdges(scene);
  const best = bestOutline(scene, edges);
  if (!best || best.rating < LEAST_RATING || liesOnLargerPage(best.corners, best.evidence, scene)) return null;
  if (isBandedPage(best)) return null;

  const sheet = followBends(withLetterheads(best.corners, scene, edges), edges);
  const leaf = best.evidence.borders.length === 1 ? cutAtBinding(sheet, best.onBorder.indexOf(true), scene) : sheet;
  const corners = mapQuad(refineCorners(photo, rescaledQuad(leaf, scene, photo), 3 * scene.scale), ({ x, y }) => ({
    x: clamp(x, 0, photo.width),
    y: clamp(y, 0, photo.height),
  }));
  return isConvex(corners, 20) ? uprightQuad(corners) : null;
}
