import { clamp } from '../../../core/numbers';
import { WET_MM } from '../../../core/weather';
import { type HOUR_AMOUNT, CHANCE, HISTORY_DAYS, RAIN } from './constants';
import { floats, square } from './maths';
import { dot, Ridge } from './ridge';
import { coverage, independentCases, meanAround, type Cases, type Rows } from './rows';

/** Storage rounds 0.1 mm to a hair under it. */
export const isWet = (mm: number): boolean => mm >= WET_MM - 1e-6;

const logistic = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/** The weight of the models that have precipitation. */
function wetShares({ count, members }: Rows): Float64Array {
  const shares = floats(count);
  for (const { raw, weight } of members) {
    for (let row = 0; row < count; row++) if (isWet(raw[row]!)) shares[row]! += weight[row]!;
  }
  return shares;
}

/** The log-odds of precipitation, before a station's own record is heard. */
function generalOdds(rows: Rows): Float64Array {
  const amounts = floats(rows.count);
  const shares = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    let total = 0,
      wet = 0,
      present = 0;
    for (const { raw } of rows.members) {
      if (Number.isNaN(raw[row])) continue;
      present++;
      total += Math.sqrt(raw[row]!);
      if (isWet(raw[row]!)) wet++;
    }
    amounts[row] = Math.log1p(total / present);
    shares[row] = wet / present;
  }
  // Models often have the rain right and its hour wrong.
  const around = meanAround(rows, amounts, 3);
  const odds = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    const lead = clamp(rows.lead[row]!, 0, 240) / 120;
    const signal =
      CHANCE.wetShare * shares[row]! +
      CHANCE.amount * amounts[row]! +
      CHANCE.amountAround * Math.sqrt(Math.max(0, around[row]!));
    odds[row] = CHANCE.base + CHANCE.lead * lead + signal / (1 + CHANCE.leadFade * lead);
  }
  return odds;
}

/** The log-odds about which a station's slope turns. */
const PIVOT = -1;

/** Logistic regression of what happened on the general log-odds, by Newton's method. */
export function learnOdds(cases: Cases): number[] {
  const odds = generalOdds(cases);
  const weight =
    independentCases(coverage(cases, HISTORY_DAYS), CHANCE.casesPerDay) / cases.verified.length;
  const features = floats(2, 1);
  let fit = [0, 0];
  for (let step = 0; step < 3; step++) {
    const ridge = new Ridge([
      [0, CHANCE.offsetPrior],
      [0, CHANCE.slopePrior],
    ]);
    for (const row of cases.verified) {
      features[1] = odds[row]! - PIVOT;
      const shift = dot(features, fit);
      const chance = logistic(odds[row]! + shift);
      // The least variance keeps a step from overshooting where the models were sure and wrong.
      const variance = Math.max(0.02, chance * (1 - chance));
      ridge.add(
        features,
        shift + (Number(isWet(cases.observed[row]!)) - chance) / variance,
        weight * variance,
      );
    }
    fit = ridge.solve();
    fit = [clamp(fit[0]!, -1.5, 1.5), clamp(fit[1]!, -0.5, 0.5)];
  }
  return fit;
}

export function rainChances(rows: Rows, fit: number[] | null, trust: number): Float64Array {
  const [offset = 0, slope = 0] = fit ?? [];
  const chances = generalOdds(rows);
  for (let row = 0; row < rows.count; row++)
    chances[row] = logistic(chances[row]! + trust * (offset + slope * (chances[row]! - PIVOT)));
  return chances;
}

/** What to take off each row's amount because models disagree that it will fall. */
export function dryAdjustment(rows: Rows): Float64Array {
  const amounts = wetShares(rows);
  for (let row = 0; row < rows.count; row++) {
    const value = rows.value[row]!;
    const agreed = clamp((amounts[row]! - RAIN.dryBelow) / (RAIN.wetAbove - RAIN.dryBelow), 0, 1);
    // One model's downpour lifts the mean far above what usually falls.
    const discount = Math.min(
      RAIN.mostDiscount,
      (RAIN.discount * square(rows.spread[row]!)) / value,
    );
    const kept = agreed / (1 + discount);
    amounts[row] = value * (kept - 1) || 0;
  }
  return amounts;
}

/** Zero with the chance of staying dry; else the amount's cube root is logistic about the models'. */
export function rainQuantile(
  share: number,
  chance: number,
  modelMm: number,
  shape: typeof HOUR_AMOUNT,
): number {
  const whenWet = 1 - (1 - share) / chance;
  if (!(whenWet > 0)) return 0;
  const root = Math.cbrt(modelMm);
  const scale = shape.scale + shape.scaleSlope * root;
  return Math.max(
    WET_MM,
    (shape.base + shape.slope * root + scale * Math.log(whenWet / (1 - whenWet))) ** 3,
  );
}
