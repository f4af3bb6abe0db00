import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { explainFailure } from '@/services/job/freeSpace';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { FieldProps } from './Field';
import { FormField } from './FormField';
import { Row } from './Row';

interface Props {
  title: string;
  field: FieldProps;
  initial?: string;
  action: string;
  /** What this throws shows beside the field. Otherwise the dialog closes. */
  onSubmit(text: string): Promise<unknown> | void;
  onClose(): void;
}

/** Asks for one piece of text. */
export function PromptDialog({ title, field, initial = '', action, onSubmit, onClose }: Props): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initial } });
  const submit = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setError('text', { message: explainFailure(error).message }, { shouldFocus: true });
    }
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <FormField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={field.multiline ? undefined : () => submit()}
        {...field}
      />
      <Row wrap>
        <Button grow look="plain" label="Cancel" onPress={onClose} />
        <Button grow label={action} busy={formState.isSubmitting} onPress={() => submit()} />
      </Row>
    </Dialog>
  );
}
