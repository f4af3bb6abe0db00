import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { PromptDialog } from '@/components/PromptDialog';
import { SwitchRow } from '@/components/SwitchRow';

import type { ResizeForm } from '../hooks/useResizeForm';
import { useSample } from '../hooks/useSample';
import { useSavedSettings } from '../hooks/useSavedSettings';
import { describeSettings } from '../services/savedSettings';
import { DimensionsCard } from './DimensionsCard';
import { FileCard } from './FileCard';
import { SamplePreview } from './SamplePreview';
import { SavedList } from './SavedList';

const MAX_NAME_LENGTH = 60;

export function ResizeControls({ form, several }: { form: ResizeForm; several: boolean }): ReactNode {
  const sample = useSample();
  const saved = useSavedSettings();
  const [naming, setNaming] = useState(false);
  return (
    <>
      {saved.list.length > 0 && <SavedList saved={saved} onApply={form.apply} />}
      <DimensionsCard form={form} outcome={several ? undefined : sample.outcome}>
        <SamplePreview sample={sample} several={several} />
        <SwitchRow
          label="Signature"
          hint="Trim to the ink and whiten the paper"
          value={form.options.signature}
          onChange={(signature) => form.change({ signature })}
        />
      </DimensionsCard>
      <FileCard form={form} />
      <Button
        look="plain"
        label="Save these settings"
        icon={BookmarkPlus}
        onPress={() => form.submit(() => setNaming(true))}
      />
      {naming && (
        <PromptDialog
          title="Save these settings"
          field={{ label: 'Name', hint: describeSettings(form.options), maxLength: MAX_NAME_LENGTH }}
          action="Save"
          onSubmit={(name) => saved.add(name, form.options)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
