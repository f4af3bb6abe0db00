import { discard, halvedToward, type Surface } from '@/engine/image/canvas';
import { blobOf } from '@/engine/image/deflate';
import { encodePng } from '@/engine/image/encodePng';
import { drawnJpeg } from '@/engine/image/jpeg';
import { drawnStrips } from '@/engine/image/strips';
import type { EncodedImage, Redrawing } from '@/engine/protocol/imageResize';
import type { Assets } from '@/engine/worker/task';
import { scaledSize, turnedSize } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import type { Encoding } from '@/utils/imageSizeSearch';
import { ORIENTATION_OF_TURN, UPRIGHTING } from '@/utils/orientation';

/** The picture in its layout, under one encoding. */
export async function redrawn(
  picture: ImageBitmap,
  request: Redrawing,
  { quality, scale }: Encoding,
  assets: Assets,
): Promise<Omit<EncodedImage, 'path'> & { file: Blob }> {
  const { crop, rotation, format, transparent } = request;
  const [size, frame] = [scaledSize(request.size, scale), scaledSize(request.frame, scale)];
  const [across, down] = [size.width / crop.w, size.height / crop.h];
  const whole = { width: picture.width * across, height: picture.height * down };
  const halved = halvedToward(picture, { width: Math.ceil(whole.width), height: Math.ceil(whole.height) });
  const { x, y } = centredIn(frame, size);
  const turned = turnedSize(frame, rotation);
  const draw = (surface: Surface): void => {
    const [a, b, c, d, e, f] = UPRIGHTING[ORIENTATION_OF_TURN[rotation]];
    surface.transform(a, b, c, d, e * turned.width, f * turned.height);
    surface.drawImage(halved?.canvas ?? picture, x - crop.x * across, y - crop.y * down, whole.width, whole.height);
  };
  const asPng = (): Promise<Blob> => {
    const strips = drawnStrips(turned, draw, transparent ? undefined : 'white');
    return blobOf(encodePng({ ...turned, colors: transparent ? 'rgba' : 'rgb' }, strips));
  };
  const file = await (format === 'jpeg' ? drawnJpeg(turned, draw, quality, assets) : asPng());
  if (halved) discard(halved);
  return { ...turned, quality, file, sizeBytes: file.size };
}
