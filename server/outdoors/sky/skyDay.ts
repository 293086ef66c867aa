import {
  Body,
  Equator,
  Horizon,
  Illumination,
  KM_PER_AU,
  MakeTime,
  MoonPhase,
  NextMoonQuarter,
  Observer,
  Search,
  SearchHourAngle,
  SearchMoonQuarter,
  SearchRiseSet,
  type AstroTime,
} from 'astronomy-engine';
import { pairs } from 'd3-array';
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

/** Sun and moon over a level horizon at sea level, as almanacs give them. */
export function skyDay({ lat, lon }: LatLon, day: PlaceDay): SkyDay {
  const observer = new Observer(lat, lon, 0);
  const { start, end } = spanOf(day);
  const clockTime = (instant?: number) =>
    instant === undefined
      ? null
      : timeIn(day, Math.min(Math.round(instant / MINUTE) * MINUTE, end - MINUTE));

  function findAll(body: Body, direction: number, from = start): number[] {
    const found = SearchRiseSet(
      body,
      observer,
      direction,
      new Date(from),
      (end - from) / DAY,
    )?.date.getTime();
    if (found === undefined || found >= end) return [];
    return found - start < MAY_REPEAT_WITHIN
      ? [found, ...findAll(body, direction, found + HOUR)]
      : [found];
  }

  /** The body's place among the stars is taken to move evenly: fine for the sun, and for drawing the moon. */
  function altitudeOf(body: Body): (instant: number) => number {
    const placeAt = (instant: number) => Equator(body, new Date(instant), observer, true, true);
    const [first, last] = [placeAt(start), placeAt(end)];
    const drift = modulo(last.ra - first.ra + 12, 24) - 12;
    return (instant) => {
      const share = (instant - start) / (end - start) || 0;
      return Horizon(
        new Date(instant),
        observer,
        first.ra + drift * share,
        lerp(first.dec, last.dec, share),
      ).altitude;
    };
  }

  const instants = instantsOf(day, CURVE_STEP);
  const sunAltitudeAt = altitudeOf(Body.Sun);
  const sunAltitudes = instants.map(sunAltitudeAt);

  function follow(body: Body, altitudes: number[]): { course: Course; timeUp: number } {
    const [rises, sets] = [findAll(body, RISING), findAll(body, SETTING)];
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
        altitudes: altitudes.map((altitude) => roundTo(altitude, 1)),
      },
    };
  }

  function sunThrough(degrees: number): Crossings {
    const crossings = (direction: number) =>
      pairs(
        sunAltitudes,
        (before, after) => direction * (before - degrees) < 0 && direction * (after - degrees) >= 0,
      ).flatMap((crosses, i) => {
        if (!crosses) return [];
        const timeOf = (step: number) => MakeTime(new Date(start + step * CURVE_STEP));
        const beyond = ({ date }: AstroTime) =>
          direction * (sunAltitudeAt(date.getTime()) - degrees);
        return Search(beyond, timeOf(i), timeOf(i + 1))?.date.getTime() ?? [];
      });
    return { rise: clockTime(crossings(RISING)[0]), set: clockTime(crossings(SETTING).at(-1)) };
  }

  const sun = follow(Body.Sun, sunAltitudes);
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
      ...follow(Body.Moon, instants.map(altitudeOf(Body.Moon))).course,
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
