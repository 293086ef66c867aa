import { Pressable } from 'react-native';
import type { Band, Field } from '../../core/weather';
import { Text } from '../Text';
import { BandBar, BandValue } from './BandParts';
import { useFieldText, type Scale } from './fields';

interface Props {
  label: string;
  field: Field;
  band: Band | null;
  scale: Scale;
  onPress(): void;
}

/** One of a row of figures: a label, a value and its range. */
export function BandCell({ label, field, band, scale, onPress }: Props) {
  const { spoken } = useFieldText(field);
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${spoken(band)}`}
      disabled={!band}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-0.5 rounded-panel px-2 py-2 active:bg-line"
    >
      <Text variant="caps" className="-mx-2 text-center max-[359px]:tracking-[0.2px]">
        {label}
      </Text>
      <BandValue field={field} band={band} variant="figure" className="-mx-2 text-center" />
      <BandBar centred field={field} band={band} scale={scale} className="mt-1 self-stretch" />
    </Pressable>
  );
}
