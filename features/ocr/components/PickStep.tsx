import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { LanguagePicker } from '@/components/LanguagePicker';
import { MenuRow } from '@/components/MenuRow';
import { Text } from '@/components/Text';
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
      {pictures.length > 0 && <CropCard pictures={pictures} onCrop={(input) => goTo({ name: 'crop', input })} />}
      {ready.length > 0 && (
        <Card>
          <LanguagePicker value={options.language} onChange={(language) => setOptions({ language })} />
        </Card>
      )}
      <InputPicker camera />

      {step.name === 'askToReplace' && (
        <Dialog title="Replace your edited text?" onClose={() => goTo({ name: 'pick' })}>
          <Text tone="muted">Recognizing again drops the changes that you typed.</Text>
          <Button label="Keep my text" onPress={showText} />
          <Button look="danger" label="Replace" onPress={recognize} />
        </Dialog>
      )}
    </ToolLayout>
  );
}
