import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ScrollContext } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { useJob } from '@/features/job';

import { PageThumbnail } from './PageThumbnail';

interface Props {
  chosenId: string;
  onChoose(id: string): void;
  onMove(id: string, toIndex: number): void;
}

export function PageGrid({ chosenId, onChoose, onMove }: Props): ReactNode {
  const { inputs } = useJob();
  const scroll = use(ScrollContext);
  return (
    <View role="radiogroup" aria-label="Page to move">
      <Sortable.Grid
        data={inputs}
        columns={3}
        rowGap={SPACE.sm}
        columnGap={SPACE.sm}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroll}
        renderItem={({ item, index }) => (
          <Touchable
            role="radio"
            aria-label={`Page ${index + 1}`}
            aria-checked={item.id === chosenId}
            onPress={() => onChoose(item.id)}
          >
            <PageThumbnail input={item} number={index + 1} chosen={item.id === chosenId} style={styles.page} />
          </Touchable>
        )}
        onDragEnd={({ key, toIndex }) => {
          onMove(key, toIndex);
          void impactAsync(ImpactFeedbackStyle.Light);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', aspectRatio: 0.72 },
});
