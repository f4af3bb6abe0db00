import { clamp, range, round } from 'es-toolkit';

import { PASSPORT_DPI, type PassportPreset } from '@/constants/passportPresets';
import type { EdgePoint, Portrait } from '@/engine/protocol/face';
import { MM_PER_INCH, type Point, type Rect, type Size } from '@/utils/geometry';
import { contains } from '@/utils/imageLayout';

/** Of the height that the head leaves free, the share above the crown. It puts the eyes where the US asks for them. */
export const HEADROOM = 0.27;
/** Where the photo ends soon below the chin, the head sinks this far before it is made larger. */
const MOST_HEADROOM = 0.35;
/** Where the photo ends soon above the crown, the head rises this far. */
const LEAST_HEADROOM = 0.18;
/** Of the head's range, from its middle to just inside its top. */
const AUTOMATIC_HEADS = range(10).map((step) => 0.5 + step * 0.053);
/** The edge is known only at points, so those just beside a crop count too. A share of its width. */
const BESIDE = 0.03;
/** How far from the eyes a mark may be put, in eye-to-chin lengths. */
const MARK_REACH = { crownY: [-1.8, -0.4], chinY: [0.6, 1.5] };

export interface PhotoFormat extends Pick<PassportPreset, 'headHeightMinMm' | 'headHeightMaxMm' | 'bgColor'> {
  /** In pixels. */
  size: Size;
}

export type Marks = Pick<Portrait, 'crownY' | 'chinY'>;

/** In the portrait's coordinates. */
export interface Framing extends Marks {
  crop: Rect;
}

/** The user's own framing. Its marks hold for that photo, and its crop only for that format too. */
export interface Adjustment extends Framing {
  inputId: string;
  format: PhotoFormat;
}

function heightMm({ size }: PhotoFormat): number {
  return (size.height / PASSPORT_DPI) * MM_PER_INCH;
}

/** To the tenth that the screen shows. */
export function headMm({ crop, crownY, chinY }: Framing, format: PhotoFormat): number {
  return round(((chinY - crownY) / crop.h) * heightMm(format), 1);
}

/** The head's share of the photo's height, at this share of its range. */
export function headShare(format: PhotoFormat, ofRange: number): number {
  return (format.headHeightMinMm + ofRange * (format.headHeightMaxMm - format.headHeightMinMm)) / heightMm(format);
}

/** Where the photo's edge can be seen in the crop. */
export function visibleEdge({ edge }: Portrait, crop: Rect, cutOut: boolean): EdgePoint[] {
  return edge.filter((point) => (point.onPerson || !cutOut) && contains(crop, point));
}

/** The nearest crop that has the eyes in it, stays within reach, and has the body run out at its bottom edge. */
function allowed({ x: wantedX, y: wantedY, w, h }: Rect, { reach, edge, chinY }: Portrait): Rect {
  const x = clamp(wantedX, Math.max(reach.x, -0.9 * w), Math.min(reach.x + reach.w - w, -0.1 * w));
  const bodyEnds = edge
    .filter((point) => point.side === 'bottom' && point.onPerson && Math.abs(point.x - x - w / 2) < (0.5 + BESIDE) * w)
    .map(({ y }) => y);
  const bottom = Math.max(chinY, Math.min(reach.y + reach.h, ...bodyEnds));
  return { x, y: Math.min(clamp(wantedY, -0.9 * h, -0.1 * h), bottom - h), w, h };
}

/** The head in the middle of its range, or as little larger as it takes to keep the photo's edge out of sight. */
export function automaticFraming(
  portrait: Portrait,
  format: PhotoFormat,
  cutOut: boolean,
  { crownY, chinY }: Marks = portrait,
): Framing {
  const head = chinY - crownY;
  const crops = AUTOMATIC_HEADS.flatMap((ofRange) => {
    const h = head / headShare(format, ofRange);
    const w = (h * format.size.width) / format.size.height;
    return [HEADROOM, LEAST_HEADROOM].map((room) =>
      allowed({ x: portrait.centreX - w / 2, y: crownY - room * (h - head), w, h }, portrait),
    );
  });
  const balanced = crops.filter(({ y, h }) => crownY - y <= MOST_HEADROOM * (h - head));
  const whole = balanced.find((crop) => visibleEdge(portrait, crop, cutOut).length === 0);
  // Around a kept background, blank margins show, and the tightest crop has the least of them.
  const fallback = cutOut && balanced.length > 0 ? balanced[0] : crops[crops.length - 1];
  return { crownY, chinY, crop: whole ?? fallback };
}

/** Enlarges the photo about `focus`, then shifts it. Both points are in fractions of the crop. */
export function withPhotoMoved(
  framing: Framing,
  portrait: Portrait,
  { zoom = 1, focus = { x: 0.5, y: 0.5 }, shift = { x: 0, y: 0 } }: { zoom?: number; focus?: Point; shift?: Point },
): Framing {
  const { crop } = framing;
  const { reach, chinY } = portrait;
  const widest = Math.max(1, Math.min(reach.w / crop.w, reach.h / crop.h));
  const growth = clamp(1 / zoom, Math.min(1, (1.5 * chinY) / crop.h), widest);
  const [w, h] = [crop.w * growth, crop.h * growth];
  const x = crop.x + focus.x * (crop.w - w) - shift.x * w;
  const y = crop.y + focus.y * (crop.h - h) - shift.y * h;
  return { ...framing, crop: allowed({ x, y, w, h }, portrait) };
}

/** `down` is a fraction of the crop. A mark stays in the crop, where it can be taken hold of again. */
export function withMarkMoved(framing: Framing, portrait: Portrait, mark: keyof Marks, down: number): Framing {
  const { y, h } = framing.crop;
  const [highest, lowest] = MARK_REACH[mark].map((lengths) => lengths * portrait.chinY);
  return { ...framing, [mark]: clamp(clamp(framing[mark] + down * h, y, y + h), highest, lowest) };
}
