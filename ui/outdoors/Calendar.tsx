import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { DATE_RANGE } from '../../core/api/outdoors/tab';
import { MONTH_NAMES } from '../../core/localTime';
import { clamp } from '../../core/numbers';
import { dateOfDay, dayAt, dayOfDate, partsOfDay, weekdayOf } from '../../core/query/days';
import { useFormat } from '../../state/preferences';
import { ActionFill } from '../ActionFill';
import { Text } from '../Text';
import { Stepper } from './Stepper';

const WEEKDAY_INITIALS = [...'SMTWTFS'];
const WEEKS = [0, 1, 2, 3, 4, 5];

export function Calendar({
  date,
  today,
  onPick,
}: {
  date: string;
  today: string;
  onPick(date: string): void;
}) {
  const { times } = useFormat();
  const [shownDay, setShownDay] = useState(dayOfDate(date));
  const { year, month } = partsOfDay(shownDay);
  const moveBy = (months: number) =>
    setShownDay(
      clamp(dayAt(year, month + months), dayOfDate(DATE_RANGE.first), dayOfDate(DATE_RANGE.last)),
    );
  const firstSunday = dayAt(year, month) - weekdayOf(dayAt(year, month) + 1);

  function cell(day: number) {
    const parts = partsOfDay(day);
    if (parts.month !== month) return <View key={day} className="h-11 flex-1" />;
    const own = dateOfDay(day);
    return (
      <Pressable
        key={day}
        role="button"
        aria-label={times.fullDate(own)}
        onPress={() => onPick(own)}
        className={`h-11 flex-1 items-center justify-center overflow-hidden rounded-full active:opacity-60 ${own === today ? 'bg-info-wash' : ''}`}
      >
        {own === date && <ActionFill />}
        <Text
          variant="control"
          tone={own === date ? 'on-action' : 'strong'}
          maxFontSizeMultiplier={1.4}
        >
          {parts.date}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <Stepper unit="year" onStep={(by) => moveBy(12 * by)}>
        <Text variant="label">{year}</Text>
      </Stepper>
      <Stepper unit="month" onStep={moveBy}>
        <Text variant="label">{MONTH_NAMES[month - 1]}</Text>
      </Stepper>
      <View className="-mx-1">
        <View aria-hidden className="flex-row py-2">
          {WEEKDAY_INITIALS.map((initial, i) => (
            <Text key={i} variant="caps" className="flex-1 text-center">
              {initial}
            </Text>
          ))}
        </View>
        {WEEKS.map((week) => (
          <View key={week} className="flex-row">
            {WEEKDAY_INITIALS.map((_, weekday) => cell(firstSunday + 7 * week + weekday))}
          </View>
        ))}
      </View>
    </View>
  );
}
