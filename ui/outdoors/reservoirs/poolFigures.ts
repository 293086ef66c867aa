import type { PoolMeasure, Reservoir } from '../../../core/api/outdoors/reservoirs';
import { HOUR } from '../../../core/clock';
import { poolUnit } from '../../../core/outdoors/poolUnits';
import { formatNumber } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { useReadingFigure } from '../Figures';

export const USACE = 'U.S. Army Corps of Engineers';
export const NO_PROJECT = 'The U.S. Army Corps of Engineers reports no reservoir near this place.';
/** Some gauges are read only once a day. */
const LATE_AFTER = 36 * HOUR;

export const measureLabel = (measure: PoolMeasure, { storageLabel }: Reservoir): string =>
  ({ elevation: 'Pool elevation', storage: storageLabel, release: 'Release', inflow: 'Inflow' })[
    measure
  ];

export function usePoolFigure() {
  const { units } = useFormat();
  const figureOf = useReadingFigure(LATE_AFTER);
  return (reservoir: Reservoir, measure: PoolMeasure) => {
    const { size, decimals, label } = poolUnit(measure, units);
    return figureOf(
      measureLabel(measure, reservoir),
      reservoir.latest[measure],
      (value) => formatNumber(value / size, decimals),
      label,
    );
  };
}
