import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { KeptPage, PdfEdits } from '@/engine/protocol/pdfEdit';
import { useJob } from '@/features/job';
import type { Annotation } from '@/utils/marks/annotation';

import type { Editor, EditorState } from '../services/Editor';
import { listedWith, marksOn } from '../services/edits';
import { sourceOrder } from '../services/pageOrder';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return use(EditorContext)!;
}

export function useEditorState<T>(select: (state: EditorState) => T): T {
  return useStore(useEditor().store, select);
}

export function useEdits(): PdfEdits {
  return useJob<PdfEdits>().options;
}

/** The new file's pages, in order. */
export function useKeptPages(): KeptPage[] {
  const { pages } = useEdits();
  const { pageCount } = useEditor().pdf;
  return useMemo(() => pages ?? sourceOrder(pageCount), [pages, pageCount]);
}

function useMarks(page: number): Annotation[] {
  const saved = useStore(useEditor().pdf.store, ({ marksByPage }) => marksByPage[page]);
  return marksOn(useEdits(), page, saved ?? []);
}

/** A page's marks as they show now, with the one under the finger. */
export function useShownMarks(page: number): Annotation[] {
  const marks = useMarks(page);
  const dragged = useEditorState((state) => (state.dragged?.page === page ? state.dragged : null));
  return dragged ? listedWith(marks, dragged) : marks;
}

export function useSelectedMark(): Annotation | undefined {
  const selection = useEditorState((state) => state.selection);
  return useMarks(selection?.page ?? 0).find(({ id }) => id === selection?.id);
}
