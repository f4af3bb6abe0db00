import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Row } from '@/components/Row';
import { useFeedback } from '@/hooks/useFeedback';
import { useTheme } from '@/hooks/useTheme';

import type { SavedSettings } from '../hooks/useSavedSettings';
import type { ResizeSettings } from '../services/options';
import { describeSettings } from '../services/savedSettings';

interface Props {
  saved: SavedSettings;
  onApply(settings: ResizeSettings): void;
}

export function SavedList({ saved, onApply }: Props): ReactNode {
  const theme = useTheme();
  const { tell } = useFeedback();
  return (
    <Card title="Saved settings">
      {saved.list.map((entry) => (
        <Row key={entry.name}>
          <View style={styles.entry}>
            <MenuRow
              label={entry.name}
              hint={describeSettings(entry.settings)}
              icon={Bookmark}
              onPress={() => {
                onApply(entry.settings);
                tell(`Using ${entry.name}`);
              }}
            />
          </View>
          <IconButton
            label={`Delete ${entry.name}`}
            icon={Trash}
            color={theme.muted}
            onPress={() => saved.remove(entry)}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1 },
});
