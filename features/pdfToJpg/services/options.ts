import { minBy } from 'es-toolkit';

export interface PdfToJpgOptions {
  /** From 1. All of them if absent. */
  pages?: number[];
  quality: number;
}

export const QUALITIES = [
  { label: 'Low', value: 60 },
  { label: 'Medium', value: 80 },
  { label: 'High', value: 95 },
];

/** A tie goes to the better one. */
export function nearestQuality(wanted: number): number {
  return minBy([...QUALITIES].reverse(), ({ value }) => Math.abs(value - wanted))!.value;
}
