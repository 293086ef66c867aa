import { View } from 'react-native';
import type { LatLon } from '../../core/geo';
import { SHADOWS } from '../../theme/metrics';
import { MapMarker } from './MapMarker';
import { usePin } from './pins';

const ROOM = { width: 8, height: 8 };

/** The device's own position is blue; a saved place is violet. */
export function PositionDot({ place }: { place: LatLon & { name: string; isCurrent: boolean } }) {
  usePin(place, ROOM);
  return (
    <MapMarker at={place}>
      <View
        accessible
        role="img"
        aria-label={place.isCurrent ? 'Your position' : `Position of ${place.name}`}
        pointerEvents="none"
        className={`h-3.5 w-3.5 rounded-full border-[2.5px] ${place.isCurrent ? 'bg-control' : 'bg-violet'}`}
        style={[SHADOWS.raised, { borderColor: 'white' }]}
      />
    </MapMarker>
  );
}
