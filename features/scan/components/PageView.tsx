import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Picture } from '@/components/Picture';
import { ZoomView } from '@/components/ZoomView';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { JobInput } from '@/services/job/inputs';

import { usePagePreview } from '../hooks/usePagePreview';

/** One page as it will be saved, which zooms so that its sharpness can be checked. */
export function PageView({ input, label }: { input: JobInput; label: string }): ReactNode {
  const theme = useTheme();
  const preview = usePagePreview(input, 'full');
  if (preview.status === 'failed')
    return <EmptyState icon={FileX} tone="error" title={preview.error.message} line={input.name} />;
  return (
    <ZoomView>
      {() => (
        <View style={styles.page}>
          {preview.value ? (
            <Picture uri={preview.value.uri} label={label} allowDownscaling={false} style={styles.picture} />
          ) : (
            <ActivityIndicator aria-label="Preparing the page" size="large" color={theme.brand} />
          )}
        </View>
      )}
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.sm },
  picture: { flex: 1 },
});
