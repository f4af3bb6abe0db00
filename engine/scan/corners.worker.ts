import { openPicture } from '@/engine/image/openPicture';
import { opaquePixels } from '@/engine/pixels/surfaces';
import type { Task } from '@/engine/worker/task';
import { limitedSize } from '@/utils/geometry';
import { rescaledQuad, UNIT, type Quad } from '@/utils/quad';

import { findCorners } from './corners/findCorners';

const SEARCHED_SIDE = 960;

function cornersIn(photo: ImageBitmap): Quad | null {
  const pixels = opaquePixels(photo, limitedSize(photo, SEARCHED_SIDE));
  photo.close();
  const corners = findCorners(pixels);
  return corners && rescaledQuad(corners, pixels, UNIT);
}

export const findPageCorners: Task<'findPageCorners'> = async ({ path }, context) =>
  cornersIn(await openPicture({ path, maxSide: SEARCHED_SIDE }, context));

export const outlinePage: Task<'outlinePage'> = async ({ base64 }) =>
  cornersIn(await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))])));
