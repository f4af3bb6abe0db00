import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OCR_LANGUAGE_IDS, OCR_LANGUAGES, type OcrLanguage } from '@/constants/ocrLanguages';
import { useTheme } from '@/hooks/useTheme';

import { Choice } from './Choice';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';
import { Titled } from './Titled';
import { Touchable } from './Touchable';

const LABEL = 'Language of the text';

const OPTIONS = OCR_LANGUAGE_IDS.map((value) => {
  const { name, ownName } = OCR_LANGUAGES[value];
  return { value, label: name === ownName ? name : `${name} · ${ownName}` };
});

interface Props {
  value: OcrLanguage;
  onChange(language: OcrLanguage): void;
}

export function LanguagePicker({ value, onChange }: Props): ReactNode {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const { name } = OCR_LANGUAGES[value];
  const choose = (language: OcrLanguage): void => {
    onChange(language);
    setOpen(false);
  };
  return (
    <>
      <Touchable aria-label={`${LABEL}: ${name}`} onPress={() => setOpen(true)} style={styles.row}>
        <IconBadge icon={Languages} size={42} />
        <Titled title={LABEL} line={name} lineTone="brand" />
        <ChevronDown size={20} color={theme.muted} />
      </Touchable>
      {open && (
        <Sheet title={LABEL} onClose={() => setOpen(false)}>
          <Choice stacked hideLabel label="Languages" options={OPTIONS} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
