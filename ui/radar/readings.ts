import { offsetFrom } from '../../core/radar/beam';
import { codeOfValue, UNSEEN, valueOfCode, type Moment } from '../../core/radar/codes';
import { formatNumber, type Units } from '../../core/units';
import type { RadarPicture } from '../../state/radar/picture';
import type { MapPoint } from '../map/mapController';
import { codeAt, columnAt, sheetHeightKm } from './sampling';
import { HATCHED_FROM_KM } from './shaders/unseen';

export const MOMENT_NAMES: Record<Moment, string> = {
  reflectivity: 'Reflectivity',
  velocity: 'Velocity',
  correlation: 'Correlation',
};

/** The weather service's threshold for an echo top. */
const ECHO_TOP_DBZ = 18;

const STRENGTHS = [
  [55, 'Extreme'],
  [40, 'Heavy'],
  [30, 'Moderate'],
  [15, 'Light'],
] as const;

export const strengthOf = (dbz: number): string =>
  STRENGTHS.find(([least]) => dbz >= least)?.[1] ?? 'Faint';

/** A height in the air: "5 km", or "16,400 ft". */
export const altitudeText = (km: number, units: Units): string =>
  units.choice.height === 'ft'
    ? `${formatNumber(Math.round(units.convert('height', km * 10)) * 100)} ft`
    : `${Number(km.toFixed(1))} km`;

function valueText(moment: Moment, code: number, units: Units): string {
  const value = valueOfCode(moment, code);
  if (value === null) return code === UNSEEN ? 'Not seen' : 'No echo';
  if (moment === 'correlation') return value.toFixed(2);
  if (moment === 'velocity') {
    return units.text('wind', Math.abs(value)) + (value > 0 ? ' away' : value < 0 ? ' toward' : '');
  }
  return `${formatNumber(value)} dBZ, ${strengthOf(value).toLowerCase()}`;
}

/** The rows that radar adds to the bubble of a tapped point. */
export function readingsAt(
  picture: RadarPicture,
  at: MapPoint,
  units: Units,
  groundKm = 0,
): [label: string, value: string][] {
  const { slice } = picture;
  const offset = offsetFrom(picture.site, at);
  if (slice.kind !== 'volume') {
    const moment = slice.kind === 'tilt' ? slice.moment : 'reflectivity';
    const heightKm = sheetHeightKm(picture, Math.hypot(offset.eastKm, offset.northKm));
    return [
      [MOMENT_NAMES[moment], valueText(moment, codeAt(picture, offset), units)],
      [slice.kind === 'tilt' ? 'Beam height' : 'Height', altitudeText(heightKm, units)],
    ];
  }

  const column = columnAt(picture, offset);
  const top = column.findLast(({ code }) => code >= codeOfValue('reflectivity', ECHO_TOP_DBZ));
  const dbz = (code: number) => valueText('reflectivity', code, units);
  const rows: [string, string][] =
    at.heightKm === undefined
      ? [['Strongest', dbz(Math.max(...column.map(({ code }) => code)))]]
      : [
          ['Reflectivity', dbz(codeAt(picture, offset, at.heightKm))],
          ['Height', altitudeText(at.heightKm, units)],
        ];
  const floorKm = column[column.findIndex(({ code }) => code !== UNSEEN) - 1]?.topKm ?? 0;
  if (floorKm - groundKm > HATCHED_FROM_KM)
    rows.push(['Not seen below', altitudeText(floorKm, units)]);
  if (!top) return rows;
  // Near the radar a storm rises out of the highest beam, and its true top is unknown.
  const isCutOff = codeAt(picture, offset, top.topKm) === UNSEEN;
  return [...rows, ['Echo top', altitudeText(top.topKm, units) + (isCutOff ? ' or more' : '')]];
}
