import type { AccuracyStat } from '../../core/api/accuracy';
import { FIELD_FACTS } from '../../core/weather';
import { useTheme } from '../../state/theme';
import { bandRole } from '../../theme/colors';
import { Card, CardTitle } from '../Card';
import { ChartKey } from '../charts/ChartKey';
import { LineChart, type Series } from '../charts/LineChart';
import { FIELD_LOOKS } from '../forecast/fields';
import type { IconName } from '../Icon';
import { useMissText } from './missText';

interface Props {
  title: string;
  icon: IconName;
  stat: AccuracyStat;
  points: readonly Pick<AccuracyStat, 'appMae' | 'officialMae'>[];
  labelAt(index: number): string;
}

/** Our error and the official one, as two lines from zero. */
export function MissChart({ title, icon, stat, points, labelAt }: Props) {
  const { colors } = useTheme();
  const { convert, unit, decimals } = useMissText(stat.field);
  const color = colors[bandRole(FIELD_LOOKS[stat.field].tone)];
  const series: Series[] = [
    { label: 'Skyweft', color, values: points.map(({ appMae }) => convert(appMae)) },
  ];
  if (stat.officialMae !== null) {
    const values = points.map(({ officialMae }) => convert(officialMae));
    series.push({ label: 'Official', color: colors.quiet, dash: [5, 4], values });
  }
  return (
    <Card className="gap-3">
      <CardTitle title={title} icon={icon} />
      <LineChart
        label={`${FIELD_FACTS[stat.field].label}: ${title.toLowerCase()}`}
        series={series}
        labelAt={labelAt}
        unit={unit}
        decimals={decimals}
        min={0}
      />
      <ChartKey series={series} />
    </Card>
  );
}
