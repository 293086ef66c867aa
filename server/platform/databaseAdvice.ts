import pg from 'pg';
import { codeOf, messageOf } from './errors';

const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|ENOENT|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|57P0.|08...)$/;

/** True while PostgreSQL is down, restarting or out of connections. */
export const isDatabaseOutage = (error: unknown): boolean =>
  UNREACHABLE.test(codeOf(error) ?? '') ||
  /Connection terminated|trying to connect|too many clients/.test(messageOf(error));

/** One line that says what to do, without the password that the address may hold. */
export function explainConnectionFailure(cause: unknown, url: string): Error {
  const { host, port, user, database } = new pg.Client(url);
  const server = `${host} (port ${port})`;
  const reason = messageOf(cause);
  const advise = (advice: string) => new Error(advice, { cause });

  if (codeOf(cause) === '3D000') {
    return advise(`PostgreSQL has no database "${database}". Make it with: createdb ${database}`);
  }
  if (/role .* does not exist/.test(reason)) {
    return advise(
      `PostgreSQL has no role "${user}". Make it with: sudo -u postgres createuser --createdb ${user}`,
    );
  }
  if (!user && codeOf(cause) === '28000') {
    return advise('DATABASE_URL names no user. Write it as postgresql://user@host/database.');
  }
  if (codeOf(cause)?.startsWith('28') || reason.includes('password')) {
    return advise(
      `PostgreSQL at ${server} refused the user "${user}". Put a user and password that it accepts in DATABASE_URL.`,
    );
  }
  if (UNREACHABLE.test(codeOf(cause) ?? '')) {
    return advise(
      `No PostgreSQL server answers at ${server}. Start it (on Debian: sudo service postgresql start), or set DATABASE_URL to its address.`,
    );
  }
  return advise(`Could not connect to PostgreSQL at ${server}: ${reason}. Check DATABASE_URL.`);
}
