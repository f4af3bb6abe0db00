import { round } from 'es-toolkit';
import { useForm, type UseControllerProps } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { Problems } from '@/utils/problems';
import { readTypedNumber, type NumberUnit } from '@/utils/typedNumber';

type Texts = Record<string, string>;
type NumberFieldProps = Pick<UseControllerProps<Texts>, 'control' | 'name' | 'rules'> &
  Pick<TextInputProps, 'inputMode' | 'returnKeyType' | 'onChangeText'> & { suffix: string };

export interface NumberForm<Name, Options> {
  /** The props of that option's `FormField`. Typing in it also makes the change `along`. */
  field(name: Name, unit: NumberUnit, along?: Partial<Options>): NumberFieldProps;
  /** Sets options, and the fields that show them. */
  change(options: Partial<Options>): void;
  /** Calls `action`, or goes to the first field that has a problem. */
  submit(action: () => void): void;
}

function textOf(value: number | null | undefined): string {
  return String(value ?? '');
}

/** Text fields for those of a job's options that are numbers. The options follow each keystroke. */
export function useNumberForm<Name extends string, Options extends Record<Name, number | null>>(
  names: readonly Name[],
  { options, setOptions }: { options: Options; setOptions(change: Partial<Options>): void },
  problemsOf: (options: Options) => Problems<Name>,
): NumberForm<Name, Options> {
  const { control, handleSubmit, getValues, setValue, clearErrors, getFieldState, trigger } = useForm<Texts>({
    mode: 'onTouched',
    defaultValues: Object.fromEntries(names.map((name) => [name, textOf(options[name])])),
  });

  const change = (changed: Partial<Options>): void => {
    setOptions(changed);
    for (const name of names.filter((known) => known in changed)) {
      setValue<string>(name, textOf(changed[name]));
      clearErrors(name);
    }
  };

  return {
    change,
    submit: (action) => void handleSubmit(action)(),
    field(name, unit, along = {}) {
      const read = (text: string): Partial<Options> =>
        ({ [name]: readTypedNumber(text, unit).value }) as Partial<Options>;
      return {
        control,
        name,
        suffix: unit,
        inputMode: unit === 'px' ? 'numeric' : 'decimal',
        returnKeyType: 'done',
        rules: {
          validate: (text: string) =>
            (text.trim() && readTypedNumber(text, unit).problem) || problemsOf({ ...options, ...read(text) })[name],
          onBlur() {
            // Shows how "2 MB" or "1.600" was understood. A third decimal would be read back as thousands.
            const { value } = readTypedNumber(getValues()[name], unit);
            if (value && value === round(value, 2)) setValue<string>(name, textOf(value));
            // One field's problem may have been solved in another.
            void trigger(names.filter((other) => getFieldState(other).invalid));
          },
        },
        onChangeText(text) {
          setOptions(read(text));
          change(along);
        },
      };
    },
  };
}
