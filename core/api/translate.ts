import { z } from 'zod';
import { bytesReply, endpoint } from './endpoint';
import { fromText } from './fields';

const translationSchema = z.object({
  /** A cloud model's may not parse. It is then shown for editing, and not run. */
  query: z.string(),
  /** What was assumed, such as which months make a winter. */
  notes: z.array(z.string()),
  by: z.enum(['reader', 'device-model', 'cloud-model']),
});
export type Translation = z.infer<typeof translationSchema>;

/** The code of the 422 that a question with no answer gets. */
export const DECLINED = 'declined';

export const translateQuestion = endpoint({
  method: 'POST',
  path: '/translate',
  access: 'weather',
  body: z.object({ text: z.string() }),
  reply: translationSchema,
});

const sha256 = z.string().regex(/^[0-9a-f]{64}$/, 'Not a SHA-256 checksum.');

export const languageModelSchema = z.object({
  name: z.string(),
  licence: z.string(),
  bytes: z.number(),
  sha256,
  /** The size of every part but the last. */
  partBytes: z.number(),
  /** Each part's checksum. */
  parts: z.array(sha256),
});
export type LanguageModel = z.infer<typeof languageModelSchema>;

export const getLanguageModel = endpoint({
  method: 'GET',
  path: '/language-model',
  access: 'account',
  reply: z.object({ model: languageModelSchema.nullable() }),
});

export const getModelPart = endpoint({
  method: 'GET',
  path: '/language-model/:sha256/parts/:part',
  access: 'weather',
  params: z.object({ sha256, part: fromText(z.int32().min(0)) }),
  reply: bytesReply,
});
