import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Screen, type ScreenLayoutProps } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isBlocked } from '@/services/job/inputs';
import { counted } from '@/utils/words';

import { useJob } from '../hooks/useJob';

interface Props extends Partial<ScreenLayoutProps> {
  /** The primary button's label. */
  action: string;
  /** Starts the job unless given. */
  onAction?: () => void;
  /** Beyond the inputs, which are checked here. */
  disabled?: boolean;
}

/** A tool's screen: its header, its content, and one primary button under any `footer`. */
export function ToolLayout({ action, onAction, disabled, footer, ...screen }: Props): ReactNode {
  const { job, tool, inputs, ready } = useJob();
  const draftError = useStore(job.store, (record) => record.draftError);
  const opening = inputs.some(({ status }) => status === 'opening');
  const missing = tool.minInputs - ready.length;
  const blocked = inputs.filter(isBlocked).length;
  const remark =
    missing > 0
      ? `Add ${counted(missing, 'more file')}`
      : blocked > 0 && `${counted(blocked, 'file')} will be left out`;

  return (
    <Screen
      title={tool.title}
      line={tool.line}
      {...screen}
      footer={
        (inputs.length > 0 || footer) && (
          <>
            {draftError && (
              <Text
                variant="tag"
                tone="error"
                role="alert"
                centered
                maxFontSizeMultiplier={1.3}
              >{`Your draft isn’t being kept${draftError.code === 'lowStorage' ? ': storage is full' : ''}`}</Text>
            )}
            {footer}
            {remark && ready.length > 0 && !opening && (
              <Text variant="caption" tone="muted" centered>
                {remark}
              </Text>
            )}
            <Button
              label={action}
              busy={opening}
              disabled={disabled || missing > 0}
              onPress={() => (onAction ? onAction() : job.start())}
            />
          </>
        )
      }
    />
  );
}
