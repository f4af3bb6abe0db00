import { median } from 'es-toolkit';

import { blurred } from '@/engine/pixels/filters';
import { boundsOf, mappedMask, meanOf, resizedMask, sampleGrid, type Mask } from '@/engine/pixels/grid';
import { unit } from '@/engine/pixels/numbers';
import { WHOLE, type Rect } from '@/utils/geometry';

import { withoutSpecks } from './withoutSpecks';

interface Model {
  look(): Promise<Mask>;
  /** A second opinion on a part, given in fractions of the picture. Its mask covers only that part. */
  lookAgain(part: Rect): Promise<Mask>;
}

export type Models = Record<'salient' | 'person', Model>;

const SURE = 0.9;
/** On a wall or a lawn, a model is sure of a smaller share of the picture than this. */
const SMALLEST_SUBJECT = 0.005;
/** In a smaller share of the picture, a subject gets too few cells for a good outline. */
const SMALL_FRAME = 0.15;
/** The most haze, as a share of the mask, that a mask of each kind has. */
const CLEAR = 0.15;
const CRISP = 0.03;
const FRAME_MARGIN = 0.15;
/** Where both models see the same outline, U²-Netp's is a little the finer. */
const SALIENT_WEIGHT = 0.6;

function holdsSubject(mask: Mask): boolean {
  return meanOf(mask, (value) => value > SURE) >= SMALLEST_SUBJECT;
}

/** The middles of the patches where `holds` does, leaving out anything as thin as an outline. */
function patches(mask: Mask, holds: (value: number, cell: number) => boolean): Mask {
  const cells = mappedMask(mask, (value, cell) => Number(holds(value, cell)));
  return mappedMask(blurred(cells, Math.round(mask.width / 72)), (share) => Number(share > 0.85));
}

function hazeOf(mask: Mask): number {
  const haze = patches(mask, (value) => value > 1 - SURE && value < SURE);
  return meanOf(haze, Number) / meanOf(mask, (value) => value > 1 - SURE);
}

function isClear(mask: Mask): boolean {
  return holdsSubject(mask) && hazeOf(mask) <= CLEAR;
}

function isOverlooked(salient: number, person: number): boolean {
  return person > 0.75 && person - salient > 0.3;
}

/** What U²-Netp sees beyond the person: something held, or a piece of the room. */
function isExtra(salient: number, person: number): boolean {
  return salient > SURE && person < 0.5;
}

/** U²-Netp tends to lose clothes, and the person model whatever is held, so a patch that only one of them has stays. */
function joined(salient: Mask, person: Mask): Mask {
  const lost = patches(person, (value, cell) => {
    const other = salient.data[cell];
    return isOverlooked(other, value) || isExtra(other, value);
  });
  const nearLost = blurred(lost, Math.round(lost.width / 32)).data;
  return mappedMask(salient, (value, cell) =>
    nearLost[cell] > 0
      ? Math.max(value, person.data[cell])
      : SALIENT_WEIGHT * value + (1 - SALIENT_WEIGHT) * person.data[cell],
  );
}

/** Where U²-Netp is sure of itself and the person model disagrees, a second look has the casting vote. */
async function settled(salient: Mask, person: Mask, model: Model): Promise<Mask> {
  const crisp = hazeOf(salient) <= CRISP;
  const disputed = patches(
    salient,
    (value, cell) => isExtra(value, person.data[cell]) || (crisp && isOverlooked(value, person.data[cell])),
  );
  if (meanOf(disputed, Number) < SMALLEST_SUBJECT) return joined(salient, person);
  const again = await model.lookAgain(WHOLE);
  const voted = mappedMask(salient, (value, cell) => median([value, again.data[cell], person.data[cell]]));
  return crisp ? voted : joined(voted, person);
}

function frameAround({ x, y, w, h }: Rect): Rect {
  const left = unit(x - w * FRAME_MARGIN);
  const top = unit(y - h * FRAME_MARGIN);
  return { x: left, y: top, w: unit(x + w + w * FRAME_MARGIN) - left, h: unit(y + h + h * FRAME_MARGIN) - top };
}

/** The mean of the two, on a grid fine enough for the closer one's detail. */
function withCloserLook(whole: Mask, closer: Mask, part: Rect): Mask {
  const size = { width: 2 * whole.width, height: 2 * whole.height };
  const sample = new Float32Array(1);
  return mappedMask(resizedMask(whole, size), (value, cell) => {
    const across = (((cell % size.width) + 0.5) / size.width - part.x) / part.w;
    const down = ((Math.floor(cell / size.width) + 0.5) / size.height - part.y) / part.h;
    if (across !== unit(across) || down !== unit(down)) return 0;
    sampleGrid(closer, across, down, sample);
    return (value + sample[0]) / 2;
  });
}

/** A rough mask of the picture's subject, or null if it has none. The slow model runs twice only if it is in doubt. */
export async function subjectMask(models: Models): Promise<Mask | null> {
  const salient = await models.salient.look();
  if (!holdsSubject(salient)) return null;

  const [first, second] = [await models.person.look(), await models.person.lookAgain(WHOLE)];
  const person = resizedMask(
    mappedMask(first, (value, cell) => (value + second.data[cell]) / 2),
    salient,
  );

  // Someone who merely stands behind a product is not the subject.
  const shared = meanOf(salient, (value, cell) => Math.min(value, person.data[cell]));
  if (isClear(person) && shared > meanOf(salient, Number) / 2) {
    return withoutSpecks(await settled(salient, person, models.salient));
  }

  const frame = frameAround(boundsOf(salient, (cell) => salient.data[cell] > 0.2)!);
  if (isClear(salient) && frame.w * frame.h > SMALL_FRAME) return withoutSpecks(salient);
  return withoutSpecks(withCloserLook(salient, await models.salient.lookAgain(frame), frame));
}
