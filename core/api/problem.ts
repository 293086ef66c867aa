import { z } from 'zod';

/** Every error the API returns (RFC 9457). `detail` is written for the user. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.number(),
    detail: z.string(),
    /** A stable name for the cause, where the app acts on it. */
    code: z.string().optional(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .loose();

export type Problem = z.infer<typeof problemSchema>;
