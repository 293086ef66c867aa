import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { QueryResult, ResultRow } from '../../core/api/query';
import { isAmount, STEPS } from '../../core/query/language';
import { printMeasure } from '../../core/query/print';
import { decimalsOf, isForecastRow, quantityOf } from '../../core/query/wording';
import { useFormat } from '../../state/preferences';
import { Text, useTextScale } from '../Text';
import { rowTimeWriter, toneOfMeasure } from './looks';

const NARROWEST_COLUMN = 58;
const LETTER_WIDTH = 6.8;

function useLayout(result: QueryResult) {
  const { units, times } = useFormat();
  const scale = useTextScale();
  return useMemo(() => {
    const time = rowTimeWriter(result, times);
    const { rows, forecastFrom } = result;
    const columns = result.measures.map((measure, i) => ({
      name: printMeasure(measure),
      unit: units.label(quantityOf(measure)),
      style: {
        flexGrow: 1,
        width: scale * Math.max(NARROWEST_COLUMN, printMeasure(measure).length * LETTER_WIDTH + 12),
      },
      partial: new Set(result.partialRows[i]),
      write: (value?: number | null) =>
        units.number(quantityOf(measure), value, { decimals: decimalsOf(measure, units) }),
      toneOf: (value?: number | null) =>
        value == null || (!value && isAmount(measure.field)) ? 'dry' : toneOfMeasure(measure),
    }));
    return {
      columns,
      writeTime: time.write,
      timeStyle: { width: time.width * scale },
      width: columns.reduce((sum, { style }) => sum + style.width, time.width * scale),
      /** Marked only where the table holds both kinds of row. */
      markedFrom: rows.some(([start]) => !isForecastRow(start, forecastFrom)) ? forecastFrom : null,
    };
  }, [result, units, times, scale]);
}

interface RowProps {
  layout: ReturnType<typeof useLayout>;
  row: ResultRow;
  index: number;
}

const TableRow = memo(function TableRow({ layout, row: [time, ...values], index }: RowProps) {
  return (
    <View
      role="row"
      testID="result-row"
      className="flex-row items-center border-t border-line py-2"
    >
      <Text
        role="cell"
        variant="control"
        numberOfLines={1}
        className="font-normal"
        style={layout.timeStyle}
      >
        {layout.writeTime(time)}
        {isForecastRow(time, layout.markedFrom) ? ' ›' : ''}
      </Text>
      {layout.columns.map(({ name, style, write, toneOf, partial }, i) => (
        <Text
          key={name}
          role="cell"
          variant="label"
          tone={toneOf(values[i])}
          numberOfLines={1}
          className="text-right"
          style={style}
        >
          {partial.has(index) ? '*' : ''}
          {write(values[i])}
        </Text>
      ))}
    </View>
  );
});

/** With `limit`, the first rows. Without, all of them in a list that fills its parent and scrolls. */
export function ResultTable({ result, limit }: { result: QueryResult; limit?: number }) {
  const layout = useLayout(result);
  const rows = limit ? result.rows.slice(0, limit) : result.rows;
  const key = [
    rows.some(([time]) => isForecastRow(time, layout.markedFrom)) && '› Forecast',
    result.partialRows.flat().some((index) => index < rows.length) &&
      `* Covers part of the ${STEPS[result.every].noun}`,
  ].filter(Boolean);

  return (
    <View className={`gap-1 ${limit ? '' : 'flex-1'}`}>
      <ScrollView horizontal bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View role="table" aria-label="Result" className="grow" style={{ width: layout.width }}>
          <View role="row" className="flex-row items-end pb-2">
            <Text role="columnheader" variant="caps" style={layout.timeStyle}>
              {STEPS[result.every].noun}
            </Text>
            {layout.columns.map(({ name, unit, style }) => (
              <View key={name} role="columnheader" className="items-end" style={style}>
                <Text variant="unit" tone="strong" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="tiny">{unit}</Text>
              </View>
            ))}
          </View>
          {limit ? (
            rows.map((row, index) => (
              <TableRow key={row[0]} layout={layout} row={row} index={index} />
            ))
          ) : (
            <FlashList
              testID="result-list"
              data={rows}
              extraData={layout}
              keyExtractor={([time]) => time}
              renderItem={({ item, index }) => (
                <TableRow layout={layout} row={item} index={index} />
              )}
            />
          )}
        </View>
      </ScrollView>
      {key.length > 0 && <Text variant="tiny">{key.join('    ')}</Text>}
    </View>
  );
}
