import pino, { type DestinationStream, type Logger } from 'pino';
import { codeOf, messageOf } from './errors';

export type Log = Logger;

const MAIL_ADDRESS = /[^\s<>"'/(]+@[\w-]+(\.[\w-]+)+/g;

// Libraries hang row values and recipients on their errors, so only these three parts are kept.
const describeError = (error: unknown) => ({
  message: messageOf(error).replace(MAIL_ADDRESS, '[address]'),
  code: codeOf(error),
  stack: error instanceof Error ? error.stack?.replace(MAIL_ADDRESS, '[address]') : undefined,
});

/** Log an error as `{ err }`. Never log an address, a token or a user's position. */
export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );

export const safeMessageOf = (error: unknown): string => describeError(error).message;
