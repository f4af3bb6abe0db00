import { createSurface, discard, previewOf, resized } from '@/engine/image/canvas';
import { encodeJpegStrips } from '@/engine/image/encodeJpegStrips';
import { encodePng } from '@/engine/image/encodePng';
import { openPicture } from '@/engine/image/openPicture';
import type { Strip } from '@/engine/image/strips';
import { lumasOf } from '@/engine/pixels/luma';
import type { ScanPage } from '@/engine/protocol/scan';
import type { Task, TaskContext } from '@/engine/worker/task';
import { limitedSize, type Size } from '@/utils/geometry';
import { frameQuad, rescaledQuad, turnedQuad, UNIT } from '@/utils/quad';

import { cutPage } from './cutPage';
import { blackAndWhite } from './filters/blackAndWhite';
import { grayscale } from './filters/grayscale';
import { LIGHTING_PIXELS, lightingOf } from './filters/lighting';
import { pageSize } from './pageSize';

const FILTERS = { gray: grayscale, bw: blackAndWhite };

/** The one way in which a page is made, so that the preview is what gets saved. */
async function renderPage(
  { path, corners, filter, rotation }: ScanPage,
  maxPixels: number | undefined,
  context: TaskContext,
): Promise<{ size: Size; strips: Iterable<Strip> }> {
  const photo = await openPicture({ path }, context);
  const outline = turnedQuad(corners ?? frameQuad(UNIT), rotation);
  const inPixels = rescaledQuad(outline, UNIT, photo);
  const size = pageSize(inPixels, photo, filter, maxPixels);

  function* strips(): Generator<Strip> {
    const page = cutPage(photo, outline, size);
    if (filter === 'original') yield* page;
    else {
      const small = pageSize(inPixels, photo, 'gray', LIGHTING_PIXELS);
      const data = new Float32Array(lumasOf(cutPage(photo, outline, small), small));
      yield* FILTERS[filter](page, size, lightingOf({ ...small, data }));
    }
    photo.close();
  }
  return { size, strips: strips() };
}

export const previewScanPage: Task<'previewScanPage'> = async ({ maxSide, ...page }, context) => {
  const { size, strips } = await renderPage(page, maxSide ** 2, context);
  const whole = createSurface(size);
  for (const { data, width, top } of strips) whole.putImageData(new ImageData(data, width), 0, top);
  const shrunk = resized(whole.canvas, limitedSize(size, maxSide));
  discard(whole);
  return previewOf(shrunk);
};

export const writeScanPage: Task<'writeScanPage'> = async ({ quality, maxPixels, output, ...page }, context) => {
  const { size, strips } = await renderPage(page, maxPixels, context);
  await context.write(
    output,
    page.filter === 'bw'
      ? encodePng({ ...size, colors: 'bilevel' }, strips)
      : [await encodeJpegStrips(size, strips, quality, context)],
  );
  return { path: output, ...size };
};
