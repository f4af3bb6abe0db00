import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps & Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A `Field` that belongs to a react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  onChangeText,
  ...props
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
