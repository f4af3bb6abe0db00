import { round } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { FieldPair } from '@/components/FieldPair';
import { FormField } from '@/components/FormField';
import { PASSPORT_PRESETS } from '@/constants/passportPresets';

import type { PassportForm } from '../hooks/usePassportForm';
import { CUSTOM, PIXELS_PER_UNIT, type PassportOptions } from '../services/options';

type Unit = PassportOptions['customUnit'];

const COUNTRIES: Option<string>[] = [
  ...PASSPORT_PRESETS.map(({ countryCode, label, widthMm, heightMm }) => ({
    value: countryCode,
    label,
    hint: `${widthMm}×${heightMm} mm`,
  })),
  { value: CUSTOM, label: 'Custom size' },
];

const UNITS: Option<Unit>[] = [
  { value: 'mm', label: 'Millimeters' },
  { value: 'px', label: 'Pixels' },
];

export function SizeCard({ form }: { form: PassportForm }): ReactNode {
  const { country, customUnit, customWidth, customHeight } = form.options;
  const convertTo = (unit: Unit): void => {
    const converted = (side: number | null): number | null =>
      side && round((side * PIXELS_PER_UNIT[customUnit]) / PIXELS_PER_UNIT[unit], unit === 'mm' ? 1 : 0);
    form.change({ customUnit: unit, customWidth: converted(customWidth), customHeight: converted(customHeight) });
  };
  return (
    <Card title="Country">
      <Choice
        hideLabel
        label="Country"
        options={COUNTRIES}
        value={country}
        onChange={(chosen) => form.change({ country: chosen })}
      />
      {country === CUSTOM && (
        <>
          <Choice label="Unit" options={UNITS} value={customUnit} onChange={convertTo} />
          <FieldPair>
            <FormField label="Width" {...form.field('customWidth', customUnit)} />
            <FormField label="Height" {...form.field('customHeight', customUnit)} />
          </FieldPair>
        </>
      )}
    </Card>
  );
}
