import type { ReactNode } from 'react';

import { InputPicker, ToolLayout, useJob } from '@/features/job';
import type { PdfInput } from '@/services/job/inputs';
import { counted } from '@/utils/words';

import { ExportOptions } from '../components/ExportOptions';
import { PageGrid } from '../components/PageGrid';
import { usePageSelection } from '../hooks/usePageSelection';

function PagesStep({ pdf }: { pdf: PdfInput }): ReactNode {
  const selection = usePageSelection(pdf);
  const { selected, problem } = selection;
  return (
    <ToolLayout
      action={problem ? 'Export' : `Export ${counted(selected.size, 'page')}`}
      disabled={Boolean(problem)}
      scrolls={false}
    >
      <PageGrid pdf={pdf} selection={selection}>
        <InputPicker />
        <ExportOptions selection={selection} />
      </PageGrid>
    </ToolLayout>
  );
}

export function PdfToJpgScreen(): ReactNode {
  const [pdf] = useJob<object, 'pdf'>().ready;
  if (pdf) return <PagesStep key={pdf.id} pdf={pdf} />;
  return (
    <ToolLayout action="Export">
      <InputPicker />
    </ToolLayout>
  );
}
