import type { ImageSource } from '@/engine/protocol/image';
import type { TaskContext } from '@/engine/worker/task';
import { failure } from '@/utils/errors';

/** The one way in which a picture opens: upright, in sRGB, with its transparency. The caller closes it. */
export async function openPicture({ path }: ImageSource, context: TaskContext): Promise<ImageBitmap> {
  const file = await context.read(path);
  return createImageBitmap(file).catch((cause: unknown) => Promise.reject(failure('unreadable', cause)));
}
