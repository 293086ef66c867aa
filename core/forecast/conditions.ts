const WET_LABELS = {
  lightRain: 'Light rain',
  rain: 'Rain',
  heavyRain: 'Heavy rain',
  rainAndSnow: 'Rain and snow',
  lightSnow: 'Light snow',
  snow: 'Snow',
  heavySnow: 'Heavy snow',
} as const;

export const CONDITION_LABELS = {
  clear: 'Clear',
  mostlyClear: 'Mostly clear',
  partlyCloudy: 'Partly cloudy',
  mostlyCloudy: 'Mostly cloudy',
  cloudy: 'Cloudy',
  /** No precipitation, under a sky that no model describes. */
  dry: 'Dry',
  ...WET_LABELS,
} as const;
export type Condition = keyof typeof CONDITION_LABELS;

/** Millimetres of water from which precipitation is no longer light, and from which it is heavy. */
const STRENGTHS = {
  hour: { rain: [1.5, 6], snow: [0.8, 2.5] },
  day: { rain: [5, 25], snow: [3, 15] },
} as const;

export function precipitationKind(snowShare: number): 'rain' | 'rainAndSnow' | 'snow' {
  if (snowShare >= 0.75) return 'snow';
  return snowShare > 0.25 ? 'rainAndSnow' : 'rain';
}

export function wetCondition(mm: number, period: 'hour' | 'day', snowShare: number): Condition {
  const kind = precipitationKind(snowShare);
  if (kind === 'rainAndSnow') return kind;
  const [moderate, heavy] = STRENGTHS[period][kind];
  if (mm >= heavy) return kind === 'rain' ? 'heavyRain' : 'heavySnow';
  if (mm >= moderate) return kind;
  return kind === 'rain' ? 'lightRain' : 'lightSnow';
}

/** The classes are eighths of the sky: 1, 3, 5 and 7. */
export function skyCondition(cloudPercent: number): Condition {
  if (cloudPercent <= 12.5) return 'clear';
  if (cloudPercent <= 37.5) return 'mostlyClear';
  if (cloudPercent <= 62.5) return 'partlyCloudy';
  return cloudPercent <= 87.5 ? 'mostlyCloudy' : 'cloudy';
}

export function conditionLabel(condition: Condition, isNight: boolean): string {
  if (!isNight && condition === 'clear') return 'Sunny';
  return !isNight && condition === 'mostlyClear' ? 'Mostly sunny' : CONDITION_LABELS[condition];
}

export const isWetCondition = (condition: Condition | null): boolean =>
  condition !== null && condition in WET_LABELS;
