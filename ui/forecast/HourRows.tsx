import { FlashList } from '@shopify/flash-list';
import { conditionLabel } from '../../core/forecast/conditions';
import type { Hour } from '../../core/forecast/outlook';
import { localHour } from '../../core/localTime';
import type { Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import { RowLine } from '../Card';
import { Text } from '../Text';
import { BandBar, BandValue, WindFrom } from './BandParts';
import { useFieldText, type Scale } from './fields';
import { ForecastRow } from './ForecastRow';

const NOTABLY_DIFFERENT_C = 1.5;

/** What belongs with the field's value. */
function Aside({ hour, field }: { hour: Hour; field: Field }) {
  const { figure } = useFieldText('temp');
  const { temp, feelsLike, dewPoint } = hour;
  if (field === 'wind' || field === 'gust') return <WindFrom degrees={hour.windDirectionDeg} />;
  if (field === 'humidity' && dewPoint !== null)
    return <Text variant="tiny">Dew {figure(dewPoint)}</Text>;
  const feelsOther =
    temp && feelsLike !== null && Math.abs(feelsLike - temp.value) >= NOTABLY_DIFFERENT_C;
  return field === 'temp' && feelsOther ? (
    <Text variant="tiny">Feels {figure(feelsLike)}</Text>
  ) : null;
}

interface ListProps {
  field: Field;
  scale: Scale;
  current: Hour;
  onOpen(hour: Hour): void;
}

function HourRow(props: ListProps & { hour: Hour; before?: Hour }) {
  const { hour, before, field, scale, current, onOpen } = props;
  const { times } = useFormat();
  const { spoken } = useFieldText(field);
  const { validTime, condition, isNight, precipChance } = hour;
  const isNow = hour.instant === current.instant;
  const clocksWentBack = before && localHour(before.validTime) === localHour(validTime);
  const description = [
    isNow ? 'Now' : `${times.longWeekday(validTime)} ${times.hour(validTime)}`,
    condition && conditionLabel(condition, isNight),
    spoken(hour[field]),
    precipChance && `${precipChance}% chance of precipitation`,
  ];
  return (
    <ForecastRow
      testID="hour-row"
      label={description.filter(Boolean).join(', ')}
      disabled={!hour[field]}
      onPress={() => onOpen(hour)}
      when={
        <>
          <Text variant="control" tone="strong" className={isNow ? 'font-bold' : ''}>
            {isNow ? 'Now' : times.hour(validTime)}
          </Text>
          {localHour(validTime) === 0 && <Text variant="tiny">{times.weekday(validTime)}</Text>}
          {clocksWentBack && <Text variant="tiny">again</Text>}
        </>
      }
      sky={hour}
      value={
        <>
          <BandValue field={field} band={hour[field]} />
          <Aside hour={hour} field={field} />
        </>
      }
      bar={<BandBar field={field} band={hour[field]} scale={scale} className="pt-2" />}
    />
  );
}

export function HourRows({ hours, ...list }: ListProps & { hours: Hour[] }) {
  return (
    <FlashList
      data={hours}
      extraData={list}
      scrollEnabled={false}
      keyExtractor={(hour) => hour.validTime}
      ItemSeparatorComponent={RowLine}
      renderItem={({ item, index }) => <HourRow hour={item} before={hours[index - 1]} {...list} />}
    />
  );
}
