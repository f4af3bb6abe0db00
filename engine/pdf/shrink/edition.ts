import { groupBy, maxBy, sumBy } from 'es-toolkit';
import pMap from 'p-map';
import type { PDFRawStream } from 'pdf-lib';

import type { PictureSetting, ShrunkPdf } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';

import type { OpenedPdf } from '../rewrite/openForRewrite';
import { writePdf } from '../rewrite/writePdf';
import { plainJpegOf } from './decodable';
import { paceFor, type Load } from './pace';
import { rasterOf, recodedSize } from './rasters';
import { bytesWithMask, recodePicture } from './recodePicture';
import type { PlacedPicture } from './tidy';

/** All of a document's pictures under one setting. */
export interface Edition {
  setting: PictureSetting;
  pictures: (PlacedPicture & { version: PDFRawStream })[];
}

/** Undefined for a picture that will be kept as it is. */
function loadOf({ original, placement }: PlacedPicture, dpi: number): Load | undefined {
  const raster = rasterOf(original);
  const size = raster && recodedSize(raster, placement, dpi);
  return (
    size && {
      storedPixels: raster.width * raster.height,
      scaledPixels: size.width * size.height,
      browserDecodes: plainJpegOf(raster) !== undefined,
    }
  );
}

export async function makeEdition(
  pictures: PlacedPicture[],
  setting: PictureSetting,
  task: TaskContext,
  onProgress: (done: number) => void,
): Promise<Edition> {
  const pace = paceFor(
    sumBy(pictures, ({ original }) => bytesWithMask(original)),
    pictures.flatMap((picture) => loadOf(picture, setting.dpi) ?? []),
  );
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
