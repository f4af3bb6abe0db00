import type { Point, Rect } from '@/utils/geometry';

import type { PdfSource, WrittenPdf } from './pdfView';

/** Positions are in the page's own unrotated coordinates. */
export interface Annotation {
  id: string;
  page: number;
  type: 'text' | 'highlight' | 'ink' | 'rect' | 'note';
  rect: Rect;
  points: Point[] | null;
  text: string | null;
  color: string;
  fontSize: number | null;
}

export interface PdfEditTasks {
  editPdf(request: PdfSource & { annotations: Annotation[]; output: string }): WrittenPdf;
}
