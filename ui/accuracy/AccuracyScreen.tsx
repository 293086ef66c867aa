import { useState } from 'react';
import { DAYS_NEEDED, getAccuracy, WINDOW_DAYS, WINDOWS } from '../../core/api/accuracy';
import type { Accuracy, AccuracyStat } from '../../core/api/accuracy';
import { isOffline } from '../../core/api/client';
import { HOUR } from '../../core/clock';
import { useOnline } from '../../state/connection';
import { useActivePlace, usePlaces } from '../../state/places';
import { useFormat } from '../../state/preferences';
import { useEndpoint } from '../../state/useEndpoint';
import { useNow } from '../../state/useNow';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Segments } from '../Segments';
import { EmptyState, QueryState } from '../States';
import { Text } from '../Text';
import { Breakdown } from './Breakdown';
import { Collecting } from './Collecting';
import { MethodCard } from './MethodCard';
import { ScoreCard } from './ScoreCard';

const OLD_AFTER = 30 * HOUR;
const WINDOW_OPTIONS = WINDOWS.map((value) => ({ value, label: `${WINDOW_DAYS[value]} days` }));

function Scores({ accuracy, error }: { accuracy: Accuracy; error: Error | null }) {
  const offline = !useOnline() || isOffline(error);
  const { units, times } = useFormat();
  const now = useNow(HOUR);
  const [window, setWindow] = useState<AccuracyStat['window']>('7d');
  const { station, scoredAt, hasOfficial, days } = accuracy;
  if (!station) {
    return (
      <EmptyState
        icon="location"
        title="Not covered here"
        message="No weather station reports near this place, so there is nothing to check the forecast against. Try a place nearer an airport."
      />
    );
  }

  const stats = accuracy.stats.filter((stat) => stat.window === window);
  const cause = offline ? 'No connection' : error ? 'Couldn’t refresh' : 'Scoring is running late';
  return (
    <>
      {scoredAt && (offline || error || now - Date.parse(scoredAt) > OLD_AFTER) && (
        <Notice icon={offline ? 'cloud-offline' : 'time'}>
          {cause}. These scores were updated at {times.dateClock(scoredAt)}.
        </Notice>
      )}
      <Text tone="quiet" className="px-1">
        Checked at {station.name === station.id ? station.id : `${station.name} (${station.id})`}
        {station.distanceKm >= 1 && `, ${units.text('distance', station.distanceKm)} away`}.
      </Text>
      {days < DAYS_NEEDED ? (
        <Collecting days={days} />
      ) : (
        <>
          <Segments
            label="Period"
            options={WINDOW_OPTIONS}
            value={window}
            onChange={(next) => setWindow(next)}
          />
          {stats.map((stat) => (
            <ScoreCard key={stat.field} stat={stat} hasOfficial={hasOfficial} />
          ))}
          <Breakdown stats={stats} />
        </>
      )}
      <MethodCard hasOfficial={hasOfficial} scoredAt={scoredAt} />
    </>
  );
}

export function AccuracyScreen() {
  const places = usePlaces();
  const place = useActivePlace();
  const query = useEndpoint(getAccuracy, place && { params: { id: place.id } }, { persist: true });
  return (
    <Page title="Accuracy" subtitle={place?.name} onRefresh={place ? query.refetch : undefined}>
      <QueryState
        query={places}
        empty={{
          icon: 'location',
          title: 'No place yet',
          message: 'Add a place on the Forecast tab to see how well we forecast it.',
        }}
      >
        {() => (
          <QueryState query={query} loading="Loading the scores…">
            {(accuracy) => <Scores accuracy={accuracy} error={query.error} />}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}
