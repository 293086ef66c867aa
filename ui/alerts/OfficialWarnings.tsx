import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { NearbyWarning } from '../../core/api/alerts';
import { mean } from '../../core/numbers';
import { useFormat } from '../../state/preferences';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Group } from '../Group';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { openOnMap } from './openOnMap';

function centreOf({ outlines: [ring = []] }: NearbyWarning) {
  const corners = ring.slice(1);
  return {
    lat: mean(corners.map(({ lat }) => lat)) ?? 0,
    lon: mean(corners.map(({ lon }) => lon)) ?? 0,
  };
}

function WarningRow({ warning }: { warning: NearbyWarning }) {
  const { units, times } = useFormat();
  const [open, setOpen] = useState(false);
  const { placeName, distanceKm } = warning;
  const tone = distanceKm ? 'caution' : 'danger';
  const where = distanceKm
    ? `${units.text('distance', distanceKm)} from ${placeName ?? 'you'}`
    : `Includes ${placeName ?? 'your location'}`;
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row gap-3 px-4 py-3.5 active:bg-line"
      >
        <Icon name="warning" size={24} tone={tone} filled />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{warning.event}</Text>
          <Text>
            {where}, until {times.clock(warning.endsAt)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
            <Badge label="Official" tone={tone} />
            <Text variant="note">{warning.sender}</Text>
          </View>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="outline" />
      </Pressable>
      {open && (
        <View className="gap-3 px-4 pb-4">
          {warning.instruction && <Text variant="label">{warning.instruction}</Text>}
          <Text>{warning.description}</Text>
          <Text variant="note">{warning.area}</Text>
          <Button
            kind="outline"
            small
            icon="map"
            label="Show on the map"
            onPress={() => openOnMap(centreOf(warning))}
          />
        </View>
      )}
    </View>
  );
}

export function OfficialWarnings({
  title,
  warnings,
}: {
  title?: string;
  warnings: NearbyWarning[];
}) {
  if (!warnings.length) return null;
  return (
    <Group title={title}>
      {warnings.map((warning) => (
        <WarningRow key={warning.id} warning={warning} />
      ))}
    </Group>
  );
}
