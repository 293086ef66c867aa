import { bisectLeft } from 'd3-array';
import type { PlaceMatch } from '../../core/api/places';
import { foldName, plainWords } from '../../core/foldName';
import { distanceKm } from '../../core/geo';
import { gazetteer } from './gazetteer';
import { forEachNearSpelling } from './nearSpellings';
import { regionsNamed } from './regions';
import { siteAt } from './site';

const MAX_MATCHES = 10;
const MAX_REGION_WORDS = 6;
const MIN_ALIAS_PREFIX = 4;
const POSTCODE = /^\d{4,6}$/;
const ZIP_OF_TOWN_KM = 60;

// Added to the logarithm of the population, so 1 is worth a town ten times the size.
const WHOLE_NAME_BONUS = 1.5;
const ALIAS_PENALTY = 1.3;
const SLIP_PENALTY = 1.2;

export interface RankedPlace extends PlaceMatch {
  population: number;
  /** The text is this place's whole name or ZIP code, not the start of it or a near spelling. */
  isExact: boolean;
}

interface Candidate {
  town: number;
  score: number;
  isExact: boolean;
}

function keepIfAmongBest(best: Candidate[], town: number, score: number, isExact: boolean): void {
  if (score <= (best[MAX_MATCHES - 1]?.score ?? -Infinity)) return;
  const held = best.find((candidate) => candidate.town === town);
  if (held) {
    held.score = Math.max(held.score, score);
    held.isExact ||= isExact;
  } else best.push({ town, score, isExact });
  best.sort((a, b) => b.score - a.score).splice(MAX_MATCHES);
}

/** A state or country written in full, or else those that start with the text. */
function regionsCalled(text: string): boolean[] {
  const { regions } = gazetteer('towns');
  const whole = regions.map(({ spellings }) => !text || spellings.includes(text));
  if (whole.includes(true)) return whole;
  return regions.map(({ spellings }) => spellings.some((spelling) => spelling.startsWith(text)));
}

function rankTowns(best: Candidate[], typed: string, inRegion: boolean[]): void {
  const { population, region, name: townNames } = gazetteer('towns');
  const { key, town: townOf, isAlias } = gazetteer('names');
  const consider = (entry: number, bonus: number, isExact = false) => {
    const town = townOf[entry]!;
    if (!inRegion[region[town]!]) return;
    // Half of "München" may find Munich, but half of an ancient name would only puzzle.
    if (isAlias[entry] && !isExact && key[entry]![0] !== townNames[town]![0]?.toLowerCase()) return;
    const score = Math.log10(population[town]! + 100) + bonus - isAlias[entry]! * ALIAS_PENALTY;
    keepIfAmongBest(best, town, score, isExact);
  };

  // "St" may be short for Saint, or the start of Stockholm.
  const name = foldName(typed);
  for (const start of new Set([name, typed])) {
    for (let entry = bisectLeft(key, start); key[entry]?.startsWith(start); entry++) {
      if (key[entry] === name) consider(entry, WHOLE_NAME_BONUS, true);
      else if (!isAlias[entry] || start.length >= MIN_ALIAS_PREFIX) consider(entry, 0);
    }
  }
  forEachNearSpelling(name, (entry, slips) => consider(entry, -slips * SLIP_PENALTY));
}

function findZipCodes(digits: string): RankedPlace[] {
  const first = Number(digits.padEnd(5, '0'));
  const codes = Array.from({ length: 10 ** (5 - digits.length) }, (_, i) =>
    String(first + i).padStart(5, '0'),
  );
  const zipCodes = gazetteer('zipCodes');
  return codes
    .filter((code) => code in zipCodes)
    .slice(0, MAX_MATCHES)
    .map((code) => {
      const [name, state, lat, lon] = zipCodes[code]!;
      const { timeZone } = siteAt({ lat, lon });
      const region = `${state} ${code}, United States`;
      return { name, region, lat, lon, timeZone, population: 0, isExact: code === digits };
    });
}

function findTowns(words: string[]): RankedPlace[] {
  const best: Candidate[] = [];
  for (let cut = words.length; cut > 0 && cut >= words.length - MAX_REGION_WORDS; cut--) {
    const inRegion = regionsCalled(foldName(words.slice(cut).join(' ')));
    if (inRegion.includes(true)) rankTowns(best, words.slice(0, cut).join(' '), inRegion);
  }

  const towns = gazetteer('towns');
  return best.map(({ town, isExact }) => ({
    name: towns.name[town]!,
    region: towns.regions[towns.region[town]!]!.label,
    lat: towns.lat[town]!,
    lon: towns.lon[town]!,
    timeZone: towns.zones[towns.zone[town]!]!,
    population: towns.population[town]!,
    isExact,
  }));
}

/** Other countries use five digits too: "10115 Berlin" is not in New York. */
function agreeWithZip(zip: RankedPlace, words: string[], towns: RankedPlace[]): boolean {
  const text = foldName(words.join(' '));
  if (text.includes(foldName(zip.name))) return true;
  const regions = regionsNamed(text);
  if (regions.length) return regions.some(({ label }) => label.endsWith('United States'));
  const named = towns.filter(({ isExact }) => isExact);
  return !named.length || named.some((town) => distanceKm(town, zip) <= ZIP_OF_TOWN_KM);
}

/** By ZIP code, or by name with an optional state or country after it. Best first. */
export function searchPlaces(text: string): RankedPlace[] {
  const all = plainWords(text);
  const digits = all.find((word) => (all.length > 1 ? /^\d{5}$/ : /^\d{3,5}$/).test(word));
  const zips = digits ? findZipCodes(digits) : [];
  const words = all.filter((word) => word !== digits && !POSTCODE.test(word));
  const towns = findTowns(words);
  return zips[0] && agreeWithZip(zips[0], words, towns) ? zips : towns;
}

/** Reads the list and builds its indexes, so that the first user does not wait for that. */
export function loadPlaceList(): void {
  gazetteer('zipCodes');
  searchPlaces('anywhere');
}
