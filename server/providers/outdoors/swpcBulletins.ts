import { groups } from 'd3-array';
import { z } from 'zod';
import type { Bulletin } from '../../../core/api/outdoors/astronomy';
import { DAY, HOUR } from '../../../core/clock';
import { MONTH_NAMES } from '../../../core/localTime';
import { dateOfDay, dayAt, partsOfDay } from '../../../core/query/days';
import { atLeastOne, readJson, utcTime } from './reply';

const ALERT_STANDS_FOR = 3 * HOUR;
/** For a watch or warning whose dates can't be read: better shown too long than hidden. */
const LONGEST_VALIDITY = { watch: 3 * DAY, warning: DAY, alert: ALERT_STANDS_FOR };

const archive = z.array(
  z.object({ product_id: z.string(), issue_datetime: utcTime, message: z.string() }),
);

const monthNamed = (short = '') => MONTH_NAMES.findIndex((name) => name.startsWith(short)) + 1;

/** "Aug 02:  G2 (Moderate)" names no year. */
function daysOfWatch(message: string, issuedAt: number): Bulletin['days'] {
  const issued = partsOfDay(issuedAt / DAY);
  return [...message.matchAll(/\b([A-Z][a-z]{2}) (\d\d?): +(?:None|G(\d))/g)].map(
    ([, name, date, level]) => {
      const month = monthNamed(name);
      const year = issued.year + Math.round((issued.month - month) / 12);
      return { date: dateOfDay(dayAt(year, month, Number(date))), level: Number(level ?? 0) };
    },
  );
}

function statedEnd(message: string, days: Bulletin['days']): number | undefined {
  const lastStormy = days.findLast(({ level }) => level > 0);
  if (lastStormy) return Date.parse(lastStormy.date) + DAY;
  const [, year, month, date, hour, minute] =
    /Valid (?:To|Until): (\d{4}) (\w{3}) (\d\d?) (\d\d)(\d\d)/i.exec(message) ?? [];
  return (
    Date.UTC(Number(year), monthNamed(month) - 1, Number(date), Number(hour), Number(minute)) ||
    undefined
  );
}

function readMessage({
  product_id,
  issue_datetime: issuedAt,
  message,
}: z.output<typeof archive>[number]) {
  const [, action, word, headline = ''] =
    /^(?:(CANCEL|CONTINUED|EXTENDED) )?(WATCH|WARNING|ALERT): *(.*)/m.exec(message) ?? [];
  if (!word) return [];
  const kind = word.toLowerCase() as Bulletin['kind'];
  const days = kind === 'watch' ? daysOfWatch(message, issuedAt) : [];
  return {
    product: product_id,
    action,
    serial: /^Serial Number: (\d+)/m.exec(message)?.[1],
    cancels: /^Cancel Serial Number: (\d+)/m.exec(message)?.[1],
    scale: /(?:Category|NOAA Scale:) ([GRS][1-5])/i.exec(message)?.[1],
    bulletin: {
      kind,
      headline: headline.trim(),
      issuedAt,
      until: statedEnd(message, days) ?? issuedAt + LONGEST_VALIDITY[kind],
      days,
      aurora: /^Aurora - (.*)/m.exec(message)?.[1]?.trim() ?? null,
    },
  };
}

/**
 * The file is a month's archive. This gives the last word on each subject that reaches a NOAA
 * scale, newest first, unless it was cancelled. Each is in force up to its `until`.
 */
export function readBulletins(bytes: Buffer) {
  const messages = atLeastOne(readJson(bytes, archive).flatMap(readMessage), 'messages').sort(
    (a, b) => b.bulletin.issuedAt - a.bulletin.issuedAt,
  );
  // A watch supersedes all earlier ones, whatever their level.
  const subjects = groups(messages, ({ product, bulletin }) =>
    bulletin.kind === 'watch' ? 'watch' : product,
  );
  return subjects.flatMap(([, thread]) => {
    const at = thread.findIndex(({ action }) => action !== 'CANCEL');
    const last = thread[at];
    if (!last?.scale) return [];
    const isCancelled = thread
      .slice(0, at)
      .some(
        ({ product, cancels }) =>
          product === last.product && (cancels === last.serial || last.action === 'EXTENDED'),
      );
    return isCancelled ? [] : [{ ...last.bulletin, scale: last.scale }];
  });
}
