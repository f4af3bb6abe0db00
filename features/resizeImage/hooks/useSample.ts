import type { Preview } from '@/engine/protocol/image';
import { useJob } from '@/features/job';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { rotationOf } from '@/services/job/inputs';
import { turnedSize, type Rotation, type Size } from '@/utils/geometry';
import type { Fit } from '@/utils/imageLayout';

import { fitOf, unturnedLayout, type ResizeOptions } from '../services/options';

const PREVIEW_SIDE = 640;

/** The first picture as it will come out. */
export interface Sample {
  picture: Loaded<Preview>;
  fit: Fit;
  rotation: Rotation;
  /** Unknown until a signature has been trimmed. */
  outcome: Size | undefined;
}

export function useSample(): Sample {
  const { engines, previews } = useServices();
  const { ready, options } = useJob<ResizeOptions, 'image'>();
  const [{ path, facts }] = ready;
  const picture = useLoaded(`${path} ${options.signature}`, (signal) =>
    options.signature
      ? engines.image.previewSignature({ path }, { signal })
      : previews.get({ path, maxSide: PREVIEW_SIDE }, signal),
  );
  const rotation = rotationOf(ready[0], options);
  const source = options.signature ? picture.value : facts;
  const outcome = source && turnedSize(unturnedLayout(source, options, rotation).frame, rotation);
  return { picture, fit: fitOf(options), rotation, outcome };
}
