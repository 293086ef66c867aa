import { Pressable, View } from 'react-native';
import type { NearbyStation, StationKind } from '../../core/api/outdoors/tab';
import { compassPoint } from '../../core/geo';
import type { Units } from '../../core/units';
import { useFormat } from '../../state/preferences';
import { opens } from '../navigation';
import { Text } from '../Text';

export const STATION_NOUNS: Record<StationKind, string> = {
  tide: 'tide station',
  buoy: 'buoy',
  reservoir: 'reservoir',
};

export const distanceText = (km: number, units: Units): string =>
  units.text('distance', km, { decimals: km < 10 ? 1 : 0 });

/** "14 mi NE" */
export const whereIs = ({ distanceKm, bearingDeg }: NearbyStation, units: Units): string =>
  `${distanceText(distanceKm, units)} ${compassPoint(bearingDeg)}`;

/** Names the station shown, and opens the list of others. */
export function StationButton({ kind, station }: { kind: StationKind; station: NearbyStation }) {
  const where = whereIs(station, useFormat().units);
  return (
    <Pressable
      role="button"
      aria-label={`${station.name}, ${where}. Change ${STATION_NOUNS[kind]}`}
      {...opens(`/station?kind=${kind}`)}
      className="min-h-11 flex-row items-center gap-3 rounded-panel border border-line bg-well px-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="label">{station.name}</Text>
        <Text variant="note">{where}</Text>
      </View>
      <Text variant="control" tone="link">
        Change
      </Text>
    </Pressable>
  );
}
