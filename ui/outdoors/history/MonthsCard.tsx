import { useState } from 'react';
import { View } from 'react-native';
import type { Climate } from '../../../core/api/outdoors/history';
import { MONTH_NAMES } from '../../../core/localTime';
import { shortMonth } from '../../../core/outdoors/seasons';
import { dayOfDate, partsOfDay } from '../../../core/query/days';
import { useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle } from '../../Card';
import { FigureButton } from '../../FigureButton';
import { Icon } from '../../Icon';
import { RangeBar } from '../../RangeBar';
import { Text } from '../../Text';
import { elementText } from './elements';
import { RecordRows } from './RecordRows';

const NOTABLE_SNOW_CM = 0.2;

export function MonthsCard({ months }: Pick<Climate, 'months'>) {
  const { units } = useFormat();
  const [open, setOpen] = useState<number | null>(partsOfDay(dayOfDate(useToday())).month - 1);
  const temps = months.flatMap(({ normals }) => [normals.low ?? [], normals.high ?? []].flat());
  const scale = { min: Math.min(...temps), max: Math.max(...temps) };
  return (
    <Card testID="months" className="gap-3">
      <CardTitle title="Month by month" icon="calendar" />
      <Text variant="note">
        {temps.length
          ? 'The 1991–2020 average low, high and precipitation. Open a month for its records.'
          : 'This station has too few years in 1991–2020 for averages. Open a month for its records.'}
      </Text>
      <View className="-mb-2">
        {months.map(({ normals, records }, i) => {
          const [low, high, precip] = (['low', 'high', 'precip'] as const).map((element) =>
            elementText(element, normals[element], units),
          );
          return (
            <View key={i} className="border-t border-line">
              <FigureButton
                aria-expanded={open === i}
                label={`${MONTH_NAMES[i]}: low ${low}, high ${high}, ${precip}`}
                onPress={() => setOpen(open === i ? null : i)}
                className="active:opacity-60"
                figureClassName="min-h-11 flex-row items-center gap-2"
              >
                <Text variant="control" tone="strong" className="min-w-8">
                  {shortMonth(i)}
                </Text>
                <Text variant="control" tone="low" className="min-w-8 text-right">
                  {low}
                </Text>
                <RangeBar
                  {...scale}
                  low={normals.low}
                  high={normals.high}
                  value={null}
                  tone="temp"
                  className="flex-1"
                />
                <Text variant="control" tone="high" className="min-w-8">
                  {high}
                </Text>
                <Text variant="control" tone="precip" className="min-w-16 text-right font-normal">
                  {precip}
                </Text>
                <Icon name={open === i ? 'chevron-up' : 'chevron-down'} size={15} tone="outline" />
              </FigureButton>
              {open === i && (
                <View className="mb-3 gap-2.5 rounded-panel border border-line bg-well p-3">
                  <Text variant="caps">{MONTH_NAMES[i]} records</Text>
                  <RecordRows records={records} />
                  {(normals.snow ?? 0) >= NOTABLE_SNOW_CM && (
                    <Text variant="note">
                      An average {MONTH_NAMES[i]} has {elementText('snow', normals.snow, units)} of
                      snow.
                    </Text>
                  )}
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
