import type { PageGeometry } from '@/engine/protocol/pdfView';
import { failure } from '@/utils/errors';
import { turnedSize, type Point, type Rotation, type Size } from '@/utils/geometry';

import { readFloats } from './heap';
import type { PdfiumDocument } from './PdfiumDocument';

const MEDIA_BOX = 0;
const CROP_BOX = 1;

/** In points, cropped and rotated as the page is shown. */
export function shownSize({ lib, handle }: PdfiumDocument, page: number): Size {
  const size = readFloats(lib, 2, (out) => lib.FPDF_GetPageSizeByIndexF(handle, page - 1, out));
  if (!size) throw failure('unreadable', `Page ${page} is missing`);
  return { width: size[0], height: size[1] };
}

/** Reads only the page's dictionary, so thousands of pages are measured at once. */
export function measurePage(document: PdfiumDocument, page: number): PageGeometry {
  const { lib, handle } = document;

  function cornerOf(box: number): Point | undefined {
    const edges = readFloats(lib, 4, (out) => lib.EPDF_GetPageBoxByIndex(handle, page - 1, box, out));
    const [left, top, right, bottom] = edges ?? [];
    return left === right || top === bottom ? undefined : { x: Math.min(left, right), y: Math.min(top, bottom) };
  }

  const rotation = (lib.EPDF_GetPageRotationByIndex(handle, page - 1) * 90) as Rotation;
  const { width, height } = turnedSize(shownSize(document, page), rotation);
  const media = cornerOf(MEDIA_BOX) ?? { x: 0, y: 0 };
  const crop = cornerOf(CROP_BOX) ?? media;
  return { box: { x: Math.max(media.x, crop.x), y: Math.max(media.y, crop.y), w: width, h: height }, rotation };
}
