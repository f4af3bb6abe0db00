import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { KbRangeFields } from '@/components/KbRangeFields';
import { Notice } from '@/components/Notice';
import { photoCount, photoSheet } from '@/utils/photoSheet';
import { counted } from '@/utils/words';

import type { PassportForm } from '../hooks/usePassportForm';
import { formatOf, problemsOf, type PassportOptions } from '../services/options';

export function OutputCard({ form }: { form: PassportForm }): ReactNode {
  const { options } = form;
  const { size } = formatOf(options);
  const problem = problemsOf(options).layout;
  const layouts: Option<PassportOptions['layout']>[] = [
    { value: 'single', label: 'Single photo', hint: `${size.width}×${size.height} px` },
    { value: 'sheet', label: '4×6 inch sheet', hint: counted(photoCount(photoSheet(size)), 'photo') },
  ];
  return (
    <Card title="Output">
      <Choice
        hideLabel
        label="Output"
        options={layouts}
        value={options.layout}
        onChange={(layout) => form.change({ layout })}
      />
      {problem && <Notice tone="error">{problem}</Notice>}
      {options.layout === 'single' && <KbRangeFields form={form} />}
    </Card>
  );
}
