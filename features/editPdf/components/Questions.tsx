import type { ReactNode } from 'react';

import { PromptDialog } from '@/components/PromptDialog';

import { useEditor, useEditorState } from '../hooks/useEditor';
import { MARK_NAMES } from '../services/markTools';
import { typedText } from '../services/typedText';
import { FieldChoiceSheet } from './FieldChoiceSheet';
import { FieldDialog } from './FieldDialog';
import { FillAndSignSheet } from './FormTools';

/** The dialog or sheet with which the editor asks for what it needs. */
export function Questions(): ReactNode {
  const editor = useEditor();
  const question = useEditorState((state) => state.question);
  const close = (): void => editor.ask(null);

  switch (question?.about) {
    case 'markText': {
      const { mark } = question;
      return (
        <PromptDialog
          title={MARK_NAMES[mark.type]}
          field={{ label: 'Text', multiline: true }}
          initial={mark.text ?? ''}
          action={mark.text ? 'Done' : 'Add'}
          onSubmit={(text) => editor.write(mark, typedText(text))}
          onClose={close}
        />
      );
    }
    case 'fieldText':
      return <FieldDialog field={question.field} onClose={close} />;
    case 'fieldChoice':
      return <FieldChoiceSheet field={question.field} onClose={close} />;
    case 'fillAndSign':
      return <FillAndSignSheet onClose={close} />;
    default:
      return null;
  }
}
