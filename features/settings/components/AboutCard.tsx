import { sumBy } from 'es-toolkit';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFiles } from '@/hooks/useServices';
import { formatBytes } from '@/utils/sizes';
import { counted } from '@/utils/words';

export function AboutCard(): ReactNode {
  const navigation = useAppNavigation();
  const files = useFiles();
  const used = `${formatBytes(sumBy(files, (file) => file.sizeBytes))} in ${counted(files.length, 'file')}`;
  return (
    <Card title="About">
      <MenuRow
        label="Storage used"
        hint={used}
        icon={HardDrive}
        onPress={() => navigation.navigate('Tabs', { screen: 'Files' })}
      />
      <MenuRow
        label="Open-source licenses"
        hint="The work that Pocketfold is built on"
        icon={Scale}
        onPress={() => navigation.navigate('Licences')}
      />
    </Card>
  );
}
