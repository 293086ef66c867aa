import { useState, type RefObject } from 'react';
import { TextInput, View } from 'react-native';
import { canRun, useDraft, useEnterCommand, useEntries } from '../../state/terminal/entries';
import { useSuggestions } from '../../state/terminal/suggestions';
import { useTheme } from '../../state/theme';
import { IconButton } from '../Button';
import { Chip, ChipRow } from '../Chips';
import { useShortScreen } from '../room';
import { ModeToggle } from '../translate/ModeToggle';

const RECALLED_COMMANDS = 6;
const LONGEST_LABEL = 32;

const shortened = (text: string) =>
  text.length > LONGEST_LABEL ? `${text.slice(0, LONGEST_LABEL - 1)}…` : text;

/** The input, under chips for what may come next and for earlier commands that begin the same. */
export function CommandBar({ input }: { input: RefObject<TextInput | null> }) {
  const { colors } = useTheme();
  const { text, mode } = useDraft();
  const entries = useEntries((state) => state.entries);
  const enter = useEnterCommand();
  const suggestions = useSuggestions({ text, mode });
  const isQuery = mode === 'dsl';
  const [focused, setFocused] = useState(false);
  // On a short screen the chips give way to the result until the next command is begun. They can't
  // follow the focus, since in a browser a tap on one of them takes it away.
  const [begun, setBegun] = useState(false);
  const showsChips = !useShortScreen() || begun || !entries.length;

  const earlier = entries.filter(
    (entry) =>
      entry.mode === mode && entry.text !== text && canRun(entry) && entry.text.startsWith(text),
  );
  const recalled = [...new Set(earlier.map((entry) => entry.text))].slice(0, RECALLED_COMMANDS);

  const type = (typed: string) => useDraft.setState({ text: typed.replace(/\s/g, ' ') });
  function take(completed: string) {
    type(completed);
    input.current?.focus();
  }
  function run() {
    if (!text.trim()) return;
    enter({ text: text.trim(), mode });
    type('');
    setBegun(false);
    input.current?.blur();
  }

  return (
    <View className="column gap-1.5 px-4 pt-1.5">
      <View className={showsChips ? 'flex-row items-center' : 'hidden'}>
        <ModeToggle short value={mode} onChange={(chosen) => useDraft.setState({ mode: chosen })} />
        <View testID="suggestions" className="-mr-4 min-h-11 flex-1 overflow-hidden pl-2 pr-4">
          <ChipRow key={text}>
            {suggestions.map(({ label, kind, text: completed }) => (
              <Chip
                key={completed}
                mono={isQuery}
                icon={kind === 'place' ? 'location' : undefined}
                label={label}
                onPress={() => take(completed)}
              />
            ))}
            {recalled.map((command) => (
              <Chip
                key={command}
                mono={isQuery}
                icon="time"
                label={shortened(command)}
                onPress={() => take(command)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <View
        className={`flex-row items-end rounded-[27px] border-[1.5px] bg-card p-1 ${focused ? 'border-control' : 'border-outline'}`}
      >
        <TextInput
          ref={input}
          aria-label="Command"
          placeholder={isQuery ? 'get temp at here' : 'Ask about the weather'}
          placeholderTextColor={colors.quiet}
          value={text}
          onChangeText={type}
          onSubmitEditing={run}
          onFocus={() => {
            setFocused(true);
            setBegun(true);
          }}
          onBlur={() => setFocused(false)}
          maxFontSizeMultiplier={1.5}
          multiline
          // The web knows only the older of these two ways to say that Enter submits.
          blurOnSubmit
          submitBehavior="blurAndSubmit"
          enterKeyHint="go"
          autoCapitalize={isQuery ? 'none' : 'sentences'}
          autoComplete="off"
          autoCorrect={!isQuery}
          spellCheck={!isQuery}
          className={`max-h-32 min-w-0 flex-1 self-center px-3 py-2.5 text-[16px] text-strong web:outline-none web:[field-sizing:content] ${isQuery ? 'font-mono max-[359px]:text-[14px]' : 'font-normal'}`}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Run"
          disabled={!text.trim()}
          onPress={run}
        />
      </View>
    </View>
  );
}
