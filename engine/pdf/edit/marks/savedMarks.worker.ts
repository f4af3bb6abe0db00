import type { Task } from '@/engine/worker/task';

import { loadPdfium } from '../../view/pdfium';
import { withPdf } from '../../view/withPdf';
import { readMarks } from './readMarks';

export const warm = loadPdfium;

export const readPdfPageMarks: Task<'readPdfPageMarks'> = ({ page, ...source }, context) =>
  withPdf(source, context, (document) => document.withPage(page, (loaded) => readMarks(loaded, page)));
