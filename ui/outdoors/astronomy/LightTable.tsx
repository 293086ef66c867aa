import { View } from 'react-native';
import type { SkyDay } from '../../../core/api/outdoors/astronomy';
import { lightSpans, type LightEdge, type LightSpan } from '../../../core/outdoors/light';
import { DASH } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { clockFigure } from '../Figures';
import { Table } from '../Table';
import { SKY } from './skyColors';

const BANDS: [label: string, color: string, lower: LightEdge, upper: LightEdge][] = [
  ['Golden hour', SKY.golden, 'blue', 'golden'],
  ['Blue hour', SKY.blue, 'civil', 'blue'],
  ['Civil twilight', SKY.civil, 'civil', 'horizon'],
  ['Nautical', SKY.nautical, 'nautical', 'civil'],
  ['Astronomical', SKY.astronomical, 'astronomical', 'nautical'],
];

export function LightTable({ day, next }: { day: SkyDay; next?: SkyDay }) {
  const { times } = useFormat();
  // The column says which half of the day it is.
  const short = (time: string) => clockFigure(times.clock(time)).value;
  function write({ from, to }: LightSpan): string {
    if (from && to) return `${short(from)}–${short(to)}`;
    return from ? `from ${short(from)}` : to ? `until ${short(to)}` : DASH;
  }
  return (
    <Table
      heads={['Morning', 'Evening']}
      labelWidth={1.3}
      rows={BANDS.map(([label, backgroundColor, lower, upper]) => ({
        label,
        mark: <View className="h-4 w-1 rounded-full" style={{ backgroundColor }} />,
        cells: lightSpans(day, next, lower, upper).map(write),
      }))}
    />
  );
}
