import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED, SPACE } from '@/constants/theme';
import { parsePageNumber } from '@/utils/pageNumber';

import { PromptDialog } from './PromptDialog';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  page: number;
  pageCount: number;
  onJump(page: number): void;
}

/** Floats over a viewer, says which page shows, and asks for another when tapped. */
export function PagePill({ page, pageCount, onJump }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${page} / ${pageCount}. Go to page`}
        onPress={() => setAsking(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text variant="tag" style={styles.text}>{`${page} / ${pageCount}`}</Text>
        </View>
      </Touchable>
      {asking && (
        <PromptDialog
          title="Go to page"
          field={{ label: 'Page', inputMode: 'numeric' }}
          action="Go"
          onSubmit={(typed) => onJump(parsePageNumber(typed, pageCount))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: SPACE.xs, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    backgroundColor: FIXED.ink,
    borderWidth: 1,
    borderColor: FIXED.glaze,
  },
  text: { color: FIXED.white },
});
