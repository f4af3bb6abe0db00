import type { ShrunkPdf } from '@/engine/protocol/pdfShrink';
import type { PdfSource } from '@/engine/protocol/pdfView';
import type { Task, TaskContext } from '@/engine/worker/task';

import { openForRewrite, type OpenedPdf } from '../rewrite/openForRewrite';
import { makeEdition, writeEdition, type Edition } from './edition';
import { editionUnder } from './fitUnder';
import { tidy, type PlacedPicture } from './tidy';

/** Where the stages meet in the progress. */
const [PICTURES_START, WRITING_START] = [0.05, 0.92];

type ChooseEdition = (
  opened: OpenedPdf,
  pictures: PlacedPicture[],
  onProgress: (fraction: number, step: string) => void,
) => Promise<Edition>;

async function shrink(source: PdfSource, output: string, task: TaskContext, choose: ChooseEdition): Promise<ShrunkPdf> {
  task.progress(0, 'Reading the PDF');
  const opened = await openForRewrite(source, task);
  const edition = await choose(opened, tidy(opened.document), (fraction, step) =>
    task.progress(PICTURES_START + (WRITING_START - PICTURES_START) * fraction, step),
  );
  return writeEdition(opened, edition, output, task, (fraction) =>
    task.progress(WRITING_START + (1 - WRITING_START) * fraction, 'Writing the PDF'),
  );
}

export const shrinkPdf: Task<'shrinkPdf'> = ({ quality, dpi, output, ...source }, task) =>
  shrink(source, output, task, (_, pictures, onProgress) =>
    makeEdition(pictures, { quality, dpi }, task, (done) =>
      onProgress(done / pictures.length, `Shrinking image ${done} of ${pictures.length}`),
    ),
  );

export const fitPdfUnder: Task<'fitPdfUnder'> = ({ maxBytes, output, ...source }, task) =>
  shrink(source, output, task, (opened, pictures, onProgress) =>
    editionUnder(maxBytes, opened, pictures, task, onProgress),
  );
