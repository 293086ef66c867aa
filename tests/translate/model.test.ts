import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createApi } from '../../core/api/client';
import { memoryDisk } from '../../dev/phone/memoryDisk';
import { PART_BYTES } from '../../server/translate/install';
import { createTranslator } from '../../state/translate/createTranslator';
import { startBackend } from '../support/backend';
import { installSmallGguf, smallGguf } from './smallGguf';

const FILE = smallGguf();
const SHA256 = createHash('sha256').update(FILE).digest('hex');
const ODD_QUESTION = 'Will we get drenched tomorrow?';
const folder = mkdtempSync(join(tmpdir(), 'skyweft-'));

let backend, user;
const install = (...args) => backend.ops('language-model', 'install', '--licence', 'MIT', ...args);

beforeAll(async () => {
  backend = await startBackend({
    answer: ({ url }) =>
      /^\/(maker|HuggingFaceTB)\/[^/]+\/resolve\//.test(url.pathname)
        ? new Response(FILE)
        : undefined,
  });
  user = await backend.signUp([]);
});
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await backend.close();
});

describe('the operator', () => {
  test('installs a model from the hub or a file, and removes it', async () => {
    const installed = {
      name: 'small',
      licence: 'MIT',
      bytes: FILE.length,
      sha256: SHA256,
      parts: 3,
    };
    expect(await install('--hub', 'maker/models/small.gguf', '--sha256', SHA256)).toMatchObject(
      installed,
    );
    expect(await backend.ops('language-model', 'remove')).toEqual({ removed: true });
    expect((await user.get('/language-model')).body).toEqual({ model: null });

    writeFileSync(join(folder, 'small.gguf'), FILE);
    expect(await install('--file', join(folder, 'small.gguf'))).toMatchObject(installed);
  });

  test('keeps the old model when an install fails', async () => {
    writeFileSync(join(folder, 'notes.txt'), 'Not a model');
    await expect(install('--file', join(folder, 'notes.txt'))).rejects.toThrow(/not a GGUF/);
    await expect(install('--file', join(folder, 'missing'))).rejects.toThrow(/no such file/);
    await expect(install('--hub', 'nobody/models/small.gguf')).rejects.toThrow(/404/);
    await expect(install()).rejects.toThrow(/damaged or not the one meant/);
    expect(await backend.ops('language-model', 'show')).toMatchObject({
      name: 'small',
      sha256: SHA256,
    });
  });
});

/** `meddle` gets each part on its way to the phone. */
function phone(
  meddle = (_part: number, _bytes: Uint8Array) => {},
  disk = memoryDisk((bytes) => crypto.subtle.digest('SHA-256', bytes)),
) {
  const api = createApi({ baseUrl: backend.url, token: () => user.token });
  const fetched: number[] = [];
  async function call(endpoint, request, options) {
    const reply = await api.call(endpoint, request, options);
    if (request.params) {
      fetched.push(request.params.part);
      meddle(request.params.part, reply);
    }
    return reply;
  }
  const release = vi.fn(async () => {});
  const load = vi.fn(async () => ({ complete: async () => 'get precip on tomorrow', release }));
  const { translator } = createTranslator({ ...api, call }, disk, load);
  return {
    ...translator,
    ask: () => translator.translate(ODD_QUESTION, '2026-05-20'),
    disk,
    fetched,
    load,
    release,
  };
}

describe('the phone', () => {
  test('downloads the model, loads it once, and deletes it', async () => {
    const app = phone();
    const progress: number[] = [];
    app.onStatus(() => progress.push(app.status().bytesHeld));
    await app.download();
    expect(progress).toEqual([0, PART_BYTES, 2 * PART_BYTES, FILE.length]);

    expect((await app.translate('Will it rain?', '2026-05-20')).by).toBe('reader');
    expect(app.load).not.toHaveBeenCalled();
    const [answer] = await Promise.all([app.ask(), app.ask()]);
    expect(answer).toMatchObject({ query: 'get precip at here on tomorrow', by: 'device-model' });
    expect(app.load).toHaveBeenCalledOnce();

    await app.remove();
    expect(app.release).toHaveBeenCalledOnce();
    expect(app.status()).toEqual({ state: 'absent' });
  });

  test('goes on after a pause and a restart, and never loads half a file', async () => {
    const before = phone((part) => part === 1 && before.pause());
    await before.download();
    const after = phone(undefined, before.disk);
    expect(after.status()).toMatchObject({ state: 'paused', bytesHeld: PART_BYTES });
    await expect(after.ask()).rejects.toThrow(/missing or damaged/);
    expect(after.load).not.toHaveBeenCalled();

    await after.download();
    expect(after.fetched).toEqual([1, 2]);
    expect(after.status().state).toBe('ready');
  });

  test('never stores a part that arrives damaged', async () => {
    const app = phone((part, bytes) => part === 2 && (bytes[9] ^= 1));
    await expect(app.download()).rejects.toThrow(/arriving damaged/);
    expect(app.fetched).toEqual([0, 1, 2, 2, 2]);
    expect(app.status()).toMatchObject({ state: 'paused', bytesHeld: 2 * PART_BYTES });
  });

  test('never loads a file with one bit changed, and repairs only that part', async () => {
    const app = phone();
    await app.download();
    app.disk.read(PART_BYTES, PART_BYTES)[77] ^= 1;
    await expect(app.ask()).rejects.toThrow(/damaged/);
    expect(app.load).not.toHaveBeenCalled();
    expect(app.status().state).toBe('damaged');

    await app.download();
    expect(app.fetched).toEqual([0, 1, 2, 1]);
    expect((await app.ask()).by).toBe('device-model');
  });

  test('says when there is no room', async () => {
    const app = phone();
    app.disk.freeBytes = () => FILE.length;
    await expect(app.download()).rejects.toThrow(/free space/);
    expect(app.status().state).toBe('absent');
  });

  test('starts afresh when the operator changes the model', async () => {
    const app = phone((part) => part === 1 && app.pause());
    await app.download();
    await installSmallGguf(backend, smallGguf(5000, 'other'));
    expect((await user.get(`/language-model/${SHA256}/parts/1`)).status).toBe(404);
    await app.download();
    expect(app.status()).toMatchObject({ state: 'ready', bytesHeld: 5000 });
  });
});
