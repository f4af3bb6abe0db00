import FileX from 'lucide-react-native/icons/file-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Hideable } from '@/components/Hideable';
import { IconButton } from '@/components/IconButton';
import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { ToolLayout, useJob } from '@/features/job';
import { useFeedback } from '@/hooks/useFeedback';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { pdfSource, type PdfInput } from '@/services/job/inputs';

import { HistoryButtons } from '../components/HistoryButtons';
import { Questions } from '../components/Questions';
import { SelectionBar } from '../components/SelectionBar';
import { ToolBar } from '../components/ToolBar';
import { Viewer } from '../components/Viewer';
import { ViewerHint } from '../components/ViewerHint';
import { EditorContext, useEditor, useSelectedMark } from '../hooks/useEditor';
import { EditHistory } from '../services/EditHistory';
import { Editor } from '../services/Editor';
import { hasEdits } from '../services/edits';
import { SourcePdf } from '../services/SourcePdf';
import { PagesScreen } from './PagesScreen';
import { SignatureScreen } from './SignatureScreen';

// The viewer opens on these, and the others are measured behind it.
const FIRST_PAGES = 12;

function Workspace({ input, onPages }: { input: PdfInput; onPages(): void }): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const { job, options } = useJob<PdfEdits>();
  const [view, onLayout] = useLayoutSize();
  const selected = useSelectedMark();
  const opening = useLoaded('first pages', (signal) =>
    Promise.all([editor.pdf.measure(FIRST_PAGES, signal), editor.signature.load()]),
  );
  const opened = opening.status === 'ready';
  const measuring = useLoaded(opened ? 'all pages' : null, (signal) => editor.pdf.measure(Infinity, signal));
  const failed = [opening, measuring].find((step) => step.status === 'failed');

  return (
    <ToolLayout
      action="Save"
      disabled={!hasEdits(options)}
      onAction={() => editor.inTurn(() => job.start())}
      line={undefined}
      scrolls={false}
      headerEnd={
        <>
          <HistoryButtons />
          <IconButton label="Pages" icon={LayoutGrid} disabled={measuring.status !== 'ready'} onPress={onPages} />
        </>
      }
      footer={selected ? <SelectionBar key={selected.id} selected={selected} /> : <ToolBar />}
    >
      {failed ? (
        <EmptyState
          icon={FileX}
          tone="error"
          title={failed.error.message}
          action={{ label: 'Pick another file', onPress: () => job.inputs.remove(input.id) }}
        />
      ) : (
        <>
          <View onLayout={onLayout} style={[styles.shown, { backgroundColor: theme.well }]}>
            {view && opened ? <Viewer view={view} /> : <LoadingState label="Opening the pages" />}
          </View>
          <ViewerHint />
        </>
      )}
    </ToolLayout>
  );
}

/** One open PDF. The viewer stays mounted under the Pages view and the signature pad, so it keeps its place. */
export function EditorScreen({ input }: { input: PdfInput }): ReactNode {
  const { job } = useJob<PdfEdits>();
  const { engines } = useServices();
  const { attempt } = useFeedback();
  const [editor] = useState(() => {
    const pdf = new SourcePdf(engines.pdf, pdfSource(input), input.facts.pageCount);
    return new Editor(pdf, new EditHistory(job), attempt);
  });
  const [arranging, setArranging] = useState(false);
  const signing = useStore(editor.store, ({ question }) => (question?.about === 'signature' ? question : null));

  const openPages = (): void => {
    editor.choose(null);
    setArranging(true);
  };
  return (
    <EditorContext value={editor}>
      <Hideable hidden={arranging || signing !== null}>
        <Workspace input={input} onPages={openPages} />
      </Hideable>
      {arranging && <PagesScreen onDone={() => setArranging(false)} />}
      {signing && <SignatureScreen onSaved={() => editor.sign(signing.field)} onBack={() => editor.ask(null)} />}
      <Questions />
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
});
