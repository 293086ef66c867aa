import { HOURLY_ROWS, type Forecast, type ForecastDay } from '../api/forecast';
import { HOUR } from '../clock';
import { mean, sum } from '../numbers';
import { byField, WET_MM, type Band, type Field } from '../weather';
import { dewPoint, feelsLike, snowShare } from '../weatherFormulas';
import { skyCondition, wetCondition, type Condition } from './conditions';
import { isSunUp } from './daylight';

export interface Hour extends Record<Field, Band | null> {
  validTime: string;
  instant: number;
  precipChance: number | null;
  windDirectionDeg: number | null;
  feelsLike: number | null;
  dewPoint: number | null;
  /** Of whatever may fall, from 0 to 1. */
  snowShare: number;
  condition: Condition | null;
  isNight: boolean;
}

export interface Day extends Omit<ForecastDay, 'hours'> {
  hours: Hour[];
  snowShare: number;
  snowCm: number;
  condition: Condition | null;
}

/** A forecast as it stands at one moment, however long ago it was fetched. */
export interface Outlook {
  current: Hour;
  /** From the current hour on. */
  hours: Hour[];
  /** From today on. */
  days: Day[];
}

/** From this percent on, precipitation is likelier than not. */
export const LIKELY = 50;
/** A smaller chance is not worth a reader's attention. */
export const NOTABLE_CHANCE = 20;
const WET_DAY_MM = 1;
/** The usual ten to one. */
const SNOW_CM_PER_MM = 1;
const HUMIDITY_IN_PRECIPITATION = 90;

function dryCondition(cloud: number | null | undefined, precip: Band | null): Condition | null {
  if (cloud != null) return skyCondition(cloud);
  return precip && 'dry';
}

function hourAt(forecast: Forecast, validTime: string, i: number): Hour {
  const { hourly } = forecast;
  const bands = byField((field) => {
    const [value, p10, p90] = [hourly[field].value[i], hourly[field].p10[i], hourly[field].p90[i]];
    return value == null || p10 == null || p90 == null ? null : { value, p10, p90 };
  });
  const { temp, humidity, wind, precip, cloud } = bands;
  const instant = Date.parse(validTime);
  const precipChance = hourly.precipChance[i] ?? null;
  const frozen = temp ? snowShare(temp.value, humidity?.value ?? HUMIDITY_IN_PRECIPITATION) : 0;
  const hasAmount = precip !== null && precip.value >= WET_MM;
  const isWet =
    precipChance === null ? hasAmount : precipChance >= (hasAmount ? NOTABLE_CHANCE : LIKELY);
  return {
    ...bands,
    validTime,
    instant,
    precipChance,
    windDirectionDeg: hourly.windDirectionDeg[i] ?? null,
    feelsLike: temp && humidity && wind && feelsLike(temp.value, humidity.value, wind.value),
    dewPoint: temp && humidity && dewPoint(temp.value, humidity.value),
    snowShare: frozen,
    condition: isWet
      ? wetCondition(precip?.value ?? 0, 'hour', frozen)
      : dryCondition(cloud?.value, precip),
    isNight: !isSunUp(instant + HOUR / 2, forecast),
  };
}

function dayOf(day: ForecastDay, hours: Hour[]): Day {
  // On a dry day every hour counts alike, which tells what a stray shower would be.
  const amounts = hours.map((hour) => (hour.precip?.value ?? 0) + 1e-6);
  const frozen =
    sum(hours.map((hour, i) => hour.snowShare * (amounts[i] ?? 0))) / sum(amounts) || 0;
  const total = day.precip?.value ?? 0;
  const isWet = total >= WET_DAY_MM || (total >= WET_MM && (day.precipChance ?? 0) >= LIKELY);
  const cloudByDay = mean(
    hours.flatMap(({ isNight, cloud }) => (cloud && !isNight ? cloud.value : [])),
  );
  return {
    ...day,
    hours,
    snowShare: frozen,
    snowCm: total * frozen * SNOW_CM_PER_MM,
    condition: isWet
      ? wetCondition(total, 'day', frozen)
      : dryCondition(cloudByDay ?? day.cloud?.value, day.precip),
  };
}

/** Null once the forecast's last hour has passed. */
export function outlookAt(forecast: Forecast, now: number): Outlook | null {
  const all = forecast.hourly.validTime.map((validTime, i) => hourAt(forecast, validTime, i));
  // A phone whose clock runs behind must not show hours that the server knows have passed.
  const from = Math.max(now, Date.parse(forecast.issuedAt));
  const hours = all.filter(({ instant }) => instant + HOUR > from).slice(0, HOURLY_ROWS);
  const [current] = hours;
  if (!current) return null;
  const days = forecast.daily
    .filter(({ date }) => date >= current.validTime.slice(0, date.length))
    .map((day) =>
      dayOf(
        day,
        all.filter(({ validTime }) => validTime.startsWith(day.date)),
      ),
    );
  return { current, hours, days };
}
