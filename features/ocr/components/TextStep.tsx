import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { COLUMN, FONTS, RADIUS, SPACE } from '@/constants/theme';
import { ToolLayout, useJob, useStepBack } from '@/features/job';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { AppError } from '@/utils/errors';
import { counted } from '@/utils/words';

import { useKeyboardShown } from '../hooks/useKeyboardShown';
import type { OcrOptions } from '../services/options';

/** Past this a phone's text box crawls, and Android fails to hand the text to another app. */
const MAX_EDITABLE_CHARACTERS = 100_000;
const EXCERPT_CHARACTERS = 5000;

export function TextStep({ onBack }: { onBack(): void }): ReactNode {
  const theme = useTheme();
  const { device } = useServices();
  const { attempt, tell } = useFeedback();
  const { options, setOptions } = useJob<OcrOptions>();
  const [focused, setFocused] = useState(false);
  const typing = useKeyboardShown();
  const text = options.text ?? '';
  // What the user has pasted in stays editable.
  const tooLong = !options.edited && text.length > MAX_EDITABLE_CHARACTERS;
  const wordCount = text.match(/\S+/g)?.length ?? 0;
  const disabled = tooLong || wordCount === 0;
  useStepBack(onBack);

  async function copy(): Promise<void> {
    if (!(await setStringAsync(text)))
      throw new AppError('notCopied', 'Couldn’t copy the text. Share or save it instead.');
    tell('Copied');
  }

  return (
    <ToolLayout
      line={tooLong || typing ? counted(wordCount, 'word') : `${counted(wordCount, 'word')} · tap the text to edit it`}
      scrolls={false}
      headerEnd={typing && <Button look="plain" label="Done" onPress={Keyboard.dismiss} />}
      footer={
        !typing && (
          <Row wrap>
            <Button grow look="secondary" label="Copy" icon={Copy} disabled={disabled} onPress={() => attempt(copy)} />
            <Button
              grow
              look="secondary"
              label="Share"
              icon={Share2}
              disabled={disabled}
              onPress={() => attempt(() => device.shareText(text))}
            />
          </Row>
        )
      }
      action="Save as .txt"
      disabled={wordCount === 0}
    >
      <View style={styles.content}>
        {tooLong && (
          <Notice>Too long to edit or copy here, so only the start is shown. Save as .txt keeps all of it.</Notice>
        )}
        <TextInput
          aria-label="Recognized text"
          multiline
          value={tooLong ? `${text.slice(0, EXCERPT_CHARACTERS)}…` : text}
          readOnly={tooLong}
          onChangeText={(typed) => setOptions({ text: typed, edited: true })}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoCorrect={false}
          autoCapitalize="none"
          importantForAutofill="no"
          maxFontSizeMultiplier={2}
          style={[
            styles.box,
            { color: theme.text, backgroundColor: theme.card, borderColor: focused ? theme.brand : theme.outline },
          ]}
        />
      </View>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: 12 },
  box: {
    flex: 1,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
