import { useState } from 'react';
import { View } from 'react-native';
import type { QueryResult, StationUsed } from '../../core/api/query';
import { formatAge } from '../../core/localTime';
import { summarize } from '../../core/query/summary';
import { formatNumber } from '../../core/units';
import { useFormat } from '../../state/preferences';
import type { Entry } from '../../state/terminal/entries';
import { useNow } from '../../state/useNow';
import { Button } from '../Button';
import { Divider } from '../Card';
import { opens } from '../navigation';
import { Notice } from '../Notice';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { ResultActions } from './ResultActions';
import { ResultChart } from './ResultChart';
import { ResultTable } from './ResultTable';

const MOST_ROWS_IN_A_CARD = 12;
const PREVIEW_ROWS = 7;

const VIEWS = [
  { value: 'table', label: 'Table', icon: 'list' },
  { value: 'chart', label: 'Chart', icon: 'stats-chart' },
] as const;

const SOURCES: Record<StationUsed['kind'], string> = {
  daily: 'NOAA daily record',
  hourly: 'NOAA hourly record',
  recent: 'Recent reports',
};

export const suitsChart = (
  { rows, isContinuous, format }: QueryResult,
  mostRows = MOST_ROWS_IN_A_CARD,
) => isContinuous && !format && rows.length > mostRows;

/** Keeps a number on the same line as its unit. */
const unbroken = (text: string) =>
  text.replace(/(\d) (?=°|(mm|cm|in|km\/h|m\/s|mph|kn)\b)/g, '$1\u00a0');

export function ResultSummary({ result }: { result: QueryResult }) {
  return (
    <Text testID="result-summary">
      {unbroken(summarize(result, useFormat()) ?? 'There are no values for these dates.')}
    </Text>
  );
}

export function ResultNotices({ result: { notices } }: { result: QueryResult }) {
  return notices.length > 0 && <Notice kind="info">{notices.join(' ')}</Notice>;
}

export function ResultSources({ result }: { result: QueryResult }) {
  const { units } = useFormat();
  const age = formatAge(useNow() - Date.parse(result.ranAt));
  const sources = result.stations.map(
    ({ kind, name, distanceKm }) =>
      `${SOURCES[kind]}: ${name}, ${units.text('distance', distanceKm)} away.`,
  );
  return (
    <Text variant="note">
      {[
        `For ${result.place}, run ${age}.`,
        ...sources,
        ...(result.forecastFrom ? ['Skyweft forecast.'] : []),
      ].join(' ')}
    </Text>
  );
}

export function ResultView({ entry, result }: { entry: Entry; result: QueryResult }) {
  const [view, setView] = useState<'table' | 'chart'>(suitsChart(result) ? 'chart' : 'table');
  const count = result.rows.length;
  const isLong = count > MOST_ROWS_IN_A_CARD;
  return (
    <>
      <ResultSummary result={result} />
      {count > 1 && <Segments label="Show as" options={VIEWS} value={view} onChange={setView} />}
      {view === 'chart' && <ResultChart result={result} />}
      {view === 'table' && count > 0 && (
        <View>
          <ResultTable result={result} limit={isLong ? PREVIEW_ROWS : count} />
          {isLong && (
            <Button
              kind="link"
              label={`Show all ${formatNumber(count)} rows`}
              {...opens(`/query-result?id=${entry.id}`)}
            />
          )}
        </View>
      )}
      <ResultNotices result={result} />
      <ResultSources result={result} />
      <View className="gap-1.5">
        <Divider />
        <ResultActions result={result} command={entry} />
      </View>
    </>
  );
}
