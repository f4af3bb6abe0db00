import { sumBy, uniqBy } from 'es-toolkit';

import type { PictureSetting } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';
import { PAPER } from '@/utils/geometry';

import type { OpenedPdf } from '../rewrite/openForRewrite';
import { partSize } from '../rewrite/storedBytes';
import { estimatedBytes, makeEdition, recodingOf, writeEdition, type Edition } from './edition';
import { firstRungUnder, LADDER } from './ladder';
import type { PlacedPicture } from './tidy';

/** Encryption is random, so the same document may come out a few bytes longer than it measured. */
const ENCRYPTION_SLACK = 64;
/** How many tries the search takes isn't known, so each fills this share of the progress that is left. */
const SHARE_OF_TRY = 0.4;

/** A photo saved as a page a metre wide is still read on a screen, so a large page is reckoned as if shrunk to A4. */
function asIfOnA4(picture: PlacedPicture): PlacedPicture {
  const { width, height, paper } = picture.placement;
  const scale = Math.min(1, Math.sqrt((PAPER.a4.width * PAPER.a4.height) / (paper.width * paper.height)));
  return { ...picture, placement: { ...picture.placement, width: width * scale, height: height * scale } };
}

/** Without the rungs that would repeat another, because no picture has as many dots as they allow. */
function ladderFor(pictures: PlacedPicture[]): PictureSetting[] {
  const sizesAt = (dpi: number): unknown[] => pictures.map((picture) => recodingOf(picture, dpi)?.size);
  return uniqBy(LADDER, ({ dpi, quality }) => JSON.stringify([quality, sizesAt(dpi)]));
}

const countBytes: TaskContext['write'] = async (_, parts) => {
  let bytes = 0;
  for await (const part of parts) bytes += partSize(part);
  return bytes;
};

/** The pictures untouched if that fits, else at the best setting that does, else at the smallest. */
export async function editionUnder(
  maxBytes: number,
  opened: OpenedPdf,
  placed: PlacedPicture[],
  task: TaskContext,
  onProgress: (fraction: number, step: string) => void,
): Promise<Edition> {
  const limit = maxBytes - (opened.protection ? ENCRYPTION_SLACK : 0);
  const sizeOf = async (edition: Edition): Promise<number> =>
    (await writeEdition(opened, edition, '', { ...task, write: countBytes })).sizeBytes;

  const pictures = placed.map(asIfOnA4);
  let best = { setting: LADDER[0], pictures: pictures.map((picture) => ({ ...picture, version: picture.original })) };
  const untouchedBytes = await sizeOf(best);
  if (untouchedBytes <= limit || pictures.length === 0) return best;

  const otherBytes = Math.max(0, untouchedBytes - sumBy(pictures, ({ original }) => original.contents.length));
  const ladder = ladderFor(pictures);
  const estimates = ladder.map((setting) => sumBy(pictures, (picture) => estimatedBytes(picture, setting)));
  let progressLeft = 1;
  await firstRungUnder(limit - otherBytes, estimates, async (rung) => {
    const step = `Trying quality ${ladder[rung].quality} at ${ladder[rung].dpi} dpi`;
    const report = (done: number): void =>
      onProgress(1 - progressLeft * (1 - (SHARE_OF_TRY * done) / pictures.length), step);
    report(0);
    const edition = await makeEdition(pictures, ladder[rung], task, report);
    progressLeft *= 1 - SHARE_OF_TRY;
    const bytes = await sizeOf(edition);
    // The search only ever moves up from a rung that fits.
    if (bytes <= limit || rung === ladder.length - 1) best = edition;
    return bytes - otherBytes;
  });
  return best;
}
