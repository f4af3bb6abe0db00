import { chunk } from 'es-toolkit';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FileRow } from '@/components/FileRow';
import { Hairline } from '@/components/Hairline';
import { Row } from '@/components/Row';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { MESSAGES } from '@/constants/messages';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useTools } from '@/features/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFiles } from '@/hooks/useServices';

import { ToolTile } from '../components/ToolTile';

const RECENT_COUNT = 5;
// A column's share of the screen when its tile's longest word just fits.
const NARROWEST_COLUMN = 115;
const TILE_GAP = 9;

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const tools = useTools();
  const recent = useFiles().slice(0, RECENT_COUNT);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(3, Math.floor(width / (NARROWEST_COLUMN * fontScale))));

  return (
    <TabScreen title="Pocketfold" line="Your files never leave this device">
      <Panel style={styles.grid}>
        {chunk(tools, columns).map((row) => (
          <View key={row[0].id} style={styles.tiles}>
            {row.map((tool) => (
              <ToolTile key={tool.id} tool={tool} onPress={() => navigation.navigate('Tool', { toolId: tool.id })} />
            ))}
          </View>
        ))}
      </Panel>

      <Row spread wrap style={styles.section}>
        <Text variant="title" role="heading" aria-level={2}>
          Recent
        </Text>
        {recent.length > 0 && (
          <Button look="plain" label="See all" onPress={() => navigation.navigate('Tabs', { screen: 'Files' })} />
        )}
      </Row>
      <Panel>
        {recent.length === 0 && <EmptyState icon={FolderOpen} title={MESSAGES.noFiles} />}
        {recent.map((file, index) => (
          <Fragment key={file.id}>
            {index > 0 && <Hairline />}
            <FileRow file={file} onPress={() => navigation.navigate('FileDetail', { fileId: file.id })} />
          </Fragment>
        ))}
      </Panel>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: TILE_GAP, gap: TILE_GAP },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  section: { paddingLeft: SPACE.sm, minHeight: TOUCH_TARGET, alignContent: 'center', marginVertical: -SPACE.xs },
});
