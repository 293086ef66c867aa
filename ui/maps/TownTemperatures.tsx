import { memo } from 'react';
import { View } from 'react-native';
import type { LatLon } from '../../core/geo';
import { useFormat } from '../../state/preferences';
import { useShownTowns } from '../map/ground/useShownTowns';
import { MapMarker } from '../map/MapMarker';
import { MapText } from '../map/MapText';
import { modelValueAt, type Frame } from './values';

const Figure = memo(function Figure({ at, text }: { at: LatLon; text: string }) {
  return (
    <MapMarker at={at}>
      <View pointerEvents="none" className="pl-1 pt-6">
        <MapText text={text} size={13.5} />
      </View>
    </MapMarker>
  );
});

/** A figure under each town's name: over a small area the colours alone barely differ. */
export function TownTemperatures({ frame }: { frame: Frame }) {
  const { units } = useFormat();
  return useShownTowns().map((town) => {
    const temp = modelValueAt(frame, 'temp', town);
    return (
      temp !== null && (
        <Figure key={town.id} at={town} text={`${units.number('temperature', temp)}°`} />
      )
    );
  });
}
