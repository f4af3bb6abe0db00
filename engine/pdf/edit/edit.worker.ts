import type { Task } from '@/engine/worker/task';

import { openForRewrite } from '../rewrite/openForRewrite';
import { writePdf } from '../rewrite/writePdf';
import { Appearances } from './Appearances';
import { fillFields } from './form/fillFields';
import { readFields } from './form/readFields';
import { uncoverMarks } from './form/uncoverMarks';
import { removeMarks } from './marks/removeMarks';
import { writeMarks } from './marks/writeMarks';
import { arrangePages } from './pages/arrangePages';
import { loadMeasuringFont } from './text/typeset';

export const warm = loadMeasuringFont;

export const readPdfFields: Task<'readPdfFields'> = async (source, task) =>
  readFields((await openForRewrite(source, task)).document);

export const editPdf: Task<'editPdf'> = async ({ path, password, output, ...edits }, task) => {
  task.progress(0, 'Reading the PDF');
  const opened = await openForRewrite({ path, password }, task);
  const { document } = opened;

  task.progress(0.3, 'Making your changes');
  const appearances = new Appearances(document, task);
  // Nothing is drawn on a deleted page, or its letters would stay in the font.
  const kept = edits.pages && new Set(edits.pages.map(({ page }) => page));
  const isOnKeptPage = ({ page }: { page: number }): boolean => kept?.has(page) ?? true;
  const marks = edits.annotations.filter(isOnKeptPage);
  await fillFields(document, edits.fieldValues, appearances, isOnKeptPage);
  await writeMarks(document, marks, appearances);
  // These go last, because edits name marks and pages by their places in the source.
  removeMarks(document, edits.removedMarks);
  await uncoverMarks(document, marks, appearances);
  if (edits.pages) arrangePages(document, edits.pages);

  await writePdf(opened, output, task, (fraction) => task.progress(0.5 + fraction / 2, 'Writing the PDF'));
  return { path: output, pageCount: edits.pages?.length ?? document.getPageCount() };
};
