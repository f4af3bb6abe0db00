import GripVertical from 'lucide-react-native/icons/grip-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Titled } from '@/components/Titled';
import { Touchable } from '@/components/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { isBlocked, isReady, rotationOf, type JobInput, type Rotations } from '@/services/job/inputs';
import { describeFile } from '@/utils/describeFile';
import { turn } from '@/utils/geometry';

import { useJob } from '../hooks/useJob';
import { InputThumbnail } from './InputThumbnail';

interface Props {
  input: JobInput;
  sortable: boolean;
  rotatable: boolean;
  onPress(): void;
}

function statusLine(input: JobInput): string {
  if (input.status === 'locked') return 'Tap to enter its password';
  if (isBlocked(input)) return input.error.message;
  if (!isReady(input)) return 'Opening…';
  const { sizeBytes } = input;
  if (input.kind === 'pdf') return describeFile({ sizeBytes, pageCount: input.facts.pageCount });
  const { width, height, pages } = input.facts;
  return describeFile(
    pages.length > 1 ? { sizeBytes, pageCount: pages.length } : { sizeBytes, widthPx: width, heightPx: height },
  );
}

export function InputRow({ input, sortable, rotatable, onPress }: Props): ReactNode {
  const theme = useTheme();
  const { job, options, setOptions } = useJob<Rotations>();
  const rotation = rotatable ? rotationOf(input, options) : 0;
  const lineTone = input.status === 'refused' ? 'error' : input.status === 'locked' ? 'warning' : 'muted';
  return (
    <Card style={[styles.row, !sortable && styles.withoutGrip]}>
      {sortable && (
        <Sortable.Handle>
          <View testID={`drag ${input.name}`} style={styles.grip}>
            <GripVertical size={20} color={theme.muted} />
          </View>
        </Sortable.Handle>
      )}
      <Touchable onPress={onPress} style={styles.file}>
        <InputThumbnail input={input} rotation={rotation} />
        <Titled isFileName title={input.name} line={statusLine(input)} lineTone={lineTone} />
      </Touchable>
      {rotatable && isReady(input) && (
        <IconButton
          label={`Rotate ${input.name}`}
          icon={RotateCw}
          color={theme.muted}
          onPress={() => setOptions({ rotations: { ...options.rotations, [input.id]: turn(rotation) } })}
        />
      )}
      <IconButton
        label={`Remove ${input.name}`}
        icon={X}
        color={theme.muted}
        onPress={() => job.inputs.remove(input.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  withoutGrip: { paddingLeft: 10 },
  grip: { width: TOUCH_TARGET, height: 60, alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.xs },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACE.sm },
});
