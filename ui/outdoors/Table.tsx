import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStacked } from '../room';
import { Text } from '../Text';

interface Props {
  /** Above the columns that follow the rows' labels. */
  heads: string[];
  rows: { label: string; note?: string; mark?: ReactNode; cells: ReactNode[] }[];
  /** The labels' width, in columns. */
  labelWidth?: number;
}

export function Table({ heads, rows, labelWidth = 1 }: Props) {
  const stacked = useStacked();
  return (
    <View>
      <View className="flex-row gap-1 pb-1.5">
        {!stacked && <View style={{ flex: labelWidth }} />}
        {heads.map((head) => (
          <Text
            key={head}
            variant="caps"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-right max-[359px]:tracking-[0px]"
          >
            {head}
          </Text>
        ))}
      </View>
      {rows.map(({ label, note, mark, cells }, row) => (
        <View
          key={row}
          accessible
          className="flex-row flex-wrap items-center gap-x-1 border-t border-line py-2.5"
        >
          <View
            className="flex-row items-center gap-1.5"
            style={stacked ? { width: '100%' } : { flex: labelWidth }}
          >
            {mark}
            <View className="shrink">
              <Text variant="control" className="font-normal">
                {label}
              </Text>
              {note ? <Text variant="tiny">{note}</Text> : null}
            </View>
          </View>
          {cells.map((cell, i) => (
            <View key={i} className="flex-1 items-end">
              {typeof cell === 'string' ? (
                <Text variant="control" tone="strong" className="text-right">
                  {cell}
                </Text>
              ) : (
                cell
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
