import { View } from 'react-native';
import { areWarningsCurrent, coverageStateAt, shortReachKm } from '../../core/alerts/coverage';
import { THREAT_TYPES } from '../../core/alerts/rules';
import { ALERT_CHECK_PERIOD, useAlerts, useWarnings, useWatch } from '../../state/alerts/alerts';
import { useAlertSettings } from '../../state/alerts/settings';
import { useOnline } from '../../state/connection';
import { useFormat } from '../../state/preferences';
import { useNow } from '../../state/useNow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { LoadingState } from '../States';
import { Text } from '../Text';
import { BlindSpot } from './BlindSpot';
import { radarLineOf } from './radarLine';

function NothingFound({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Card className="flex-row items-center gap-3.5">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-info-wash">
        <Icon name="radio" size={24} tone="link" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="value">{title}</Text>
        <Text variant="note">{lines.join('\n')}</Text>
      </View>
    </Card>
  );
}

/** Says "nothing found" only on fresh evidence, and otherwise why we cannot see. */
export function WatchStatus() {
  const { units } = useFormat();
  const now = useNow(ALERT_CHECK_PERIOD);
  const queries = [useAlerts(), useWatch(), useAlertSettings()] as const;
  const [{ data: alerts }, { data: watch }, { data: settings }] = queries;
  const isWarned = useWarnings().length > 0;

  const online = useOnline();
  if (!online || queries.some((query) => query.isError)) {
    return (
      <Notice
        kind="danger"
        icon="cloud-offline"
        title={online ? 'Alerts can’t be checked' : 'No connection'}
        action={{ label: 'Try again', onPress: () => queries.forEach((query) => query.refetch()) }}
      >
        New alerts can’t reach you, and what you see here may be out of date.
      </Notice>
    );
  }
  if (!alerts || !watch || !settings) return <LoadingState message="Checking for storms…" />;

  const types = THREAT_TYPES.filter((type) => settings[type]);
  const seen = watch.places.filter((place) => coverageStateAt(place, now) === 'watching');
  const isCalm = !isWarned && !alerts.some((alert) => Date.parse(alert.expiresAt) > now);
  const inRange = watch.places.some(({ state }) => state !== 'outOfRange');
  return (
    <>
      {!types.length && (
        <Notice icon="notifications-off" title="Alerts are switched off">
          Switch on hail or rotation below to hear of storms.
        </Notice>
      )}
      {watch.places.map((place) => (
        <BlindSpot key={place.placeId} place={place} now={now} />
      ))}
      {seen.map((place) => {
        const km = shortReachKm(place, settings.radiusKm);
        return km === null ? null : (
          <Notice key={place.placeId} icon="eye-off" title="Part of your radius is out of range">
            The radar sees only {units.text('distance', km)} past {place.placeName}, so storms from
            that side give less warning.
          </Notice>
        );
      })}
      {inRange && !areWarningsCurrent(watch, now) && (
        <Notice title="Official warnings unavailable">
          They can’t be fetched from the National Weather Service now. Check weather.gov.
        </Notice>
      )}
      {isCalm && types.length > 0 && seen.length > 0 && (
        <NothingFound
          title={`No ${types.join(' or ')} on radar`}
          lines={[
            `Within ${units.text('distance', settings.radiusKm)} of ${[...new Set(seen.map(({ placeName }) => placeName))].join(', ')}`,
            ...new Set(seen.map((place) => radarLineOf(place, now))),
          ]}
        />
      )}
    </>
  );
}
