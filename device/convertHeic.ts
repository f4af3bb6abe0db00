import { Mutex } from 'es-toolkit';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { storage } from './storage';

const QUALITY = 0.92;
// The manipulator decodes at full size, which is 200 MB for a 50 MP photo.
const oneAtATime = new Mutex();

async function convert(path: string, output: string): Promise<void> {
  const context = ImageManipulator.manipulate(storage.uri(path));
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    await storage.adopt(uri, output);
  } finally {
    image?.release();
    context.release();
  }
}

export async function convertHeic(path: string, output: string): Promise<void> {
  await oneAtATime.acquire();
  await convert(path, output).finally(() => oneAtATime.release());
}
