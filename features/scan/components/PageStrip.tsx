import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useJob } from '@/features/job';
import { useTheme } from '@/hooks/useTheme';
import type { JobInput } from '@/services/job/inputs';

import { PageThumbnail } from './PageThumbnail';

const TILE = { width: 48, height: 60 };
const PITCH = TILE.width + 6;

interface Props {
  shownIndex: number;
  onShow(id: string): void;
  onAdd(): void;
}

export function PageStrip({ shownIndex, onShow, onAdd }: Props): ReactNode {
  const theme = useTheme();
  const { inputs } = useJob();
  const list = useRef<FlatList<JobInput>>(null);
  const offset = Math.max(0, shownIndex - 2) * PITCH;
  useEffect(() => {
    list.current?.scrollToOffset({ offset });
  }, [offset]);

  return (
    <Row>
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={inputs}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: PITCH, offset: index * PITCH })}
        onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
        renderItem={({ item, index }) => (
          <Touchable aria-label={`Show page ${index + 1}`} onPress={() => onShow(item.id)} style={styles.place}>
            <PageThumbnail input={item} number={index + 1} chosen={index === shownIndex} style={TILE} />
          </Touchable>
        )}
      />
      <IconButton
        label="Add pages"
        icon={Plus}
        color={theme.brand}
        onPress={onAdd}
        style={[styles.add, { borderColor: theme.brand, backgroundColor: theme.brandTint }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { width: PITCH },
  add: { ...TILE, borderWidth: 1.5, borderStyle: 'dashed' },
});
