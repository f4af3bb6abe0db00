import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { Text } from '@/components/Text';

import type { PassportForm } from '../hooks/usePassportForm';
import { backgroundOf, type Background } from '../services/options';

const BACKGROUNDS: Option<Background>[] = [
  { value: 'white', label: 'White' },
  { value: 'grey', label: 'Light grey' },
  { value: 'original', label: 'Keep original' },
];

export function BackgroundCard({ form }: { form: PassportForm }): ReactNode {
  return (
    <Card title="Background">
      <Choice
        hideLabel
        label="Background"
        options={BACKGROUNDS}
        value={backgroundOf(form.options).name}
        onChange={(background) => form.change({ background })}
      />
      <Text variant="caption" tone="muted">
        Some authorities refuse an edited background. For those, stand before a plain wall and keep the original.
      </Text>
    </Card>
  );
}
