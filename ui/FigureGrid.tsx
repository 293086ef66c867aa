import { View } from 'react-native';
import { DASH } from '../core/units';
import type { ColorRole } from '../theme/colors';
import { Card } from './Card';
import { Text } from './Text';

export interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  /** The period or source, below the figure. */
  note?: string;
  tone?: ColorRole;
}

/** A label in capitals over a figure. */
export function Figure({ label, value, unit, note, tone }: FigureProps) {
  return (
    <View accessible className="items-center gap-0.5">
      <Text
        variant="caps"
        maxFontSizeMultiplier={1.6}
        className="text-center max-[359px]:tracking-[0.2px]"
      >
        {label}
      </Text>
      <Text variant="figure" tone={tone} className="text-center">
        {value}
        {unit && value !== DASH ? <Text variant="unit"> {unit}</Text> : null}
      </Text>
      {note ? (
        <Text variant="note" className="text-center">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function FigureGrid({ figures, columns = 2 }: { figures: FigureProps[]; columns?: 2 | 3 }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map((figure) => (
        <Card
          key={figure.label}
          className={`min-h-24 grow justify-center rounded-map px-2 py-3 ${columns === 2 ? 'basis-2/5' : 'basis-1/4'}`}
        >
          <Figure {...figure} />
        </Card>
      ))}
    </View>
  );
}
