import { clamp, groupBy, maxBy, sumBy } from 'es-toolkit';
import pMap from 'p-map';
import type { PDFRawStream } from 'pdf-lib';

import type { PictureSetting, ShrunkPdf } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';

import type { OpenedPdf } from '../rewrite/openForRewrite';
import { writePdf } from '../rewrite/writePdf';
import { rasterOf, recodedSize } from './rasters';
import { bytesWithMask, recodePicture } from './recodePicture';
import type { PlacedPicture } from './tidy';

// More than there are workers, so that each finds its next picture waiting.
const MAX_PICTURES_AT_ONCE = 6;
// An encoder's heap never shrinks, so large pictures are kept to few workers.
const MAX_PIXELS_AT_ONCE = 16_000_000;

/** All of a document's pictures under one setting. */
export interface Edition {
  setting: PictureSetting;
  pictures: (PlacedPicture & { version: PDFRawStream })[];
}

/** Zero for a picture that will be kept as it is. */
export function recodedPixels({ original, placement }: PlacedPicture, dpi: number): number {
  const raster = rasterOf(original);
  const size = raster && recodedSize(raster, placement, dpi);
  return size ? size.width * size.height : 0;
}

export async function makeEdition(
  pictures: PlacedPicture[],
  setting: PictureSetting,
  task: TaskContext,
  onProgress: (done: number) => void,
): Promise<Edition> {
  let done = 0;
  const withVersion = async (picture: PlacedPicture): Promise<Edition['pictures'][number]> => {
    const version = await recodePicture(picture.original, picture.placement, setting, task);
    onProgress(++done);
    return { ...picture, version };
  };
  const largest = pictures.reduce((most, picture) => Math.max(most, recodedPixels(picture, setting.dpi)), 1);
  const concurrency = clamp(Math.floor(MAX_PIXELS_AT_ONCE / largest), 1, MAX_PICTURES_AT_ONCE);
  return { setting, pictures: await pMap(pictures, withVersion, { concurrency }) };
}

function mostChangedPage({ pictures }: Edition): number | undefined {
  const changed = pictures.filter(({ original, version }) => version !== original);
  const pages = Object.values(groupBy(changed, ({ placement }) => placement.page));
  const saved = ({ original, version }: (typeof changed)[number]): number =>
    bytesWithMask(original) - bytesWithMask(version);
  return maxBy(pages, (onPage) => sumBy(onPage, saved))?.[0].placement.page;
}

export async function writeEdition(
  opened: OpenedPdf,
  edition: Edition,
  output: string,
  task: TaskContext,
  onProgress?: (fraction: number) => void,
): Promise<ShrunkPdf> {
  edition.pictures.forEach((picture) => picture.install(picture.version));
  const page = mostChangedPage(edition);
  return { ...(await writePdf(opened, output, task, onProgress)), recoded: page ? { ...edition.setting, page } : null };
}
