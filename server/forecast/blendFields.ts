import { byField, type Field } from '../../core/weather';
import { windDirection } from '../../core/weatherFormulas';
import type { ModelSeries } from '../models/series';
import type { Observed } from '../stations/observations';
import { blend, type Blend } from './engine';
import type { Members } from './members';
import { straightHours } from './steps';
import type { Tunings } from './store';

export type Blends = Record<Field, Blend>;

interface Ingredients {
  issuedAt: number;
  start: number;
  members: Members;
  tunings: Tunings;
  station: { trust: number; observed: Observed; members: Members | null } | null;
}

/** Each field has its own weights, so a blended gust can come out below the blended wind. */
function raiseGustsToWind({ gust, wind }: Blends): void {
  for (let i = 0; i < Math.min(gust.value.length, wind.value.length); i++) {
    const shortfall = wind.value[i]! - gust.value[i]!;
    if (Number.isNaN(shortfall)) continue;
    gust.adjustments.limit[i]! += Math.max(0, shortfall);
    gust.value[i] = Math.max(gust.value[i]!, wind.value[i]!);
    gust.p10[i] = Math.max(gust.p10[i]!, wind.p10[i]!);
    gust.p90[i] = Math.max(gust.p90[i]!, wind.p90[i]!);
  }
}

export function blendFields({ members, tunings, station, ...times }: Ingredients): Blends {
  const blends = byField((field) =>
    blend({
      ...times,
      field,
      members: members[field],
      tuning: tunings[field] ?? null,
      station: station && {
        trust: station.trust,
        observed: station.observed[field],
        members: station.members?.[field],
      },
    }),
  );
  raiseGustsToWind(blends);
  return blends;
}

/** The direction of the models' mean wind vector, each model weighted as in the blend of speeds. */
export function blendWindDirection(
  wind: Pick<Blend, 'start' | 'value' | 'members'>,
  models: readonly ModelSeries[],
): Float64Array {
  const span = { start: wind.start, hours: wind.value.length };
  const eastward = new Float64Array(span.hours);
  const northward = new Float64Array(span.hours);
  for (const { model, times, windU, windV } of models) {
    const u = straightHours(times, windU, span);
    const v = straightHours(times, windV, span);
    const weights = wind.members.find((member) => member.model === model)?.weight ?? [];
    for (let i = 0; i < weights.length; i++) {
      if (!weights[i]) continue;
      eastward[i]! += weights[i]! * u[i]!;
      northward[i]! += weights[i]! * v[i]!;
    }
  }
  return eastward.map((u, i) => (u || northward[i] ? windDirection(u, northward[i]!) : NaN));
}
