import { View } from 'react-native';
import type { Confidence } from '../../../core/api/forecast';
import type { ShownSum } from '../../../core/forecast/shownSum';
import { formatNumber } from '../../../core/units';
import { FIELD_QUANTITIES, modelLabel } from '../../../core/weather';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle } from '../../Card';
import { useStacked } from '../../room';
import { Text } from '../../Text';

const COLUMNS = ['Model', 'Raw', 'Bias', 'Weight', 'Adds'];

const ADJUSTMENT_LABELS: Record<string, string> = {
  calibration: 'From our own past errors',
  observation: 'Towards the latest observation',
  dry: 'For the models that stay dry',
  limit: 'Kept within what is possible',
};

const ROW = 'flex-row flex-wrap items-baseline gap-x-1 py-2';

function explanation(
  { field, elevationM, station }: Confidence,
  height: (m: number) => string,
): string {
  const sentences = [
    'Each model adds (raw − bias) × weight. Its bias is how far too high it has run lately.',
  ];
  if (field === 'temp')
    sentences.push(`Raw values are moved to this place’s height, ${height(elevationM)}.`);
  if (station?.days && station.trust < 0.95) {
    const share = Math.round(station.trust * 100);
    sentences.push(`Given its distance and height, ${share}% of the station’s bias applies here.`);
  }
  return sentences.join(' ');
}

interface Props {
  confidence: Confidence;
  validTime: string;
  sum: ShownSum;
}

export function SumCard({
  confidence,
  validTime,
  sum: { terms, adjustments, total, decimals },
}: Props) {
  const { units, times } = useFormat();
  const figure = (value: number, signed = false) => formatNumber(value, decimals, signed);
  const nameClass = useStacked() ? 'w-full' : 'flex-[1.4]';
  const cellClass = (column: number) => (column ? 'flex-1 text-right' : nameClass);
  return (
    <Card className="gap-1">
      <CardTitle icon="calculator" title="The sum">
        <Text variant="note">
          {times.weekday(validTime)} {times.hour(validTime)}, in{' '}
          {units.label(FIELD_QUANTITIES[confidence.field]).replace(/^in$/, 'inches')}
        </Text>
      </CardTitle>
      <View role="table" aria-label="The sum">
        <View role="row" className={ROW}>
          {COLUMNS.map((name, column) => (
            <Text key={name} role="columnheader" variant="unit" className={cellClass(column)}>
              {name}
            </Text>
          ))}
        </View>
        {terms.map(({ model, raw, bias, percent, contribution }) => (
          <View key={model} role="row" className={`${ROW} border-t border-line`}>
            {[modelLabel(model), figure(raw), figure(bias, true), `${percent}%`].map(
              (text, column) => (
                <Text
                  key={column}
                  role="cell"
                  variant="control"
                  className={`${cellClass(column)} ${column ? 'font-normal' : ''}`}
                >
                  {text}
                </Text>
              ),
            )}
            <Text
              role="cell"
              testID="sum-part"
              variant="control"
              tone="strong"
              className={cellClass(4)}
            >
              {figure(contribution)}
            </Text>
          </View>
        ))}
        {adjustments.map(({ kind, amount }) => (
          <View key={kind} role="row" className={`${ROW} border-t border-line`}>
            <Text role="cell" variant="control" className="flex-1 font-normal">
              {ADJUSTMENT_LABELS[kind] ?? 'Other adjustment'}
            </Text>
            <Text role="cell" testID="sum-part" variant="control" tone="strong">
              {figure(amount, true)}
            </Text>
          </View>
        ))}
        <View role="row" className={`${ROW} border-t border-outline`}>
          <Text role="cell" variant="value" className="flex-1">
            Skyweft
          </Text>
          <Text role="cell" testID="sum-total" variant="value">
            {figure(total)}
          </Text>
        </View>
      </View>
      <Text variant="note">
        {explanation(confidence, (metres) => units.text('height', metres))}
      </Text>
    </Card>
  );
}
