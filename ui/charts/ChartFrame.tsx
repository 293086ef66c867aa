import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../core/numbers';
import { DASH, formatNumber } from '../../core/units';
import { Text } from '../Text';
import { ticksFor, type Values } from './geometry';

const DIGIT_WIDTH = 7;
const MOST_LABELS = 6;
const MOST_CANDIDATES = 800;

export interface Series {
  label: string;
  /** Evenly spaced, in display units. Null is a gap. */
  values: Values;
  color: string;
  /** [drawn, skipped], in points. A dashed line is thinner. */
  dash?: readonly number[];
}

export interface ChartProps {
  /** Describes the chart to a screen reader. */
  label: string;
  /** An empty label is skipped. Of the rest, as many are shown as fit. */
  labelAt(index: number): string;
  /** Names a touched point, where the axis label alone would not. */
  describeAt?(index: number): string;
  unit?: string;
  /** Of a touched point's value. */
  decimals?: number;
  /** The axis reaches at least this far. */
  min?: number;
  max?: number;
  height?: number;
  marker?: { index: number; label?: string };
  /** With `onSelect`, the caller shows the touched point. Without, the chart does. */
  selected?: number | null;
  onSelect?(index: number): void;
}

export interface Plot {
  width: number;
  height: number;
  x(index: number): number;
  y(value: number): number;
}

interface Props extends ChartProps {
  series: readonly Series[];
  /** Further values that the axis must hold. */
  extent?: Values[];
  /** Gives each value a slot of its own, as bars need, instead of a point from edge to edge. */
  slotted?: boolean;
  /** The axis runs exactly from `min` to `max`, instead of on to round numbers. */
  snug?: boolean;
  children(plot: Plot): ReactNode;
}

function AxisLabels({
  plot,
  count,
  labelAt,
}: Pick<Props, 'labelAt'> & { plot: Plot; count: number }) {
  const stride = Math.ceil(count / MOST_CANDIDATES);
  const offered = Array.from({ length: Math.ceil(count / stride) }, (_, i) => i * stride).filter(
    (index) => labelAt(index),
  );
  const width = Math.max(...offered.map((index) => labelAt(index).length)) * DIGIT_WIDTH + 10;
  const pitch = plot.x(offered[1] ?? count) - plot.x(offered[0] ?? 0);
  const every =
    pitch >= width ? 1 : Math.ceil(Math.max(width / pitch, offered.length / MOST_LABELS));
  return offered
    .filter((_, i) => i % every === 0)
    .filter((index) => plot.x(index) + width / 2 <= plot.width + 20)
    .map((index) => (
      <Text
        key={index}
        variant="tiny"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="absolute text-center"
        style={{ top: plot.height + 6, left: plot.x(index) - width, width: 2 * width }}
      >
        {labelAt(index)}
      </Text>
    ));
}

/** What line and bar charts share: scale, grid, labels and touch. */
export function ChartFrame(props: Props) {
  const { label, series, extent = [], slotted, unit = '', height = 140, marker } = props;
  const { labelAt, describeAt = labelAt, onSelect } = props;
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);

  const count = Math.max(0, ...series.map(({ values }) => values.length));
  const lists = [...series.map(({ values }) => values), ...extent];
  const { ticks: round, decimals } = ticksFor(lists, props.min, props.max);
  const bottom = Number((props.snug ? props.min : round[0]) ?? 0);
  const top = Number((props.snug ? props.max : round.at(-1)) ?? 1);
  const ticks = round.filter((tick) => tick >= bottom && tick <= top);
  const slot = width / Math.max(1, slotted ? count : count - 1);
  const inset = slotted || count === 1 ? slot / 2 : 0;
  const plot = useMemo<Plot>(
    () => ({
      width,
      height,
      x: (index) => inset + index * slot,
      y: (value) => (height * (top - value)) / (top - bottom),
    }),
    [width, height, inset, slot, top, bottom],
  );

  const chosen = onSelect ? props.selected : touched;
  const selected = chosen != null && chosen >= 0 && chosen < count ? chosen : null;
  const select = (index: number) => (onSelect ?? setTouched)(clamp(index, 0, count - 1));
  const selectAt = ({ x }: { x: number }) => select(Math.round((x - inset) / slot));
  const touch = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onEnd(selectAt),
  );

  const tickTexts = ticks.map((tick) => formatNumber(tick, decimals));
  const axisWidth = Math.max(2, ...tickTexts.map((text) => text.length)) * DIGIT_WIDTH + 10;
  const reading = ({ values }: Series, index: number) =>
    values[index] == null
      ? DASH
      : `${formatNumber(values[index], props.decimals ?? decimals + 1)} ${unit}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        select((selected ?? 0) + (actionName === 'increment' ? 1 : -1))
      }
      className="gap-2.5 pb-6"
    >
      <View className="min-h-4 flex-row justify-between gap-3">
        <Text variant="unit">{unit}</Text>
        {selected !== null && !onSelect && (
          <Text variant="unit" tone="strong" numberOfLines={1} className="shrink">
            {describeAt(selected)}: {series.map((line) => reading(line, selected)).join(' · ')}
          </Text>
        )}
      </View>
      <GestureDetector gesture={touch} touchAction="pan-y">
        <View
          collapsable={false}
          testID="chart-plot"
          style={{ height, marginLeft: axisWidth, marginRight: 6 }}
          // A hidden screen measures zero, and would lose its drawing for nothing.
          onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
        >
          <View pointerEvents="none" className="absolute inset-0">
            {ticks.map((tick, i) => (
              <View
                key={tick}
                className="absolute right-0 h-4 flex-row items-center"
                style={{ top: plot.y(tick) - 8, left: -axisWidth }}
              >
                <Text
                  variant="tiny"
                  allowFontScaling={false}
                  className="pr-1.5 text-right"
                  style={{ width: axisWidth }}
                >
                  {tickTexts[i]}
                </Text>
                <View className={`h-px flex-1 ${tick === 0 ? 'bg-divider' : 'bg-line'}`} />
              </View>
            ))}
            {width > 0 && count > 0 && (
              <>
                <AxisLabels plot={plot} count={count} labelAt={labelAt} />
                {marker && <Rule left={plot.x(marker.index)} plot={plot} label={marker.label} />}
                {selected !== null && <Rule left={plot.x(selected)} plot={plot} />}
                {props.children(plot)}
                {selected !== null && !slotted && series[0]?.values[selected] != null && (
                  <View
                    className="absolute z-10 h-3 w-3 rounded-full border-2 border-card"
                    style={{
                      left: plot.x(selected) - 6,
                      top: plot.y(series[0].values[selected]) - 6,
                      backgroundColor: series[0].color,
                    }}
                  />
                )}
              </>
            )}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function Rule({ left, plot, label }: { left: number; plot: Plot; label?: string }) {
  const side = left > plot.width * 0.7 ? { right: plot.width - left + 4 } : { left: left + 4 };
  return (
    <>
      <View className="absolute inset-y-0 w-px bg-outline" style={{ left: left - 0.5 }} />
      {label ? (
        <Text variant="tiny" className="absolute top-0.5" style={side}>
          {label}
        </Text>
      ) : null}
    </>
  );
}
