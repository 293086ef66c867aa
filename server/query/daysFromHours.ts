import { range } from 'd3-array';
import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { statOf, type Measure } from '../../core/query/language';
import { FIELD_FACTS, FIELDS } from '../../core/weather';
import { dayBand } from '../forecast/engine';
import { hoursLater } from '../forecast/siteForecast';
import { hoursOf, type Layer } from './hourLayers';
import { reduce } from './reduce';
import type { Stretch } from './run';
import { forecastLayer, type LiveForecast } from './sources';
import type { ZoneHours } from './zoneHours';

/** With fewer hours, a day's high, low or total would mislead. */
export const LEAST_HOURS_OF_A_DAY = 18;

export interface DayValue {
  day: number;
  value: number;
  isWhole: boolean;
}

export type DayHours = Stretch & { day: number };

export function hoursOfDays(zone: ZoneHours, days: Stretch): DayHours[] {
  const midnights = range(days.first, days.end + 1).map(zone.firstHourOf);
  return range(days.first, days.end).map((day, i) => ({
    day,
    first: midnights[i]!,
    end: midnights[i + 1]!,
  }));
}

export function summariseDays(
  layers: readonly Layer[],
  measure: Measure,
  days: DayHours[],
): DayValue[] {
  const hours = { first: days[0]?.first ?? 0, end: days.at(-1)?.end ?? 0 };
  let values = hoursOf(layers, measure.field, hours);
  if (measure.field === 'gust' && !measure.variant) {
    // Stations report a gust only when it stands out from the wind.
    const wind = hoursOf(layers, 'wind', hours);
    values = values.map((gust, i) => (Number.isNaN(gust) ? wind[i]! : gust));
  }
  return days.map(({ day, first, end }) => {
    const { value, count } = reduce(
      values,
      first - hours.first,
      end - hours.first,
      statOf(measure),
    );
    return {
      day,
      value: count >= LEAST_HOURS_OF_A_DAY ? value : NaN,
      isWhole: count === end - first,
    };
  });
}

/** The blend's days are those of the Forecast screen, whose bands are not sums of hourly bands. */
export function forecastDays(
  forecast: LiveForecast,
  measure: Measure,
  days: DayHours[],
): DayValue[] {
  const fromHours = summariseDays([forecastLayer(forecast, measure.variant)], measure, days);
  const field = FIELDS.find((name) => name === measure.field);
  const line = measure.variant ?? 'value';
  if (!field || (line !== 'value' && line !== 'p10' && line !== 'p90')) return fromHours;

  const stat = statOf(measure);
  const instantOf = (hour: number) => (hour + hoursLater(field)) * HOUR;
  return days.map(({ day, first, end }, i) => {
    const band = dayBand(
      forecast.blends[field],
      stat === 'sum' ? 'total' : stat,
      instantOf(first),
      instantOf(end),
      forecast.passed?.[field],
    );
    return {
      day,
      value: roundTo(band?.[line] ?? NaN, FIELD_FACTS[field].decimals),
      isWhole: fromHours[i]?.isWhole ?? false,
    };
  });
}
