import type { SavedFormat } from '@/engine/protocol/imageResize';
import type { Rotations } from '@/services/job/inputs';
import { JPG_QUALITY, type Settings } from '@/services/settings';
import type { Rotation, Size } from '@/utils/geometry';
import { layoutOf, type Fit, type Layout, type WantedSize } from '@/utils/imageLayout';
import { kbRangeProblems, type KbRange } from '@/utils/kbRange';
import { rangeProblem, type Problems } from '@/utils/problems';

export const PERCENT = { min: 10, max: 100 } as const;
const MAX_SIDE_PX = 16_000;

/** What the user chooses, and can save under a name. */
export interface ResizeSettings extends WantedSize, KbRange {
  quality: number;
  format: SavedFormat | 'auto';
  signature: boolean;
}

export interface ResizeOptions extends ResizeSettings, Rotations {
  /** Meets the target with fewer pixels, where the usual way is a low quality. */
  cleaner: boolean;
}

export function defaultOptions({ defaultJpgQuality }: Settings): ResizeOptions {
  return {
    widthPx: null,
    heightPx: null,
    percent: PERCENT.max,
    fit: 'crop',
    quality: defaultJpgQuality,
    targetKb: null,
    minKb: null,
    format: 'auto',
    signature: false,
    rotations: {},
    cleaner: false,
  };
}

export function problemsOf(settings: ResizeSettings): Problems<keyof ResizeSettings> {
  return {
    widthPx: rangeProblem(settings.widthPx, 1, MAX_SIDE_PX, 'px'),
    heightPx: rangeProblem(settings.heightPx, 1, MAX_SIDE_PX, 'px'),
    percent: rangeProblem(settings.percent, PERCENT.min, PERCENT.max, 'percent'),
    quality: rangeProblem(settings.quality, JPG_QUALITY.min, JPG_QUALITY.max, 'for the quality'),
    ...kbRangeProblems(settings),
  };
}

/** A signature is never cropped, since that would cut into the ink. */
export function fitOf({ fit, signature }: ResizeSettings): Fit {
  return signature && fit === 'crop' ? 'pad' : fit;
}

export function outputFormat({ format, targetKb, minKb }: ResizeSettings, transparent: boolean): SavedFormat {
  if (format !== 'auto') return format;
  return transparent && !targetKb && !minKb ? 'png' : 'jpeg';
}

/** The layout before the picture is turned, while the user's width and height are those after it. */
export function unturnedLayout(source: Size, settings: ResizeSettings, rotation: Rotation): Layout {
  const swapped = rotation % 180 !== 0 && { widthPx: settings.heightPx, heightPx: settings.widthPx };
  return layoutOf(source, { ...settings, ...swapped, fit: fitOf(settings) });
}
