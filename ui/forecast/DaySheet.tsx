import { useState } from 'react';
import { View } from 'react-native';
import type { Day, Hour, Outlook } from '../../core/forecast/outlook';
import { agreementOn, daySummary } from '../../core/forecast/sentences';
import type { Field } from '../../core/weather';
import { useListField } from '../../state/forecast/listField';
import { useForecast } from '../../state/forecast/useForecast';
import { useActivePlace } from '../../state/places';
import { useFormat } from '../../state/preferences';
import { Badge } from '../Badge';
import { Card, CardTitle, Divider } from '../Card';
import { Chips } from '../Chips';
import { Sheet } from '../Sheet';
import { EmptyState, QueryState } from '../States';
import { Text } from '../Text';
import { BandCell } from './BandCell';
import { BandChart } from './BandChart';
import { ConditionIcon } from './ConditionIcon';
import { FIELD_OPTIONS, scaleOf } from './fields';
import { HourRows } from './HourRows';
import { openConfidence, openDayConfidence } from './links';

const BADGES = {
  high: { label: 'High confidence', tone: 'observed', icon: 'checkmark-circle' },
  fair: { label: 'Fair confidence', tone: 'link', icon: 'contrast' },
  low: { label: 'Low confidence', tone: 'caution', icon: 'help-circle' },
} as const;

const MEASURES = {
  low: { label: 'Low', field: 'temp' },
  high: { label: 'High', field: 'temp' },
  precip: { label: 'Precip', field: 'precip' },
  wind: { label: 'Mean wind', field: 'wind' },
  gust: { label: 'Top gust', field: 'gust' },
  cloud: { label: 'Cloud', field: 'cloud' },
  humidity: { label: 'Humidity', field: 'humidity' },
} as const;

const MEASURES_BESIDE: Record<Field, (keyof typeof MEASURES)[]> = {
  temp: ['low', 'high', 'precip'],
  precip: ['precip', 'cloud', 'humidity'],
  wind: ['wind', 'gust', 'precip'],
  gust: ['wind', 'gust', 'precip'],
  cloud: ['cloud', 'humidity', 'precip'],
  humidity: ['cloud', 'humidity', 'precip'],
};

function Measures({ day, days, field: chosen }: { day: Day; days: Day[]; field: Field }) {
  return (
    <View className="-m-2 flex-row flex-wrap">
      {MEASURES_BESIDE[chosen].map((name) => {
        const { label, field } = MEASURES[name];
        return (
          <BandCell
            key={name}
            label={label}
            field={field}
            band={day[name]}
            scale={scaleOf(
              field,
              days.map((other) => other[name]),
            )}
            onPress={() => openDayConfidence(day, field, name === 'low' ? Math.min : Math.max)}
          />
        );
      })}
    </View>
  );
}

function DayCards({ day, outlook: { current, days } }: { day: Day; outlook: Outlook }) {
  const format = useFormat();
  const [field, setField] = useState(useListField());
  const bands = day.hours.map((hour) => hour[field]);
  const nowIndex = day.hours.indexOf(current);
  const open = (hour?: Hour) => openConfidence({ field, date: day.date, at: hour?.instant });
  return (
    <>
      <Card className="items-start gap-2">
        <Badge {...BADGES[agreementOn(day)]} />
        <Text className="text-base">{daySummary(day, format)}</Text>
      </Card>
      <Card className="gap-3 pt-3">
        <Chips<Field> label="Field" options={FIELD_OPTIONS} value={field} onChange={setField} />
        <BandChart
          field={field}
          bands={bands}
          validTimes={day.hours.map((hour) => hour.validTime)}
          marker={nowIndex < 0 ? undefined : { index: nowIndex, label: 'Now' }}
        />
        <Divider />
        <Measures day={day} days={days} field={field} />
      </Card>
      <Card className="gap-2 pb-2">
        <CardTitle icon="time" title="By hour" link={{ label: 'Models', onPress: open }} />
        <HourRows
          hours={day.hours.slice(Math.max(0, nowIndex))}
          field={field}
          scale={scaleOf(field, bands)}
          current={current}
          onOpen={open}
        />
      </Card>
    </>
  );
}

export function DaySheet({ date }: { date: string | undefined }) {
  const { times } = useFormat();
  const place = useActivePlace();
  const query = useForecast();
  const { outlook } = query;
  const day = outlook?.days.find((listed) => listed.date === date);
  return (
    <Sheet
      title={day ? times.longWeekday(day.date) : 'Day'}
      subtitle={day && place ? `${times.date(day.date)} in ${place.name}` : undefined}
      leading={day && <ConditionIcon condition={day.condition} size={44} />}
    >
      <QueryState query={query}>
        {() =>
          day && outlook ? (
            <DayCards day={day} outlook={outlook} />
          ) : (
            <EmptyState
              icon="calendar"
              title="No forecast for this day"
              message="Close this and choose a day from the list."
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
