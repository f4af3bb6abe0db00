import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { toAppError } from '@/utils/errors';
import { shownText, type PdfField } from '@/utils/marks/pdfField';
import { counted } from '@/utils/words';

import { useEditor, useKeptPages } from '../hooks/useEditor';
import { fieldAfter, filledField } from '../services/edits';
import { fieldTitle } from '../services/fieldTitle';
import { typedText } from '../services/typedText';
import { FieldInPlace } from './FieldInPlace';

/** Asks for a field's text. Next goes on to the following field with the keyboard still up. */
export function FieldDialog({ field, onClose }: { field: PdfField; onClose(): void }): ReactNode {
  const editor = useEditor();
  const { fields, geometries } = editor.pdf.known;
  const measuredPages = useKeptPages().filter(({ page }) => page <= geometries.length);
  const next = fieldAfter(field, fields, measuredPages);
  const valuesFor = (shown: PdfField): { text: string } => ({ text: shownText(filledField(editor.edits, shown)) });
  const { control, getValues, reset, setError } = useForm({ defaultValues: valuesFor(field), mode: 'onChange' });
  const multiline = field.flow === 'wrap';

  const fillAndGo = (to: PdfField | undefined): void => {
    try {
      editor.fill(field, [typedText(getValues('text'), field.maxLength)].filter(Boolean));
    } catch (error) {
      return setError('text', { message: toAppError(error).message }, { shouldFocus: true });
    }
    if (!to) return onClose();
    reset(valuesFor(to), { keepFieldsRef: true });
    editor.ask({ about: 'fieldText', field: to });
  };

  return (
    <Dialog title="Fill in" onClose={onClose}>
      <FieldInPlace field={field} />
      <FormField
        // A text input that changes its kind is a new one, which takes the focus as it appears.
        key={String(multiline)}
        control={control}
        name="text"
        label={fieldTitle(field)}
        hint={field.maxLength ? `Up to ${counted(field.maxLength, 'character')}` : undefined}
        autoFocus
        autoCorrect={false}
        multiline={multiline}
        {...(!multiline && {
          submitBehavior: 'submit',
          enterKeyHint: next ? 'next' : 'done',
          onSubmitEditing: () => fillAndGo(next),
        })}
      />
      <Row wrap>
        <Button grow look="plain" label="Cancel" onPress={onClose} />
        {next && <Button grow look="secondary" label="Next" onPress={() => fillAndGo(next)} />}
        <Button grow label="Done" onPress={() => fillAndGo(undefined)} />
      </Row>
    </Dialog>
  );
}
