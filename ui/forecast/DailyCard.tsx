import { Fragment } from 'react';
import { View } from 'react-native';
import type { Day } from '../../core/forecast/outlook';
import { daySummary } from '../../core/forecast/sentences';
import type { Field } from '../../core/weather';
import { setListField, useListField } from '../../state/forecast/listField';
import { useFormat } from '../../state/preferences';
import { Card, CardTitle, RowLine } from '../Card';
import { Chips } from '../Chips';
import { Text } from '../Text';
import { BandBar, BandValue } from './BandParts';
import { DaySpan } from './DaySpan';
import { FIELD_OPTIONS, scaleOf, useFieldText, type Scale } from './fields';
import type { ForecastCardProps } from './forecastCard';
import { ForecastRow } from './ForecastRow';
import { openDay } from './links';

const DAY_MEASURES: Record<Field, string> = {
  temp: 'Low and high',
  precip: 'Day’s total',
  wind: 'Day’s average',
  gust: 'Day’s strongest',
  cloud: 'Day’s average',
  humidity: 'Day’s average',
};

interface RowProps {
  day: Day;
  name: string;
  field: Field;
  scale: Scale;
}

function DayRow({ day, name, field, scale }: RowProps) {
  const format = useFormat();
  const { spoken } = useFieldText(field);
  const date = format.times.date(day.date);
  const measure = field === 'temp' ? '' : ` ${DAY_MEASURES[field]} ${spoken(day[field])}.`;
  return (
    <ForecastRow
      testID="day-row"
      label={`${name}, ${date}. ${daySummary(day, format)}${measure}`}
      onPress={() => openDay(day.date)}
      when={
        <>
          <Text variant="label">{name}</Text>
          <Text variant="tiny">{date}</Text>
        </>
      }
      sky={day}
      value={field !== 'temp' && <BandValue field={field} band={day[field]} />}
      bar={
        field === 'temp' ? (
          <DaySpan low={day.low} high={day.high} scale={scale} />
        ) : (
          <BandBar field={field} band={day[field]} scale={scale} className="pt-2" />
        )
      }
    />
  );
}

export function DailyCard({ outlook: { days, current } }: ForecastCardProps) {
  const { times } = useFormat();
  const field = useListField();
  const scale = scaleOf(
    field,
    days.flatMap((day) => (field === 'temp' ? [day.low, day.high] : [day[field]])),
  );
  return (
    <Card testID="daily-card" className="gap-2 pb-2">
      <CardTitle icon="calendar" title={days.length > 1 ? `Next ${days.length} days` : 'Today'}>
        <Text variant="note">{DAY_MEASURES[field]}</Text>
      </CardTitle>
      <Chips label="Field" options={FIELD_OPTIONS} value={field} onChange={setListField} />
      <View>
        {days.map((day, i) => (
          <Fragment key={day.date}>
            {i > 0 && <RowLine />}
            <DayRow
              day={day}
              name={times.day(day.date, current.validTime)}
              field={field}
              scale={scale}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
