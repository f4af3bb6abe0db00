import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choice, type Option } from '@/components/Choice';
import { Hairline } from '@/components/Hairline';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { ToolLayout, useJob } from '@/features/job';
import { useServices } from '@/hooks/useServices';
import { OCR_WARMS } from '@/services/ocr';
import { counted } from '@/utils/words';

import { PageThumbnail } from '../components/PageThumbnail';
import type { Paper } from '../services/layout';
import type { ScanOptions } from '../services/options';

const PAPERS: Option<Paper>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

export function SaveScreen(): ReactNode {
  const { engines } = useServices();
  const { job, ready, options, setOptions } = useJob<ScanOptions>();
  const save = (saveAs: ScanOptions['saveAs']): void => {
    setOptions({ saveAs });
    void job.start();
  };
  return (
    <ToolLayout
      title="Save"
      line={counted(ready.length, 'page')}
      action="Save as PDF"
      onAction={() => save('pdf')}
      footer={<Button look="secondary" label="Save as images" onPress={() => save('images')} />}
    >
      <Row style={styles.pages}>
        {ready.slice(0, 3).map((input, index) => (
          <PageThumbnail key={input.id} input={input} number={index + 1} style={styles.page} />
        ))}
      </Row>
      <Card title="PDF options">
        <Choice label="Page size" options={PAPERS} value={options.paper} onChange={(paper) => setOptions({ paper })} />
        <Hairline />
        <SwitchRow
          label="Searchable PDF"
          hint="Its words can be found and copied"
          value={options.searchable}
          onChange={(searchable) => {
            setOptions({ searchable });
            if (searchable) void engines.warm(OCR_WARMS);
          }}
        />
        {options.searchable && (
          <LanguagePicker value={options.language} onChange={(language) => setOptions({ language })} />
        )}
        <Hairline />
        <SwitchRow
          label="ID card"
          hint="Front and back on one page, at true size"
          value={options.idCard}
          onChange={(idCard) => setOptions({ idCard })}
        />
      </Card>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  pages: { justifyContent: 'center' },
  page: { width: '28%', maxWidth: 140, aspectRatio: 0.72 },
});
