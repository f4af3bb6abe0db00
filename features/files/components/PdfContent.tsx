import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { PagePill } from '@/components/PagePill';
import { PasswordDialog } from '@/components/PasswordDialog';
import { MESSAGES } from '@/constants/messages';
import type { PdfSource } from '@/engine/protocol/pdfView';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { forgetFiles } from '@/services';
import type { OutputFile } from '@/services/library/outputFile';

type OpenedPdf = PdfSource & { pageCount: number };

function Pages(pdf: OpenedPdf): ReactNode {
  const services = useServices();
  const [page, setPage] = useState(1);
  const [jumpTo, setJumpTo] = useState({ page: 1 });
  const { path, password } = pdf;
  useEffect(() => () => forgetFiles(services, path, password !== null), [services, path, password]);
  return (
    <>
      <services.device.PdfPreview {...pdf} jumpTo={jumpTo} onPageChange={setPage} />
      <PagePill page={page} pageCount={pdf.pageCount} onJump={(wanted) => setJumpTo({ page: wanted })} />
    </>
  );
}

function Locked({ file }: { file: OutputFile }): ReactNode {
  const { engines } = useServices();
  const [asking, setAsking] = useState(true);
  const [opened, setOpened] = useState<OpenedPdf>();
  const unlock = async (password: string): Promise<void> => {
    const source = { path: file.path, password };
    setOpened({ ...source, pageCount: (await engines.pdf.inspectPdf(source)).pageCount });
  };
  if (opened) return <Pages {...opened} />;
  return (
    <>
      <EmptyState
        icon={Lock}
        title={MESSAGES.passwordNeeded}
        action={{ label: 'Enter password', onPress: () => setAsking(true) }}
      />
      {asking && <PasswordDialog fileName={file.name} onSubmit={unlock} onClose={() => setAsking(false)} />}
    </>
  );
}

export function PdfContent({ file }: { file: OutputFile }): ReactNode {
  const { engines } = useServices();
  const source = { path: file.path, password: null };
  const facts = useLoaded(file.path, (signal) => engines.pdf.inspectPdf(source, { signal }));
  if (facts.status === 'loading') return <LoadingState label="Opening" />;
  if (facts.status === 'ready') return <Pages {...source} pageCount={facts.value.pageCount} />;
  if (facts.error.code === 'wrongPassword') return <Locked file={file} />;
  return (
    <EmptyState icon={FileX} tone="error" title={facts.error.message} line="Open with may show it in another app." />
  );
}
