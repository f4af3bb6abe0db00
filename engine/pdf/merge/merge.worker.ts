import pMap from 'p-map';

import type { Task } from '@/engine/worker/task';
import { AppError, toAppError } from '@/utils/errors';

import { newDocument } from '../rewrite/newDocument';
import { fillDocument, openInto } from '../rewrite/openForRewrite';
import { writePdf } from '../rewrite/writePdf';
import { mergeDuplicates } from '../structure/mergeDuplicates';
import { mergeContents } from './mergeContents';
import { settleAppearances } from './settleAppearances';

const READING_SHARE = 0.45;
// While one file is parsed, the next ones are on their way from storage.
const READ_AHEAD = { concurrency: 3 };

function naming(fileName: string, error: AppError): AppError {
  return error.code === 'unreadable' ? new AppError(error.code, `${error.message}: ${fileName}`, error.detail) : error;
}

export const mergePdfs: Task<'mergePdfs'> = async ({ sources, bookmarkEachFile, protectedLike, output }, task) => {
  const document = await newDocument();
  let done = 0;
  const inputs = await pMap(
    sources,
    async ({ name, ...source }) => {
      task.progress((READING_SHARE * done) / sources.length, `Reading file ${done + 1} of ${sources.length}`);
      const contents = await openInto(document.context, source, task).catch((thrown) => {
        throw naming(name, toAppError(thrown));
      });
      done++;
      return { ...contents, bookmark: bookmarkEachFile ? name.replace(/\.pdf$/i, '') : null };
    },
    READ_AHEAD,
  );
  task.progress(READING_SHARE, 'Merging');
  fillDocument(document, mergeContents(document.context, inputs));
  await settleAppearances(document, inputs, task);
  // Statements and invoices from one sender repeat the same fonts and logo.
  mergeDuplicates(document);
  const protection = [inputs[protectedLike], ...inputs].find((input) => input?.protection)?.protection;
  return writePdf({ document, protection }, output, task, (fraction) =>
    task.progress(READING_SHARE + (1 - READING_SHARE) * fraction, 'Merging'),
  );
};
