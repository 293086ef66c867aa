import { RECORD_START } from '../../core/query/language';
import { printMeasure } from '../../core/query/print';
import { periodLabel } from '../../core/query/wording';
import { HttpProblem } from '../platform/errors';
import { overlap, refuse, type Run, type Stretch } from './run';

/** Cuts what was asked at the forecast's end, or at the present when there is no forecast. */
export function cutAtForecastEnd(
  run: Run,
  asked: Stretch,
  end: number,
  lastTime: string | null,
): Stretch {
  if (asked.end <= end) return asked;
  const message = lastTime
    ? `The forecast ends on ${periodLabel(lastTime, run.formats.times)}.`
    : 'There is no forecast for this place yet.';
  if (asked.first >= end) {
    throw lastTime
      ? refuse(run, 'beyond-forecast', 'from', message, [
          ['from today to +9d', { from: 'today', to: '+9d' }],
        ])
      : new HttpProblem(503, `${message} Try again in a few minutes.`, { code: 'no-model-data' });
  }
  run.notices.push(message);
  return overlap(asked, { end });
}

export function noteRecordStart(run: Run, record: string, time: string): void {
  const effect = run.query.from === RECORD_START ? '' : ', so earlier dates are left out';
  run.notices.push(`The ${record} starts on ${periodLabel(time, run.formats.times)}${effect}.`);
}

/** Bands and models exist only for hours that are still forecast. */
export function checkVariants(run: Run, days: Stretch): void {
  const measure = run.measures.find(({ variant }) => variant);
  if (!measure || days.first >= run.today) return;
  const message = `“${printMeasure(measure)}” is part of the forecast, so past dates have none.`;
  if (days.end > run.today) run.notices.push(message);
  else
    throw refuse(run, 'missing-field', 'fields', message, [
      ['from today to +6d', { from: 'today', to: '+6d' }],
    ]);
}

export function noteEstimatedSnow(run: Run): void {
  const message =
    'Snowfall outside the daily record is estimated from precipitation and temperature.';
  if (run.measures.some(({ field }) => field === 'snow') && !run.notices.includes(message))
    run.notices.push(message);
}
