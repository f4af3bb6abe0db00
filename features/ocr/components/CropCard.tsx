import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useJob } from '@/features/job';
import { useTheme } from '@/hooks/useTheme';
import type { ImageInput } from '@/services/job/inputs';

import type { OcrOptions } from '../services/options';
import { CroppedPicture } from './CroppedPicture';

interface Props {
  pictures: ImageInput[];
  onCrop(input: ImageInput): void;
}

/** Shows which part of each picture will be read. */
export function CropCard({ pictures, onCrop }: Props): ReactNode {
  const theme = useTheme();
  const { crops } = useJob<OcrOptions>().options;
  const several = pictures.length > 1;
  const actionOn = ({ id }: ImageInput): string => (crops[id] ? 'Adjust crop' : 'Crop');

  const tile = (input: ImageInput): ReactElement => (
    <Touchable
      aria-label={`${actionOn(input)} ${input.name}`}
      onPress={() => onCrop(input)}
      style={several && styles.narrow}
    >
      <CroppedPicture
        input={input}
        crop={crops[input.id]}
        maxSide={several ? 400 : 800}
        inset={SPACE.sm}
        style={[styles.well, { height: several ? 150 : 210 }]}
      />
      <Row style={styles.label}>
        <Crop size={18} color={theme.brand} />
        <Text variant="label" tone="brand" style={styles.text}>
          {actionOn(input)}
        </Text>
      </Row>
    </Touchable>
  );

  return (
    <Card style={styles.card}>
      {several ? (
        <FlatList
          horizontal
          data={pictures}
          renderItem={({ item }) => tile(item)}
          initialNumToRender={4}
          windowSize={3}
          contentContainerStyle={styles.strip}
        />
      ) : (
        tile(pictures[0])
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  strip: { gap: SPACE.sm },
  narrow: { minWidth: 128 },
  well: { borderRadius: RADIUS.control - 2 },
  label: { justifyContent: 'center', paddingTop: 10, paddingBottom: 2 },
  text: { flexShrink: 1 },
});
