import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { Hairline } from '@/components/Hairline';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { InputPicker, ToolLayout, useJob } from '@/features/job';
import { ceilingBytes, formatBytes } from '@/utils/sizes';

import { SizeLimitForm } from '../components/SizeLimitForm';
import { LEVELS, type Level, type ResizePdfOptions } from '../services/options';

const METHODS: Option<ResizePdfOptions['method']>[] = [
  { value: 'level', label: 'By level' },
  { value: 'fit', label: 'Fit under' },
];

const LEVEL_OPTIONS = Object.entries(LEVELS).map(([level, { label, gist, quality, dpi }]) => ({
  value: level as Level,
  label,
  hint: `${gist} · quality ${quality}, ${dpi} dpi`,
}));

export function ResizePdfScreen(): ReactNode {
  const { ready, options, setOptions } = useJob<ResizePdfOptions, 'pdf'>();
  const { method, level, targetKb } = options;
  const [pdf] = ready;
  return (
    <ToolLayout
      action={targetKb ? `Fit under ${formatBytes(ceilingBytes(targetKb))}` : 'Resize'}
      disabled={method === 'fit' && !targetKb}
    >
      <InputPicker />
      {pdf && (
        <Card>
          <Row spread wrap>
            <Text tone="muted">Original size</Text>
            <Text variant="heading">{formatBytes(pdf.sizeBytes)}</Text>
          </Row>
          <Choice
            hideLabel
            label="How to resize"
            options={METHODS}
            value={method}
            onChange={(chosen) => chosen !== method && setOptions({ method: chosen, targetKb: null })}
          />
          <Hairline />
          {method === 'fit' ? (
            <SizeLimitForm sizeBytes={pdf.sizeBytes} kb={targetKb} onChange={(kb) => setOptions({ targetKb: kb })} />
          ) : (
            <Choice
              stacked
              label="Compression level"
              options={LEVEL_OPTIONS}
              value={level}
              onChange={(chosen) => setOptions({ level: chosen })}
            />
          )}
          <Text variant="caption" tone="muted">
            Only images change. Text, links and forms stay as they are.
          </Text>
        </Card>
      )}
    </ToolLayout>
  );
}
