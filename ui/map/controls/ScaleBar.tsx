import { View } from 'react-native';
import { formatNumber } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { Text } from '../../Text';
import { useMapView } from '../useMap';

const LONGEST_POINTS = 90;

/** True across the screen at the camera's target; a tilted map is larger below it. */
export function ScaleBar() {
  const { distanceKm, focal } = useMapView(100);
  const { units } = useFormat();
  const perPoint = units.convert('distance', distanceKm / focal);
  const longest = perPoint * LONGEST_POINTS;
  const decade = 10 ** Math.floor(Math.log10(longest));
  const length = decade * ([5, 2].find((step) => step * decade <= longest) ?? 1);
  const text = `${formatNumber(length, length < 1 ? 1 : 0)} ${units.label('distance')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${text}`}
      pointerEvents="none"
      className="flex-row items-center gap-1.5 rounded-full bg-floating px-2.5 py-1"
    >
      <View
        className="h-1.5 border-x-[1.5px] border-b-[1.5px] border-strong"
        style={{ width: length / perPoint }}
      />
      <Text variant="tiny" tone="strong">
        {text}
      </Text>
    </View>
  );
}
