import { View } from 'react-native';
import type { Astronomy, SkyDay } from '../../../core/api/outdoors/astronomy';
import { phaseName, QUARTER_NAMES } from '../../../core/outdoors/moon';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle, Divider } from '../../Card';
import { useStacked } from '../../room';
import { Text } from '../../Text';
import { clockFigure, Figures } from '../Figures';
import { MoonDisc } from './MoonDisc';

export function MoonCard({ day, quarters }: { day: SkyDay; quarters: Astronomy['quarters'] }) {
  const { times, units } = useFormat();
  const stacked = useStacked();
  const { moon } = day;
  const coming = quarters.filter(({ time }) => time >= day.date).slice(0, 4);
  return (
    <Card testID="moon" className="gap-3.5">
      <CardTitle title="Moon" icon="moon" />
      <View className="flex-row items-center gap-4">
        <MoonDisc phaseDeg={moon.phaseDeg} size={84} />
        <View className="flex-1">
          <Text variant="figure">{phaseName(day, quarters)}</Text>
          <Text>
            {moon.litPercent}% lit{moon.allDay && `, ${moon.allDay} all day`}
          </Text>
          <Text variant="note">{units.text('distance', moon.distanceKm)} away</Text>
        </View>
      </View>
      <Figures
        figures={[
          { label: 'Moonrise', ...clockFigure(times.clock(moon.rise)) },
          {
            label: 'Highest',
            ...clockFigure(times.clock(moon.allDay === 'down' ? null : moon.transit)),
          },
          { label: 'Moonset', ...clockFigure(times.clock(moon.set)) },
        ]}
      />
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        {coming.map(({ quarter, time }) => (
          <View key={time} accessible className={`items-center ${stacked ? 'w-1/2' : 'flex-1'}`}>
            <MoonDisc phaseDeg={90 * quarter} size={28} />
            <Text variant="control" tone="strong" className="mt-1.5">
              {times.date(time)}
            </Text>
            <Text variant="tiny" className="text-center">
              {QUARTER_NAMES[quarter]}
            </Text>
            <Text variant="tiny">{times.clock(time)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
