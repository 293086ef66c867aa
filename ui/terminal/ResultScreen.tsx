import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatNumber } from '../../core/units';
import { useEntries, type Entry } from '../../state/terminal/entries';
import { useEntryResult } from '../../state/terminal/results';
import { Card, Divider } from '../Card';
import { Page } from '../Page';
import { CommandText } from './CommandText';
import { ResultActions } from './ResultActions';
import { ResultState } from './ResultState';
import { ResultTable } from './ResultTable';

function AllRows({ entry }: { entry: Entry }) {
  const safe = useSafeAreaInsets();
  const pending = useEntryResult(entry);
  const { data } = pending.query;
  return (
    <Page
      scroll={false}
      title={data ? `${formatNumber(data.rows.length)} rows` : 'Result'}
      subtitle={data?.place}
    >
      <Card className="mx-4 mt-1 flex-1 gap-2.5" style={{ marginBottom: safe.bottom + 16 }}>
        <ResultState {...pending}>
          {(result) => (
            <>
              <CommandText text={result.query} numberOfLines={2} />
              <Divider />
              <ResultTable result={result} />
              <Divider />
              <ResultActions result={result} command={entry} />
            </>
          )}
        </ResultState>
      </Card>
    </Page>
  );
}

/** Every row of one result, on a page of its own. */
export function ResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntries(({ entries }) => entries.find((held) => held.id === id));
  return entry ? <AllRows entry={entry} /> : <Redirect href="/terminal" />;
}
