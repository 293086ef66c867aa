import type { Forecast, LearningStation } from '../api/forecast';
import { daysFromToday, formatAge, type Times } from '../localTime';
import { sum } from '../numbers';
import type { Units } from '../units';
import { modelLabel, WET_MM } from '../weather';
import { CONDITION_LABELS, conditionLabel, isWetCondition, precipitationKind } from './conditions';
import { LIKELY, NOTABLE_CHANCE, type Day, type Hour } from './outlook';

interface Format {
  units: Units;
  times: Times;
}

const HEADLINE_HOURS = 24;
/** Near gale, on Beaufort's scale. */
const NOTABLE_GUST_MS = 13.9;
const NOTABLE_SNOW_CM = 0.5;

const isWet = (hour: Hour) => isWetCondition(hour.condition);
const kindOf = ({ snowShare }: Hour | Day) => CONDITION_LABELS[precipitationKind(snowShare)];
const listed = (names: string[]) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join();

/** In steps of five, since a finer figure would claim more than is known. */
export const chanceText = (percent: number): string =>
  `${percent < 100 ? Math.min(95, Math.round(percent / 5) * 5) : 100}%`;

/** When precipitation starts or stops in the day ahead. Null if that is not known. */
export function headline(upcoming: readonly Hour[], { times }: Format): string | null {
  const hours = upcoming.slice(0, HEADLINE_HOURS);
  const [current] = hours;
  if (!current || hours.some((hour) => !hour.precip)) return null;
  const when = ({ validTime }: Hour) => {
    if (validTime.includes('T00:00')) return 'midnight';
    const unbroken = times.hour(validTime).replace(' ', '\u00a0');
    return unbroken + (daysFromToday(validTime, current.validTime) ? ' tomorrow' : '');
  };
  const span = hours.length > 1 ? `the next ${hours.length} hours` : 'this hour';

  if (isWet(current)) {
    const end = hours.find((hour) => !isWet(hour));
    return `${kindOf(current)} ${end ? `until about ${when(end)}` : `for ${span}`}.`;
  }
  const start = hours.find(isWet);
  if (start) {
    const likely = hours.find((hour) => isWet(hour) && (hour.precipChance ?? LIKELY) >= LIKELY);
    if (likely === start) return `${kindOf(start)} likely from ${when(start)}.`;
    const possible = `${kindOf(start)} possible from ${when(start)}`;
    if (!likely) return `${possible}.`;
    const laterKind = kindOf(likely) === kindOf(start) ? '' : `${kindOf(likely).toLowerCase()} `;
    return `${possible}, ${laterKind}likely from ${when(likely)}.`;
  }
  const likeliest = hours.reduce((a, b) => ((b.precipChance ?? 0) > (a.precipChance ?? 0) ? b : a));
  const chance = likeliest.precipChance ?? 0;
  const amount = sum(hours.map(({ precip }) => precip?.value ?? 0));
  if (chance < NOTABLE_CHANCE) return `${amount < WET_MM ? 'Dry' : 'Mostly dry'} for ${span}.`;
  return `${chanceText(chance)} chance of ${kindOf(likeliest).toLowerCase()} around ${when(likeliest)}.`;
}

function wetSpell(day: Day, times: Times): string {
  const first = day.hours.findIndex(isWet);
  const last = day.hours.findLastIndex(isWet);
  const wetHours = day.hours.filter(isWet).length;
  if (wetHours < 0.7 * (last - first + 1)) return 'at times';
  const from = first > 0 && times.hour(day.hours[first]?.validTime);
  const until = last < day.hours.length - 1 && times.hour(day.hours[last + 1]?.validTime);
  if (from) return until ? `from ${from} to ${until}` : `from ${from}`;
  return until ? `until ${until}` : 'all day';
}

function amountOf({ precip, snowCm, snowShare }: Day, units: Units): string {
  const total = `about ${units.text('rain', precip?.value)}`;
  if (snowCm < NOTABLE_SNOW_CM) return total;
  const snow = `${units.text('snow', snowCm)} of snow`;
  return precipitationKind(snowShare) === 'snow' ? `about ${snow}` : `${total}, with ${snow}`;
}

export function daySummary(day: Day, { units, times }: Format): string {
  const { condition, precipChance, gust } = day;
  const sentences = [];
  if (condition && isWetCondition(condition)) {
    sentences.push(
      `${CONDITION_LABELS[condition]} ${wetSpell(day, times)}, ${amountOf(day, units)}.`,
    );
  } else if (condition) {
    const chance = precipChance ?? 0;
    const odds = `, ${chanceText(chance)} chance of ${kindOf(day).toLowerCase()}`;
    sentences.push(`${conditionLabel(condition, false)}${chance >= NOTABLE_CHANCE ? odds : ''}.`);
  }
  const [high, low] = [day.high, day.low].map((band) => units.text('temperature', band?.value));
  if (day.high && day.low) sentences.push(`High ${high}, low ${low}.`);
  if (gust && gust.value >= NOTABLE_GUST_MS) {
    sentences.push(`Gusts up to ${units.text('wind', gust.value)}.`);
  }
  return sentences.join(' ');
}

export type Agreement = 'high' | 'fair' | 'low';

/** From the width of the high's band, and whether precipitation hangs in the balance. */
export function agreementOn({ high, precipChance }: Day): Agreement {
  const width = high ? high.p90 - high.p10 : Infinity;
  const isTossUp = precipChance !== null && Math.abs(precipChance - LIKELY) < 20;
  if (width > 8) return 'low';
  return width > 5 || isTossUp ? 'fair' : 'high';
}

/** What is old or missing among a forecast's models; null when nothing is. */
export function sourceTrouble({ models, missingModels }: Forecast, now: number): string | null {
  const old = models.filter((run) => run.old);
  const newest = formatAge(now - Math.max(...old.map(({ runTime }) => Date.parse(runTime))));
  const sentences = [];
  if (old.length === models.length) {
    sentences.push(`This forecast is old: the newest model ran ${newest}.`);
  } else if (old.length) {
    const names = listed(old.map(({ model }) => modelLabel(model)));
    sentences.push(`${names} ${old.length > 1 ? 'are' : 'is'} late, and last ran ${newest}.`);
  }
  if (missingModels.length) {
    const names = listed(missingModels.map(modelLabel));
    sentences.push(`${names} ${missingModels.length > 1 ? 'are' : 'is'} missing from the blend.`);
  }
  return sentences.join(' ') || null;
}

export function learningNote(station: LearningStation | null, { units }: Format): string {
  if (!station)
    return 'No weather station is near enough to learn from, so the models have equal weights.';
  const name = station.name === station.id ? station.id : `${station.name} (${station.id})`;
  const isBeside = units.convert('distance', station.distanceKm) < 0.5;
  const where = isBeside ? name : `${name}, ${units.text('distance', station.distanceKm)} away`;
  if (!station.days) {
    return `The models have equal weights until they have been checked against ${where}.`;
  }
  return `Learned from ${station.days} ${station.days > 1 ? 'days' : 'day'} of observations at ${where}.`;
}
