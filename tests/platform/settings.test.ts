import { expect, test } from 'vitest';
import { openDatabase } from '../../server/platform/database';
import { explainConnectionFailure } from '../../server/platform/databaseAdvice';
import { listen } from '../../server/platform/listen';
import { readServiceSettings } from '../../server/platform/serviceSettings';

const complete = {
  DATABASE_URL: 'postgresql://skyweft:secret@localhost/skyweft',
  SMTP_URL: 'smtps://mail.skyweft.test',
  MAIL_FROM: 'hello@skyweft.test',
  OPERATOR_CONTACT: 'operator@skyweft.test',
};

test('a release server names every missing setting at once', () => {
  expect(() => readServiceSettings({ SMTP_URL: ' ' })).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM.*OPERATOR_CONTACT/,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['MODELS', 'gfs,ukmo'],
  ['MODEL_AREA', '50,-125,24,-66'],
  ['DATABASE_URL', 'mysql://localhost/skyweft'],
  ['DATABASE_URL', 'postgresql://skyweft:secret@db.skyweft.test/skyweft'],
  ['CHAT_COMPLETIONS_URL', 'http://chat.skyweft.test/v1'],
  ['GFS_URLS', 'https://one.skyweft.test, http://two.skyweft.test'],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
])('%s=%s is refused by name', (name, value) => {
  const read = () => readServiceSettings({ ...complete, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow('secret');
});

test('lists are read as people type them', () => {
  const typed = {
    MODELS: 'gfs, Hrrr;icon',
    MODEL_RUN_HOURS: '00 12',
    MODEL_AREA: '24, -125, 50, -66',
  };
  expect(readServiceSettings({ ...complete, ...typed })).toMatchObject({
    MODELS: ['GFS', 'HRRR', 'ICON'],
    MODEL_RUN_HOURS: [0, 12],
    MODEL_AREA: { south: 24, west: -125, north: 50, east: -66 },
  });
});

test('no database at the address gives one line that says what to do', async () => {
  const { port, close } = await listen(() => {}, 0, '127.0.0.1');
  await close();
  await expect(openDatabase(`postgresql://me:secret@127.0.0.1:${port}/x`, 1)).rejects.toThrow(
    /^No PostgreSQL server answers at 127.0.0.1 \(port \d+\)\. Start it .*DATABASE_URL to its address\.$/,
  );
});

test('a missing role gives the command that makes it', () => {
  const advice = explainConnectionFailure(
    new Error('role "me" does not exist'),
    'postgresql://me@localhost/x',
  );
  expect(advice.message).toContain('sudo -u postgres createuser --createdb me');
});
