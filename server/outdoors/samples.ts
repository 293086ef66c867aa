import { mean, range, rollup } from 'd3-array';
import type { Reading, Trend } from '../../core/api/outdoors/tab';
import { DAY, HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Sample } from '../providers/outdoors/reply';
import type { PlaceClock } from './placeClock';

/** Some series run on into a plan or forecast. An hour's grace allows for a gauge's clock. */
export const hasHappened =
  (now: number) =>
  ({ time }: { time: number }) =>
    time <= now + HOUR;

export const readingOf = ({ time, value }: Sample, clock: PlaceClock): Reading => ({
  value,
  time: clock.timeOf(time),
});

/** The mean of each step that ends at one of its times, from `span` ago until now. */
export function trendOf(samples: Sample[], clock: PlaceClock, span: number, step: number): Trend {
  const stepOf = (time: number) => Math.ceil(time / step);
  const means = rollup(
    samples,
    (within) => roundTo(mean(within, ({ value }) => value) ?? NaN, 4),
    ({ time }) => stepOf(time),
  );
  const steps = range(stepOf(clock.now - span), stepOf(clock.now) + 1);
  const first = stepOf(clock.now - span) * step;
  const days = clock.days(clock.today - span / DAY - 1, span / DAY + 2);
  return {
    from: clock.timeOf(first),
    to: clock.timeOf(clock.now),
    clocksChangeAt: days.findLast((day) => day.clocksChangeAt)?.clocksChangeAt ?? null,
    stepMs: step,
    values: steps.map((index) => means.get(index) ?? null),
  };
}
