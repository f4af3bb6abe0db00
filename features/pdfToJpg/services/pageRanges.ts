import { range } from 'es-toolkit';

import { withAsciiDigits } from '@/utils/typedNumber';
import { counted } from '@/utils/words';

const MAX_PAGES = 5000;
const DASH = /\s*(?:[-‐-―−~〜ー]+|\.{2,}|to)\s*/gi;
const SEPARATOR = /[\s,;.&+、،؛]|and/i;

export function allPages(pageCount: number): number[] {
  return range(1, pageCount + 1);
}

export function inPageOrder(pages: number[]): number[] {
  return [...new Set(pages)].sort((a, b) => a - b);
}

/** Why these pages can't be exported, or undefined if they can. */
export function selectionProblem(pages: number[], pageCount: number): string | undefined {
  if (pages.length === 0) return 'Select at least one page';
  if (pages.length > MAX_PAGES) return `The limit is ${counted(MAX_PAGES, 'page')} at a time`;
  const stray = pages.find((page) => !Number.isInteger(page) || page < 1 || page > pageCount);
  return stray === undefined ? undefined : `There is no page ${stray}. This PDF has ${counted(pageCount, 'page')}.`;
}

/** Reads "1-3, 7", "1 – 3; 7" and "4-", which runs to the end. Text that has a problem selects nothing. */
export function parsePageRanges(typed: string, pageCount: number): { pages: number[]; problem?: string } {
  const runs: number[][] = [];
  for (const part of withAsciiDigits(typed).replace(DASH, '-').split(SEPARATOR).filter(Boolean)) {
    if (!/^(\d+(-\d*)?|-\d+)$/.test(part)) return { pages: [], problem: 'Type page numbers, such as 1-3, 7' };
    const [first, last = first] = part.split('-');
    const ends = [Number(first || 1), Number(last || pageCount)];
    const problem = selectionProblem(ends, pageCount);
    if (problem) return { pages: [], problem };
    runs.push(range(Math.min(...ends), Math.max(...ends) + 1));
  }
  return { pages: inPageOrder(runs.flat()) };
}

/** Takes pages in order. */
export function formatPageRanges(pages: number[]): string {
  const firsts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const lasts = pages.filter((page, index) => pages[index + 1] !== page + 1);
  return firsts.map((first, run) => (first === lasts[run] ? first : `${first}-${lasts[run]}`)).join(', ');
}
