import type { Ocean } from '../../../core/api/outdoors/ocean';

export const COOPS = 'NOAA Tides and Currents';
export const NDBC = 'NOAA National Data Buoy Center';

/** What to say of a place with neither tide station nor buoy. Null if it has one, or may have. */
export function absenceOf({ tideStations, buoys, waterNormalsC }: Ocean) {
  if ([tideStations, buoys].some(({ data, state }) => data || state !== 'current')) return null;
  const isInland = waterNormalsC.fetchedAt && !waterNormalsC.data;
  return isInland
    ? {
        title: 'No coast nearby',
        message: 'Tides and waves appear for places by the sea, and waves for the Great Lakes too.',
      }
    : {
        title: 'Not covered here',
        message: 'NOAA has no tide station or buoy near this place. Most are in US waters.',
      };
}
