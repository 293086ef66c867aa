import type { Lean, Season } from '../api/outdoors/seasonal';
import { MONTH_NAMES } from '../localTime';
import { dayAt, dayOfDate, partsOfDay } from '../query/days';

export type OutlookElement = 'temp' | 'precip';
export const THIRDS = ['below', 'normal', 'above'] as const;

export const LEAN_LABELS = {
  temp: { below: 'Cooler', normal: 'Near normal', above: 'Warmer', equal: 'Equal chances' },
  precip: { below: 'Drier', normal: 'Near normal', above: 'Wetter', equal: 'Equal chances' },
};

const EVEN = 33;
const LEAST = 3;

/** CPC's rule: the middle third keeps its share, and the opposite one gives way, down to 3%. */
export function oddsOf({ category, percent }: Lean): Record<(typeof THIRDS)[number], number> {
  if (category === 'equal') return { below: EVEN, normal: EVEN, above: EVEN };
  const rest = 100 - percent;
  if (category === 'normal')
    return { below: Math.floor(rest / 2), normal: percent, above: Math.floor(rest / 2) };
  const opposite = Math.min(EVEN, Math.max(LEAST, rest - EVEN));
  return {
    below: opposite,
    above: opposite,
    normal: Math.min(EVEN, rest - opposite),
    [category]: percent,
  };
}

export const topOfBand = ({ category, percent }: Lean): Lean => ({
  category,
  percent: Math.min(100 - 2 * LEAST, 10 * Math.floor(percent / 10) + 10),
});

/** "40–50%", since a map gives only a band. */
export function chanceOf(lean: Lean, third: (typeof THIRDS)[number]): string {
  const ends = [oddsOf(lean)[third], oddsOf(topOfBand(lean))[third]].sort((a, b) => a - b);
  return `${[...new Set(ends)].join('–')}%`;
}

export function describeLean(
  element: OutlookElement,
  lean: Lean,
): { title: string; sentence: string } {
  const { category, percent } = lean;
  const word = (third: 'below' | 'above') => LEAN_LABELS[element][third].toLowerCase();
  if (category === 'equal') {
    return {
      title: 'Equal chances',
      sentence: `Nothing tips the odds: a ${word('below')}, a near-normal and a ${word('above')} season are equally likely.`,
    };
  }
  const outcome = category === 'normal' ? 'near normal' : `${word(category)} than normal`;
  return {
    title: `${percent >= 50 ? 'Likely' : 'Leaning'} ${outcome}`,
    sentence: `There is ${percent >= 80 && percent < 90 ? 'an' : 'a'} ${chanceOf(lean, category)} chance that these three months are ${outcome}. In an ordinary year it is 33%.`,
  };
}

const monthOfSeason = ({ from }: Season, later: number) => {
  const { year, month } = partsOfDay(dayOfDate(from));
  return dayAt(year, month + later);
};

export const hasEnded = (season: Season, today: string): boolean =>
  monthOfSeason(season, 3) <= dayOfDate(today);

export const shortMonth = (index: number): string => MONTH_NAMES[index]?.slice(0, 3) ?? '';

/** "Dec–Feb" and "2026–27" */
export function seasonWords(season: Season): [months: string, years: string] {
  const [first, last] = [
    partsOfDay(monthOfSeason(season, 0)),
    partsOfDay(monthOfSeason(season, 2)),
  ];
  const years =
    first.year === last.year ? first.year : `${first.year}–${String(last.year).slice(2)}`;
  return [`${shortMonth(first.month - 1)}–${shortMonth(last.month - 1)}`, String(years)];
}

export const seasonName = (season: Season): string => seasonWords(season).join(' ');
