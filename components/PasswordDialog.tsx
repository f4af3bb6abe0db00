import type { ReactNode } from 'react';

import { PromptDialog } from './PromptDialog';

interface Props {
  fileName: string;
  onSubmit(password: string): Promise<unknown>;
  onClose(): void;
}

export function PasswordDialog({ fileName, ...handlers }: Props): ReactNode {
  return (
    <PromptDialog
      title={`${fileName} is protected`}
      field={{ label: 'Password', password: true, hint: 'Used to open this file, and never stored.' }}
      action="Continue"
      {...handlers}
    />
  );
}
