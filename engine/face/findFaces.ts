import { range } from 'es-toolkit';

import type { Assets } from '@/engine/worker/task';
import { distance, type Size } from '@/utils/geometry';

import { detect, FAR, NEAR, type Detector, type Sighting } from './detectors';
import { fitFace, type Face } from './faceMesh';
import type { Square } from './pose';
import type { Pyramid } from './Pyramid';

const QUARTER_TURNS = range(4).map((turns) => (turns * Math.PI) / 2);
/** A second face blocks the photo, so a fold in a scarf mustn't pass for one. */
const SURE_SCORE = 0.6;

function wholeView({ width, height }: Size, angle: number): Square {
  return { origin: { x: width / 2, y: height / 2 }, angle, side: Math.max(width, height) };
}

/** Half-size views that overlap, for faces too small to see in the whole. */
function tiles({ width, height }: Size, angle: number): Square[] {
  const side = Math.max(width, height) / 2;
  const centres = (length: number): number[] => {
    const steps = Math.max(0, Math.ceil((length - side) / (0.7 * side)));
    return steps === 0 ? [length / 2] : range(steps + 1).map((step) => side / 2 + ((length - side) * step) / steps);
  };
  return centres(height).flatMap((y) => centres(width).map((x) => ({ origin: { x, y }, angle, side })));
}

function overlap(a: Square, b: Square): boolean {
  return distance(a.origin, b.origin) < Math.max(a.side, b.side) / 2;
}

function isRepeat(a: Square, b: Square): boolean {
  return distance(a.origin, b.origin) < Math.min(a.side, b.side) / 4 && Math.cos(a.angle - b.angle) > Math.SQRT1_2;
}

/** Every face, whichever way up the picture is, the surest first. */
export async function findFaces(picture: Pyramid, assets: Assets): Promise<Face[]> {
  const faces: Face[] = [];

  async function search(detectors: Detector[], views: Square[]): Promise<void> {
    const sightings: Sighting[] = [];
    for (const detector of detectors) {
      for (const view of views) sightings.push(...(await detect(detector, picture, view, assets)));
    }
    const tried: Sighting[] = [];
    // A face seen the wrong way up scores lower, so its true sighting comes first and claims the place.
    for (const sighting of sightings.sort((a, b) => b.score - a.score)) {
      if (faces.length > 0 && sighting.score < SURE_SCORE) break;
      if (faces.some(({ box }) => overlap(box, sighting)) || tried.some((old) => isRepeat(old, sighting))) continue;
      tried.push(sighting);
      const face = await fitFace(picture, sighting, assets);
      if (face && !faces.some(({ box }) => overlap(box, face.box))) faces.push(face);
    }
  }

  await search(
    [NEAR, FAR],
    QUARTER_TURNS.map((angle) => wholeView(picture, angle)),
  );
  const angles = faces.length > 0 ? [faces[0].eyes.angle] : QUARTER_TURNS;
  await search(
    [FAR],
    angles.flatMap((angle) => tiles(picture, angle)),
  );
  return faces;
}
