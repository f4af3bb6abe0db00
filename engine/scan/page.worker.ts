import { discard, previewOf, resized } from '@/engine/image/canvas';
import { drawnJpeg, encodeJpegStrips } from '@/engine/image/jpeg';
import { encodePng } from '@/engine/image/encodePng';
import { openPicture } from '@/engine/image/openPicture';
import { drawnStrips, type Strip } from '@/engine/image/strips';
import { lumasOf } from '@/engine/pixels/luma';
import { surfaceOf } from '@/engine/pixels/surfaces';
import type { ScanPage } from '@/engine/protocol/scan';
import type { Task, TaskContext } from '@/engine/worker/task';
import { limitedSize } from '@/utils/geometry';
import { frameQuad, rescaledQuad, turnedQuad, UNIT } from '@/utils/quad';

import { blackAndWhite } from './filters/blackAndWhite';
import { grayscale } from './filters/grayscale';
import { LIGHTING_PIXELS, lightingOf } from './filters/lighting';
import { pageSize } from './pageSize';
import { Straightener } from './Straightener';

const FILTERS = { gray: grayscale, bw: blackAndWhite };

/** The one way in which a page is made, so that the preview is what gets saved. Only `strips` has the filter. */
async function withPage<T>(
  { path, corners, filter, rotation, maxPixels }: ScanPage & { maxPixels?: number },
  context: TaskContext,
  encode: (page: Straightener, strips: Iterable<Strip>) => Promise<T>,
): Promise<T> {
  const photo = await openPicture({ path }, context);
  const outline = turnedQuad(corners ?? frameQuad(UNIT), rotation);
  const inPixels = rescaledQuad(outline, UNIT, photo);
  const page = new Straightener(photo, outline, pageSize(inPixels, photo, filter, maxPixels));
  try {
    const strips = drawnStrips(page.size, page.draw, 'white');
    if (filter === 'original') return await encode(page, strips);

    const small = new Straightener(photo, outline, pageSize(inPixels, photo, 'gray', LIGHTING_PIXELS));
    const data = new Float32Array(lumasOf(drawnStrips(small.size, small.draw, 'white'), small.size));
    small.close();
    return await encode(page, FILTERS[filter](strips, page.size, lightingOf({ ...small.size, data })));
  } finally {
    page.close();
    photo.close();
  }
}

export const previewScanPage: Task<'previewScanPage'> = ({ maxSide, ...page }, context) =>
  withPage({ ...page, maxPixels: maxSide ** 2 }, context, ({ size }, strips) => {
    const whole = surfaceOf(size, strips);
    const shrunk = resized(whole.canvas, limitedSize(size, maxSide));
    discard(whole);
    return previewOf(shrunk).finally(() => discard(shrunk));
  });

export const writeScanPage: Task<'writeScanPage'> = ({ quality, output, ...page }, context) =>
  withPage(page, context, async ({ size, draw }, strips) => {
    if (page.filter === 'bw') await context.write(output, encodePng({ ...size, colors: 'bilevel' }, strips));
    else if (page.filter === 'gray')
      await context.write(output, [await encodeJpegStrips(size, strips, quality, context)]);
    else await context.write(output, [await drawnJpeg(size, draw, quality, context)]);
    return { path: output, ...size };
  });
