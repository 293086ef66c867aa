import { useState } from 'react';
import { View } from 'react-native';
import type { QueryResult } from '../../core/api/query';
import { useExplanation } from '../../state/translate/explanation';
import { Button } from '../Button';
import { ResultSummary, SummaryText } from '../terminal/ResultSummary';
import { Text } from '../Text';

/** The model's wording once there is one that passed the check, and the plain summary until then. */
export function ExplainedSummary({ result }: { result: QueryResult }) {
  const explanation = useExplanation(result);
  const [isPlain, setPlain] = useState(false);
  if (!explanation) return <ResultSummary result={result} />;
  return (
    <View className="-mb-2.5">
      {isPlain ? <ResultSummary result={result} /> : <SummaryText paragraphs={[explanation]} />}
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="note" className="shrink">
          {isPlain ? 'Worked out from the rows.' : 'Worded on this device.'}
        </Text>
        <Button
          kind="link"
          label={isPlain ? 'Show explanation' : 'Show plain summary'}
          onPress={() => setPlain(!isPlain)}
        />
      </View>
    </View>
  );
}
