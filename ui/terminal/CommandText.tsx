import type { Span } from '../../core/query/problem';
import { isKeyword } from '../../core/query/readMeasure';
import { Text } from '../Text';

const LONGEST_MARK = 120;

const coloured = (text: string) =>
  text.split(/("[^"]*"|\s+)/).map((piece, i) =>
    isKeyword(piece.toLowerCase()) || /^(by|and)$/i.test(piece) ? (
      <Text key={i} variant="mono" tone="link">
        {piece}
      </Text>
    ) : (
      piece
    ),
  );

interface Props {
  text: string;
  /** The part that an error points at. */
  marked?: Span;
  numberOfLines?: number;
}

/** A query, with its keywords picked out. */
export function CommandText({ text, marked, numberOfLines }: Props) {
  return (
    <Text variant="mono" numberOfLines={numberOfLines}>
      {coloured(text.slice(0, marked?.start))}
      {marked && (
        <>
          <Text
            testID="marked-word"
            variant="mono"
            tone="danger"
            className="bg-caution-wash underline"
          >
            {text.slice(marked.start, marked.end).slice(0, LONGEST_MARK) || ' … '}
          </Text>
          {coloured(text.slice(marked.end))}
        </>
      )}
    </Text>
  );
}
