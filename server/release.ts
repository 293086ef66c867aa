import { systemClock } from '../core/clock';
import { features } from './features';
import { openContext, type Context } from './platform/context';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mailer';
import type { Settings } from './platform/settings';

/** The server on the real clock, network and mail server. */
export function openReleaseContext(
  settings: Settings,
  logTo?: NodeJS.WriteStream,
): Promise<Context> {
  return openContext({
    settings,
    features,
    clock: systemClock,
    fetch,
    mailer: createSmtpMailer(settings),
    log: createLog(settings.LOG_LEVEL, logTo),
  });
}
