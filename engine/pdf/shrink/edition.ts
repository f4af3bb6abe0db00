import { groupBy, maxBy, sumBy } from 'es-toolkit';
import pMap from 'p-map';
import type { PDFRawStream } from 'pdf-lib';

import type { PictureSetting, ShrunkPdf } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import type { OpenedPdf } from '../rewrite/openForRewrite';
import { writePdf } from '../rewrite/writePdf';
import { decodingPlan } from './decodable';
import { paceFor } from './pace';
import { rasterOf, recodedSize, type Raster } from './rasters';
import { bytesWithMask, recodePicture } from './recodePicture';
import type { PlacedPicture } from './tidy';

/** All of a document's pictures under one setting. */
export interface Edition {
  setting: PictureSetting;
  pictures: (PlacedPicture & { version: PDFRawStream })[];
}

/** Undefined for a picture that will be kept as it is. */
export function recodingOf(
  { original, placement }: PlacedPicture,
  dpi: number,
): { raster: Raster; size: Size } | undefined {
  const raster = rasterOf(original);
  const size = raster && recodedSize(raster, placement, dpi);
  return size && { raster, size };
}

/** Rough, from typical photos and scans. */
export function estimatedBytes(picture: PlacedPicture, { dpi, quality }: PictureSetting): number {
  const { raster, size } = recodingOf(picture, dpi) ?? {};
  const pixels = size ? size.width * size.height : 0;
  const bilevel = raster?.samples === 'bilevel';
  const bytes = bilevel ? 20 * Math.sqrt(pixels) : (9 * pixels ** 0.85) / (100 - quality) ** 0.7;
  return Math.min(bytes || Infinity, picture.original.contents.length);
}

export async function makeEdition(
  pictures: PlacedPicture[],
  setting: PictureSetting,
  task: TaskContext,
  onProgress: (done: number) => void,
): Promise<Edition> {
  const input = sumBy(pictures, ({ original }) => bytesWithMask(original));
  const output = sumBy(pictures, (picture) => estimatedBytes(picture, setting));
  const recodings = pictures.flatMap((picture) => recodingOf(picture, setting.dpi) ?? []);
  const loads = recodings.map(({ raster, size }) => decodingPlan(raster, size));
  const pace = paceFor({ input, output }, loads);
  let done = 0;
  const withVersion = async (picture: PlacedPicture): Promise<Edition['pictures'][number]> => {
    const version = await recodePicture(picture.original, picture.placement, setting, pace, task);
    onProgress(++done);
    return { ...picture, version };
  };
  return { setting, pictures: await pMap(pictures, withVersion, { concurrency: pace.pictures }) };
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
