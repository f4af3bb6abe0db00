import { useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { ColorRow } from '@/components/ColorRow';
import { FormField } from '@/components/FormField';
import { SwitchRow } from '@/components/SwitchRow';
import { BACKGROUND_COLORS, TRANSPARENT } from '@/constants/backgrounds';
import { FIXED } from '@/constants/theme';
import { useJob } from '@/features/job';

import {
  COLOR_RULE,
  parseColor,
  parseSquareSide,
  SIDE_RULE,
  SQUARE_PX,
  type BgRemoveOptions,
} from '../services/options';

const CUSTOM = 'custom';
const KINDS = [
  { value: TRANSPARENT, label: 'Transparent', hint: 'PNG' },
  { value: FIXED.white, label: 'White', hint: 'JPG' },
  { value: CUSTOM, label: 'Custom', hint: 'JPG' },
];

export type LookForm = UseFormReturn<{ color: string; side: string }>;

function kindOf(background: string): string {
  return KINDS.some(({ value }) => value === background) ? background : CUSTOM;
}

/** Holds what is typed. The job's options get only what is valid. */
export function useLookForm({ background, squarePx }: BgRemoveOptions): LookForm {
  const color = kindOf(background) === CUSTOM ? background : BACKGROUND_COLORS[0].value;
  return useForm({ mode: 'onTouched', defaultValues: { color, side: String(squarePx ?? SQUARE_PX.usual) } });
}

export function LookOptions({ form }: { form: LookForm }): ReactNode {
  const { options, setOptions } = useJob<BgRemoveOptions>();
  const [kind, setKind] = useState(kindOf(options.background));

  const pickColor = (color: string): void => {
    form.setValue('color', color, { shouldValidate: true });
    setOptions({ background: color });
  };
  const pickKind = (picked: string): void => {
    setKind(picked);
    if (picked === CUSTOM) pickColor(parseColor(form.getValues('color')) ?? BACKGROUND_COLORS[0].value);
    else setOptions({ background: picked });
  };
  const switchSquare = (on: boolean): void =>
    setOptions({ squarePx: on ? (parseSquareSide(form.getValues('side')) ?? SQUARE_PX.usual) : null });

  return (
    <Card>
      <Choice label="Background" options={KINDS} value={kind} onChange={pickKind} />
      {kind === CUSTOM && (
        <>
          <ColorRow label="Custom color" colors={BACKGROUND_COLORS} value={options.background} onChange={pickColor} />
          <FormField
            control={form.control}
            name="color"
            label="Color code"
            autoCapitalize="characters"
            autoCorrect={false}
            rules={{ validate: (typed) => parseColor(typed) !== null || COLOR_RULE }}
            onChangeText={(typed) => setOptions({ background: parseColor(typed) ?? options.background })}
          />
        </>
      )}
      <SwitchRow
        label="Product square"
        hint="Centered with an even margin, for shops"
        value={options.squarePx !== null}
        onChange={switchSquare}
      />
      {options.squarePx !== null && (
        <FormField
          control={form.control}
          name="side"
          label="Side"
          suffix="px"
          inputMode="numeric"
          returnKeyType="done"
          rules={{ validate: (typed) => parseSquareSide(typed) !== null || SIDE_RULE }}
          onChangeText={(typed) => setOptions({ squarePx: parseSquareSide(typed) ?? options.squarePx })}
        />
      )}
    </Card>
  );
}
