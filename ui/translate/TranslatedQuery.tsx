import { Pressable, View } from 'react-native';
import type { Translation } from '../../core/api/translate';
import type { Span } from '../../core/query/problem';
import { CommandText } from '../terminal/CommandText';
import { Text } from '../Text';

const CAUTIONS: Record<Translation['by'], string[]> = {
  reader: [],
  'device-model': ['The model on this device wrote this query. Check that it asks what you meant.'],
  'cloud-model': ['A language model wrote this query. Check that it asks what you meant.'],
};

interface Props {
  translation: Translation;
  /** The part that an error points at. */
  marked?: Span;
  onEdit(): void;
}

/** The query that a question became, and what was assumed on the way. */
export function TranslatedQuery({ translation: { query, notes, by }, marked, onEdit }: Props) {
  const remarks = [...notes, ...CAUTIONS[by]].join(' ');
  return (
    <View className="gap-2">
      <Pressable
        testID="translated-query"
        role="button"
        aria-label={`Edit the query: ${query}`}
        onPress={onEdit}
        className="min-h-11 flex-row items-center gap-3 rounded-panel border border-divider bg-well px-3 py-2.5 active:bg-line"
      >
        <View className="flex-1">
          <CommandText text={query} marked={marked} />
        </View>
        <Text variant="control" tone="link">
          Edit
        </Text>
      </Pressable>
      {remarks ? <Text variant="note">{remarks}</Text> : null}
    </View>
  );
}
