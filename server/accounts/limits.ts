import { DAY, HOUR, MINUTE } from '../../core/clock';
import type { RateLimit } from '../platform/rateLimit';

// Generous, because a carrier puts many phones behind one address.
export const REQUESTS_PER_NETWORK: RateLimit = { name: 'auth', max: 300, windowMs: 10 * MINUTE };
export const WRONG_PASSWORDS: RateLimit = { name: 'password', max: 10, windowMs: 15 * MINUTE };
export const WRONG_PROMO_CODES: RateLimit = { name: 'promo', max: 30, windowMs: HOUR };
export const CODE_MAILS: RateLimit[] = [
  { name: 'codes-hourly', max: 5, windowMs: HOUR },
  { name: 'codes-daily', max: 15, windowMs: DAY },
];
