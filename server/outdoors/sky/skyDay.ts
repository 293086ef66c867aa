import {
  Body,
  Equator,
  Horizon,
  Illumination,
  KM_PER_AU,
  MoonPhase,
  NextMoonQuarter,
  Observer,
  SearchAltitude,
  SearchHourAngle,
  SearchMoonQuarter,
  SearchRiseSet,
  type AstroTime,
} from 'astronomy-engine';
import type { Course, Crossings, SkyDay } from '../../../core/api/outdoors/astronomy';
import { DAY, HOUR, MINUTE, SECOND } from '../../../core/clock';
import type { LatLon } from '../../../core/geo';
import { clamp, lerp, modulo, roundTo, sum } from '../../../core/numbers';
import { instantsOf, spanOf, timeIn, type PlaceDay } from '../../../core/outdoors/placeDay';

const CURVE_STEP = 30 * MINUTE;
/** Where a body's centre stands as its upper edge touches the horizon, refraction included. */
const HORIZON_DEG = -0.83;
const [RISING, SETTING] = [1, -1];
/** Near the polar day, a sunset just after midnight can be followed by another just before the next. */
const MAY_REPEAT_WITHIN = 2 * HOUR;

type Search = (direction: number, from: Date, days: number) => AstroTime | null;

/** Sun and moon over a level horizon at sea level, as almanacs give them. */
export function skyDay({ lat, lon }: LatLon, day: PlaceDay): SkyDay {
  const observer = new Observer(lat, lon, 0);
  const { start, end } = spanOf(day);
  const clockTime = (instant?: number) =>
    instant === undefined
      ? null
      : timeIn(day, Math.min(Math.round(instant / MINUTE) * MINUTE, end - MINUTE));

  function findAll(search: Search, direction: number, from = start): number[] {
    const found = search(direction, new Date(from), (end - from) / DAY)?.date.getTime();
    if (found === undefined || found >= end) return [];
    return found - start < MAY_REPEAT_WITHIN
      ? [found, ...findAll(search, direction, found + HOUR)]
      : [found];
  }

  /** For drawing: the body's place among the stars is taken to move evenly through the day. */
  function altitudesOf(body: Body): number[] {
    const [first, last] = [
      Equator(body, new Date(start), observer, true, true),
      Equator(body, new Date(end), observer, true, true),
    ];
    const drift = modulo(last.ra - first.ra + 12, 24) - 12;
    return instantsOf(day, CURVE_STEP).map((instant) => {
      const share = (instant - start) / (end - start) || 0;
      const { altitude } = Horizon(
        new Date(instant),
        observer,
        first.ra + drift * share,
        lerp(first.dec, last.dec, share),
      );
      return roundTo(altitude, 1);
    });
  }

  function follow(body: Body): { course: Course; timeUp: number } {
    const search: Search = (direction, from, days) =>
      SearchRiseSet(body, observer, direction, from, days);
    const [rises, sets] = [findAll(search, RISING), findAll(search, SETTING)];
    const altitudes = altitudesOf(body);
    const crosses = rises.length + sets.length > 0;
    const endsUp = crosses
      ? Math.max(...rises) > Math.max(...sets)
      : sum(altitudes) / altitudes.length > HORIZON_DEG;
    const transit = SearchHourAngle(body, observer, 0, new Date(start)).time.date.getTime();
    const sinceStart = (instants: number[]) => sum(instants.map((instant) => instant - start));
    return {
      timeUp: clamp(sinceStart(endsUp ? [...sets, end] : sets) - sinceStart(rises), 0, end - start),
      course: {
        rise: clockTime(rises[0]),
        set: clockTime(sets.at(-1)),
        allDay: crosses ? null : endsUp ? 'up' : 'down',
        transit: transit < end ? clockTime(transit) : null,
        altitudes,
      },
    };
  }

  function sunThrough(degrees: number): Crossings {
    const search: Search = (direction, from, days) =>
      SearchAltitude(Body.Sun, observer, direction, from, days, degrees);
    return {
      rise: clockTime(findAll(search, RISING)[0]),
      set: clockTime(findAll(search, SETTING).at(-1)),
    };
  }

  const sun = follow(Body.Sun);
  const midday = new Date((start + end) / 2);
  const moon = Illumination(Body.Moon, midday);
  return {
    ...day,
    sun: { ...sun.course, daylightSeconds: Math.round(sun.timeUp / SECOND) },
    light: {
      golden: sunThrough(6),
      blue: sunThrough(-4),
      civil: sunThrough(-6),
      nautical: sunThrough(-12),
      astronomical: sunThrough(-18),
    },
    moon: {
      ...follow(Body.Moon).course,
      phaseDeg: roundTo(MoonPhase(midday), 1),
      litPercent: Math.round(100 * moon.phase_fraction),
      distanceKm: Math.round(moon.geo_dist * KM_PER_AU),
    },
  };
}

export function moonQuarters(from: number, count: number) {
  let found = SearchMoonQuarter(new Date(from));
  return Array.from({ length: count }, (_, i) => {
    if (i) found = NextMoonQuarter(found);
    return { quarter: found.quarter, time: found.time.date.getTime() };
  });
}
