import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { MESSAGES } from '@/constants/messages';
import { ToolLayout, useStepBack } from '@/features/job';

export function NoTextStep({ onBack }: { onBack(): void }): ReactNode {
  useStepBack(onBack);
  return (
    <ToolLayout action="Try again" onAction={onBack}>
      <EmptyState
        icon={SearchX}
        tone="warning"
        title={MESSAGES.noText}
        line="Pocketfold reads print in the Latin alphabet. Crop to the text, or take a closer, sharper photo."
      />
    </ToolLayout>
  );
}
