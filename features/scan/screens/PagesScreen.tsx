import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Choice, type Option } from '@/components/Choice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RADIUS } from '@/constants/theme';
import type { ScanFilter } from '@/engine/protocol/scan';
import { ToolLayout, useJob } from '@/features/job';
import { isReady, type JobInput } from '@/services/job/inputs';
import { turn } from '@/utils/geometry';

import { PageStrip } from '../components/PageStrip';
import { PageView } from '../components/PageView';
import { useScanPages } from '../hooks/useScanPages';
import { isSearched, pageOf, type ScanOptions } from '../services/options';

export type Step = 'camera' | 'retake' | 'corners' | 'order' | 'save';

const FILTERS: Option<ScanFilter>[] = [
  { value: 'original', label: 'Original' },
  { value: 'gray', label: 'Grayscale' },
  { value: 'bw', label: 'B/W' },
];

interface Props {
  shown: JobInput;
  onShow(id: string): void;
  onOpen(step: Step): void;
}

export function PagesScreen({ shown, onShow, onOpen }: Props): ReactNode {
  const { inputs, ready, options } = useJob<ScanOptions>();
  const { edit, filterAll, remove } = useScanPages();
  const [deleting, setDeleting] = useState(false);
  const index = inputs.indexOf(shown);
  const { corners, filter, rotation } = pageOf(shown, options);
  const editable = isReady(shown) && isSearched(shown, options);
  const filtersDiffer = editable && ready.some((input) => pageOf(input, options).filter !== filter);

  const deletePage = (): void => {
    const neighbour = inputs[index + 1] ?? inputs[index - 1];
    setDeleting(false);
    remove(shown.id);
    if (neighbour) onShow(neighbour.id);
    else onOpen('camera');
  };

  const actions = [
    { label: 'Corners', icon: Crop, disabled: !editable, onPress: () => onOpen('corners') },
    {
      label: 'Rotate',
      icon: RotateCw,
      disabled: !editable,
      onPress: () => edit(shown.id, { rotation: turn(rotation) }),
    },
    { label: 'Retake', icon: Camera, onPress: () => onOpen('retake') },
    { label: 'Reorder', icon: LayoutGrid, disabled: inputs.length < 2, onPress: () => onOpen('order') },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => setDeleting(true) },
  ];

  return (
    <ToolLayout
      title={`Page ${index + 1} of ${inputs.length}`}
      line={editable && !corners ? 'No edges found: whole photo kept' : 'Check each page, then finish'}
      action="Finish"
      onAction={() => onOpen('save')}
      footer={<ActionBar actions={actions} />}
    >
      <View style={styles.page}>
        <PageView key={shown.id} input={shown} label={`Page ${index + 1}`} />
      </View>
      {filtersDiffer && (
        <Button look="secondary" icon={Layers} label="Apply filter to all" onPress={() => filterAll(filter)} />
      )}
      <Choice
        hideLabel
        label="Filter"
        options={FILTERS}
        value={filter}
        onChange={(chosen) => (inputs.length > 1 ? edit(shown.id, { filter: chosen }) : filterAll(chosen))}
      />
      <PageStrip shownIndex={index} onShow={onShow} onAdd={() => onOpen('camera')} />

      {deleting && (
        <ConfirmDialog
          title={`Delete page ${index + 1}?`}
          line="It is removed from this scan."
          action="Delete page"
          onConfirm={deletePage}
          onClose={() => setDeleting(false)}
        />
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, minHeight: 170, borderRadius: RADIUS.card, overflow: 'hidden' },
});
