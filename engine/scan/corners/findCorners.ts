import { clamp, maxBy } from 'es-toolkit';

import type { Pixels } from '@/engine/image/warp';
import { isConvex, mapQuad, rescaledQuad, uprightQuad, type Quad } from '@/utils/quad';

import { cutAtBinding } from './binding';
import { findEdges } from './edges';
import { evidenceFor } from './evidence';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { isCredible, rate } from './rating';
import { refineCorners } from './refine';
import { sceneOf } from './scene';
import { liesOnLargerPage } from './surroundings';

/** The corners of the page in a photo of up to about a thousand pixels, or null where it shows none. */
export function findCorners(photo: Pixels): Quad | null {
  const scene = sceneOf(photo);
  const edges = findEdges(scene);
  const candidates = findOutlines(edges, findLines(edges))
    .map((outline) => ({ ...outline, evidence: evidenceFor(outline, scene, edges) }))
    .filter(({ evidence }) => isCredible(evidence));
  const best = maxBy(candidates, ({ evidence }) => rate(evidence));
  if (!best || liesOnLargerPage(best.corners, best.evidence, scene)) return null;

  const leaf = best.evidence.sides.length === 3 ? cutAtBinding(best.corners, best.onBorder.indexOf(true), scene) : best.corners;
  const corners = mapQuad(refineCorners(photo, rescaledQuad(leaf, scene, photo), 3 * scene.scale), ({ x, y }) => ({
    x: clamp(x, 0, photo.width),
    y: clamp(y, 0, photo.height),
  }));
  return isConvex(corners, 20) ? uprightQuad(corners) : null;
}
