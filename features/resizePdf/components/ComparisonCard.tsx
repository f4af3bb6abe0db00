import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useJob, type ResultExtrasProps } from '@/features/job';
import { useTheme } from '@/hooks/useTheme';
import { pdfSource } from '@/services/job/inputs';
import { formatBytes } from '@/utils/sizes';

import type { ResizeDetails } from '../services/resize';
import { Comparison, type Version } from './Comparison';

function SizeBar({ version, share, color }: { version: Version; share: number; color: string }): ReactNode {
  return (
    <View style={styles.size}>
      <Row spread>
        <Text variant="caption" tone="muted">
          {version.label}
        </Text>
        <Text variant="label">{formatBytes(version.sizeBytes)}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: useTheme().well }]}>
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

/** Result's two sizes, and the way to look at what the difference cost. */
export function ComparisonCard({ result, outputs: [{ path, sizeBytes }] }: ResultExtrasProps): ReactNode {
  const theme = useTheme();
  const [pdf] = useJob<object, 'pdf'>().ready;
  const [comparing, setComparing] = useState(false);
  const { pageToCompare }: ResizeDetails = result.details;

  if (!pdf || !pageToCompare) return null;
  const before = { label: 'Before', source: pdfSource(pdf), sizeBytes: pdf.sizeBytes };
  const after = { label: 'After', source: { path, password: pdf.password }, sizeBytes };
  return (
    <Card>
      <SizeBar version={before} share={1} color={theme.outline} />
      <SizeBar version={after} share={sizeBytes / pdf.sizeBytes} color={theme.success} />
      <Button look="secondary" label="Compare pages" icon={SquareSplitHorizontal} onPress={() => setComparing(true)} />
      {comparing && (
        <Comparison
          before={before}
          after={after}
          firstPage={pageToCompare}
          pageCount={pdf.facts.pageCount}
          onClose={() => setComparing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  size: { gap: SPACE.xs },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
