import { clamp, isEqual, partition, range } from 'es-toolkit';

import type { KeptPage, PdfEdits } from '@/engine/protocol/pdfEdit';
import { turn } from '@/utils/geometry';

export function sourceOrder(pageCount: number): KeptPage[] {
  return range(1, pageCount + 1).map((page) => ({ page, turn: 0 }));
}

export function withPages(edits: PdfEdits, pages: KeptPage[], sourcePageCount: number): PdfEdits {
  return { ...edits, pages: isEqual(pages, sourceOrder(sourcePageCount)) ? null : pages };
}

export function rotatedPages(pages: KeptPage[], chosen: Set<number>): KeptPage[] {
  return pages.map((kept) => (chosen.has(kept.page) ? { ...kept, turn: turn(kept.turn) } : kept));
}

/** Gathers the chosen pages, in their order, so that the first stands at `index` or as near as it can. */
export function movedPages(pages: KeptPage[], chosen: Set<number>, index: number): KeptPage[] {
  const [moving, others] = partition(pages, ({ page }) => chosen.has(page));
  const at = clamp(index, 0, others.length);
  return [...others.slice(0, at), ...moving, ...others.slice(at)];
}
