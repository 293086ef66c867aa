import { View } from 'react-native';
import type { LongTrend, YearSoFar } from '../../../core/api/outdoors/history';
import { mean } from '../../../core/numbers';
import { shortMonth } from '../../../core/outdoors/seasons';
import { dateOfDay, dayOfDate } from '../../../core/query/days';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { Card, CardTitle, Divider } from '../../Card';
import type { ChartProps } from '../../charts/ChartFrame';
import { ChartKey } from '../../charts/ChartKey';
import { LineChart } from '../../charts/LineChart';
import { Text } from '../../Text';
import { Figures } from '../Figures';
import { TintedBars } from '../TintedBars';

const SIGNED = { difference: true, signed: true };
/** With fewer days, the axis names days instead of months. */
const MONTH_LABELS_FROM_DAYS = 70;

function Departures({ differences, ...chart }: ChartProps & { differences: (number | null)[] }) {
  const { units } = useFormat();
  const { colors } = useTheme();
  return (
    <TintedBars
      {...chart}
      values={differences.map((difference) => units.convert('temperature', difference, SIGNED))}
      colorOf={(value) => (value < 0 ? colors.low : colors.high)}
      unit={units.label('temperature')}
      decimals={1}
    />
  );
}

export function YearCard({ year }: { year: YearSoFar }) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const { through, precip, normalPrecip, daysWithoutPrecip, tempDifference } = year;
  const name = through.slice(0, 4);
  const [total, normalTotal] = [precip.at(-1), normalPrecip.at(-1)];
  const dateAt = (i: number) => dateOfDay(dayOfDate(`${name}-01-01`) + i);
  const monthAt = (i: number) =>
    dateAt(i).endsWith('-01') ? times.date(dateAt(i)).slice(0, 3) : '';
  const shown = (values: YearSoFar['precip']) =>
    values.map((value) => units.convert('rain', value));
  const series = [
    { label: `Precipitation in ${name}`, values: shown(precip), color: colors.precip },
    { label: 'Normal', values: shown(normalPrecip), color: colors.quiet, dash: [5, 4] },
  ].filter(({ values }) => values.length);
  return (
    <Card testID="year" className="gap-3.5">
      <CardTitle title={`${name} against normal`} icon="stats-chart">
        <Text variant="note">to {times.date(through)}</Text>
      </CardTitle>
      <Figures
        figures={[
          {
            label: 'Temperature',
            value: units.number('temperature', tempDifference, SIGNED),
            unit: units.label('temperature'),
            note: 'from normal',
          },
          {
            label: 'Precipitation',
            value: units.number('rain', total),
            unit: units.label('rain'),
            note:
              total != null && normalTotal
                ? `${Math.round((100 * total) / normalTotal)}% of normal`
                : undefined,
          },
        ]}
      />
      <Divider />
      {tempDifference !== null && (
        <Departures
          label="Each month’s temperature against normal"
          differences={year.monthlyTempDifference}
          labelAt={shortMonth}
          height={96}
        />
      )}
      {tempDifference !== null && (
        <Text variant="note" className="-mt-2">
          How much warmer or cooler than normal each month was.
        </Text>
      )}
      {series.length > 0 && (
        <>
          <LineChart
            label="The year’s precipitation so far, against normal"
            series={series}
            unit={units.label('rain')}
            decimals={units.decimals('rain')}
            min={0}
            height={112}
            labelAt={
              precip.length < MONTH_LABELS_FROM_DAYS ? (i) => times.date(dateAt(i)) : monthAt
            }
            describeAt={(i) => times.date(dateAt(i))}
          />
          <ChartKey series={series} />
          {daysWithoutPrecip > 0 && (
            <Text variant="note">
              Days with no reading ({daysWithoutPrecip}) are left out of both totals.
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

export function TrendCard({
  trend: { firstYear, meanTemps, perDecade, margin },
}: {
  trend: LongTrend;
}) {
  const { units } = useFormat();
  const average = mean(meanTemps.filter((temp) => temp !== null)) ?? 0;
  const rate = (amount: number) =>
    units.text('temperature', Math.abs(amount), { difference: true, decimals: 2 });
  const isClear = Math.abs(perDecade) > margin;
  return (
    <Card testID="long-trend" className="gap-3">
      <CardTitle title="The long trend" icon="trending-up" />
      <View className="gap-0.5">
        <Text variant="figure">
          {isClear
            ? `${perDecade > 0 ? 'Warming' : 'Cooling'} ${rate(perDecade)} a decade`
            : 'No clear trend'}
        </Text>
        <Text variant="note">
          From {firstYear} to {firstYear + meanTemps.length - 1}
          {isClear ? `, give or take ${rate(margin)}.` : ', the years differ too much to tell one.'}
        </Text>
      </View>
      <Departures
        label="Each year’s mean temperature against the mean of all years"
        differences={meanTemps.map((temp) => (temp === null ? null : temp - average))}
        labelAt={(i) => ((firstYear + i) % 10 ? '' : String(firstYear + i))}
        describeAt={(i) => String(firstYear + i)}
      />
      <Text variant="note">
        Each bar is a year against the mean of them all,{' '}
        {units.text('temperature', average, { decimals: 1 })}. The readings are not adjusted for
        moves of the station or growth of the town.
      </Text>
    </Card>
  );
}
