import { clamp } from '../../../core/numbers';
import { FIELD_FACTS } from '../../../core/weather';
import { bandReach } from './band';
import { applyBias } from './bias';
import { applyCalibration } from './calibration';
import { AMOUNT } from './constants';
import { floats } from './maths';
import { observationPull } from './pull';
import { dryAdjustment, rainChances, rainQuantile } from './rain';
import { issueRows } from './rows';
import type { Blend, BlendInput, FrozenIssue, Issue } from './types';
import { applyWeights, earlyEnds } from './weights';

function weightedSum(input: BlendInput, members: Issue['members'], trust: number) {
  const { field, issuedAt, start, tuning } = input;
  const rows = issueRows(field, { issuedAt, start, members });
  applyBias(rows, tuning?.models ?? [], trust);
  applyWeights(rows, tuning?.models ?? [], earlyEnds(rows));
  return { rows, calibration: applyCalibration(rows, tuning?.calibration ?? null, trust) };
}

export function blend(input: BlendInput): Blend {
  const { field, issuedAt, start, tuning, station } = input;
  const trust = station?.trust ?? 0;
  const { rows, calibration } = weightedSum(input, input.members, trust);
  const { count, value, spread, members } = rows;
  const adjustments = {
    calibration,
    observation: floats(count),
    dry: floats(count),
    limit: floats(count),
  };
  const p10 = floats(count);
  const p90 = floats(count);
  let chance = null;

  if (field === 'precip') {
    chance = rainChances(rows, tuning?.odds ?? null, trust);
    adjustments.dry = dryAdjustment(rows);
    for (let row = 0; row < count; row++) {
      p10[row] = rainQuantile(0.1, chance[row]!, value[row]!, AMOUNT);
      p90[row] = rainQuantile(0.9, chance[row]!, value[row]!, AMOUNT);
      value[row]! += adjustments.dry[row]!;
    }
  } else {
    const pull =
      station &&
      observationPull(rows, {
        issuedAt,
        trust,
        observed: station.observed,
        expected: tuning?.expected ?? null,
        atStation: station.members ? weightedSum(input, station.members, 1).rows : rows,
      });
    if (pull) adjustments.observation = pull.amounts;
    const { below, above } = bandReach(rows, tuning?.band ?? null, trust);
    for (let row = 0; row < count; row++) {
      const doubt = pull ? Math.sqrt(1 - 0.9 * pull.certainty[row]! ** 2) : 1;
      value[row]! += adjustments.observation[row]!;
      p10[row] = value[row]! - doubt * below[row]!;
      p90[row] = value[row]! + doubt * above[row]!;
    }
  }

  const { min, max } = FIELD_FACTS[field];
  for (let row = 0; row < count; row++) {
    const limited = clamp(value[row]!, min, max);
    adjustments.limit[row] = limited - value[row]! || 0;
    value[row] = limited;
    p10[row] = clamp(p10[row]!, min, limited);
    p90[row] = clamp(p90[row]!, limited, max);
  }
  return { field, issuedAt, start, tuning, members, value, spread, p10, p90, chance, adjustments };
}

/** What to store of a blend made at a station. */
export function freeze({ issuedAt, start, members, value, spread, p10, p90 }: Blend): FrozenIssue {
  const raws = Object.fromEntries(members.map(({ model, raw }) => [model, raw]));
  return { issuedAt, start, members: raws, value, spread, p10, p90 };
}

/** How much of what a station taught holds at a place: 1 beside it, fading to 0. */
export const stationTrust = (distanceKm: number, heightDifferenceM: number): number =>
  Math.exp(-((distanceKm / 50) ** 2) - (heightDifferenceM / 400) ** 2);
