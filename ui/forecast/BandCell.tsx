import type { Band, Field } from '../../core/weather';
import { FigureButton } from '../FigureButton';
import { useTextRoom } from '../room';
import { Text } from '../Text';
import { BandBar, BandValue } from './BandParts';
import { useFieldText, type Scale } from './fields';

const NARROWEST = 76;

interface Props {
  label: string;
  field: Field;
  band: Band | null;
  scale: Scale;
  onPress(): void;
}

/** One of a wrapping row of figures: a label, a value and its range. */
export function BandCell({ label, field, band, scale, onPress }: Props) {
  const { spoken } = useFieldText(field);
  const room = useTextRoom();
  const columns = [6, 3].find((count) => room / count >= NARROWEST) ?? 2;
  return (
    <FigureButton
      label={`${label} ${spoken(band)}`}
      disabled={!band}
      onPress={onPress}
      className="grow justify-end rounded-panel active:bg-line"
      style={{ flexBasis: `${Math.floor(100 / columns)}%` }}
      figureClassName="items-center gap-0.5 p-2"
    >
      <Text variant="caps" className="-mx-2 text-center max-[359px]:tracking-[0.2px]">
        {label}
      </Text>
      <BandValue field={field} band={band} variant="figure" className="-mx-2 text-center" />
      <BandBar centred field={field} band={band} scale={scale} className="mt-1 self-stretch" />
    </FigureButton>
  );
}
