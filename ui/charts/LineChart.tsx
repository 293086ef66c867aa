import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLines, type DataSet } from 'react-native-gifted-charts';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartFrame, type ChartProps, type Plot, type Series } from './ChartFrame';
import { runsOf, smoothed, strokeWidthOf, type Point, type Values } from './geometry';
import { marksOnly } from './marksOnly';

export type { Series } from './ChartFrame';

/** Room around the plot, so that a line along its edge keeps its full width. */
const BLEED = 4;
const POINTS_PER_BUCKET = 2;

interface Marks {
  /** The first is the main one, and lies on top. */
  series: readonly Series[];
  band?: { low: Values; high: Values; color: string };
}

const curvesOf = (values: Values, plot: Plot): Point[][] =>
  runsOf(values, Math.ceil(plot.width / POINTS_PER_BUCKET)).map((run) =>
    smoothed(run.map(({ x, y }) => ({ x: plot.x(x), y: plot.y(y) }))),
  );

function bandPath({ low, high }: NonNullable<Marks['band']>, plot: Plot): string {
  const where = (values: Values, other: Values) =>
    curvesOf(
      values.map((value, i) => (other[i] == null ? null : value)),
      plot,
    );
  const floors = where(low, high);
  return where(high, low)
    .map((ceiling, i) => [...ceiling, ...(floors[i] ?? []).reverse()])
    .map((ring) => `M${ring.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
}

/** One unbroken curve. Its first item is not drawn: it only moves the curve to its place. */
function dataSetOf(curve: Point[], { color, dash }: Series, plot: Plot): DataSet {
  const points = [{ x: -BLEED, y: 0 }, ...curve];
  return {
    data: points.map(({ x, y }, i) => ({
      value: plot.height - y + BLEED,
      spacing: (points[i + 1]?.x ?? x + BLEED) - x,
    })),
    startIndex: 1,
    color,
    thickness: strokeWidthOf(dash),
    strokeDashArray: dash?.slice(0, 2),
    hideDataPoints: true,
  };
}

export const Lines = memo(function Lines({ series, band, plot }: Marks & { plot: Plot }) {
  const curves = series.flatMap((line) =>
    curvesOf(line.values, plot).map((curve) => ({ line, curve })),
  );
  const dataSet = curves
    .filter(({ curve }) => curve.length > 1)
    .map(({ line, curve }) => dataSetOf(curve, line, plot))
    .reverse();
  return (
    <>
      <Svg width={plot.width} height={plot.height + BLEED} style={StyleSheet.absoluteFill}>
        {band && (
          <Path testID="chart-band" d={bandPath(band, plot)} fill={band.color} opacity={0.25} />
        )}
        {curves.map(
          ({ line, curve: [only, next] }, i) =>
            only && !next && <Circle key={i} cx={only.x} cy={only.y} r={2.5} fill={line.color} />,
        )}
      </Svg>
      {dataSet.length > 0 && (
        <View
          testID="chart-lines"
          className="absolute overflow-hidden"
          style={{ top: 1 - BLEED, bottom: -BLEED, left: -BLEED, right: -BLEED }}
        >
          <GiftedLines
            // It keeps its old paths when only `dataSet` changes.
            key={JSON.stringify(dataSet)}
            {...marksOnly(plot.width + 2 * BLEED, plot.height + 2 * BLEED)}
            dataSet={dataSet}
            hideDataPoints
          />
        </View>
      )}
    </>
  );
});

export function LineChart({ series, band, ...frame }: ChartProps & Marks) {
  return (
    <ChartFrame {...frame} series={series} extent={band && [band.low, band.high]}>
      {(plot) => <Lines series={series} band={band} plot={plot} />}
    </ChartFrame>
  );
}
