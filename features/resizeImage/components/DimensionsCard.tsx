import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { FieldPair } from '@/components/FieldPair';
import { FormField } from '@/components/FormField';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/SwitchRow';
import type { Size } from '@/utils/geometry';
import type { Fit } from '@/utils/imageLayout';

import type { ResizeForm } from '../hooks/useResizeForm';
import { fitOf, PERCENT } from '../services/options';

const UNITS = [
  { value: false, label: 'Pixels' },
  { value: true, label: 'Percentage' },
];

const FIT_CHOICES: Option<Fit>[] = [
  { value: 'crop', label: 'Crop' },
  { value: 'pad', label: 'Pad' },
  { value: 'stretch', label: 'Stretch' },
];

interface Props {
  form: ResizeForm;
  /** The result's size, where there is only one picture. */
  outcome: Size | undefined;
  children: ReactNode;
}

function PixelFields({ form, outcome }: Omit<Props, 'children'>): ReactNode {
  const { options } = form;
  const locked = form.sizing === 'locked';
  return (
    <>
      <SwitchRow
        label="Lock ratio"
        hint={locked ? 'Turn off to set both sides' : 'Both sides are exactly as typed'}
        value={locked}
        onChange={(lock) => form.setSizing(lock ? 'locked' : 'exact')}
      />
      <FieldPair>
        <FormField
          label="Width"
          placeholder={String(outcome?.width ?? 'Auto')}
          {...form.field('widthPx', 'px', locked ? { heightPx: null } : {})}
        />
        <FormField
          label="Height"
          placeholder={String(outcome?.height ?? 'Auto')}
          {...form.field('heightPx', 'px', locked ? { widthPx: null } : {})}
        />
      </FieldPair>
      {!locked && (
        <Choice
          label="If the shape differs"
          options={FIT_CHOICES.filter(({ value }) => fitOf({ ...options, fit: value }) === value)}
          value={fitOf(options)}
          onChange={(fit) => form.change({ fit })}
        />
      )}
    </>
  );
}

export function DimensionsCard({ form, outcome, children }: Props): ReactNode {
  const inPercent = form.sizing === 'percent';
  return (
    <Card title="Dimensions">
      <Choice
        hideLabel
        label="Resize by"
        options={UNITS}
        value={inPercent}
        onChange={(next) => next !== inPercent && form.setSizing(next ? 'percent' : 'locked')}
      />
      {inPercent ? (
        <SliderRow
          label="Scale"
          unit="%"
          {...PERCENT}
          value={form.options.percent}
          onChange={(percent) => form.change({ percent })}
        />
      ) : (
        <PixelFields form={form} outcome={outcome} />
      )}
      {children}
    </Card>
  );
}
