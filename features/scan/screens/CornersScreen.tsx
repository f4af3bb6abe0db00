import Maximize from 'lucide-react-native/icons/maximize';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { LoadingState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ToolLayout, useJob } from '@/features/job';
import { useFeedback } from '@/hooks/useFeedback';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreview } from '@/hooks/usePreview';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { InputFile } from '@/services/job/inputs';
import { AppError } from '@/utils/errors';
import { frameQuad, UNIT, type Quad } from '@/utils/quad';

import { CornerEditor } from '../components/CornerEditor';
import { CornerNudges } from '../components/CornerNudges';
import { useScanPages } from '../hooks/useScanPages';
import { pageOf, type ScanOptions } from '../services/options';

const PHOTO_SIDE = 1600;
const WHOLE_PHOTO = frameQuad(UNIT);

export function CornersScreen({ input, onDone }: { input: InputFile; onDone(): void }): ReactNode {
  const theme = useTheme();
  const { engines } = useServices();
  const { attempt } = useFeedback();
  const { options } = useJob<ScanOptions>();
  const { edit } = useScanPages();
  const photo = usePreview({ path: input.path, maxSide: PHOTO_SIDE });
  const [space, onLayout] = useLayoutSize();
  const [chosen, setChosen] = useState(0);
  const corners = pageOf(input, options).corners ?? WHOLE_PHOTO;
  const place = (moved: Quad): void => edit(input.id, { corners: moved });

  const findEdges = async (): Promise<void> => {
    const found = await engines.image.findPageCorners({ path: input.path });
    if (!found) throw new AppError('noEdges', 'No edges found. Drag the corners into place.');
    place(found);
  };
  const actions = [
    { label: 'Find edges', icon: ScanSearch, onPress: () => void attempt(findEdges) },
    { label: 'Whole photo', icon: Maximize, onPress: () => place(WHOLE_PHOTO) },
  ];

  return (
    <ToolLayout
      title="Corners"
      line="Drag each one onto the page’s corner"
      scrolls={false}
      action="Done"
      onAction={onDone}
      footer={
        <>
          <CornerNudges corners={corners} chosen={chosen} onChange={place} />
          <ActionBar actions={actions} />
        </>
      }
    >
      <View onLayout={onLayout} style={[styles.space, { backgroundColor: theme.well }]}>
        {photo.status === 'loading' && <LoadingState label="Opening the photo" />}
        {photo.status === 'failed' && <Notice tone="error">{photo.error.message}</Notice>}
        {photo.value && space && (
          <CornerEditor
            photo={photo.value}
            space={space}
            corners={corners}
            chosen={chosen}
            onChoose={setChosen}
            onChange={place}
          />
        )}
      </View>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1 },
});
