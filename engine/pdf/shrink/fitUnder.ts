import { sumBy } from 'es-toolkit';

import type { PictureSetting } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';
import { PAPER } from '@/utils/geometry';

import type { OpenedPdf } from '../rewrite/openForRewrite';
import { partSize } from '../rewrite/storedBytes';
import { makeEdition, writeEdition, type Edition } from './edition';
import { firstRungUnder, LADDER } from './ladder';
import { rasterOf, recodedSize } from './rasters';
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

/** Rough, from typical photos and scans. It only steers the search. */
function estimatedBytes(picture: PlacedPicture, { dpi, quality }: PictureSetting): number {
  const raster = rasterOf(picture.original);
  const size = raster && recodedSize(raster, picture.placement, dpi);
  const pixels = size ? size.width * size.height : 0;
  const bilevel = raster?.samples === 'bilevel';
  const bytes = bilevel ? 20 * Math.sqrt(pixels) : (9 * pixels ** 0.85) / (100 - quality) ** 0.7;
  return Math.min(bytes || Infinity, picture.original.contents.length);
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
  const estimates = LADDER.map((setting) => sumBy(pictures, (picture) => estimatedBytes(picture, setting)));
  let progressLeft = 1;
  await firstRungUnder(limit - otherBytes, estimates, async (rung) => {
    const step = `Trying quality ${LADDER[rung].quality} at ${LADDER[rung].dpi} dpi`;
    const report = (done: number): void =>
      onProgress(1 - progressLeft * (1 - (SHARE_OF_TRY * done) / pictures.length), step);
    report(0);
    const edition = await makeEdition(pictures, LADDER[rung], task, report);
    progressLeft *= 1 - SHARE_OF_TRY;
    const bytes = await sizeOf(edition);
    // The search only ever moves up from a rung that fits.
    if (bytes <= limit || rung === LADDER.length - 1) best = edition;
    return bytes - otherBytes;
  });
  return best;
}
