import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { LanguagePicker } from '@/components/LanguagePicker';
import { MenuRow } from '@/components/MenuRow';
import { InputPicker, ToolLayout, useJob } from '@/features/job';

import type { Recognition } from '../hooks/useRecognition';
import type { OcrOptions } from '../services/options';
import { CropCard } from './CropCard';

export function PickStep({ step, goTo, upToDate, recognize }: Recognition): ReactNode {
  const { ready, options, setOptions } = useJob<OcrOptions>();
  const pictures = ready.filter((input) => input.kind === 'image');
  const showText = (): void => goTo({ name: 'text' });
  const start = options.edited ? (): void => goTo({ name: 'askToReplace' }) : recognize;

  return (
    <ToolLayout action={upToDate ? 'Show text' : 'Recognize text'} onAction={upToDate ? showText : start}>
      {options.edited && !upToDate && (
        <Card>
          <MenuRow label="Your edited text" hint="Kept until you recognize again" icon={FilePen} onPress={showText} />
        </Card>
      )}
      <InputPicker camera />
      {pictures.length > 0 && <CropCard pictures={pictures} onCrop={(input) => goTo({ name: 'crop', input })} />}
      {ready.length > 0 && (
        <Card>
          <LanguagePicker value={options.language} onChange={(language) => setOptions({ language })} />
        </Card>
      )}

      {step.name === 'askToReplace' && (
        <ConfirmDialog
          title="Replace your edited text?"
          line="Recognizing again drops the changes that you typed."
          action="Replace"
          cancel="Keep my text"
          onConfirm={recognize}
          onClose={showText}
        />
      )}
    </ToolLayout>
  );
}
