import type { ReactNode } from 'react';

import { OutputPicture } from '@/components/OutputPicture';
import type { ResultExtrasProps } from '@/features/job';

export function PassportResult({ outputs: [photo] }: ResultExtrasProps): ReactNode {
  return <OutputPicture file={photo} />;
}
