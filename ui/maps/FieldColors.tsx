import { useMemo } from 'react';
import { formatNumber } from '../../core/units';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { Legend } from '../map/Legend';
import { Reading } from '../map/Reading';
import { useTappedPoint } from '../map/useMap';
import { periodOf, scaleOf, textOf, type FieldLayer } from './fieldLayers';
import { TownTemperatures } from './TownTemperatures';
import { useDrape } from './useDrape';
import { modelValueAt, type Frame } from './values';

/** One field on the terrain, with its legend and its row in the tap bubble. */
export function FieldColors({ layer, frame }: { layer: FieldLayer; frame: Frame }) {
  const { field, name, quantity } = layer;
  const { units } = useFormat();
  const { scheme } = useTheme();
  const tapped = useTappedPoint();
  const { ramp, coloring, valueOf } = useMemo(() => scaleOf(layer, scheme), [layer, scheme]);
  const picture = frame.fields[field];
  useDrape(picture, coloring);
  if (!picture) return null;

  const period = field === 'precip' ? periodOf(frame.hour) : null;
  const unit = quantity ? units.label(quantity) : 'dBZ';
  const labelAt = (share: number) =>
    quantity
      ? String(Number(units.number(quantity, valueOf(share))))
      : formatNumber(valueOf(share));
  return (
    <>
      {field === 'temp' && <TownTemperatures frame={frame} />}
      <Legend
        name={name}
        unit={period ? `${unit}/${period.replace(/^1 /, '')}` : unit}
        ramp={ramp}
        labels={[labelAt(0), labelAt(0.5), labelAt(1)]}
      />
      {tapped && (
        <Reading
          label={period ? `${name}, ${period}` : name}
          value={textOf(layer, modelValueAt(frame, field, tapped), units)}
        />
      )}
    </>
  );
}
