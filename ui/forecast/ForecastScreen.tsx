import { useEffect, useState } from 'react';
import { ApiError } from '../../core/api/client';
import { arrangeCards } from '../../core/cardOrder';
import { useForecast } from '../../state/forecast/useForecast';
import { usePreferences } from '../../state/preferences';
import { refreshShown } from '../../state/queryClient';
import { HomeStorms } from '../alerts/HomeStorms';
import { ScreenFrame } from '../ScreenFrame';
import { EmptyState, QueryState } from '../States';
import { ForecastFooter, FreshnessNotice } from './Freshness';
import { HOME_CARDS } from './homeCards';

const CARDS_IN_FIRST_VIEW = 3;
const FIRST_PAINT_MS = 250;

const NOTHING_TO_SHOW: Record<string, string> = {
  'no-model-data': 'The first forecast is on its way',
  'not-covered': 'Not covered here',
};

/** Why there is no forecast, or what is wrong with the one shown. Empty when all is well. */
function ForecastStatus() {
  const query = useForecast();
  const { data, error, outlook } = query;
  const retry = { label: 'Try again', onPress: query.refetch };
  const title = error instanceof ApiError && NOTHING_TO_SHOW[error.problem.code ?? ''];
  if (!data && title)
    return <EmptyState icon="globe" title={title} message={error.message} action={retry} />;
  return (
    <>
      <QueryState query={query} loading="Blending your forecast…">
        {(forecast) => <FreshnessNotice forecast={forecast} error={error} />}
      </QueryState>
      {data && !outlook && (
        <EmptyState
          icon="time"
          title="Your saved forecast has run out"
          message="All of its hours have passed."
          action={retry}
        />
      )}
    </>
  );
}

/** Apart from the frame, since a swipe draws it a second time for the neighbouring place. */
function PlaceCards() {
  const { data: forecast, isFetched } = useForecast();
  const cards = arrangeCards(HOME_CARDS, usePreferences()).filter(({ hidden }) => !hidden);
  // Cards below the screen's edge follow after the first paint. As a deferred render, they would
  // start over with every answer that arrives, and be seconds late on a slow device.
  const [drawn, setDrawn] = useState(CARDS_IN_FIRST_VIEW);
  useEffect(() => {
    if (!isFetched) return;
    const timer = setTimeout(() => setDrawn(Infinity), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [isFetched]);
  return (
    <>
      <HomeStorms />
      <ForecastStatus />
      {cards.slice(0, drawn).map(({ id, Card }) => (
        <Card key={id} />
      ))}
      {forecast && <ForecastFooter forecast={forecast} />}
    </>
  );
}

export function ForecastScreen() {
  return (
    <ScreenFrame swipe onRefresh={refreshShown}>
      <PlaceCards />
    </ScreenFrame>
  );
}
