import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange(value: number): void;
}

export function SliderRow({ label, value, min, max, step = 1, unit = '', onChange }: Props): ReactNode {
  const theme = useTheme();
  const name = label.toLowerCase();
  const nudge = (by: number): void => onChange(clamp(value + by, min, max));
  return (
    <View>
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="brand">{`${value}${unit}`}</Text>
      </Row>
      <Row>
        <IconButton label={`Lower ${name}`} icon={Minus} disabled={value <= min} onPress={() => nudge(-step)} />
        <Slider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={theme.brand}
          maximumTrackTintColor={theme.border}
          thumbTintColor={theme.brand}
          style={styles.slider}
        />
        <IconButton label={`Raise ${name}`} icon={Plus} disabled={value >= max} onPress={() => nudge(step)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
});
