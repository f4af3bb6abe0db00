import type { CameraOrientation, CameraView, PictureRef } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Storage } from '@/services/Device';
import { limitedSize, type Rotation, type Size } from '@/utils/geometry';

import type { FrameGeometry } from './outline';

const FRAME_SIDE = 640;
const FRAME_QUALITY = 0.8;

export interface Frame {
  geometry: FrameGeometry;
  base64: string;
}

/** How the phone is held, which only iOS reports, and whether the preview is taller than wide. */
export interface Posture {
  held: CameraOrientation;
  portrait: boolean;
}

/** The screen stays upright when the phone is turned, but a still turns with the phone, or lies as the sensor does. */
function rotationToScreen({ width, height }: Size, { held, portrait }: Posture): Rotation {
  if (width > height && portrait) return held === 'landscapeRight' ? 270 : 90;
  return held === 'portraitUpsideDown' ? 180 : 0;
}

async function shrunk(still: PictureRef, storage: Storage): Promise<string> {
  const context = ImageManipulator.manipulate(still);
  try {
    // Android resizes in one bilinear step, which would turn print into noise.
    for (const side of [2 * FRAME_SIDE, FRAME_SIDE]) {
      if (Math.max(still.width, still.height) > side) context.resize(limitedSize(still, side));
    }
    const small = await context.renderAsync();
    const { uri, base64 } = await small
      .saveAsync({ base64: true, compress: FRAME_QUALITY })
      .finally(() => small.release());
    await storage.discard(uri);
    return base64!;
  } finally {
    context.release();
  }
}

/** expo-camera has no frame callback, so a frame is a silent still, shrunk. */
export async function takeFrame(camera: CameraView, posture: Posture, storage: Storage): Promise<Frame> {
  if (Platform.OS === 'web') {
    // A browser's still is already small, and its preview is mirrored unless the camera faces away.
    const { uri, width, height, exif } = await camera.takePictureAsync({ imageType: 'jpg', quality: FRAME_QUALITY });
    const mirrored = exif.facingMode !== 'environment';
    return { base64: uri.split(',')[1], geometry: { width, height, rotation: 0, mirrored } };
  }
  // Android turns a still by gravity and doesn't say which way. With `exif`, it leaves it as the sensor gave it.
  const exif = Platform.OS === 'android';
  const still = await camera.takePictureAsync({ pictureRef: true, shutterSound: false, quality: FRAME_QUALITY, exif });
  try {
    const { width, height } = still;
    const geometry = { width, height, rotation: rotationToScreen(still, posture), mirrored: false };
    return { geometry, base64: await shrunk(still, storage) };
  } finally {
    still.release();
  }
}
