/** The sky's own colours, the same in both themes. */
export const SKY = {
  night: '#071129',
  astronomical: '#14275A',
  nautical: '#27438C',
  blue: '#4468C4',
  civil: '#C67F8F',
  golden: '#F5B35C',
  lowSun: '#9CCBEA',
  day: '#4BA3E3',
  sun: '#FFCC00',
  moon: '#F3EFE2',
  moonShadow: '#24385C',
} as const;

/** Each colour with the sun's altitude, in degrees, at which it is purest. */
export const SKY_BY_ALTITUDE = [
  [-20, SKY.night],
  [-15, SKY.astronomical],
  [-9, SKY.nautical],
  [-5, SKY.blue],
  [-2, SKY.civil],
  [3, SKY.golden],
  [13, SKY.lowSun],
  [35, SKY.day],
] as const;
