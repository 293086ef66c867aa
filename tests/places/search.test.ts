import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldName } from '../../core/foldName';
import { bearingDeg, destination, distanceKm } from '../../core/geo';
import { gazetteer } from '../../server/places/gazetteer';
import { searchPlaces } from '../../server/places/search';
import { siteAt } from '../../server/places/site';

const found = (text: string) => searchPlaces(text).map(({ name, region }) => `${name}, ${region}`);

test.each([
  ['st louis', 'St. Louis, MO, United States'],
  ['Saint Louis', 'St. Louis, MO, United States'],
  ['San José', 'San Jose, CA, United States'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['MÜNCHEN', 'Munich, Germany'],
  ['tromso', 'Tromsø, Norway'],
  ['東京', 'Tokyo, Japan'],
  ['Chicgao', 'Chicago, IL, United States'],
  ['bostn', 'Boston, MA, United States'],
  ['Albequerqe', 'Albuquerque, NM, United States'],
  ['minneap', 'Minneapolis, MN, United States'],
  ['paris tx', 'Paris, TX, United States'],
  ['Portland, Maine, USA', 'Portland, ME, United States'],
  ['London Ontario', 'London, ON, Canada'],
  ['Washington D.C.', 'Washington, DC, United States'],
  ['billings mt', 'Billings, MT, United States'],
  ['73072', 'Norman, OK 73072, United States'],
  ['Boston, MA 02134', 'Allston, MA 02134, United States'],
  ['73072 USA', 'Norman, OK 73072, United States'],
  ['10115 Berlin', 'Berlin, Germany'],
  ['Paris 75001', 'Paris, France'],
  ['1010 Wien', 'Vienna, Austria'],
  [' 02108-1234 ', 'Boston, MA 02108, United States'],
])('"%s" finds %s first', (text, place) => {
  expect(found(text)[0]).toBe(place);
});

test('towns of one name come largest first', () => {
  const states = searchPlaces('Springfield').map(({ region }) => region.slice(0, 2));
  expect(states.slice(0, 3)).toEqual(['MO', 'MA', 'IL']);
});

test('any town is found by its name and region', () => {
  const towns = gazetteer('towns');
  fc.assert(
    fc.property(fc.nat(towns.name.length - 1), (town) => {
      const label = `${towns.name[town]}, ${towns.regions[towns.region[town]!]!.label}`;
      expect(found(label).map(foldName)).toContain(foldName(label));
    }),
  );
});

test('any text gives at most ten places', () => {
  expect([found('!!'), found('constructor qqqq'), found('00000')]).toEqual([[], [], []]);
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => found(text).length <= 10));
});

test('a point gets the name, zone and height of where it is', () => {
  expect(siteAt({ lat: 35.22257, lon: -97.43948 })).toEqual({
    name: 'Norman',
    lat: 35.22,
    lon: -97.44,
    timeZone: 'America/Chicago',
    elevationM: 357,
  });
  expect(siteAt({ lat: 0, lon: -30 })).toMatchObject({ name: '0.00°N 30.00°W', elevationM: 0 });
  expect(siteAt({ lat: 36.25, lon: -116.82 }).elevationM).toBeLessThan(50);
  expect(siteAt({ lat: 39.12, lon: -106.45 }).elevationM).toBeGreaterThan(3400);
});

test('going a distance on a bearing and measuring it back agree', () => {
  const number = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const point = fc.record({ lat: number(-80, 80), lon: number(-180, 180) });
  fc.assert(
    fc.property(point, number(1, 359), number(1, 900), (from, heading, km) => {
      const to = destination(from, heading, km);
      expect(distanceKm(from, to)).toBeCloseTo(km, 5);
      expect(bearingDeg(from, to)).toBeCloseTo(heading, 5);
    }),
  );
});
