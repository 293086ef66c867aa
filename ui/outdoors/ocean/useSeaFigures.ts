import type { Ocean } from '../../../core/api/outdoors/ocean';
import { HOUR } from '../../../core/clock';
import { compassPoint } from '../../../core/geo';
import { DASH, formatNumber } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { useReadingFigure } from '../Figures';

const LATE_AFTER = 3 * HOUR;

export function useSeaFigures({ waves: { data: waves }, water: { data: water } }: Ocean) {
  const { units } = useFormat();
  const figureOf = useReadingFigure(LATE_AFTER);
  const height = figureOf(
    'Waves',
    waves?.heightM,
    (value) => units.number('height', value, { decimals: 1 }),
    units.label('height'),
  );
  const { periodS, fromDeg } = (height.value !== DASH && waves) || {};
  const windFrom = waves?.windFromDeg;
  const wind = figureOf(
    windFrom == null ? 'Wind' : `${compassPoint(windFrom)} wind`,
    waves?.windMs,
    (value) => units.number('wind', value),
    units.label('wind'),
  );
  const showsGusts = waves?.gustMs != null && wind.value !== DASH && !wind.tone;
  return {
    height,
    period: {
      label: 'Period',
      value: formatNumber(periodS),
      unit: 's',
      tone: height.tone,
      note: fromDeg == null ? undefined : `from ${compassPoint(fromDeg)}, ${fromDeg}°`,
    },
    wind: showsGusts ? { ...wind, note: `gusts ${units.number('wind', waves.gustMs)}` } : wind,
    water: figureOf(
      'Water',
      water?.tempC,
      (value) => units.number('temperature', value, { decimals: 1 }),
      units.label('temperature'),
    ),
  };
}
