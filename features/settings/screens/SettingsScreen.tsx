import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { SliderRow } from '@/components/SliderRow';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices, useSettings } from '@/hooks/useServices';
import { JPG_QUALITY, type Settings } from '@/services/settings';

import { AboutCard } from '../components/AboutCard';
import { FolderNameField } from '../components/FolderNameField';
import { PrivacyCard } from '../components/PrivacyCard';

const RETENTION: Option<Settings['historyRetentionDays']>[] = [
  { value: 0, label: 'Never' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

export function SettingsScreen(): ReactNode {
  const services = useServices();
  const settings = useSettings();
  const { attempt } = useFeedback();
  const change = (changed: Partial<Settings>): void =>
    void attempt(() => services.settings.save({ ...settings, ...changed }));
  const days = settings.historyRetentionDays;

  return (
    <TabScreen title="Settings" line="Defaults, history and privacy">
      <Card title="Output">
        <FolderNameField
          stored={settings.exportFolderName}
          onChange={(exportFolderName) => change({ exportFolderName })}
        />
        <SliderRow
          label="Default JPG quality"
          {...JPG_QUALITY}
          step={5}
          value={settings.defaultJpgQuality}
          onChange={(defaultJpgQuality) => change({ defaultJpgQuality })}
        />
      </Card>
      <Card title="History">
        <Choice
          label="Auto-delete files after"
          options={RETENTION}
          value={days}
          onChange={(historyRetentionDays) => change({ historyRetentionDays })}
        />
        <Text variant="caption" tone="muted">
          {days === 0
            ? 'Files stay until you delete them.'
            : `Files older than ${days} days are deleted when the app starts.`}
        </Text>
      </Card>
      <PrivacyCard />
      <AboutCard />
    </TabScreen>
  );
}
