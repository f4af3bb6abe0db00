import { useState, type ReactNode } from 'react';

import { Field } from '@/components/Field';
import { nameProblem } from '@/utils/names';

/** Stores each usable name as it is typed, and keeps the last one while the text isn't usable. */
export function FolderNameField({ stored, onChange }: { stored: string; onChange(name: string): void }): ReactNode {
  const [typed, setTyped] = useState<string>();
  return (
    <Field
      label="Output folder name"
      hint="Save to device puts PDFs and text in this folder, and images in your photo library."
      value={typed ?? stored}
      error={nameProblem(typed ?? stored)}
      autoCorrect={false}
      onBlur={() => setTyped(undefined)}
      onChangeText={(text) => {
        setTyped(text);
        if (!nameProblem(text)) onChange(text.trim());
      }}
    />
  );
}
