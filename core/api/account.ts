import { z } from 'zod';
import { ENTITLEMENTS, PLANS } from '../entitlement';
import { endpoint } from './endpoint';
import { isoTime, typedText } from './fields';

export const MAIL_CODE_LENGTH = 8;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter an e-mail address, like you@example.com.'));
const password = z.string().min(1, 'Enter your password.').max(200, 'Use at most 200 characters.');
const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
const promoCode = z.string().trim().toUpperCase().max(200, 'That code is too long.');
const mailCode = typedText(40).transform((code) => code.replace(/[\s-]/g, '').toUpperCase());

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: isoTime,
  trialEndsAt: isoTime,
  promoCode: z.string().nullable(),
  entitlement: z.enum(ENTITLEMENTS),
  plan: z.enum(PLANS).nullable(),
  paidUntil: isoTime.nullable(),
  /** The server's time of this answer: a phone's clock may run behind it. */
  checkedAt: isoTime,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/sign-up',
  access: 'public',
  body: z.object({ email, password: newPassword, promoCode: promoCode.nullish() }),
  reply: sessionSchema.extend({ promoError: z.string().nullable() }),
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/sign-in',
  access: 'public',
  body: z.object({ email, password }),
  reply: sessionSchema,
});

export const signOut = endpoint({ method: 'POST', path: '/auth/sign-out', access: 'account' });

const promoCheckSchema = z.discriminatedUnion('valid', [
  z.object({ valid: z.literal(true), days: z.number() }),
  z.object({ valid: z.literal(false) }),
]);
export type PromoCheck = z.infer<typeof promoCheckSchema>;

export const checkPromo = endpoint({
  method: 'POST',
  path: '/auth/check-promo',
  access: 'public',
  body: z.object({ code: promoCode }),
  reply: promoCheckSchema,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/request-reset',
  access: 'public',
  body: z.object({ email }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  access: 'public',
  body: z.object({ email, code: mailCode, password: newPassword }),
  reply: sessionSchema,
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/account',
  access: 'account',
  reply: userSchema,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/account',
  access: 'account',
  body: z.object({ password }),
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/account/password',
  access: 'account',
  body: z.object({ password, newPassword }),
});

export const sendConfirmation = endpoint({
  method: 'POST',
  path: '/account/send-confirmation',
  access: 'account',
});

export const confirmEmail = endpoint({
  method: 'POST',
  path: '/account/confirm-email',
  access: 'account',
  body: z.object({ code: mailCode }),
  reply: userSchema,
});

export const exportAccount = endpoint({
  method: 'GET',
  path: '/account/export',
  access: 'account',
  reply: z.record(z.string(), z.unknown()),
});
