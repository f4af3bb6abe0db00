import type { Composition } from './composition';
import { headMm, visibleEdge } from './framing';

/** Enlarged more than this, a print looks soft. */
const MOST_ENLARGEMENT = 1.35;

const TOO_TIGHT = {
  top: 'The photo is too tight at the top. Retake it with room above the head.',
  side: 'The photo is too tight at the sides. Retake it from a step further back, with both shoulders in view.',
  bottom: 'The photo is too tight below the chin. Retake it with the shoulders in view.',
};
const TOO_SMALL = 'The head has too few pixels to look sharp. Retake the photo closer, or use its full-size original.';

/** "Head 30.0 mm, within 25–35 mm". */
export function headReading({ framing, format }: Composition): { inRange: boolean; text: string } {
  const { headHeightMinMm: min, headHeightMaxMm: max } = format;
  const head = headMm(framing, format);
  const relation = head < min ? 'under' : head > max ? 'over' : 'within';
  return { inRange: relation === 'within', text: `Head ${head.toFixed(1)} mm, ${relation} ${min}–${max} mm` };
}

/** Whether the head sits below the middle because the crop has met the photo's bottom edge. */
function isPushedDown({ portrait, framing: { crop, crownY, chinY } }: Composition): boolean {
  const deeper = visibleEdge(portrait, { ...crop, h: 1.05 * crop.h }, true);
  return crownY - crop.y > crop.y + crop.h - chinY && deeper.some(({ side }) => side === 'bottom');
}

/** What a retake would mend. None of it blocks saving. */
export function retakeAdvice(composition: Composition): string[] {
  const { portrait, framing, format, cutOut } = composition;
  const edge = visibleEdge(portrait, framing.crop, cutOut);
  const tight = (['top', 'side', 'bottom'] as const).find((side) => edge.some((point) => point.side === side));
  return [
    ...(tight || isPushedDown(composition) ? [TOO_TIGHT[tight ?? 'bottom']] : []),
    ...(format.size.height / framing.crop.h > MOST_ENLARGEMENT ? [TOO_SMALL] : []),
  ];
}
