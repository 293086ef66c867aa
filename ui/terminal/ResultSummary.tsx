import { View } from 'react-native';
import type { QueryResult } from '../../core/api/query';
import { summaryParagraphs } from '../../core/query/summary';
import { useFormat } from '../../state/preferences';
import { Text } from '../Text';

const AMOUNT = /([-+]?\d[\d,.]*(?:%| (?:°[CF]|mm|cm|km\/h|m\/s|mph|kn|in)\b))/;

/** Amounts stand out, and stay on one line with their unit. */
const withAmountsPicked = (paragraph: string) =>
  paragraph.split(AMOUNT).map((piece, i) =>
    i % 2 ? (
      <Text key={i} tone="strong" className="font-bold">
        {piece.replace(' ', '\u00a0')}
      </Text>
    ) : (
      piece
    ),
  );

export function SummaryText({ paragraphs }: { paragraphs: string[] }) {
  return (
    <View testID="result-summary" className="gap-2">
      {paragraphs.map((paragraph, i) => (
        <Text key={i}>{withAmountsPicked(paragraph)}</Text>
      ))}
    </View>
  );
}

/** `brief` keeps only the first paragraph. */
export function ResultSummary({ result, brief }: { result: QueryResult; brief?: boolean }) {
  const [first = 'There are no values for these dates.', ...rest] = summaryParagraphs(
    result,
    useFormat(),
  );
  return <SummaryText paragraphs={[first, ...(brief ? [] : rest)]} />;
}
