import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { InputPicker, ToolLayout, useJob } from '@/features/job';
import { formatBytes } from '@/utils/sizes';
import { counted } from '@/utils/words';

import type { MergeOptions } from '../services/runMerge';

export function MergeScreen(): ReactNode {
  const { tool, ready, options, setOptions } = useJob<MergeOptions, 'pdf'>();
  const canMerge = ready.length >= tool.minInputs;
  const pageCount = sumBy(ready, ({ facts }) => facts.pageCount);
  const sizeBytes = sumBy(ready, (input) => input.sizeBytes);
  return (
    <ToolLayout action={canMerge ? `Merge ${ready.length} PDFs` : 'Merge PDFs'}>
      <InputPicker unfolded />
      {canMerge && (
        <Card title={`One PDF of ${counted(pageCount, 'page')}`}>
          <Text variant="caption" tone="muted">
            {`About ${formatBytes(sizeBytes)}, at the same quality. Bookmarks, links, comments, attachments and filled-in forms are kept.`}
          </Text>
          <SwitchRow
            label="Bookmark each file"
            hint="Adds its name to the table of contents"
            value={options.bookmarkEachFile}
            onChange={(bookmarkEachFile) => setOptions({ bookmarkEachFile })}
          />
        </Card>
      )}
    </ToolLayout>
  );
}
