import { Fragment } from 'react';
import { View } from 'react-native';
import type { Reading } from '../../core/api/outdoors/tab';
import { DAY } from '../../core/clock';
import { formatAge } from '../../core/localTime';
import { DASH } from '../../core/units';
import { useNow } from '../../state/useNow';
import { Divider } from '../Card';
import { Figure, type FigureProps } from '../FigureGrid';
import { useStacked } from '../room';

/** An older reading says nothing of the present. */
const SILENT_AFTER = 4 * DAY;

/** Figures side by side, inside a card. With large text they go two to a line. */
export function Figures({ figures }: { figures: FigureProps[] }) {
  const stacked = useStacked();
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {figures.map((figure, i) => (
        <Fragment key={i}>
          {i > 0 && !stacked && <Divider upright />}
          <View className={`px-1 ${stacked ? 'grow basis-1/2' : 'flex-1'}`}>
            <Figure {...figure} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** "6:42 AM" as a figure, with the half of the day set small. */
export function clockFigure(text: string): Pick<FigureProps, 'value' | 'unit'> {
  const [value = DASH, unit] = text.split(' ');
  return { value, unit };
}

/** A gauge's reading with its age. A late one is marked, and a silent gauge shows a dash. */
export function useReadingFigure(lateAfter: number) {
  const now = useNow();
  return (
    label: string,
    reading: Reading | null | undefined,
    write: (value: number) => string,
    unit: string,
  ): FigureProps => {
    if (!reading) return { label, value: DASH, note: 'Not reported' };
    const age = now - Date.parse(reading.time);
    const value = write(reading.value);
    if (age > SILENT_AFTER)
      return { label, value: DASH, note: `Was ${value} ${unit}, ${formatAge(age)}` };
    return {
      label,
      value,
      unit,
      note: formatAge(age),
      ...(age > lateAfter && { tone: 'caution', note: `Old: ${formatAge(age)}` }),
    };
  };
}
