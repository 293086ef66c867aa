import { Pressable, View } from 'react-native';
import type { TideDay } from '../../../core/api/outdoors/ocean';
import { formatDuration } from '../../../core/localTime';
import { curveAt, isWithin } from '../../../core/outdoors/placeDay';
import type { Units } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { useNow } from '../../../state/useNow';
import { Icon } from '../../Icon';
import { useTextRoom } from '../../room';
import { Text } from '../../Text';

const ROOM_FOR_FOUR_TURNS = 295;

export const tidePrecision = (units: Units) => ({ decimals: units.choice.height === 'm' ? 2 : 1 });

/** The height at present and the next turn. Nothing if these days don't hold the present. */
export function TideNow({ days }: { days: TideDay[] }) {
  const { units, times } = useFormat();
  const now = useNow();
  const today = days.find((day) => isWithin(day, now));
  const next = days.flatMap(({ turns }) => turns).find(({ time }) => Date.parse(time) > now);
  if (!today || !next) return null;
  const isRising = next.type === 'high';
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text variant="price">
        {units.text('height', curveAt(today, today.heightsM, now), tidePrecision(units))}
      </Text>
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Icon name={isRising ? 'arrow-up' : 'arrow-down'} size={16} tone="precip" />
          <Text variant="label" tone="precip">
            {isRising ? 'Rising now' : 'Falling now'}
          </Text>
        </View>
        <Text variant="note">
          {isRising ? 'High' : 'Low'} at {times.clock(next.time)}, in{' '}
          {formatDuration(Date.parse(next.time) - now)}
        </Text>
      </View>
    </View>
  );
}

/** A day's highs and lows, side by side. */
export function Turns({ day, small }: { day: TideDay; small?: boolean }) {
  const { units, times } = useFormat();
  const fitsFour = useTextRoom() >= ROOM_FOR_FOUR_TURNS;
  if (!day.turns.length) return <Text variant="note">NOAA lists no high or low for this day.</Text>;
  return (
    <View className={`flex-row flex-wrap gap-y-2 ${small ? 'flex-1' : 'justify-around'}`}>
      {day.turns.map(({ time, heightM, type }) => (
        <View
          key={time}
          accessible={!small}
          className={`items-center ${fitsFour ? 'min-w-[25%]' : 'min-w-[50%]'}`}
        >
          {!small && <Text variant="caps">{type}</Text>}
          <Text variant={small ? 'unit' : 'label'} tone="strong">
            {times.clock(time)}
          </Text>
          <View className="flex-row items-center gap-0.5">
            <Icon
              name={type === 'high' ? 'caret-up' : 'caret-down'}
              size={11}
              tone={type === 'high' ? 'precip' : 'quiet'}
              filled
            />
            <Text variant="note" tone={type === 'high' ? 'precip' : 'quiet'}>
              {(small ? units.number : units.text)('height', heightM, tidePrecision(units))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function TideRows({ days, onPick }: { days: TideDay[]; onPick(date: string): void }) {
  const { times } = useFormat();
  return (
    <View>
      {days.map((day) => (
        <Pressable
          key={day.date}
          role="button"
          onPress={() => onPick(day.date)}
          className="flex-row items-center border-t border-line py-2 active:bg-line"
        >
          <View className="min-w-12">
            <Text variant="control" tone="strong">
              {times.weekday(day.date)}
            </Text>
            <Text variant="tiny">{times.date(day.date)}</Text>
          </View>
          <Turns small day={day} />
        </Pressable>
      ))}
    </View>
  );
}
