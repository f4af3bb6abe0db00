import { xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PdfField } from '@/utils/marks/pdfField';

import { useEditor, useEdits } from '../hooks/useEditor';
import { filledField } from '../services/edits';
import { fieldTitle } from '../services/fieldTitle';
import { FieldInPlace } from './FieldInPlace';

export function FieldChoiceSheet({ field, onClose }: { field: PdfField; onClose(): void }): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const { values, options, takesSeveral, takesOther } = filledField(useEdits(), field);
  const finish = (chosen: string[]): void => {
    editor.fill(field, chosen);
    onClose();
  };
  return (
    <Sheet title={fieldTitle(field)} onClose={onClose}>
      <FieldInPlace field={field} />
      <View role={takesSeveral ? 'group' : 'radiogroup'} aria-label={field.label}>
        {options.map(({ value, label }, index) => {
          const chosen = values.includes(value);
          return (
            <Touchable
              key={index}
              role={takesSeveral ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              onPress={() => (takesSeveral ? editor.fill(field, xor(values, [value])) : finish([value]))}
              style={[styles.option, chosen && { backgroundColor: theme.brandTint }]}
            >
              <Text tone={chosen ? 'brand' : 'text'} style={styles.label}>
                {label}
              </Text>
              {chosen ? <CircleCheck size={22} color={theme.brand} /> : <Circle size={22} color={theme.outline} />}
            </Touchable>
          );
        })}
      </View>
      <Row wrap>
        {values.length > 0 && <Button grow look="secondary" label="Clear" onPress={() => finish([])} />}
        {takesOther && (
          <Button
            grow
            look="secondary"
            label="Type another"
            onPress={() => editor.ask({ about: 'fieldText', field })}
          />
        )}
        {takesSeveral && <Button grow label="Done" onPress={onClose} />}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
