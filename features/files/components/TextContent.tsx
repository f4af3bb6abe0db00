import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { MESSAGES } from '@/constants/messages';
import { COLUMN, SPACE } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';

export function TextContent({ file }: { file: OutputFile }): ReactNode {
  const { storage } = useServices().device;
  const paragraphs = useLoaded(file.path, async () => (await storage.readText(file.path)).split('\n\n'));
  if (paragraphs.status === 'loading') return <LoadingState label="Opening" />;
  if (paragraphs.status === 'failed') return <EmptyState icon={FileX} tone="error" title={MESSAGES.unreadable} />;
  return (
    <FlashList
      tabIndex={0}
      data={paragraphs.value}
      renderItem={({ item }) => (
        <Text selectable style={styles.paragraph}>
          {item}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  paragraph: { ...COLUMN, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
