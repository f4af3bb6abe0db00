import { coveredArea, reachOf, traceEdge } from '@/engine/face/measure';
import { fromPicture } from '@/engine/face/pose';
import { frameQuad } from '@/utils/quad';

/** A measured photo of a head 400 high on shoulders 800 wide. The photo ends this far from the eyes. */
export function measuredPortrait({ beside = 900, above = 900, below = 900, tiltDegrees = 0 } = {}) {
  const chinY = 200;
  const eyes = { origin: { x: beside, y: above }, angle: (tiltDegrees * Math.PI) / 180 };
  const outline = frameQuad({ width: 2 * beside, height: above + below }).map((corner) => fromPicture(eyes, corner));
  const cover = ({ x, y }) => Number(y > -200 && Math.abs(x) < (y > 220 ? 400 : 140));
  const reach = reachOf(chinY);
  const edge = traceEdge(cover, outline, chinY);
  return { centreX: 0, crownY: -200, chinY, reach, area: coveredArea(reach, outline), edge };
}
