import { sumBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FileList } from '@/components/FileList';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FILE_TYPES } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFileActions } from '@/hooks/useFileActions';
import { useRoomy } from '@/hooks/useRoomy';
import { useServices } from '@/hooks/useServices';
import { forgetFiles } from '@/services';
import type { JobResult } from '@/services/job/runTool';
import type { OutputFile } from '@/services/library/outputFile';
import { formatBytes, savingPercent } from '@/utils/sizes';
import { counted } from '@/utils/words';

import { ListOverlay } from '../components/ListOverlay';
import { ResultFiles } from '../components/ResultFiles';
import { ResultHeadline } from '../components/ResultHeadline';
import { ResultPreview } from '../components/ResultPreview';
import { ToolSheet } from '../components/ToolSheet';
import { useJob } from '../hooks/useJob';
import { useTools } from '../hooks/useTools';
import { takesAll } from '../tool';

export function ResultScreen({ result, outputs }: { result: JobResult; outputs: OutputFile[] }): ReactNode {
  const navigation = useAppNavigation();
  const { job, tool } = useJob();
  const roomy = useRoomy();
  const { share, save } = useFileActions();
  const [showing, setShowing] = useState<'tools' | 'files'>();

  // An output lies outside the job's folder, and a protected one's drawn pages mustn't outlive the job.
  const services = useServices();
  const drawnPath = outputs[0].path;
  useEffect(() => () => forgetFiles(services, drawnPath, false), [services, drawnPath]);

  const several = outputs.length > 1;
  const kinds = outputs.map((file) => FILE_TYPES[file.mimeType].kind);
  const nextTools = useTools().filter((next) => takesAll(next, kinds));
  const outputBytes = sumBy(outputs, (file) => file.sizeBytes);
  // Two pages as pictures are no saving on a book: only like is compared with like.
  const saving = takesAll(tool, kinds) ? savingPercent(result.inputBytes, outputBytes) : 0;

  const close = (): void => setShowing(undefined);
  const open = (file: OutputFile): void => {
    close();
    navigation.navigate('FileDetail', { fileId: file.id });
  };
  const continueIn = (toolId: ToolId, options?: object): void => {
    close();
    navigation.replace('Tool', { toolId, options, sources: outputs.map(({ name, path }) => ({ name, path })) });
  };
  const openAll = (): void => (several ? setShowing('files') : open(outputs[0]));

  const otherWaysOut = (
    <Row wrap>
      <Button grow look="secondary" label="Open" icon={Eye} onPress={openAll} />
      <Button grow look="secondary" label="Save to device" icon={Download} onPress={() => save(outputs)} />
    </Row>
  );

  return (
    <Screen
      title="Result"
      line={tool.title}
      headerEnd={<Button look="plain" label="Done" onPress={() => navigation.goBack()} />}
      footer={
        <>
          {roomy && otherWaysOut}
          <Button label="Share" icon={Share2} onPress={() => share(outputs)} />
        </>
      }
    >
      <ResultHeadline
        compact
        icon={result.fellShort ? TriangleAlert : Check}
        tone={result.fellShort ? 'warning' : 'success'}
        title={result.message ?? (several ? `${counted(outputs.length, 'file')} are ready` : 'Your file is ready')}
      >
        {saving > 0 && (
          <Text variant="label" tone="success" maxFontSizeMultiplier={1.5}>
            {`${formatBytes(result.inputBytes)} → ${formatBytes(outputBytes)} · ${saving}%\u00A0smaller`}
          </Text>
        )}
      </ResultHeadline>
      <ResultPreview outputs={outputs} onOpen={openAll} />
      <ResultFiles outputs={outputs} onShowAll={() => setShowing('files')} />
      {result.warnings.map((warning, index) => (
        <Notice key={index} tone="warning">
          {warning}
        </Notice>
      ))}
      {result.notes.map((note, index) => (
        <Notice key={index}>{note}</Notice>
      ))}
      {!roomy && otherWaysOut}
      {tool.ResultExtras && <tool.ResultExtras result={result} outputs={outputs} />}
      <Card>
        {nextTools.map(
          ({ id, icon, shortcut }) =>
            shortcut && (
              <MenuRow key={id} label={shortcut.label} icon={icon} onPress={() => continueIn(id, shortcut.options)} />
            ),
        )}
        {nextTools.length > 0 && (
          <MenuRow label="Use in another tool" icon={LayoutGrid} onPress={() => setShowing('tools')} />
        )}
        <MenuRow
          label="Adjust"
          hint="Go back and make another version"
          icon={SlidersHorizontal}
          onPress={() => job.adjust()}
        />
      </Card>

      {showing === 'tools' && (
        <ToolSheet title="Use in another tool" kinds={kinds} onChoose={continueIn} onClose={close} />
      )}
      {showing === 'files' && (
        <ListOverlay title={counted(outputs.length, 'file')} line="Tap one to open it" onClose={close}>
          <FileList files={outputs} onPress={open} />
        </ListOverlay>
      )}
    </Screen>
  );
}
