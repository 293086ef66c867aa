import { bisector } from 'd3-array';
import { HOUR } from '../../core/clock';
import { lerp } from '../../core/numbers';
import type { TideSample } from '../providers/outdoors/coops';
import type { Sample } from '../providers/outdoors/reply';

/** A diurnal tide can stand for a day around its neap. A longer wait means that rows are missing. */
const LONGEST_HALF_CYCLE = 30 * HOUR;

const byTime = bisector((sample: Sample) => sample.time);

function around<Row extends Sample>(rows: Row[], time: number) {
  const next = Math.min(byTime.right(rows, time), rows.length - 1);
  const [from, to] = [rows[next - 1], rows[next]];
  return from && to && time <= to.time
    ? { from, to, share: (time - from.time) / (to.time - from.time) || 0 }
    : null;
}

function halfCosine(turns: TideSample[], time: number): number | null {
  const span = around(turns, time);
  if (
    !span ||
    span.from.type === span.to.type ||
    span.to.time - span.from.time > LONGEST_HALF_CYCLE
  )
    return null;
  return lerp(span.from.value, span.to.value, (1 - Math.cos(Math.PI * span.share)) / 2);
}

/**
 * The height at any time. Half cosines join the highs and lows, and are then bent to pass through
 * the hourly predictions too, where a station has them.
 */
export function tideCurve(turns: TideSample[], hours: Sample[]): (time: number) => number | null {
  const bends = [...turns, ...hours]
    .map(({ time, value }) => ({ time, value: value - (halfCosine(turns, time) ?? value) }))
    .sort((a, b) => a.time - b.time);
  const straight = (rows: Sample[], time: number) => {
    const span = around(rows, time);
    return span && span.to.time - span.from.time <= HOUR
      ? lerp(span.from.value, span.to.value, span.share)
      : null;
  };
  return (time) => {
    const plain = halfCosine(turns, time);
    return plain === null ? straight(hours, time) : plain + (straight(bends, time) ?? 0);
  };
}
