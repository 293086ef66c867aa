import { View } from 'react-native';
import type { Climate, ClimateElement } from '../../../core/api/outdoors/history';
import type { Units } from '../../../core/units';
import { useForecast } from '../../../state/forecast/useForecast';
import { useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Text } from '../../Text';
import { Table } from '../Table';
import { ELEMENT_FACTS, elementText } from './elements';

const NEAR_NORMAL_C = 1;
const ROWS = { high: 'High', low: 'Low', precip: 'Precip' } as const;

type Expected = Partial<Record<ClimateElement, number>>;

function verdictOf(
  { high, low }: Expected,
  { normals, records }: Climate['dates'][number],
  units: Units,
): string | null {
  if (high === undefined) return null;
  if (records.high && high >= records.high.value) return 'A record high is possible today';
  if (records.low && low !== undefined && low <= records.low.value)
    return 'A record low is possible today';
  if (normals.high === null) return null;
  if (Math.abs(high - normals.high) < NEAR_NORMAL_C) return 'Today’s high is about normal';
  // Of the rounded figures, so that it agrees with the table.
  const shown = (temp: number) => Math.round(units.convert('temperature', temp));
  return `Today’s high is ${Math.abs(shown(high) - shown(normals.high))}° ${high > normals.high ? 'above' : 'below'} normal`;
}

/** Our forecast for today, beside the date's normals and records. */
export function Today({ climate }: { climate: Climate }) {
  const { units } = useFormat();
  const today = useToday();
  const forecast = useForecast().data?.daily.find(({ date }) => date === today);
  const known = climate.dates.find(({ date }) => date === today);
  if (!known)
    return <Text tone="quiet">Your saved days have passed. Reconnect for today’s records.</Text>;

  const expected = {
    high: forecast?.high?.value,
    low: forecast?.low?.value,
    precip: forecast?.precip?.value,
  };
  const verdict = verdictOf(expected, known, units);
  const rowOf = (element: keyof typeof ROWS) => {
    const record = known.records[element];
    return {
      label: ROWS[element],
      cells: [
        <Text key="forecast" variant="value" tone={ELEMENT_FACTS[element].tone}>
          {elementText(element, expected[element], units)}
        </Text>,
        elementText(element, known.normals[element], units),
        <View key="record" className="items-end">
          <Text variant="control" tone="strong">
            {elementText(element, record?.value, units)}
          </Text>
          {record && <Text variant="tiny">{record.dates.at(-1)?.slice(0, 4)}</Text>}
        </View>,
      ],
    };
  };
  return (
    <>
      {verdict && <Text variant="value">{verdict}</Text>}
      <Table
        heads={['Forecast', 'Normal', 'Record']}
        labelWidth={0.7}
        rows={[rowOf('high'), rowOf('low'), rowOf('precip')]}
      />
    </>
  );
}
