import type { ReactNode } from 'react';

import type { NumberForm } from '@/hooks/useNumberForm';
import type { KbRange } from '@/utils/kbRange';

import { FieldPair } from './FieldPair';
import { FormField } from './FormField';
import { Text } from './Text';

export function KbRangeFields({ form }: { form: NumberForm<keyof KbRange, KbRange> }): ReactNode {
  return (
    <>
      <FieldPair>
        <FormField label="Minimum size" placeholder="None" {...form.field('minKb', 'KB')} />
        <FormField label="Target size" placeholder="None" {...form.field('targetKb', 'KB')} />
      </FieldPair>
      <Text variant="caption" tone="muted">
        For “20–50 KB”, enter 20 and 50. For “under 200 KB”, only the target.
      </Text>
    </>
  );
}
