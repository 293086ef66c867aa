import { View } from 'react-native';
import { conditionLabel, precipitationKind } from '../../core/forecast/conditions';
import type { Outlook } from '../../core/forecast/outlook';
import { headline } from '../../core/forecast/sentences';
import { compassPoint } from '../../core/geo';
import type { Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import { Card, CardTitle, Divider } from '../Card';
import { FigureButton } from '../FigureButton';
import { Icon } from '../Icon';
import { RangeBar } from '../RangeBar';
import { useTextRoom } from '../room';
import { Text } from '../Text';
import { BandCell } from './BandCell';
import { ConditionIcon } from './ConditionIcon';
import { scaleOf, useFieldText } from './fields';
import type { ForecastCardProps } from './forecastCard';
import { openConfidence, openDayConfidence } from './links';
import { SkyWash } from './SkyWash';

/** Beside a temperature of three digits. */
const ROOM_FOR_LARGE_ICON = 280;

function Extreme({ kind, value }: { kind: 'high' | 'low'; value: number | undefined }) {
  const { figure } = useFieldText('temp');
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={kind === 'high' ? 'caret-up' : 'caret-down'} size={14} tone={kind} filled />
      <Text
        variant="value"
        tone={kind}
        maxFontSizeMultiplier={1.4}
        className="text-[19px] leading-6"
      >
        {figure(value)}
      </Text>
    </View>
  );
}

function Temperature({ current, hours, days: [today] }: Outlook) {
  const { figure, range, spoken } = useFieldText('temp');
  const isNarrow = useTextRoom() < ROOM_FOR_LARGE_ICON;
  const { temp, condition, isNight } = current;
  const [high, low] = [today?.high?.value, today?.low?.value];
  return (
    <FigureButton
      label={`Temperature now ${spoken(temp)}. High ${figure(high)}, low ${figure(low)}`}
      onPress={() => openConfidence({ field: 'temp' })}
      className="active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="hero" className="max-[359px]:text-[50px]">
          {figure(temp?.value)}
        </Text>
        <View className="grow">
          <Extreme kind="high" value={high} />
          <Extreme kind="low" value={low} />
        </View>
        <ConditionIcon condition={condition} isNight={isNight} size={isNarrow ? 52 : 68} />
      </View>
      {temp && (
        <View className="mt-1 flex-row items-center gap-3">
          <RangeBar
            {...scaleOf(
              'temp',
              hours.map((hour) => hour.temp),
            )}
            low={temp.p10}
            high={temp.p90}
            value={temp.value}
            tone="temp"
            className="flex-1"
          />
          <View className="flex-row items-center gap-0.5">
            <Text variant="control" tone="temp">
              Likely {range(temp)}
            </Text>
            <Icon name="chevron-forward" size={14} tone="temp" />
          </View>
        </View>
      )}
    </FigureButton>
  );
}

function Cells({ current, hours, days }: Outlook) {
  const [today] = days;
  const isRain = ({ snowShare }: { snowShare: number }) => precipitationKind(snowShare) === 'rain';
  const from = current.windDirectionDeg;
  const cell = (label: string, field: Field) => (
    <BandCell
      label={label}
      field={field}
      band={current[field]}
      scale={scaleOf(
        field,
        hours.map((hour) => hour[field]),
      )}
      onPress={() => openConfidence({ field })}
    />
  );
  return (
    <View className="-m-2 flex-row flex-wrap">
      {cell(from === null ? 'Wind' : `${compassPoint(from)} wind`, 'wind')}
      {cell('Gusts', 'gust')}
      {cell('Humidity', 'humidity')}
      {cell(isRain(current) ? 'Rain now' : 'Precip', 'precip')}
      {today && (
        <BandCell
          label={isRain(today) ? 'Rain today' : 'Day total'}
          field="precip"
          band={today.precip}
          scale={scaleOf(
            'precip',
            days.map((day) => day.precip),
          )}
          onPress={() => openDayConfidence(today, 'precip')}
        />
      )}
      {cell('Cloud', 'cloud')}
    </View>
  );
}

export function NowCard({ forecast, outlook }: ForecastCardProps) {
  const format = useFormat();
  const { figure } = useFieldText('temp');
  const { current } = outlook;
  const modelCount = forecast.models.length;
  const sky = current.condition === 'dry' ? null : current.condition;
  const ahead = headline(outlook.hours, format);
  return (
    <Card testID="now-card" className="gap-3">
      <SkyWash hour={current} />
      <View className="gap-1">
        <CardTitle title="Now">
          <Text variant="note">
            {format.times.hour(current.validTime)} ·{' '}
            {modelCount > 1 ? `blend of ${modelCount} models` : 'one model'}
          </Text>
        </CardTitle>
        <Temperature {...outlook} />
      </View>
      <View className="gap-0.5">
        <Text variant="label">
          {sky && `${conditionLabel(sky, current.isNight)}. `}
          <Text variant="label" tone="ink" className="font-normal">
            {ahead}
          </Text>
        </Text>
        {current.dewPoint !== null && (
          <Text variant="note">
            Feels like {figure(current.feelsLike)} · Dew point {figure(current.dewPoint)}
          </Text>
        )}
      </View>
      <Divider />
      <Cells {...outlook} />
    </Card>
  );
}
