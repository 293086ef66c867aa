import { View } from 'react-native';
import { isOffline } from '../../core/api/client';
import { HOUR } from '../../core/clock';
import { learningNote, sourceTrouble } from '../../core/forecast/sentences';
import { daysFromToday, formatAge, offsetMinOf } from '../../core/localTime';
import { useOnline } from '../../state/connection';
import type { SavedForecast } from '../../state/forecast/useForecast';
import { useFormat } from '../../state/preferences';
import { useNow } from '../../state/useNow';
import { Notice } from '../Notice';
import { Text } from '../Text';

function useUpdatedText({ updatedAt, issuedAt }: SavedForecast, now: number): string {
  const { times } = useFormat();
  const offsetMin = offsetMinOf(issuedAt);
  const updated = { instant: updatedAt, offsetMin };
  const isToday = daysFromToday(updated, { instant: now, offsetMin }) === 0;
  return `Updated at ${times.clock(updated)}${isToday ? '' : ` on ${times.date(updated)}`}`;
}

/** Leads the page when the forecast could not be refreshed, or its models are late or missing. */
export function FreshnessNotice({
  forecast,
  error,
}: {
  forecast: SavedForecast;
  error: Error | null;
}) {
  const now = useNow();
  const offline = !useOnline() || isOffline(error);
  const updated = useUpdatedText(forecast, now);
  const age = now - forecast.updatedAt;
  const trouble = sourceTrouble(forecast, now);
  const cause = offline ? 'No connection' : error ? 'Couldn’t refresh' : 'Refreshing…';
  return (
    <>
      {(offline || error || age > 3 * HOUR) && (
        <Notice icon={offline ? 'cloud-offline' : 'time'} title={cause}>
          This is your saved forecast. {updated}, {formatAge(age)}.
        </Notice>
      )}
      {trouble && <Notice>{trouble}</Notice>}
    </>
  );
}

export function ForecastFooter({ forecast }: { forecast: SavedForecast }) {
  const format = useFormat();
  const updated = useUpdatedText(forecast, useNow());
  return (
    <View className="gap-1 px-4 pt-1">
      <Text variant="unit" className="text-center">
        {updated}
      </Text>
      <Text variant="note" className="text-center">
        Expect the weather inside a shaded range 8 times in 10.{' '}
        {learningNote(forecast.station, format)}
      </Text>
    </View>
  );
}
