import { useState } from 'react';
import { View } from 'react-native';
import type { QueryResult, StationUsed } from '../../core/api/query';
import { formatAge } from '../../core/localTime';
import { NORMAL_YEARS } from '../../core/query/summary';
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
import { ExplainedSummary } from '../translate/ExplainedSummary';
import { ResultActions } from './ResultActions';
import { ResultChart } from './ResultChart';
import { ResultSummary } from './ResultSummary';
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
  const sentences = [
    `For ${result.place}, run ${age}.`,
    ...sources,
    result.forecastFrom && 'Forecast by Skyweft.',
    result.facts.some(({ kind }) => kind === 'departure') &&
      `Normal is the ${NORMAL_YEARS.first}–${NORMAL_YEARS.last} average.`,
  ];
  return <Text variant="note">{sentences.filter(Boolean).join(' ')}</Text>;
}

export function ResultView({ entry, result }: { entry: Entry; result: QueryResult }) {
  const [view, setView] = useState<'table' | 'chart'>(suitsChart(result) ? 'chart' : 'table');
  const count = result.rows.length;
  const isLong = count > MOST_ROWS_IN_A_CARD;
  return (
    <>
      {entry.mode === 'natural' ? (
        <ExplainedSummary result={result} />
      ) : (
        <ResultSummary result={result} />
      )}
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
