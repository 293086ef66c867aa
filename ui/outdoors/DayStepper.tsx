import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { DATE_RANGE } from '../../core/api/outdoors/tab';
import { dateOfDay, dayOfDate } from '../../core/query/days';
import { useToday } from '../../state/outdoors/useTab';
import { useFormat } from '../../state/preferences';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Calendar } from './Calendar';
import { Stepper } from './Stepper';

export function DayStepper({ date, onChange }: { date: string; onChange(date: string): void }) {
  const { times } = useFormat();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const label = `${date === today ? 'Today' : times.weekday(date)}, ${(isThisYear ? times.date : times.fullDate)(date)}`;
  const pick = (picked: string) => {
    setPicking(false);
    onChange(picked);
  };
  return (
    <Stepper
      unit="day"
      isFirst={date <= DATE_RANGE.first}
      isLast={date >= DATE_RANGE.last}
      onStep={(by) => onChange(dateOfDay(dayOfDate(date) + by))}
    >
      <Pressable
        role="button"
        aria-label={`${label}. Choose a day`}
        onPress={() => setPicking(true)}
        className="min-h-11 shrink flex-row items-center gap-2 px-2 active:opacity-60"
      >
        <Icon name="calendar" size={18} tone="link" />
        <Text variant="value" className="shrink">
          {label}
        </Text>
      </Pressable>
      {isPicking && (
        <Dialog title="Choose a day" onClose={() => setPicking(false)}>
          <Calendar date={date} today={today} onPick={pick} />
          <View className="flex-row gap-3">
            <Button
              kind="outline"
              small
              label="Cancel"
              onPress={() => setPicking(false)}
              className="flex-1"
            />
            <Button small label="Go to today" onPress={() => pick(today)} className="flex-1" />
          </View>
        </Dialog>
      )}
    </Stepper>
  );
}
