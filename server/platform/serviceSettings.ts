import { readSettings, settingsError, type Environment, type Settings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'PostgreSQL’s address, such as postgresql://user:password@host/skyweft',
  SMTP_URL: 'the mail server’s address, such as smtps://user:password@host',
  MAIL_FROM: 'the address that mail is sent from',
  OPERATOR_CONTACT: 'an e-mail address at which data providers can reach you',
};

/** An empty host is a local socket. */
export const isOnThisMachine = ({ hostname }: URL): boolean =>
  /^(|localhost|127(\.\d+){3}|\[::1\]|%2F.*)$/i.test(hostname);

function* unsafeChoices(settings: Settings, environment: Environment): Generator<string> {
  if (environment.NODE_TLS_REJECT_UNAUTHORIZED === '0') {
    yield 'NODE_TLS_REJECT_UNAUTHORIZED=0 lets anyone pose as a provider: unset it';
  }
  const database = new URL(settings.DATABASE_URL);
  if (!isOnThisMachine(database) && !database.searchParams.has('sslmode')) {
    yield 'DATABASE_URL would send accounts unencrypted: add ?sslmode=verify-full, or ?sslmode=disable on a private network';
  }
  for (const [name, value] of Object.entries(settings)) {
    const isPlain = (url: unknown) =>
      typeof url === 'string' && /^http:/i.test(url) && !isOnThisMachine(new URL(url));
    if (/_URLS?$/.test(name) && [value].flat().some(isPlain)) {
      yield `${name} could be read or forged on the way: use https`;
    }
  }
}

/** The settings of a release API or worker, which must be complete and safe. */
export function readServiceSettings(environment: Environment): Settings {
  const missing = Object.entries(REQUIRED).filter(([name]) => !environment[name]?.trim());
  if (missing.length) {
    throw settingsError(missing.map(([name, meaning]) => `${name} is missing (${meaning})`));
  }
  const settings = readSettings(environment);
  const unsafe = [...unsafeChoices(settings, environment)];
  if (unsafe.length) throw settingsError(unsafe);
  return settings;
}
