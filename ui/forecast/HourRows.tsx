import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { conditionLabel } from '../../core/forecast/conditions';
import type { Hour } from '../../core/forecast/outlook';
import { localHour } from '../../core/localTime';
import type { Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import { RowLine } from '../Card';
import { FigureButton } from '../FigureButton';
import { Text, useTextScale } from '../Text';
import { BandBar, BandValue, ChanceTag, WindFrom } from './BandParts';
import { ConditionIcon } from './ConditionIcon';
import { useFieldText, type Scale } from './fields';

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

function HourRow({ hour, field, scale, current, onOpen }: ListProps & { hour: Hour }) {
  const { times } = useFormat();
  const { spoken } = useFieldText(field);
  const textScale = useTextScale();
  const { validTime, condition, isNight, precipChance } = hour;
  const isNow = hour.instant === current.instant;
  const description = [
    isNow ? 'Now' : `${times.longWeekday(validTime)} ${times.hour(validTime)}`,
    condition && conditionLabel(condition, isNight),
    spoken(hour[field]),
    precipChance && `${precipChance}% chance of precipitation`,
  ];
  return (
    <FigureButton
      testID="hour-row"
      label={description.filter(Boolean).join(', ')}
      disabled={!hour[field]}
      onPress={() => onOpen(hour)}
      className="active:bg-line"
      figureClassName="min-h-[50px] flex-row items-center gap-2 py-0.5"
    >
      <View style={{ minWidth: 46 * textScale }}>
        <Text variant="control" tone="strong" className={isNow ? 'font-bold' : ''}>
          {isNow ? 'Now' : times.hour(validTime)}
        </Text>
        {localHour(validTime) === 0 && <Text variant="tiny">{times.weekday(validTime)}</Text>}
      </View>
      <View className="items-center" style={{ minWidth: 36 * textScale }}>
        <ConditionIcon condition={condition} isNight={isNight} size={28} />
        <ChanceTag percent={precipChance} />
      </View>
      <View className="min-w-[68px] pl-1">
        <BandValue field={field} band={hour[field]} />
        <Aside hour={hour} field={field} />
      </View>
      <BandBar field={field} band={hour[field]} scale={scale} className="flex-1 pt-2" />
    </FigureButton>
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
      renderItem={({ item }) => <HourRow hour={item} {...list} />}
    />
  );
}
