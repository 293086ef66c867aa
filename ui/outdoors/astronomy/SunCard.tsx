import { View } from 'react-native';
import type { SkyDay } from '../../../core/api/outdoors/astronomy';
import { SECOND } from '../../../core/clock';
import { formatDuration } from '../../../core/localTime';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle, Divider } from '../../Card';
import { Text } from '../../Text';
import { clockFigure, Figures } from '../Figures';
import { LightTable } from './LightTable';
import { SkyPath } from './SkyPath';

export const daylightText = ({ sun }: SkyDay): string =>
  sun.allDay
    ? `Sun ${sun.allDay} all day`
    : `${formatDuration(sun.daylightSeconds * SECOND)} of daylight`;

function changeText({ sun }: SkyDay, next: SkyDay): string {
  const gain = next.sun.daylightSeconds - sun.daylightSeconds;
  const [minutes, seconds] = [Math.floor(Math.abs(gain) / 60), Math.abs(gain) % 60];
  return `Next day: ${minutes ? `${minutes} min ` : ''}${seconds} s ${gain < 0 ? 'less' : 'more'}.`;
}

export function SunCard({ day, next }: { day: SkyDay; next?: SkyDay }) {
  const { times } = useFormat();
  const { sun } = day;
  return (
    <Card testID="sun" className="gap-3.5">
      <CardTitle title="Sun" icon="sunny" />
      <View>
        <Text variant="figure">{daylightText(day)}</Text>
        <Text variant="note">
          {next && !sun.allDay ? `${changeText(day, next)} ` : ''}
          {sun.allDay !== 'down' &&
            `Sun peaks at ${Math.max(0, Math.round(Math.max(...sun.altitudes)))}°.`}
        </Text>
      </View>
      <SkyPath day={day} height={148} />
      <Figures
        figures={[
          { label: 'Sunrise', ...clockFigure(times.clock(sun.rise)) },
          { label: 'Solar noon', ...clockFigure(times.clock(sun.transit)) },
          { label: 'Sunset', ...clockFigure(times.clock(sun.set)) },
        ]}
      />
      <Divider />
      <LightTable day={day} next={next} />
      <Text variant="note" className="-mt-2">
        The dotted path is the moon’s. Calculated with Astronomy Engine, for a level horizon.
      </Text>
    </Card>
  );
}
