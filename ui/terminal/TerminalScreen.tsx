import { useRef } from 'react';
import { KeyboardAvoidingView, View, type TextInput } from 'react-native';
import { formatAge } from '../../core/localTime';
import { useOnline } from '../../state/connection';
import {
  clearEntries,
  openEntry,
  useDraft,
  useEnterCommand,
  useEntries,
  type Command,
  type Entry,
} from '../../state/terminal/entries';
import { usePresets } from '../../state/terminal/presets';
import { useKeyboardOpen } from '../../state/useKeyboardOpen';
import { useNow } from '../../state/useNow';
import { Button, IconButton } from '../Button';
import { confirm } from '../Confirm';
import { useFrameInsets } from '../frameInsets';
import { Group } from '../Group';
import { opens } from '../navigation';
import { useStacked } from '../room';
import { ScreenFrame, ScreenTitle } from '../ScreenFrame';
import { ScrollColumn } from '../ScrollColumn';
import { Text } from '../Text';
import { CommandBar } from './CommandBar';
import { CommandRow } from './CommandRow';
import { EntryCard } from './EntryCard';
import { Examples } from './Examples';

/** With more entries than this, the examples are left to the help page. */
const BEGINNER_ENTRIES = 3;

const PRESETS = { icon: 'bookmark', label: 'Presets', ...opens('/presets') } as const;

async function confirmClearing() {
  const message = 'Your commands and their results leave this device. Presets stay.';
  if (await confirm({ title: 'Clear the Terminal?', message, action: 'Clear', destructive: true }))
    clearEntries();
}

function EarlierEntries({ entries }: { entries: Entry[] }) {
  const now = useNow();
  const note = useOnline() ? undefined : 'These results open without a connection.';
  return (
    <View>
      <Group title="Earlier" note={note}>
        {entries.map((entry) => (
          <CommandRow
            key={entry.id}
            command={entry}
            note={formatAge(now - entry.enteredAt)}
            onPress={() => openEntry(entry.id)}
          />
        ))}
      </Group>
      <Button
        kind="link"
        label="Clear the Terminal"
        onPress={confirmClearing}
        className="mt-1 self-center"
      />
    </View>
  );
}

export function TerminalScreen() {
  const { top, bottom } = useFrameInsets();
  const stacked = useStacked();
  const isTyping = useKeyboardOpen();
  const { entries, openId } = useEntries();
  const enter = useEnterCommand();
  const draftMode = useDraft(({ mode }) => mode);
  const input = useRef<TextInput>(null);
  // Read here so that the list is on the device before it is needed offline.
  usePresets();

  const open = entries.find(({ id }) => id === openId);
  const earlier = entries.filter((entry) => entry !== open);
  function edit({ text, mode }: Command) {
    useDraft.setState({ text, mode });
    input.current?.focus();
  }

  return (
    <ScreenFrame scroll={false} needsPlace={false}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {/* A new key scrolls back up to the entry that was opened. */}
        <ScrollColumn key={openId} top={top}>
          <ScreenTitle
            title="Terminal"
            action={
              <View className="flex-row items-center gap-2">
                {stacked ? <IconButton {...PRESETS} /> : <Button kind="link" {...PRESETS} />}
                <IconButton icon="help" label="Query language help" {...opens('/query-help')} />
              </View>
            }
          />
          {!entries.length && (
            <Text>
              Ask your own questions of the forecast and of every day on record. Write a query, or
              choose Plain and use your own words.
            </Text>
          )}
          {open && <EntryCard entry={open} onEdit={edit} />}
          {earlier.length > 0 && <EarlierEntries entries={earlier} />}
          {entries.length <= BEGINNER_ENTRIES && <Examples mode={draftMode} onRun={enter} />}
        </ScrollColumn>
        <View
          className="border-t border-divider bg-page"
          style={{ paddingBottom: 10 + (isTyping ? 0 : bottom) }}
        >
          <CommandBar input={input} />
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
