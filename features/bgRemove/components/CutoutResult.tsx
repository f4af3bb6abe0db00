import type { ReactNode } from 'react';

import { OutputPicture } from '@/components/OutputPicture';
import type { ResultExtrasProps } from '@/features/job';

export function CutoutResult({ outputs }: ResultExtrasProps): ReactNode {
  return outputs.length === 1 && <OutputPicture file={outputs[0]} />;
}
