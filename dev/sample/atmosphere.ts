import { DAY, HOUR } from '../../core/clock';
import { toRadians } from '../../core/geo';
import { clamp } from '../../core/numbers';
import { LAPSE_C_PER_M, MODELS, type ModelId } from '../../core/weather';
import { relativeHumidity } from '../../core/weatherFormulas';

/** The made-up weather at one point and instant: °C, mm an hour, m/s, percent. */
export interface Air {
  temp: number;
  dewPoint: number;
  humidity: number;
  precip: number;
  /** Eastward and northward. */
  windU: number;
  windV: number;
  wind: number;
  gust: number;
  cloud: number;
  /** Above sea level. */
  freezingLevelM: number;
}

export interface SampleRun {
  model: ModelId;
  runTime: number;
}

const TURN = 2 * Math.PI;
const YEAR = 365.2425 * DAY;

/** Each model's habits, for the tuning to find: errors of °C, factors, and how fast it drifts. */
const HABITS = {
  GFS: { warm: 1.1, warmByDay: 0.8, moist: -0.9, windy: 1.15, wet: 1.2, drift: 1.35 },
  HRRR: { warm: 0.4, warmByDay: 0.5, moist: -0.5, windy: 1.08, wet: 1.1, drift: 0.9 },
  ECMWF: { warm: -0.5, warmByDay: -0.4, moist: 0.2, windy: 0.92, wet: 1, drift: 0.75 },
  ICON: { warm: -0.9, warmByDay: 0.3, moist: 0.7, windy: 0.85, wet: 0.85, drift: 1.1 },
  NBM: { warm: 0.1, warmByDay: -0.1, moist: 0.1, windy: 1, wet: 0.95, drift: 0.65 },
  AIFS: { warm: -0.2, warmByDay: -0.8, moist: 0.3, windy: 0.8, wet: 0.9, drift: 0.85 },
  GDPS: { warm: -1.3, warmByDay: 0.2, moist: 0.5, windy: 1.05, wet: 1.15, drift: 1.6 },
} satisfies Record<ModelId, unknown>;
const FLAWLESS = { warm: 0, warmByDay: 0, moist: 0, windy: 1, wet: 1, drift: 0 };

/** Wanders smoothly within -1 and 1, in its own way for each seed. */
const wander = (seed: number, hours: number) =>
  0.6 * Math.sin(hours / (5.3 + (seed % 3)) + seed * 2.4) + 0.4 * Math.sin(hours / 17 + seed * 5.1);

function errorsOf(time: number, run: SampleRun | undefined) {
  const hours = time / HOUR;
  // The truth has small swings of its own that no model sees.
  if (!run) return { lateHours: 0, temp: 0.6 * wander(50, hours * 3), wind: 0 };
  const leadDays = Math.max(0, time - run.runTime) / DAY;
  const size = HABITS[run.model].drift * (1 + 0.4 * Math.min(leadDays, 12));
  const seed = MODELS.indexOf(run.model) * 7;
  const along = hours + (run.runTime / HOUR) * 0.6;
  return {
    lateHours: 1.5 * size * wander(seed + 1, along / 3),
    temp: 1.3 * size * wander(seed + 2, along),
    wind: 0.9 * size * wander(seed + 3, along),
  };
}

/**
 * The made-up world at one instant: the truth, or what a model's run makes of it. Its features are
 * thousands of kilometres wide, so a coarse grid holds them. Call the result once for each point.
 */
export function atmosphereAt(time: number, run?: SampleRun) {
  const habits = run ? HABITS[run.model] : FLAWLESS;
  const errors = errorsOf(time, run);
  const hours = time / HOUR - errors.lateHours;
  const phase = (periodHours: number) => (TURN * (hours % periodHours)) / periodHours;
  const [frontPhase, airMassPhase, showerPhase] = [phase(47), phase(163), phase(7.3)];
  const northernSummer = -Math.cos((TURN * (time - 20 * DAY)) / YEAR);
  const afternoonAtGreenwich = (TURN * ((time % DAY) - 15 * HOUR)) / DAY;

  return (lat: number, lon: number, elevationM = 0): Air => {
    const [y, x] = [toRadians(lat), toRadians(lon)];
    const sinLat = Math.sin(y);
    const poleward = sinLat * sinLat;
    const stormTrack = 0.2 + 3.2 * poleward * (1 - poleward);
    const frontAngle = 6 * x + 3 * y - frontPhase;
    const lift = Math.sin(frontAngle);
    const aheadOfFront = -Math.cos(frontAngle);
    const airMass = Math.sin(4 * x - 2 * y - airMassPhase);
    // Wetter and drier belts. The wettest is centred on Oklahoma, so every front brings rain there.
    const moisture = 0.5 + 0.25 * (Math.cos(9 * (y - 0.615)) + Math.cos(5 * (x + 1.7)));
    const ascent = lift + 0.07 * airMass + 0.07 * (moisture - 1);

    const cloud = clamp(40 + 68 * ascent, 0, 100);
    const showers = 1 + 0.45 * Math.sin(13 * x + 17 * y - showerPhase);
    const sun = Math.cos(afternoonAtGreenwich + x);
    const dayMean =
      28 -
      34 * poleward -
      12 * poleward * poleward +
      13 * sinLat * northernSummer +
      stormTrack * (4.5 * airMass + 1.5 * aheadOfFront) +
      errors.temp +
      habits.warm;
    const meanAtHeight = dayMean - LAPSE_C_PER_M * elevationM;
    const temp = meanAtHeight + sun * (5.5 - 0.028 * cloud + habits.warmByDay);
    const dewPoint = Math.min(temp - 0.4, meanAtHeight - 6.5 + 5 * ascent + habits.moist);

    const windU = habits.windy * (stormTrack * (5 - 2.5 * aheadOfFront) - 3.2 + errors.wind);
    const windV = habits.windy * sinLat * (7 * aheadOfFront + 3.5 * airMass);
    const wind = Math.sqrt(windU * windU + windV * windV);
    return {
      temp,
      dewPoint,
      humidity: relativeHumidity(temp, dewPoint),
      precip: Math.max(0, ascent - 0.82) * 11 * showers * habits.wet,
      windU,
      windV,
      wind,
      gust: wind * (1.45 + 0.15 * sun) + 0.8,
      cloud,
      freezingLevelM: Math.max(0, (dayMean + 4) / LAPSE_C_PER_M),
    };
  };
}
