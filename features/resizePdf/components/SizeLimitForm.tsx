import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Choice, type Option } from '@/components/Choice';
import { FormField } from '@/components/FormField';
import { ceilingBytes, formatBytes } from '@/utils/sizes';

import {
  asTyped,
  readLimit,
  suggestedLimits,
  typedUnit,
  withoutUnit,
  type TypedLimit,
  type Unit,
} from '../services/sizeLimit';

const UNITS: Option<Unit>[] = [
  { value: 'KB', label: 'KB' },
  { value: 'MB', label: 'MB' },
];

interface Props {
  /** Of the file that has to fit. */
  sizeBytes: number;
  kb: number | null;
  /** Null while what is typed isn't a size. */
  onChange(kb: number | null): void;
}

export function SizeLimitForm({ sizeBytes, kb, onChange }: Props): ReactNode {
  const { control, getValues, setValue, trigger } = useForm<TypedLimit>({
    mode: 'onChange',
    // So that the 5 of 500 isn't refused.
    delayError: 700,
    defaultValues: kb ? asTyped(kb) : { amount: '', unit: 'KB' },
  });
  const unit = useWatch({ control, name: 'unit' });
  const suggestions = suggestedLimits(sizeBytes).map((value) => ({ value, label: formatBytes(ceilingBytes(value)) }));

  function enter(limit: TypedLimit): void {
    setValue('amount', limit.amount);
    setValue('unit', limit.unit);
    if (limit.amount) void trigger('amount');
    onChange(readLimit(limit).kb);
  }

  return (
    <>
      {suggestions.length > 0 && (
        <Choice
          label="Common limits"
          options={suggestions}
          value={kb ?? 0}
          onChange={(chosen) => enter(asTyped(chosen))}
        />
      )}
      <FormField
        control={control}
        name="amount"
        label="Size limit"
        inputMode="decimal"
        returnKeyType="done"
        suffix={unit}
        hint={kb && ceilingBytes(kb) >= sizeBytes ? 'This PDF already fits.' : undefined}
        rules={{ validate: (_, limit) => readLimit(limit).problem }}
        onChangeText={(amount) => {
          setValue('unit', typedUnit(amount) ?? unit);
          onChange(readLimit({ amount, unit }).kb);
        }}
      />
      <Choice
        hideLabel
        label="Unit"
        options={UNITS}
        value={unit}
        onChange={(chosen) => enter({ amount: withoutUnit(getValues('amount')), unit: chosen })}
      />
    </>
  );
}
