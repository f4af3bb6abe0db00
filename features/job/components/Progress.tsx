import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Gradient } from '@/components/Gradient';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/useTheme';

import { useJob } from '../hooks/useJob';

export function Progress(): ReactNode {
  const theme = useTheme();
  const { job, tool } = useJob();
  const percent = useStore(job.store, ({ activity }) => Math.round((activity?.progress ?? 1) * 100));
  const step = useStore(job.store, ({ activity }) => activity?.step);

  // A sleeping phone suspends the engine.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog title={tool.title} onClose={() => job.cancel()}>
      <Row>
        <Text tone="muted" style={styles.step}>
          {step}
        </Text>
        <Text variant="title" tone="brand">{`${percent}%`}</Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: theme.border }]}
      >
        <Gradient style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Button look="secondary" label="Cancel" onPress={() => job.cancel()} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  bar: { height: 10, borderRadius: 5, overflow: 'hidden' },
});
