import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Focus from 'lucide-react-native/icons/focus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLUMN, FIXED, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface ToggleProps {
  label: string;
  text?: string;
  icon: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
}

function Toggle({ label, text, icon: Icon, value, onChange }: ToggleProps): ReactNode {
  const color = value ? FIXED.ink : FIXED.white;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.toggle, value && styles.on]}
    >
      <Icon size={19} color={color} />
      {text && (
        <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color }}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  title: string;
  automatic: boolean;
  onAutomatic(automatic: boolean): void;
  torch: boolean;
  onTorch(lit: boolean): void;
}

export function CameraHeader({ title, automatic, onAutomatic, torch, onTorch }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      <IconButton label="Back" icon={ArrowLeft} color={FIXED.white} onPress={() => navigation.goBack()} />
      <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <Toggle label="Auto capture" text="Auto" icon={Focus} value={automatic} onChange={onAutomatic} />
      <Toggle label="Flashlight" icon={Zap} value={torch} onChange={onTorch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN, padding: SPACE.sm },
  title: { flex: 1, color: FIXED.white },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 22,
    backgroundColor: FIXED.glaze,
  },
  on: { backgroundColor: FIXED.white },
});
