import { DAY, HOUR, MINUTE, SECOND } from '../../../core/clock';
import { GribError, type Section } from './octets';

const TIME_UNITS: Record<number, number> = {
  0: MINUTE,
  1: HOUR,
  2: DAY,
  10: 3 * HOUR,
  11: 6 * HOUR,
  12: 12 * HOUR,
  13: SECOND,
};

const INSTANT_TEMPLATES = [0, 1, 2, 5, 6, 15];
/** For the templates of a total or mean, the octet at which the end of its window is written. */
const WINDOW_END_OCTETS: Record<number, number> = { 8: 35, 9: 48, 10: 36, 11: 38, 12: 37 };

export function readTime(section: Section, octet: number): number {
  const [month = 1, day, hour, minute, second] = section.slice(octet + 2, 5);
  return Date.UTC(section.unsigned(octet, 2), month - 1, day, hour, minute, second);
}

/** The instant that a field describes, or the end of its window. */
export function readValidTime(section: Section, runTime: number): number {
  const template = section.unsigned(8, 2);
  const endOctet = WINDOW_END_OCTETS[template];
  if (endOctet) return readTime(section, endOctet);
  if (!INSTANT_TEMPLATES.includes(template)) {
    throw new GribError(`GRIB product template 4.${template} is not supported`);
  }
  const unit = TIME_UNITS[section.unsigned(18)];
  if (!unit) throw new GribError(`GRIB time unit ${section.unsigned(18)} is not supported`);
  return runTime + section.signed(19, 4) * unit;
}
