import { round } from 'es-toolkit';

import { PASSPORT_BACKGROUNDS, PASSPORT_DPI, PASSPORT_PRESETS, type PassportPreset } from '@/constants/passportPresets';
import { AppError } from '@/utils/errors';
import { MM_PER_INCH, scaledSize } from '@/utils/geometry';
import { kbRangeProblems, type KbRange } from '@/utils/kbRange';
import { photoCount, photoSheet } from '@/utils/photoSheet';
import { rangeProblem, type Problems } from '@/utils/problems';

import type { Adjustment, PhotoFormat } from './framing';

export const CUSTOM = 'custom';
export const PIXELS_PER_UNIT = { mm: PASSPORT_DPI / MM_PER_INCH, px: 1 };

const CUSTOM_SIDES = { mm: { min: 10, max: 200 }, px: { min: 60, max: 2400 } };
/** Width over height. */
const CUSTOM_SHAPES = { min: 1 / 2, max: 4 / 3 };

export type Background = keyof typeof PASSPORT_BACKGROUNDS | 'original';

export interface PassportOptions extends KbRange {
  /** A preset's code or label, or `CUSTOM`. */
  country: string;
  customWidth: number | null;
  customHeight: number | null;
  customUnit: keyof typeof PIXELS_PER_UNIT;
  /** Null takes the preset's. */
  background: Background | null;
  layout: 'single' | 'sheet';
  /** Null takes the automatic crop. */
  adjustment: Adjustment | null;
}

export function defaultOptions(): PassportOptions {
  return {
    country: 'US',
    customWidth: 35,
    customHeight: 45,
    customUnit: 'mm',
    background: null,
    layout: 'single',
    minKb: null,
    targetKb: null,
    adjustment: null,
  };
}

function sizeProblems({ customWidth, customHeight, customUnit }: PassportOptions): Problems<keyof PassportOptions> {
  const { min, max } = CUSTOM_SIDES[customUnit];
  const [width, height] = [customWidth ?? 0, customHeight ?? 0];
  const [ofWidth, ofHeight] = [width, height].map((side) => rangeProblem(side, min, max, customUnit));
  if (ofWidth || ofHeight) return { customWidth: ofWidth, customHeight: ofHeight };
  if (width / height > CUSTOM_SHAPES.max) return { customHeight: 'Too low for a portrait of this width' };
  if (width / height < CUSTOM_SHAPES.min) return { customHeight: 'Too high for a portrait of this width' };
  return {};
}

function presetFormat(preset: PassportPreset): PhotoFormat {
  const { widthMm, heightMm, sideInches, headHeightMinMm, headHeightMaxMm, bgColor } = preset;
  const size = sideInches
    ? scaledSize({ width: sideInches, height: sideInches }, PASSPORT_DPI)
    : scaledSize({ width: widthMm, height: heightMm }, PIXELS_PER_UNIT.mm);
  return { size, headHeightMinMm, headHeightMaxMm, bgColor };
}

function countryFormat(country: string): PhotoFormat {
  const preset = PASSPORT_PRESETS.find(({ countryCode, label }) =>
    [countryCode, label.toUpperCase()].includes(country.toUpperCase()),
  );
  if (!preset) throw new AppError('badOption', `There is no preset for ${country}`);
  return presetFormat(preset);
}

/** The head takes the same share as in the US's photo for a square size, and as in the UK's for a tall one. */
function customFormat({ customWidth, customHeight, customUnit }: PassportOptions): PhotoFormat {
  const size = scaledSize({ width: customWidth!, height: customHeight! }, PIXELS_PER_UNIT[customUnit]);
  const model = countryFormat(size.width / size.height > 0.9 ? 'US' : 'UK');
  const scale = Math.min(size.width / model.size.width, size.height / model.size.height);
  return {
    size,
    headHeightMinMm: round(model.headHeightMinMm * scale, 1),
    headHeightMaxMm: round(model.headHeightMaxMm * scale, 1),
    bgColor: PASSPORT_BACKGROUNDS.white,
  };
}

/** While a custom size is half typed, the default one stands in for it. */
export function formatOf(options: PassportOptions): PhotoFormat {
  if (options.country !== CUSTOM) return countryFormat(options.country);
  return customFormat(Object.values(sizeProblems(options)).some(Boolean) ? defaultOptions() : options);
}

export function backgroundOf(options: PassportOptions): { name: Background; color: string; cutOut: boolean } {
  const name = options.background ?? (formatOf(options).bgColor === PASSPORT_BACKGROUNDS.grey ? 'grey' : 'white');
  const cutOut = name !== 'original';
  return { name, cutOut, color: PASSPORT_BACKGROUNDS[cutOut ? name : 'white'] };
}

/** A sheet is for printing, so no portal's limit applies to it. */
export function kbRangeOf({ layout, minKb, targetKb }: PassportOptions): KbRange {
  return layout === 'single' ? { minKb, targetKb } : { minKb: null, targetKb: null };
}

export function problemsOf(options: PassportOptions): Problems<keyof PassportOptions> {
  const overflows = options.layout === 'sheet' && photoCount(photoSheet(formatOf(options).size)) === 0;
  return {
    ...(options.country === CUSTOM && sizeProblems(options)),
    ...kbRangeProblems(kbRangeOf(options)),
    layout: overflows ? 'A photo of this size doesn’t fit on a 4×6 inch sheet' : undefined,
  };
}
