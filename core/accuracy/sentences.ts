import { DAYS_NEEDED, type AccuracyStat } from '../api/accuracy';

export const collecting = (days: number): string =>
  `Collecting data: ${days} of ${DAYS_NEEDED} days`;

export const countOfDays = (days: number): string => (days === 1 ? '1 day' : `${days} days`);

/** Null where there is no official forecast to compare with. */
export function verdictSentence({ verdict, appMae, officialMae }: AccuracyStat): string | null {
  if (!verdict || appMae === null || officialMae === null) return null;
  if (verdict === 'same') {
    return 'Skyweft and the official forecast did about the same. Any gap is within the noise.';
  }
  const percent = Math.round(
    100 * (1 - Math.min(appMae, officialMae) / Math.max(appMae, officialMae)),
  );
  return verdict === 'better'
    ? `Skyweft won: it missed by ${percent}% less than the official forecast.`
    : `The official forecast won: it missed by ${percent}% less than Skyweft.`;
}

export function scopeSentence({ field, days, leadDays }: AccuracyStat): string {
  const what = field === 'temp' ? 'of each hour' : 'of each day’s total';
  return `Average miss (MAE) ${what} on ${countOfDays(days)}, forecast up to ${countOfDays(leadDays)} ahead.`;
}

export function bandSentence(field: AccuracyStat['field'], cover: number): string {
  if (field === 'precip') {
    return 'The range aims to hold at least 80% of hours. Dry hours lift the figure, since 0 is nearly always inside.';
  }
  const aim = 'The range aims to hold 80% of hours';
  if (cover < 0.73) return `${aim}, so lately it has been too narrow. It widens as it learns.`;
  if (cover > 0.87) return `${aim}, so lately it has been wider than it needed to be.`;
  return `${aim}, and it came close to that.`;
}
