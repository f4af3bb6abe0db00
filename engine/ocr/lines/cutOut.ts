import type { Size } from '@/utils/geometry';

import type { Gray, Sampler } from '../gray';
import { pointOn, rotated, type LineShape } from './lineShape';

/** What a shape covers, straightened and stretched to `size`. */
export function cutOut(sampler: Sampler, shape: LineShape, size: Size): Gray {
  return sampler.cut(
    size,
    (x) => pointOn(shape, (x / size.width - 0.5) * shape.length, -shape.height / 2),
    rotated({ x: 0, y: shape.height / size.height }, shape.angle),
  );
}
