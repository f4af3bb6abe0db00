import { encodePng } from '@/engine/image/encodePng';
import { gridOf, type Mask } from '@/engine/pixels/grid';
import { opaquePixels } from '@/engine/pixels/surfaces';
import type { TaskContext } from '@/engine/worker/task';

export async function writeMask(path: string, { width, height, data }: Mask, context: TaskContext): Promise<void> {
  const rgba = new Uint8ClampedArray(data.length * 4);
  for (let cell = 0; cell < data.length; cell++) rgba[cell * 4 + 1] = data[cell] * 255;
  await context.write(path, encodePng({ width, height, colors: 'gray' }, [{ top: 0, width, height, data: rgba }]));
}

export async function readMask(path: string, context: TaskContext): Promise<Mask> {
  const picture = await createImageBitmap(await context.read(path));
  const pixels = opaquePixels(picture);
  picture.close();
  return gridOf(pixels, (cell) => pixels.data[cell * 4] / 255);
}
