import { range } from 'd3-array';
import { DAY, HOUR, MINUTE, toIso } from '../../../core/clock';
import { TIDE_STATIONS } from './coast';

/** The four largest constituents: [period in hours, share of the first one's height]. */
const CONSTITUENTS = [
  [12.4206, 1],
  [12, 0.16],
  [12.6583, 0.2],
  [23.9345, 0.14],
] as const;

const refusal = (message: string) => Response.json({ error: { message } });

export const tideStationList = () =>
  Response.json({
    stationList: TIDE_STATIONS.map(({ id, name, state, lat, lon, isSubordinate }) => ({
      name: name.toUpperCase(),
      etidesStnName: name,
      state,
      stationId: id,
      lat,
      lon,
      stationType: isSubordinate ? 'S' : 'R',
    })),
  });

export function tidePredictions(query: URLSearchParams): Response {
  const {
    amplitudeM = 1,
    lon = 0,
    isSubordinate,
  } = TIDE_STATIONS.find(({ id }) => id === query.get('station')) ?? {};
  const wantsTurns = query.get('interval') === 'hilo';
  if (isSubordinate && !wantsTurns)
    return refusal('No Predictions data was found. Please make sure the Datum input is valid.');

  const heightAt = (time: number) =>
    amplitudeM *
    CONSTITUENTS.reduce(
      (total, [hours, share]) =>
        total + share * Math.cos((2 * Math.PI * time) / (hours * HOUR) + lon),
      1.12,
    );
  const midnight = (name: string) =>
    Date.parse(query.get(name)?.replace(/(....)(..)(..)/, '$1-$2-$3') ?? '');
  const step = wantsTurns ? 3 * MINUTE : HOUR;
  const predictions = range(midnight('begin_date'), midnight('end_date') + DAY, step).flatMap(
    (time) => {
      const [before, height, after] = [
        heightAt(time - step),
        heightAt(time),
        heightAt(time + step),
      ];
      if (wantsTurns && height > before === after > height) return [];
      const type = wantsTurns ? (height > before ? 'H' : 'L') : undefined;
      return { t: toIso(time).slice(0, 16).replace('T', ' '), v: height.toFixed(3), type };
    },
  );
  return Response.json({ predictions });
}
