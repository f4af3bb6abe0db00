import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { Field } from '@/components/Field';
import { SwitchRow } from '@/components/SwitchRow';
import { useJob } from '@/features/job';

import type { PageSelection } from '../hooks/usePageSelection';
import { QUALITIES, type PdfToJpgOptions } from '../services/options';

const QUALITY_OPTIONS = QUALITIES.map((quality) => ({ ...quality, hint: String(quality.value) }));

export function ExportOptions({ selection }: { selection: PageSelection }): ReactNode {
  const { options, setOptions } = useJob<PdfToJpgOptions>();
  return (
    <Card>
      <Choice
        label="Quality"
        options={QUALITY_OPTIONS}
        value={options.quality}
        onChange={(quality) => setOptions({ quality })}
      />
      <Field
        label="Pages"
        placeholder="Tap below, or type 1-3, 7"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        value={selection.text}
        // The error takes this line's place, so the thumbnails don't move under a finger.
        hint={`${selection.selected.size} of ${selection.everyPage.length} selected`}
        error={selection.problem}
        onChangeText={selection.type}
      />
      <SwitchRow
        label="Select all"
        value={selection.selected.size === selection.everyPage.length}
        onChange={selection.selectAll}
      />
    </Card>
  );
}
