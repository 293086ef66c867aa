import type { Ocean } from '../../../core/api/outdoors/ocean';
import type { NearbyStation } from '../../../core/api/outdoors/tab';
import { shortMonth } from '../../../core/outdoors/seasons';
import { timesOf } from '../../../core/outdoors/trend';
import { dayOfDate, partsOfDay } from '../../../core/query/days';
import { DASH } from '../../../core/units';
import { useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { Card, CardTitle } from '../../Card';
import { LineChart } from '../../charts/LineChart';
import { Text } from '../../Text';
import { dayLabels } from '../chartAxes';
import { Figures } from '../Figures';
import { PartState, SourceNote } from '../Sourced';
import { StationButton, whereIs } from '../StationButton';
import { NDBC } from './sources';
import { useSeaFigures } from './useSeaFigures';

export function WavesCard({ ocean, buoy }: { ocean: Ocean; buoy: NearbyStation }) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const { height, period, wind } = useSeaFigures(ocean);
  const moments = ocean.waves.data ? timesOf(ocean.waves.data.heightsM) : [];
  return (
    <Card testID="waves" className="gap-3.5">
      <CardTitle title="Waves and wind" icon="waves" />
      <StationButton kind="buoy" station={buoy} />
      <PartState bare part={ocean.waves} source={NDBC}>
        {({ heightsM }) => (
          <>
            <Figures figures={[height, period, wind]} />
            {heightsM.values.some((value) => value !== null) && (
              <LineChart
                label="Wave height over the past three days"
                series={[
                  {
                    label: 'Wave height',
                    values: heightsM.values.map((value) => units.convert('height', value)),
                    color: colors.precip,
                  },
                ]}
                unit={units.label('height')}
                decimals={1}
                min={0}
                height={112}
                labelAt={dayLabels(moments, times.weekday)}
                describeAt={(i) => times.weekdayClock(moments[i])}
              />
            )}
            <SourceNote part={ocean.waves} source={NDBC}>
              The height is the mean of the highest third of the waves; single ones can be twice
              that.
            </SourceNote>
          </>
        )}
      </PartState>
    </Card>
  );
}

export function WaterCard({ ocean }: { ocean: Ocean }) {
  const { units } = useFormat();
  const { colors } = useTheme();
  const month = partsOfDay(dayOfDate(useToday())).month - 1;
  const { water: figure } = useSeaFigures(ocean);
  const {
    water,
    waterNormalsC: { data: normals },
  } = ocean;
  if (!water.data && !normals) return null;

  const normal = normals?.[month];
  const current = figure.value === DASH ? undefined : water.data?.tempC.value;
  const difference = current === undefined || normal === undefined ? null : current - normal;
  const unit = units.label('temperature');
  const usual = {
    label: `${shortMonth(month)} normal`,
    value: units.number('temperature', normal, { decimals: 1 }),
    unit,
    note: 'regional',
  };
  const gap = {
    label: 'Difference',
    value: units.number('temperature', difference, { difference: true, signed: true }),
    unit,
  };
  return (
    <Card testID="water" className="gap-3.5">
      <CardTitle title="Sea temperature" icon="thermometer" />
      <Figures figures={water.data ? [figure, usual, gap] : [usual]} />
      {normals && (
        <LineChart
          label="The normal sea temperature of each month"
          series={[
            {
              label: 'Normal',
              values: normals.map((temp) => units.convert('temperature', temp)),
              color: colors.temp,
            },
          ]}
          unit={unit}
          height={96}
          labelAt={shortMonth}
          describeAt={(i) => `${shortMonth(i)} normal`}
          marker={{ index: month }}
        />
      )}
      {water.data && (
        <SourceNote part={water} source={NDBC}>
          Measured at {water.data.station.name}, {whereIs(water.data.station, units)}.
        </SourceNote>
      )}
      {normals && (
        <Text variant="note" className={water.data ? '-mt-2' : ''}>
          The chart shows the 1991–2020 normals of the open water in this region, from NOAA’s ERSST.
          Bays and beaches can differ.
        </Text>
      )}
    </Card>
  );
}
