import { HOUR } from '../../../core/clock';
import { roundTo } from '../../../core/numbers';
import { learnBand } from './band';
import { applyBias, learnBias, rowsByHour } from './bias';
import { applyCalibration, learnCalibration } from './calibration';
import { HISTORY_DAYS, WINDOW_DAYS } from './constants';
import { floats, valueAt } from './maths';
import { learnOdds } from './rain';
import { coverage, freshest, historyRows, type Cases, type Rows } from './rows';
import { screened } from './screening';
import type { History, Hourly, ModelTuning, Tuning } from './types';
import { applyWeights, learnErrors } from './weights';

const EXPECTED_HOURS = { before: 24, after: 30 };

function plainMean({ count, members }: Rows): Float64Array {
  const totals = floats(count);
  const present = floats(count);
  for (const { raw } of members) {
    for (let row = 0; row < count; row++) {
      if (Number.isNaN(raw[row])) continue;
      totals[row]! += raw[row]!;
      present[row]!++;
    }
  }
  for (let row = 0; row < count; row++) totals[row]! /= present[row]!;
  return totals;
}

function verify(rows: Rows, reports: Hourly, firstHour: number, nowHour: number): Cases {
  const length = nowHour - firstHour + 1;
  const aligned = floats(length);
  for (let i = 0; i < length; i++)
    aligned[i] = valueAt(reports.start, reports.values, (firstHour + i) * HOUR);
  const mean = plainMean(rows);
  const sound = screened(rows.field, aligned, freshest(rows, mean, firstHour, length));
  const observed = floats(rows.count, NaN);
  const verified = [];
  for (let row = 0; row < rows.count; row++) {
    if (rows.lead[row]! <= 0 || rows.hour[row]! > nowHour) continue;
    observed[row] = sound[rows.hour[row]! - firstHour]!;
    if (!Number.isNaN(observed[row]! + mean[row]!)) verified.push(row);
  }
  const { field, count, hour, lead, members, value, spread } = rows;
  return { field, count, hour, lead, members, value, spread, nowHour, verified, observed };
}

function expectedOf(cases: Cases, calibration: Tuning['calibration']): Tuning['expected'] {
  const { before, after } = EXPECTED_HOURS;
  const from = cases.nowHour - before;
  applyCalibration(cases, calibration, 1, from);
  const values = freshest(cases, cases.value, from, before + after + 1);
  return {
    start: from * HOUR,
    values: values.map((value) => (Number.isNaN(value) ? null : roundTo(value, 2))),
  };
}

/** Learns from a station's record up to `now`; anything later in it is ignored. */
export function tune({ field, issues, observed }: History, now: number): Tuning {
  const nowHour = Math.floor(now / HOUR);
  const firstHour = nowHour - HISTORY_DAYS * 24 + 1;
  const past = issues.filter(({ issuedAt }) => issuedAt <= now);
  const { rows, issued } = historyRows(field, past, firstHour, nowHour + EXPECTED_HOURS.after);
  const cases = verify(rows, observed, firstHour, nowHour);
  const { days } = coverage(cases, WINDOW_DAYS);
  const blank: Tuning = {
    version: 1,
    days,
    models: [],
    calibration: null,
    band: null,
    odds: null,
    expected: null,
  };
  if (!days) return blank;

  const groups = rowsByHour(cases);
  const models = cases.members.map(({ model, raw }): ModelTuning => {
    const bias = learnBias(cases, groups, raw);
    return { model, offset: bias?.offset ?? [], excess: bias?.excess ?? 0, mae: [] };
  });
  applyBias(cases, models, 1);
  learnErrors(cases).forEach((mae, m) => (models[m]!.mae = mae));
  if (field === 'precip') return { ...blank, models, odds: learnOdds(cases) };

  applyWeights(cases, models);
  const calibration = learnCalibration(cases);
  const band = learnBand(cases, issued);
  return { ...blank, models, calibration, band, expected: expectedOf(cases, calibration) };
}

/** The record's observations without those that tuning would refuse. */
export function soundObservations({ field, issues, observed }: History): Hourly {
  const { start, values } = observed;
  const firstHour = start / HOUR;
  const { rows } = historyRows(field, issues, firstHour, firstHour + values.length - 1);
  const forecast = freshest(rows, plainMean(rows), firstHour, values.length);
  return { start, values: screened(field, values, forecast) };
}
