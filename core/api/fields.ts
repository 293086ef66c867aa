import { z } from 'zod';

export const isoTime = z.iso.datetime({ offset: true });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A number that arrives as text, in a path or a query string. */
export const fromText = <S extends z.ZodType<number, number>>(schema: S) =>
  z.preprocess((raw) => (typeof raw === 'string' && raw.trim() ? Number(raw) : raw), schema);

export const positionQuery = z.object({ lat: fromText(latitude), lon: fromText(longitude) });

export const idParams = z.object({ id: z.uuid('Not an id.') });

/** One line that a user typed. PostgreSQL cannot store a NUL or half a surrogate pair. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .trim()
    .min(1, 'This can’t be empty.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(/^[^\0-\x08\n-\x1f\x7f\ud800-\udfff]*$/u, 'Control characters are not allowed.');
