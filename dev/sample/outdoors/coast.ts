import { destination } from '../../../core/geo';

/** [name, state, lat, lon, bearing of the open water, half the tide's range in m] */
const HARBOURS: [string, string, number, number, number, number][] = [
  ['Portland', 'ME', 43.66, -70.24, 130, 1.4],
  ['Boston', 'MA', 42.35, -71.05, 85, 1.45],
  ['New York', 'NY', 40.7, -74.01, 155, 0.7],
  ['Atlantic City', 'NJ', 39.36, -74.42, 130, 0.6],
  ['Norfolk', 'VA', 36.95, -76.33, 85, 0.4],
  ['Charleston', 'SC', 32.78, -79.92, 130, 0.8],
  ['Miami', 'FL', 25.76, -80.16, 90, 0.35],
  ['Tampa', 'FL', 27.86, -82.55, 240, 0.3],
  ['Mobile', 'AL', 30.68, -88.03, 180, 0.25],
  ['Galveston', 'TX', 29.31, -94.79, 140, 0.2],
  ['San Diego', 'CA', 32.71, -117.17, 250, 0.6],
  ['Los Angeles', 'CA', 33.72, -118.27, 200, 0.6],
  ['San Francisco', 'CA', 37.81, -122.47, 255, 0.65],
  ['Astoria', 'OR', 46.21, -123.77, 270, 1],
  ['Seattle', 'WA', 47.6, -122.34, 340, 1.2],
  ['Anchorage', 'AK', 61.24, -149.89, 245, 4],
  ['Honolulu', 'HI', 21.3, -157.87, 190, 0.2],
];

export const TIDE_STATIONS = HARBOURS.flatMap(([town, state, lat, lon, seaward, amplitudeM], i) =>
  ['Harbor', 'Narrows', 'Light'].map((spot, step) => ({
    id: `99${String(i).padStart(3, '0')}0${step}`,
    name: `${town} ${spot}`,
    state,
    ...destination({ lat, lon }, seaward, 6 * step),
    amplitudeM: amplitudeM * (1 - 0.04 * step),
    isSubordinate: step > 0,
  })),
);

export const BUOYS = HARBOURS.flatMap(([town, state, lat, lon, seaward], i) =>
  ['Pier', 'Approach', 'Offshore'].map((spot, step) => ({
    id: `9${String(i).padStart(3, '0')}${step}`,
    name: `${town} ${spot}, ${state}`,
    ...destination({ lat, lon }, seaward, 32 * step),
    /** A pier's gauge measures no waves. */
    swellM: 0.7 * step,
  })),
);
