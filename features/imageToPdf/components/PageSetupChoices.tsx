import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import type { PageSetup } from '@/utils/pageLayout';

const PAGE_SIZES: Option<PageSetup['pageSize']>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
  { value: 'fit', label: 'Fit to image' },
];
const MARGINS = [0, 10, 20].map((value) => ({ value, label: `${value} mm` }));
const ORIENTATIONS: Option<PageSetup['orientation']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
];
const PICTURES_PER_PAGE = ([1, 2, 4] as const).map((value) => ({ value, label: String(value) }));

interface Props {
  setup: PageSetup;
  onChange(changes: Partial<PageSetup>): void;
}

export function PageSetupChoices({ setup, onChange }: Props): ReactNode {
  const choice = <Key extends keyof PageSetup>(
    key: Key,
    label: string,
    options: Option<PageSetup[Key]>[],
  ): ReactNode => (
    <Choice label={label} options={options} value={setup[key]} onChange={(value) => onChange({ [key]: value })} />
  );
  const onPaper = setup.pageSize !== 'fit';
  return (
    <Card>
      {choice('pageSize', 'Page size', PAGE_SIZES)}
      {choice('marginMm', 'Margin', MARGINS)}
      {onPaper && choice('orientation', 'Orientation', ORIENTATIONS)}
      {onPaper && choice('picturesPerPage', 'Images on a page', PICTURES_PER_PAGE)}
    </Card>
  );
}
