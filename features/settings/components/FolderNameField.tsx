import { useState, type ReactNode } from 'react';

import { Field } from '@/components/Field';
import { nameProblem, tidyName } from '@/utils/names';

/** Stores each usable name as it is typed. While the text isn't usable, the name from before the edit stands. */
export function FolderNameField({ stored, onChange }: { stored: string; onChange(name: string): void }): ReactNode {
  const [edit, setEdit] = useState<{ before: string; text: string }>();
  const before = edit?.before ?? stored;
  return (
    <Field
      label="Output folder name"
      hint="Save to device puts PDFs and text in this folder, and images in your photo library."
      value={edit?.text ?? stored}
      error={edit && nameProblem(tidyName(edit.text))}
      autoCorrect={false}
      onBlur={() => setEdit(undefined)}
      onChangeText={(text) => {
        const name = tidyName(text);
        setEdit({ before, text });
        onChange(nameProblem(name) ? before : name);
      }}
    />
  );
}
