import { clamp } from '../../../core/numbers';
import { FIELD_FACTS } from '../../../core/weather';
import { bandReach } from './band';
import { applyBias } from './bias';
import { applyCalibration } from './calibration';
import { HOUR_AMOUNT } from './constants';
import { floats, square } from './maths';
import { observationPull } from './pull';
import { dryAdjustment, rainChances, rainQuantile } from './rain';
import { issueRows, type Rows } from './rows';
import type { Blend, BlendInput, FrozenIssue, Issue } from './types';
import { applyWeights, earlyEnds } from './weights';

/** The share of an hour's error variance that a report for that very hour removes. */
const EXPLAINED_BY_REPORT = 0.9;

function weightedSum(input: BlendInput, members: Issue['members'], trust: number) {
  const { field, issuedAt, start, tuning } = input;
  const rows = issueRows(field, { issuedAt, start, members });
  applyBias(rows, tuning?.models ?? [], trust);
  applyWeights(rows, tuning?.models ?? [], earlyEnds(rows));
  return { rows, calibration: applyCalibration(rows, tuning?.calibration ?? null, trust) };
}

/** Adjusts the values in place, as `finishContinuous` does. */
function finishRain(rows: Rows, { tuning }: BlendInput, trust: number) {
  const { count, value } = rows;
  const chance = rainChances(rows, tuning?.odds ?? null, trust);
  const dry = dryAdjustment(rows);
  const p10 = floats(count);
  const p90 = floats(count);
  for (let row = 0; row < count; row++) {
    p10[row] = rainQuantile(0.1, chance[row]!, value[row]!, HOUR_AMOUNT);
    p90[row] = rainQuantile(0.9, chance[row]!, value[row]!, HOUR_AMOUNT);
    value[row]! += dry[row]!;
  }
  return { p10, p90, chance, dry, observation: floats(count) };
}

function pullOf(rows: Rows, input: BlendInput) {
  const { issuedAt, start, tuning, station } = input;
  if (!station) return { amounts: floats(rows.count), closeness: floats(rows.count) };
  const atStation = station.members ? weightedSum(input, station.members, 1).rows : rows;
  const current = { start, values: atStation.value };
  const reports = {
    issuedAt,
    observed: station.observed,
    current,
    earlier: tuning?.expected ?? null,
  };
  return observationPull(rows, reports, station.trust);
}

function finishContinuous(rows: Rows, input: BlendInput, trust: number) {
  const { count, value } = rows;
  const { amounts, closeness } = pullOf(rows, input);
  const reach = bandReach(rows, input.tuning?.band ?? null, trust);
  const p10 = floats(count);
  const p90 = floats(count);
  for (let row = 0; row < count; row++) {
    const doubt = Math.sqrt(1 - EXPLAINED_BY_REPORT * square(closeness[row]!));
    value[row]! += amounts[row]!;
    p10[row] = value[row]! - doubt * reach[row]!;
    p90[row] = value[row]! + doubt * reach[row]!;
  }
  return { p10, p90, chance: null, dry: floats(count), observation: amounts };
}

export function blend(input: BlendInput): Blend {
  const { field, issuedAt, start, tuning } = input;
  const trust = input.station?.trust ?? 0;
  const { rows, calibration } = weightedSum(input, input.members, trust);
  const finish = field === 'precip' ? finishRain : finishContinuous;
  const { p10, p90, chance, dry, observation } = finish(rows, input, trust);

  const { count, value, spread, members } = rows;
  const { min, max } = FIELD_FACTS[field];
  const limit = floats(count);
  for (let row = 0; row < count; row++) {
    const limited = clamp(value[row]!, min, max);
    limit[row] = limited - value[row]! || 0;
    value[row] = limited;
    p10[row] = clamp(p10[row]!, min, limited);
    p90[row] = clamp(p90[row]!, limited, max);
  }
  const adjustments = { calibration, observation, dry, limit };
  return { field, issuedAt, start, tuning, members, value, spread, p10, p90, chance, adjustments };
}

/** What to store of a blend made at a station. */
export function freeze({ issuedAt, start, members, value, p10, p90 }: Blend): FrozenIssue {
  const raws = Object.fromEntries(members.map(({ model, raw }) => [model, raw]));
  return { issuedAt, start, members: raws, value, p10, p90 };
}
