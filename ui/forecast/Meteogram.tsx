import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isWetCondition } from '../../core/forecast/conditions';
import { turningPoints } from '../../core/forecast/landmarks';
import type { Hour } from '../../core/forecast/outlook';
import { localHour } from '../../core/localTime';
import { clamp } from '../../core/numbers';
import { FIELD_FACTS, type Band, type Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { bandRole, NIGHT } from '../../theme/colors';
import type { Plot } from '../charts/ChartFrame';
import { Lines } from '../charts/LineChart';
import { FigureButton } from '../FigureButton';
import { Text } from '../Text';
import { ChanceTag } from './BandParts';
import { ConditionIcon } from './ConditionIcon';
import { FIELD_LOOKS, scaleOf, useFieldText } from './fields';

const ICON = { size: 21, pitch: 25 };
const HOURS_BETWEEN_LABELS = 8;
const LABEL = { width: 72, height: 23, margin: 22 };
/** From the top: icons, room for a peak's label, the curve, room for a low's, and the chances. */
const CURVE = { top: 52, bottom: 116 };
const CHANCES_HEIGHT = 22;
const HEIGHT = 168;

interface LayerProps {
  hours: Hour[];
  plot: Plot;
}

/** Centred on an hour, as far as the edges allow. */
function Pinned({
  plot,
  index,
  top,
  children,
}: {
  plot: Plot;
  index: number;
  top: number;
  children: ReactNode;
}) {
  const left = clamp(plot.x(index), LABEL.margin, plot.width - LABEL.margin) - LABEL.width / 2;
  return (
    <View className="absolute items-center" style={{ left, top, width: LABEL.width }}>
      {children}
    </View>
  );
}

function Nights({ hours, plot }: LayerProps) {
  const { scheme } = useTheme();
  const shade = { backgroundColor: NIGHT.gradient[0], opacity: scheme === 'dark' ? 0.85 : 0.07 };
  const slot = plot.width / hours.length;
  return hours.map(({ isNight }, dusk) => {
    if (!isNight || hours[dusk - 1]?.isNight) return null;
    const dawn = hours.findIndex((hour, i) => i > dusk && !hour.isNight);
    const width = ((dawn < 0 ? hours.length : dawn) - dusk) * slot;
    return (
      <View
        key={dusk}
        className="absolute inset-y-0"
        style={{ left: dusk * slot, width, ...shade }}
      />
    );
  });
}

function Conditions({ hours, plot }: LayerProps) {
  const hoursPerIcon = [3, 4].find((span) => plot.x(span) - plot.x(0) >= ICON.pitch) ?? 6;
  return (
    <View className="flex-row pt-1.5">
      {hours.map((first, i) => {
        if (i % hoursPerIcon) return null;
        const block = hours.slice(i, i + hoursPerIcon);
        const wet = block.filter((hour) => isWetCondition(hour.condition));
        const telling = wet.length ? wet : block;
        const { condition, isNight } = telling[Math.floor(telling.length / 2)] ?? first;
        return (
          <View key={first.instant} className="items-center" style={{ flex: block.length }}>
            <ConditionIcon condition={condition} isNight={isNight} size={ICON.size} />
          </View>
        );
      })}
    </View>
  );
}

function Chances({ hours, plot }: LayerProps) {
  const chances = hours.map((hour) => hour.precipChance ?? 0);
  const heightOf = (percent = 0) => (percent / 100) * CHANCES_HEIGHT;
  return (
    <>
      <View className="absolute inset-x-0 bottom-0 flex-row items-end gap-px">
        {chances.map((percent, i) => (
          <View
            key={i}
            className="flex-1 rounded-t-sm bg-precip-band opacity-70"
            style={{ height: percent < 5 ? 0 : heightOf(percent) }}
          />
        ))}
      </View>
      {turningPoints(chances, 1, HOURS_BETWEEN_LABELS).map((i) => (
        <Pinned key={i} plot={plot} index={i} top={HEIGHT - heightOf(chances[i]) - 15}>
          <ChanceTag percent={chances[i] ?? null} allowFontScaling={false} />
        </Pinned>
      ))}
    </>
  );
}

function Curve({ hours, plot, field }: LayerProps & { field: Field }) {
  const { colors } = useTheme();
  const { figure, unit } = useFieldText(field);
  const { tone } = FIELD_LOOKS[field];
  const part = (name: keyof Band) => hours.map((hour) => hour[field]?.[name]);
  const [values, low, high] = [part('value'), part('p10'), part('p90')];
  const peaks = turningPoints(values, 1, HOURS_BETWEEN_LABELS).filter(
    (i) => field !== 'precip' || values[i],
  );
  const lows = unit ? [] : turningPoints(values, -1, HOURS_BETWEEN_LABELS);
  // Where the chart merely ends, the curve has not turned.
  const labelled = [...new Set([...peaks, ...lows])].filter((i) => i > 0 && i < hours.length - 1);
  return (
    <>
      <Lines
        plot={plot}
        series={[{ label: '', values, color: colors[tone] }]}
        band={{ low, high, color: colors[bandRole(tone)] }}
      />
      {labelled.map((i) => (
        <Pinned
          key={i}
          plot={plot}
          index={i}
          top={plot.y(values[i] ?? 0) + (peaks.includes(i) ? -LABEL.height : 3)}
        >
          <Text variant="control" tone="strong" maxFontSizeMultiplier={1.2} className="font-bold">
            {figure(values[i])}
            {unit ? (
              <Text variant="tiny" maxFontSizeMultiplier={1.2}>
                {' '}
                {unit}
              </Text>
            ) : null}
          </Text>
        </Pinned>
      ))}
    </>
  );
}

function TimeAxis({ hours, plot }: LayerProps) {
  const { times } = useFormat();
  const fitsEverySix = plot.x(6) - plot.x(0) >= 40;
  return hours.map(({ validTime }, i) => {
    const hour = localHour(validTime);
    const hasRoom = plot.x(i) >= 2.5 * LABEL.margin && plot.x(i) <= plot.width - LABEL.margin;
    if (i > 0 && (hour % (fitsEverySix ? 6 : 12) || !hasRoom)) return null;
    const landmark = i === 0 ? 'Now' : hour === 0 && times.weekday(validTime);
    return (
      <Pinned key={validTime} plot={plot} index={i} top={HEIGHT + 5}>
        <Text
          variant="tiny"
          allowFontScaling={false}
          tone={landmark ? 'strong' : 'quiet'}
          className={landmark ? 'font-bold' : ''}
        >
          {landmark || times.hour(validTime)}
        </Text>
      </Pinned>
    );
  });
}

/** Two days at a glance: the sky, the nights, one field with its range, and the chance of rain. */
export function Meteogram({
  hours,
  field,
  onPress,
}: {
  hours: Hour[];
  field: Field;
  onPress(): void;
}) {
  const [width, setWidth] = useState(0);
  const { min, max } = scaleOf(
    field,
    hours.map((hour) => hour[field]),
  );
  const plot: Plot = {
    width,
    height: HEIGHT,
    x: (index) => ((index + 0.5) * width) / hours.length,
    y: (value) => CURVE.bottom - ((value - min) / (max - min)) * (CURVE.bottom - CURVE.top),
  };
  const layer = { hours, plot };
  return (
    <FigureButton
      label={`Chart of ${FIELD_FACTS[field].label.toLowerCase()} and the chance of precipitation`}
      onPress={onPress}
      // A hidden screen measures zero, and would lose its drawing for nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
      className="active:opacity-70"
      figureClassName="pb-5"
    >
      <View
        pointerEvents="none"
        className="overflow-hidden rounded-panel bg-info-wash"
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <>
            <Nights {...layer} />
            <Conditions {...layer} />
            <Chances {...layer} />
            <Curve {...layer} field={field} />
          </>
        )}
      </View>
      {width > 0 && <TimeAxis {...layer} />}
    </FigureButton>
  );
}
