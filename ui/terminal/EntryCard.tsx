import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parseQuery } from '../../core/query/parse';
import type { QueryProblem } from '../../core/query/problem';
import {
  queryOf,
  removeEntry,
  useEnterCommand,
  type Command,
  type Entry,
} from '../../state/terminal/entries';
import { refusalIn, useEntryResult } from '../../state/terminal/results';
import { useEntryTranslation } from '../../state/translate/translation';
import { IconButton } from '../Button';
import { Card, Divider } from '../Card';
import { Chip } from '../Chips';
import { useStacked } from '../room';
import { Text } from '../Text';
import { TranslatedQuery } from '../translate/TranslatedQuery';
import { TranslationState } from '../translate/TranslationState';
import { CommandText } from './CommandText';
import { ResultState } from './ResultState';
import { ResultView } from './ResultView';

interface Props {
  entry: Entry;
  /** Puts a command in the input. */
  onEdit(command: Command): void;
}

function Frame({
  entry,
  onEdit,
  problem,
  children,
}: Props & { problem?: QueryProblem; children?: ReactNode }) {
  const enter = useEnterCommand();
  const stacked = useStacked();
  function mend(text: string) {
    removeEntry(entry.id);
    enter({ text, mode: 'dsl' });
  }
  return (
    <Card testID="entry" className="gap-3.5">
      <View className="-mb-1.5 -mr-2 -mt-1 flex-row flex-wrap items-center justify-end">
        <View className={`py-1 ${stacked ? 'w-full' : 'flex-1'}`}>
          {entry.mode === 'dsl' ? (
            <CommandText text={entry.text} marked={problem} />
          ) : (
            <Text variant="value" numberOfLines={6}>
              {entry.text}
            </Text>
          )}
        </View>
        <IconButton
          kind="plain"
          tone="quiet"
          icon="create"
          label={entry.mode === 'dsl' ? 'Edit this command' : 'Edit this question'}
          onPress={() => onEdit(entry)}
        />
        {!problem && queryOf(entry) !== '' && (
          <IconButton
            kind="plain"
            tone="quiet"
            icon="refresh"
            label="Run again"
            onPress={() => enter(entry)}
          />
        )}
      </View>
      {entry.translation ? (
        <TranslatedQuery
          translation={entry.translation}
          marked={problem}
          onEdit={() => onEdit({ text: queryOf(entry), mode: 'dsl' })}
        />
      ) : (
        <Divider />
      )}
      {problem ? (
        <View className="gap-1.5">
          <Text role="alert" tone="danger">
            {problem.message}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {problem.fixes.map(({ label, text }) => (
              <Chip
                key={text}
                mono
                icon="return-down-forward"
                label={label}
                onPress={() => mend(text)}
              />
            ))}
          </View>
        </View>
      ) : (
        children
      )}
    </Card>
  );
}

function Answered(props: Props) {
  const { entry } = props;
  const pending = useEntryResult(entry);
  return (
    <Frame {...props} problem={refusalIn(pending.query.error)}>
      <ResultState {...pending}>
        {(result) => <ResultView entry={entry} result={result} />}
      </ResultState>
    </Frame>
  );
}

function Translating(props: Props) {
  const { entry, onEdit } = props;
  return (
    <Frame {...props}>
      <TranslationState attempt={useEntryTranslation(entry)} onReword={() => onEdit(entry)} />
    </Frame>
  );
}

/** A command with its result or its error. One that doesn't parse is never sent. */
export function EntryCard(props: Props) {
  const { entry } = props;
  if (entry.mode === 'natural' && !entry.translation) return <Translating {...props} />;
  const { problem } = parseQuery(queryOf(entry));
  return problem ? <Frame {...props} problem={problem} /> : <Answered {...props} />;
}
