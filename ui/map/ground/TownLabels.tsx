import { memo } from 'react';
import { MapMarker } from '../MapMarker';
import { MapText } from '../MapText';
import { labelSizeOf, type TownLabel } from './placeLabels';
import { useShownTowns } from './useShownTowns';

const Label = memo(function Label({ town }: { town: TownLabel }) {
  return (
    <MapMarker at={town}>
      <MapText dotted text={town.name} size={labelSizeOf(town)} />
    </MapMarker>
  );
});

export function TownLabels() {
  return useShownTowns().map((town) => <Label key={town.id} town={town} />);
}
