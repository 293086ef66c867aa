import { arrangeCards } from '../../core/cardOrder';
import { useForecast } from '../../state/forecast/useForecast';
import { usePreferences } from '../../state/preferences';
import { queryClient } from '../../state/queryClient';
import { HomeStorms } from '../alerts/HomeStorms';
import { ScreenFrame } from '../ScreenFrame';
import { EmptyState, QueryState } from '../States';
import { ForecastFooter, FreshnessNotice } from './Freshness';
import { HOME_CARDS } from './homeCards';

/** Apart from the frame, since a swipe draws it a second time for the neighbouring place. */
function PlaceCards() {
  const query = useForecast();
  const cards = arrangeCards(HOME_CARDS, usePreferences());
  return (
    <>
      <HomeStorms />
      <QueryState query={query} loading="Blending your forecast…">
        {(forecast) => <FreshnessNotice forecast={forecast} error={query.error} />}
      </QueryState>
      {query.data && !query.outlook && (
        <EmptyState
          icon="time"
          title="Your saved forecast has run out"
          message="All of its hours have passed."
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      {cards.map(({ id, hidden, Card }) => !hidden && <Card key={id} />)}
      {query.data && <ForecastFooter forecast={query.data} />}
    </>
  );
}

export function ForecastScreen() {
  return (
    <ScreenFrame swipe onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <PlaceCards />
    </ScreenFrame>
  );
}
