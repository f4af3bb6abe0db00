import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PasswordDialog } from '@/components/PasswordDialog';
import { ScrollContext } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { isBlocked, type JobInput } from '@/services/job/inputs';

import { useJob } from '../hooks/useJob';
import { inputNotices } from '../services/inputNotices';
import { EmptyPicker } from './EmptyPicker';
import { InputRow } from './InputRow';
import { InputSheet } from './InputSheet';
import { OwnFilesPicker } from './OwnFilesPicker';
import { SourceOptions } from './SourceOptions';

const FOLDED_ROWS = 3;

interface Props {
  camera?: boolean;
  /** Gives each picture a button that turns it, for a tool whose options hold `Rotations`. */
  rotatable?: boolean;
  /** For a tool whose list is its main work. Elsewhere a long list folds, to keep the options below it in reach. */
  unfolded?: boolean;
}

/** The job's ordered inputs, the ways to add more, and the passwords that they need. */
export function InputPicker({ camera = false, rotatable = false, unfolded = false }: Props): ReactNode {
  const { job, tool, inputs, ready } = useJob();
  const scroll = use(ScrollContext);
  const [pickingOwn, setPickingOwn] = useState(false);
  const [pressed, setPressed] = useState<JobInput>();
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const [expanded, setExpanded] = useState(false);

  // A file that needs the user's attention is never folded away.
  const foldable = !unfolded && inputs.length > FOLDED_ROWS + 1 && !inputs.slice(FOLDED_ROWS).some(isBlocked);
  const locked = inputs.find(({ id, status }) => status === 'locked' && !declinedIds.includes(id));

  const unlock = async (input: JobInput, password: string): Promise<void> => {
    const tried = await job.inputs.unlock(input, password);
    if (tried.status === 'locked') throw tried.error;
  };

  const row = (input: JobInput): ReactNode => (
    <InputRow
      input={input}
      sortable={inputs.length > 1}
      rotatable={rotatable}
      onPress={() =>
        input.status === 'locked' ? setDeclinedIds((ids) => ids.filter((id) => id !== input.id)) : setPressed(input)
      }
    />
  );
  const sources = <SourceOptions camera={camera} compact={inputs.length > 0} onOwnFiles={() => setPickingOwn(true)} />;

  return (
    <>
      {inputs.length === 0 && <EmptyPicker tool={tool}>{sources}</EmptyPicker>}
      {inputs.length === 1 && row(inputs[0])}
      {inputs.length > 1 && (
        <Sortable.Grid
          data={foldable && !expanded ? inputs.slice(0, FOLDED_ROWS) : inputs}
          renderItem={({ item }) => row(item)}
          rowGap={SPACE.sm}
          customHandle
          dragActivationDelay={0}
          // By default a finger that moves before the next frame loses the drag.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          overDrag="vertical"
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroll}
          onDragEnd={({ key, toIndex }) => {
            job.inputs.move(key, toIndex);
            void impactAsync(ImpactFeedbackStyle.Light);
          }}
        />
      )}
      {foldable && (
        <Button
          look="secondary"
          label={expanded ? 'Show fewer' : `Show all ${inputs.length} files`}
          icon={expanded ? ChevronUp : ChevronDown}
          onPress={() => setExpanded(!expanded)}
        />
      )}
      {inputs.length > 0 && job.inputs.room > 0 && (
        <Card style={styles.more}>
          <Text variant="tag" tone="muted" centered>
            {tool.maxInputs > 1 ? 'Add more from' : 'Pick another from'}
          </Text>
          {sources}
        </Card>
      )}
      {inputNotices(tool, ready).map(({ tone, text }) => (
        <Notice key={text} tone={tone}>
          {text}
        </Notice>
      ))}

      {pickingOwn && <OwnFilesPicker onClose={() => setPickingOwn(false)} />}
      {pressed && <InputSheet input={pressed} onClose={() => setPressed(undefined)} />}
      {locked && (
        <PasswordDialog
          key={locked.id}
          fileName={locked.name}
          onSubmit={(password) => unlock(locked, password)}
          onClose={() => setDeclinedIds((ids) => [...ids, locked.id])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { borderStyle: 'dashed', borderWidth: 1.5, padding: SPACE.xs, paddingTop: SPACE.sm, gap: 0 },
});
