import { xor } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { PromptDialog } from '@/components/PromptDialog';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { COLUMN, SPACE } from '@/constants/theme';
import { ToolLayout, useStepBack } from '@/features/job';
import { AppError } from '@/utils/errors';
import { parsePageNumber } from '@/utils/pageNumber';
import { counted } from '@/utils/words';

import { Bars } from '../components/Bars';
import { HistoryButtons } from '../components/HistoryButtons';
import { MAX_DRAGGABLE_PAGES, PagesGrid } from '../components/PagesGrid';
import { useEditor, useKeptPages } from '../hooks/useEditor';
import { movedPages, rotatedPages } from '../services/pageOrder';

export function PagesScreen({ onDone }: { onDone(): void }): ReactNode {
  const editor = useEditor();
  const pages = useKeptPages();
  const [ticked, setTicked] = useState(new Set<number>());
  const [askingPlace, setAskingPlace] = useState(false);
  useStepBack(onDone);

  const everyPage = pages.map(({ page }) => page);
  const chosen = new Set(everyPage.filter((page) => ticked.has(page)));
  const [none, all] = [chosen.size === 0, chosen.size === pages.length];
  const first = everyPage.findIndex((page) => chosen.has(page));
  const moveTo = (index: number): void => editor.arrange(movedPages(pages, chosen, index));
  const remove = (): void => {
    if (all) throw new AppError('lastPage', 'A PDF needs at least one page');
    editor.arrange(pages.filter(({ page }) => !chosen.has(page)));
  };
  const actions: Action[] = [
    { label: 'Rotate', icon: RotateCw, onPress: () => editor.arrange(rotatedPages(pages, chosen)) },
    { label: 'Earlier', icon: ArrowLeft, onPress: () => moveTo(first - 1) },
    { label: 'Later', icon: ArrowRight, onPress: () => moveTo(first + 1) },
    { label: 'Move to', icon: ArrowRightToLine, onPress: () => setAskingPlace(true) },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => editor.inTurn(remove) },
  ];

  return (
    <ToolLayout
      title="Pages"
      line={pages.length > MAX_DRAGGABLE_PAGES ? 'Tap to select' : 'Hold one to drag it'}
      action="Done"
      onAction={onDone}
      scrolls={false}
      headerEnd={<HistoryButtons />}
      footer={<Bars actions={actions.map((action) => ({ ...action, disabled: none }))} />}
    >
      <Row spread wrap style={styles.summary}>
        <Text variant="label">
          {none ? counted(pages.length, 'page') : `${chosen.size} of ${pages.length} selected`}
        </Text>
        <Button
          look="plain"
          label={all ? 'Select none' : 'Select all'}
          onPress={() => setTicked(new Set(all ? [] : everyPage))}
        />
      </Row>
      <PagesGrid
        pages={pages}
        chosen={chosen}
        onToggle={(page) => setTicked(new Set(xor([...chosen], [page])))}
        onDrop={(page, index) => editor.arrange(movedPages(pages, new Set([page]), index))}
      />
      {askingPlace && (
        <PromptDialog
          title={`Move ${counted(chosen.size, 'page')}`}
          field={{ label: 'New page number', inputMode: 'numeric' }}
          action="Move"
          onSubmit={(typed) => moveTo(parsePageNumber(typed, pages.length) - 1)}
          onClose={() => setAskingPlace(false)}
        />
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  summary: { ...COLUMN, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
});
