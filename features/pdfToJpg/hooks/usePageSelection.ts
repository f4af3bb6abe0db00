import { useEffect, useMemo, useState } from 'react';

import { useJob } from '@/features/job';
import type { PdfInput } from '@/services/job/inputs';

import type { PdfToJpgOptions } from '../services/options';
import { allPages, formatPageRanges, inPageOrder, parsePageRanges, selectionProblem } from '../services/pageRanges';

export interface PageSelection {
  everyPage: number[];
  selected: Set<number>;
  text: string;
  problem: string | undefined;
  type(text: string): void;
  toggle(page: number): void;
  selectAll(all: boolean): void;
}

/** Keeps the ticked thumbnails and the typed ranges in step, for as long as this PDF is the input. */
export function usePageSelection({ facts: { pageCount } }: PdfInput): PageSelection {
  const { options, setOptions } = useJob<PdfToJpgOptions>();
  const [typed, setTyped] = useState<{ text: string; problem?: string }>();
  const everyPage = useMemo(() => allPages(pageCount), [pageCount]);
  const pages = options.pages ?? everyPage;
  const selected = useMemo(() => new Set(pages), [pages]);

  useEffect(() => () => setOptions({ pages: undefined }), [setOptions]);

  const select = (next: number[]): void => {
    setTyped(undefined);
    setOptions({ pages: inPageOrder(next) });
  };

  return {
    everyPage,
    selected,
    text: typed?.text ?? formatPageRanges(pages),
    problem: typed?.problem ?? selectionProblem(pages, pageCount),
    type(text) {
      const parsed = parsePageRanges(text, pageCount);
      setTyped({ text, problem: parsed.problem });
      setOptions({ pages: parsed.pages });
    },
    toggle: (page) => select(selected.has(page) ? pages.filter((other) => other !== page) : [...pages, page]),
    selectAll: (all) => select(all ? everyPage : []),
  };
}
