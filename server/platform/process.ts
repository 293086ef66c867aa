import closeWithGrace from 'close-with-grace';
import { SECOND } from '../../core/clock';
import { messageOf } from './errors';

export function exitWithCause(error: unknown): never {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exit(1);
}

/** Starts a long-running process; `start` gives the function that stops it cleanly. */
export function runUntilStopped(start: () => Promise<() => Promise<void>>): void {
  start().then((stop) => {
    closeWithGrace({ delay: 20 * SECOND }, async ({ err }) => {
      if (err) console.error(err.stack);
      await stop();
    });
  }, exitWithCause);
}
