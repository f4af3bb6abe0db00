import type { Point, Rect, Size } from '@/utils/geometry';
import type { PhotoSheet } from '@/utils/photoSheet';

import type { Preview, WrittenImage } from './image';

/** A place where the photo ends. */
export interface EdgePoint extends Point {
  side: 'top' | 'bottom' | 'side';
  /** Whether the edge cuts through the person here. */
  onPerson: boolean;
}

/** A photo of one person, turned until the eyes are level. Places are in its pixels, from midway between the eyes. */
export interface Portrait {
  centreX: number;
  crownY: number;
  chinY: number;
  /** What a crop may take in. */
  reach: Rect;
  /** The part of `reach` that the photo covers, and that a preview shows. */
  area: Rect;
  /** The photo's edge, as far as it is within `reach`. */
  edge: EdgePoint[];
}

export interface PortraitLook {
  path: string;
  /** Whether the photo's own background goes. */
  cutOut: boolean;
}

/** Each fails, with a message that says which, unless the photo has exactly one face. */
export interface FaceTasks {
  measurePortrait(request: { path: string }): Portrait;
  previewPortrait(request: PortraitLook): Preview;
  /** Writes a PNG of the crop at `size`, or of a sheet of such photos. */
  drawPortrait(
    request: PortraitLook & { crop: Rect; size: Size; background: string; sheet?: PhotoSheet; output: string },
  ): WrittenImage;
}
