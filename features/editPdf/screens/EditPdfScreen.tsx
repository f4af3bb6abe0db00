import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { InputPicker, ToolLayout, useJob } from '@/features/job';

import { hasEdits, NO_EDITS } from '../services/edits';
import { EditorScreen } from './EditorScreen';

/** The picker, until a PDF is open. A signed one waits there, under the picker's warning. */
export function EditPdfScreen(): ReactNode {
  const { job, ready, options } = useJob<PdfEdits, 'pdf'>();
  const [acceptedId, setAcceptedId] = useState<string>();
  const input = ready.at(0);

  // Edits belong to one file, and must never land on the next.
  useEffect(
    () =>
      job.inputs.store.subscribe(([now], [before]) => {
        if (before && now?.id !== before.id) job.setOptions(NO_EDITS);
      }),
    [job],
  );

  if (input && (!input.facts.signed || acceptedId === input.id)) return <EditorScreen key={input.id} input={input} />;
  return (
    <ToolLayout action={input ? 'Edit anyway' : 'Edit'} onAction={() => setAcceptedId(input?.id)}>
      {hasEdits(options) && (
        <Notice tone="warning">Your unsaved changes belong to this file. Picking another discards them.</Notice>
      )}
      <InputPicker />
    </ToolLayout>
  );
}
