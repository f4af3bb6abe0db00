import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { useJob, type ResultExtrasProps } from '@/features/job';

import type { ResizeOptions } from '../services/options';

export function ResizeResult({ result }: ResultExtrasProps): ReactNode {
  const { job, options } = useJob<ResizeOptions>();
  return (
    result.details.blocky === true && (
      <Card>
        <MenuRow
          label="Make a cleaner version"
          hint={`The quality went low to fit. With fewer pixels it looks better at ${options.targetKb} KB.`}
          icon={Sparkles}
          onPress={() => job.runAgain({ cleaner: true })}
        />
      </Card>
    )
  );
}
