import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import type { SavedFormat } from '@/engine/protocol/imageResize';
import { failure } from '@/utils/errors';
import { scaledSize, turnedSize, type Rect, type Rotation, type Size } from '@/utils/geometry';
import { isSameSize } from '@/utils/imageLayout';
import type { Encoding } from '@/utils/imageSizeSearch';

import type { Storage } from '../Device';

/** The part `crop` of the upright picture is scaled to `size`, and then turned. */
export interface Manipulation {
  crop: Rect;
  size: Size;
  rotation: Rotation;
}

/** Android scales in one bilinear step, which skips pixels below half size. Returns the size reached. */
function halveTowards(context: ImageManipulatorContext, from: Size, to: Size): Size {
  if (from.width <= 2 * to.width && from.height <= 2 * to.height) return from;
  const half = {
    width: Math.max(to.width, Math.ceil(from.width / 2)),
    height: Math.max(to.height, Math.ceil(from.height / 2)),
  };
  return halveTowards(context.resize(half), half, to);
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** A picture that the manipulator decodes once, and then saves at any quality and scale. */
export class ScaledPicture {
  private smaller: { scale: number; image: ImageRef } | undefined;

  private constructor(
    private readonly storage: Storage,
    private readonly image: ImageRef,
    private readonly size: Size,
  ) {}

  static async open(
    storage: Storage,
    source: Size & { path: string },
    { crop, size, rotation }: Manipulation,
  ): Promise<ScaledPicture> {
    const context = ImageManipulator.manipulate(storage.uri(source.path));
    const cropped = { width: crop.w, height: crop.h };
    const turned = turnedSize(size, rotation);
    if (!isSameSize(cropped, source)) context.crop({ originX: crop.x, originY: crop.y, ...cropped });
    const halved = halveTowards(context, cropped, size);
    if (rotation) context.rotate(rotation);
    // iOS rounds a turned picture's size down, so the last step is always one that names the size.
    if (rotation || !isSameSize(halved, size)) context.resize(turned);
    const image = await render(context).catch((cause: unknown) => Promise.reject(failure('unreadable', cause)));
    return new ScaledPicture(storage, image, turned);
  }

  /** Resolves to a URI in the cache, which the caller adopts or discards. */
  async save({ quality, scale }: Encoding, format: SavedFormat): Promise<string> {
    const image = await this.scaledBy(scale);
    const { uri } = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      // Android truncates, and 0.57 × 100 is just under 57.
      compress: Math.min(1, (quality + 0.01) / 100),
    });
    return uri;
  }

  close(): void {
    this.release(this.smaller?.image);
    this.release(this.image);
  }

  private async scaledBy(scale: number): Promise<ImageRef> {
    if (scale === 1) return this.image;
    if (this.smaller?.scale !== scale) {
      this.release(this.smaller?.image);
      this.smaller = undefined;
      const size = scaledSize(this.size, scale);
      const context = ImageManipulator.manipulate(this.image);
      halveTowards(context, this.size, size);
      this.smaller = { scale, image: await render(context.resize(size)) };
    }
    return this.smaller.image;
  }

  private release(image: (ImageRef & { uri?: string }) | undefined): void {
    // In a browser, a ref has a URL to a copy of its picture, which `release` leaves behind.
    if (image?.uri) void this.storage.discard(image.uri);
    image?.release();
  }
}
