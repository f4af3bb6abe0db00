import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { KbRangeFields } from '@/components/KbRangeFields';
import { SliderRow } from '@/components/SliderRow';
import { Text } from '@/components/Text';
import { JPG_QUALITY } from '@/services/settings';

import type { ResizeForm } from '../hooks/useResizeForm';
import { outputFormat, type ResizeSettings } from '../services/options';

const FORMATS: Option<ResizeSettings['format']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'jpeg', label: 'JPG' },
  { value: 'png', label: 'PNG' },
];

function formatHint(settings: ResizeSettings): string {
  if (settings.format === 'png') return 'PNG keeps every detail, and is much larger for photos.';
  return outputFormat(settings, !settings.signature) === 'png'
    ? 'Saved as JPG. A transparent image stays PNG.'
    : 'Saved as JPG. Anything transparent turns white.';
}

export function FileCard({ form }: { form: ResizeForm }): ReactNode {
  const { options } = form;
  return (
    <Card title="File size">
      {options.format !== 'png' && (
        <SliderRow
          label="Quality"
          step={5}
          {...JPG_QUALITY}
          value={options.quality}
          onChange={(quality) => form.change({ quality })}
        />
      )}
      <KbRangeFields form={form} />
      <Choice label="Format" options={FORMATS} value={options.format} onChange={(format) => form.change({ format })} />
      <Text variant="caption" tone="muted">
        {formatHint(options)}
      </Text>
    </Card>
  );
}
