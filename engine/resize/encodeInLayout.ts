import { discard, halvedToward, type Surface } from '@/engine/image/canvas';
import { encodePng } from '@/engine/image/encodePng';
import { drawnJpeg } from '@/engine/image/jpeg';
import { drawnStrips } from '@/engine/image/strips';
import type { Redrawing } from '@/engine/protocol/imageResize';
import type { Assets } from '@/engine/worker/task';
import { scaledSize, turnedSize } from '@/utils/geometry';
import { centredIn } from '@/utils/imageLayout';
import type { Encoding } from '@/utils/imageSizeSearch';
import { ORIENTATION_OF_TURN, UPRIGHTING } from '@/utils/orientation';

/** The file of the picture in its layout, piece by piece. */
export async function* encodeInLayout(
  picture: ImageBitmap,
  request: Redrawing,
  { quality, scale }: Encoding,
  assets: Assets,
): AsyncGenerator<Blob | Uint8Array<ArrayBuffer>> {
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
  if (format === 'jpeg') yield await drawnJpeg(turned, draw, quality, assets);
  else if (transparent) yield* encodePng({ ...turned, colors: 'rgba' }, drawnStrips(turned, draw));
  else yield* encodePng({ ...turned, colors: 'rgb' }, drawnStrips(turned, draw, 'white'));
  if (halved) discard(halved);
}
