import { View } from 'react-native';
import type { Crossings, SkyDay } from '../../../core/api/outdoors/astronomy';
import { SECOND } from '../../../core/clock';
import { formatDuration } from '../../../core/localTime';
import { DASH } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle, Divider } from '../../Card';
import { Text } from '../../Text';
import { clockFigure, Figures } from '../Figures';
import { Table } from '../Table';
import { SKY } from './skyColors';
import { SkyPath } from './SkyPath';

export const daylightText = ({ sun }: SkyDay): string =>
  sun.allDay
    ? `Sun ${sun.allDay} all day`
    : `${formatDuration(sun.daylightSeconds * SECOND)} of daylight`;

function changeText({ sun }: SkyDay, next: SkyDay): string {
  const gain = next.sun.daylightSeconds - sun.daylightSeconds;
  const [minutes, seconds] = [Math.floor(Math.abs(gain) / 60), Math.abs(gain) % 60];
  return `The next day has ${minutes ? `${minutes} min ` : ''}${seconds} s ${gain < 0 ? 'less' : 'more'}.`;
}

function LightTable({ day: { light, sun } }: { day: SkyDay }) {
  const { times } = useFormat();
  // The column says which half of the day it is.
  const short = (time: string) => clockFigure(times.clock(time)).value;
  function span(from: string | null, to: string | null): string {
    if (from && to && from < to) return `${short(from)}–${short(to)}`;
    return from ? `from ${short(from)}` : to ? `until ${short(to)}` : DASH;
  }
  const row = (label: string, color: string, lower: Crossings, upper: Crossings) => ({
    label,
    mark: (
      <View
        className="h-3 w-3 rounded-full border border-divider"
        style={{ backgroundColor: color }}
      />
    ),
    cells: [
      span(lower.rise && upper.rise && lower.rise > upper.rise ? null : lower.rise, upper.rise),
      span(upper.set, lower.set),
    ],
  });
  return (
    <Table
      heads={['Morning', 'Evening']}
      labelWidth={1.4}
      rows={[
        row('Golden hour', SKY.golden, light.blue, light.golden),
        row('Blue hour', SKY.blue, light.civil, light.blue),
        row('Civil twilight', SKY.civil, light.civil, sun),
        row('Nautical', SKY.nautical, light.nautical, light.civil),
        row('Astronomical', SKY.astronomical, light.astronomical, light.nautical),
      ]}
    />
  );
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
            `The sun climbs to ${Math.max(0, Math.round(Math.max(...sun.altitudes)))}°.`}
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
      <LightTable day={day} />
      <Text variant="note" className="-mt-2">
        The dotted path is the moon’s. Calculated with Astronomy Engine, for a level horizon.
      </Text>
    </Card>
  );
}
