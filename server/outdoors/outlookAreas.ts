import { greatest, range } from 'd3-array';
import type { Lean } from '../../core/api/outdoors/seasonal';
import { destination, type LatLon } from '../../core/geo';
import type { OutlookArea } from '../providers/outdoors/cpc';

const EQUAL_CHANCES: Lean = { category: 'equal', percent: 33 };
/** The maps end at a simplified coast, which leaves out beaches and small islands. */
const SHORE_KM = [8];
const ISLAND_KM = [8, 30, 80, 160];

/** No zone crosses a border, so these are exactly the fifty states, which the outlooks cover. */
const ZONES_OF_THE_STATES =
  /^(Pacific\/Honolulu|America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|(Indiana|Kentucky|North_Dakota)\/\w+))$/;

export const isInTheStates = (timeZone: string): boolean => ZONES_OF_THE_STATES.test(timeZone);

type Edge = [fromLon: number, fromLat: number, toLon: number, toLat: number];
const indexed = new WeakMap<OutlookArea, Map<number, Edge[]>>();

/** An area's edges by the whole degrees of latitude that they touch, so that a point meets few. */
function edgesByLatitude(area: OutlookArea): Map<number, Edge[]> {
  const known = indexed.get(area);
  if (known) return known;
  const bands = new Map<number, Edge[]>();
  for (const ring of area.rings) {
    ring.forEach((to, i) => {
      const from = ring.at(i - 1) ?? to;
      for (
        let band = Math.floor(Math.min(from[1], to[1]));
        band <= Math.max(from[1], to[1]);
        band++
      ) {
        if (!bands.has(band)) bands.set(band, []);
        bands.get(band)?.push([...from, ...to]);
      }
    });
  }
  indexed.set(area, bands);
  return bands;
}

/** By the even-odd rule, which leaves holes out. */
function contains(area: OutlookArea, { lat, lon }: LatLon): boolean {
  let isInside = false;
  for (const [fromLon, fromLat, toLon, toLat] of edgesByLatitude(area).get(Math.floor(lat)) ?? []) {
    if (fromLat > lat === toLat > lat) continue;
    if (lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon))
      isInside = !isInside;
  }
  return isInside;
}

/** What a map says of a point in the states. */
export function leanAt(areas: OutlookArea[], place: LatLon): Lean {
  // On a map that leaves equal chances blank, looking far would borrow a neighbour's lean.
  const distances = areas.some(({ category }) => category === 'equal') ? ISLAND_KM : SHORE_KM;
  for (const km of [0, ...distances]) {
    for (const heading of km ? range(0, 360, 45) : [0]) {
      const point = destination(place, heading, km);
      const found = greatest(
        areas.filter((area) => contains(area, point)),
        ({ category, percent }) => (category === 'equal' ? 0 : percent),
      );
      if (found) return { category: found.category, percent: found.percent };
    }
  }
  return EQUAL_CHANCES;
}
