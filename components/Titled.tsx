import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  title: string;
  line?: string;
  tone?: keyof Palette;
  lineTone?: keyof Palette;
  /** Keeps a file's name to one line, cut in the middle so that its ending shows. */
  isFileName?: boolean;
  /** The row gives screen readers the line as its hint, so it is no part of the row's name. */
  lineIsHint?: boolean;
}

/** The text of a row: a title with a quieter line below. */
export function Titled({ title, line, tone, lineTone = 'muted', isFileName, lineIsHint }: Props): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="label" tone={tone} numberOfLines={isFileName ? 1 : undefined} ellipsizeMode="middle">
        {title}
      </Text>
      {line && (
        <Text variant="caption" tone={lineTone} aria-hidden={lineIsHint}>
          {line}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
});
