import type { ErrorRequestHandler } from 'express';
import type { z } from 'zod';
import { isDatabaseOutage } from './databaseAdvice';
import { fieldProblem, HttpProblem } from './errors';
import { ProviderError } from './httpClient';
import type { Log } from './log';

export const MAX_BODY_KB = 64;

export function parsePart(schema: z.ZodType | undefined, value: unknown, part: string): unknown {
  const result = schema?.safeParse(value);
  if (!result || result.success) return result?.data;
  const errors = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => ({ field: path.join('.') || part, message }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join(' ');
  throw new HttpProblem(400, detail, { code: 'invalid-request', errors });
}

function problemFor(error: unknown, log: Log): HttpProblem {
  if (error instanceof HttpProblem) return error;
  if (error instanceof ProviderError) {
    log.warn(error.message);
    return new HttpProblem(502, 'The source of this data is not answering. Try again later.');
  }
  if (error instanceof URIError) return fieldProblem(400, 'path', 'The path is badly encoded.');

  // Express's body reader marks the errors that are the sender's.
  if (error instanceof Error && 'expose' in error && error.expose && 'status' in error) {
    const status = Number(error.status);
    const cause = status === 413 ? `is over ${MAX_BODY_KB} KB` : 'is not valid UTF-8 JSON';
    return fieldProblem(status, 'body', `The body ${cause}.`);
  }

  log.error({ err: error }, 'A request failed');
  return isDatabaseOutage(error)
    ? new HttpProblem(503, 'Skyweft is briefly unavailable. Try again in a moment.')
    : new HttpProblem(500, 'Something went wrong on our side. Try again.');
}

export const answerWithProblem =
  (log: Log): ErrorRequestHandler =>
  (error, _req, res, _next) => {
    if (res.headersSent) {
      res.destroy();
      return;
    }
    const { status, body } = problemFor(error, log);
    if (status === 401) res.set('WWW-Authenticate', 'Bearer');
    if (body.retryAfterSeconds) res.set('Retry-After', String(body.retryAfterSeconds));
    res.status(status).set('Cache-Control', 'no-store').type('application/problem+json').json(body);
  };
