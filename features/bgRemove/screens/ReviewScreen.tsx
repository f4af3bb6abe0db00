import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Hideable } from '@/components/Hideable';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { COLUMN, SPACE } from '@/constants/theme';
import { Step, ToolLayout, useJob } from '@/features/job';
import { counted } from '@/utils/words';

import { LookOptions, useLookForm } from '../components/LookOptions';
import { ReviewTile } from '../components/ReviewTile';
import type { Search } from '../hooks/useSubjects';
import type { BgRemoveOptions } from '../services/options';
import { PhotoScreen } from './PhotoScreen';

const NARROWEST_TILE = 120;

/** Several photos in a grid, under the options that they share. */
export function ReviewScreen({ searches, onAddMore }: { searches: Search[]; onAddMore(): void }): ReactNode {
  const { job, options } = useJob<BgRemoveOptions>();
  const form = useLookForm(options);
  const [openId, setOpenId] = useState<string>();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.floor(Math.min(width, COLUMN.maxWidth) / NARROWEST_TILE / fontScale));
  const open = searches.find(({ photo }) => photo.id === openId);
  const usable = searches.filter(({ subject }) => subject.status !== 'failed').length;
  const done = searches.filter(({ subject }) => subject.status === 'ready').length;

  return (
    <>
      <Hideable hidden={open !== undefined}>
        <ToolLayout
          action={usable > 0 ? `Save ${counted(usable, 'photo')}` : 'Save'}
          disabled={usable === 0}
          onAction={form.handleSubmit(() => job.start())}
        >
          <LookOptions form={form} />
          <Row spread wrap>
            <Text variant="label" aria-live="polite">{`${done} of ${searches.length} cut out`}</Text>
            <Button look="plain" label="Add photos" icon={ImagePlus} onPress={onAddMore} />
          </Row>
          <View style={styles.grid}>
            {searches.map((search) => (
              <View key={search.photo.id} style={[styles.cell, { width: `${99.9 / columns}%` }]}>
                <ReviewTile search={search} look={options} onPress={() => setOpenId(search.photo.id)} />
              </View>
            ))}
          </View>
        </ToolLayout>
      </Hideable>
      {open && (
        <PhotoScreen search={open}>
          {(photo) => (
            <Step
              title={`Photo ${searches.indexOf(open) + 1} of ${searches.length}`}
              line={open.photo.name}
              onDone={() => setOpenId(undefined)}
            >
              {photo}
            </Step>
          )}
        </PhotoScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
