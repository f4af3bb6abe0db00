import type { Point, Rect } from '@/utils/geometry';

import type { ImageSource, Preview, WrittenImage } from './image';

/** A picture and its subject's mask, which is a grey PNG stretched over it. */
export interface Subject extends ImageSource {
  mask: string;
}

export interface BrushStroke {
  mode: 'erase' | 'restore';
  /** A fraction of the picture's width. */
  thickness: number;
  /** In fractions of the picture's width and height. */
  points: Point[];
}

export interface CutoutLook {
  /** `transparent`, or a colour as #RRGGBB. */
  background: string;
  /** The side of a product square. Null keeps the photo's own frame. */
  squarePx: number | null;
}

export interface CutoutPreview extends Preview {
  /** Around the subject, in fractions of the picture. Null once all of it is erased. */
  bounds: Rect | null;
}

export interface CutoutTasks {
  /**
   * Runs the models, and writes a screen-sized `copy` of the photo with a rough mask. Fails with `noSubject`.
   * Each call that runs beside another takes a further 250 MB.
   */
  findSubject(request: ImageSource & { copy: string; output: string }): Subject;
  /** Writes a mask that follows the picture's edges and hairs. */
  refineSubject(request: Subject & { output: string }): Subject;
  previewCutout(request: Subject & { strokes: BrushStroke[]; maxSide: number }): CutoutPreview;
  /** A PNG where the background is transparent, and otherwise a JPEG of `quality`. */
  writeCutout(
    request: Subject & CutoutLook & { strokes: BrushStroke[]; quality: number; output: string },
  ): WrittenImage;
}
