import { LOW_LEVEL_RANGE_KM } from '../../core/alerts/coverage';
import type { Coverage } from '../../core/api/alerts';
import { ALERT_CHECK_PERIOD, useWatch } from '../../state/alerts/alerts';
import type { SettingsEditor } from '../../state/alerts/settings';
import { usePlaces } from '../../state/places';
import { useNow } from '../../state/useNow';
import { Group, Row, SwitchRow } from '../Group';
import { radarLineOf } from './radarLine';

function hintFor(coverage: Coverage | undefined, now: number) {
  if (!coverage) return 'Not watched';
  const isFar = (coverage.radar?.distanceKm ?? 0) > LOW_LEVEL_RANGE_KM;
  return [
    coverage.reason === 'active' && 'Watched while it is your current place',
    radarLineOf(coverage, now),
    isFar && 'This radar is too far to see rotation near the ground',
  ]
    .filter(Boolean)
    .join('\n');
}

export function WatchedPlaces({ settings: { placeIds }, change }: SettingsEditor) {
  const now = useNow(ALERT_CHECK_PERIOD);
  const places = usePlaces().data;
  const watch = useWatch().data;
  if (!places || !watch) return null;
  // The settings may still name a place that has just been deleted.
  const chosenIds = places.map(({ id }) => id).filter((id) => placeIds.includes(id));
  const hasSaved = places.some(({ isCurrent }) => !isCurrent);
  return (
    <Group
      title="Places"
      note={hasSaved ? 'Switch a saved place on to watch it at all times.' : undefined}
    >
      {places.map(({ id, name, isCurrent }) => {
        const hint = hintFor(
          watch.places.find(({ placeId }) => placeId === id),
          now,
        );
        const others = chosenIds.filter((other) => other !== id);
        return isCurrent ? (
          <Row
            key={id}
            icon="navigate"
            label={name}
            hint={`Your last reported position\n${hint}`}
          />
        ) : (
          <SwitchRow
            key={id}
            icon="location"
            label={name}
            hint={hint}
            value={placeIds.includes(id)}
            onChange={(on) => change({ placeIds: on ? [...others, id] : others })}
          />
        );
      })}
    </Group>
  );
}
