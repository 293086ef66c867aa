import { View } from 'react-native';
import type { LatLon } from '../../core/geo';
import { useTheme } from '../../state/theme';
import type { ColorRole } from '../../theme/colors';
import { SHADOWS } from '../../theme/metrics';
import { MapLine } from '../map/MapLine';
import { Fill } from '../map/slots';
import { Text } from '../Text';

const WARNING_TONES: Record<string, ColorRole> = {
  'Tornado Warning': 'danger',
  'Extreme Wind Warning': 'danger',
  'Severe Thunderstorm Warning': 'temp-band',
  'Flash Flood Warning': 'observed',
};

/** One key names each kind, since a label on every outline would cover the storm inside it. */
export function WarningOutlines({
  warnings,
}: {
  warnings: { id: string; event: string; outlines: LatLon[][] }[];
}) {
  const { colors } = useTheme();
  const colorOf = (event: string) => colors[WARNING_TONES[event] ?? 'violet'];
  const events = [...new Set(warnings.map(({ event }) => event))];
  if (!events.length) return null;
  return (
    <>
      {warnings.flatMap(({ id, event, outlines }) =>
        outlines.map((ring, index) => (
          <MapLine key={`${id} ${index}`} points={ring} color={colorOf(event)} width={3} />
        )),
      )}
      <Fill name="key">
        <View
          className="shrink gap-0.5 rounded-panel bg-floating px-2.5 py-1"
          style={SHADOWS.floating}
        >
          {events.map((event) => (
            <View key={event} className="flex-row items-center gap-1.5">
              <View
                className="h-2.5 w-3 rounded-sm border-2"
                style={{ borderColor: colorOf(event) }}
              />
              <Text variant="tiny" tone="strong" maxFontSizeMultiplier={1.2} className="shrink">
                {`NWS ${event}`}
              </Text>
            </View>
          ))}
        </View>
      </Fill>
    </>
  );
}
