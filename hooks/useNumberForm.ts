import { useForm, type UseControllerProps } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { Problems } from '@/utils/problems';
import { parseTypedNumber } from '@/utils/typedNumber';

type Texts = Record<string, string>;
type NumberFieldProps = Pick<UseControllerProps<Texts>, 'control' | 'name' | 'rules'> &
  Pick<TextInputProps, 'inputMode' | 'returnKeyType' | 'onChangeText'> & { suffix: string };

export interface NumberForm<Name, Options> {
  /** The props of that option's `FormField`. Typing in it also makes the change `along`. */
  field(name: Name, unit: 'px' | 'mm' | 'KB', along?: Partial<Options>): NumberFieldProps;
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
  const { control, handleSubmit, setValue, clearErrors, getFieldState, trigger } = useForm<Texts>({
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
        ({ [name]: parseTypedNumber(text, { unit, fractional: unit === 'mm' }) }) as Partial<Options>;
      return {
        control,
        name,
        suffix: unit,
        inputMode: unit === 'px' ? 'numeric' : 'decimal',
        returnKeyType: 'done',
        rules: {
          validate: (text: string) =>
            text.trim() && read(text)[name] === null
              ? 'Enter a number'
              : problemsOf({ ...options, ...read(text) })[name],
          // One field's problem may have been solved in another.
          onBlur: () => trigger(names.filter((other) => getFieldState(other).invalid)),
        },
        onChangeText(text) {
          setOptions(read(text));
          change(along);
        },
      };
    },
  };
}
