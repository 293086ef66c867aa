import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Paths } from 'expo-file-system';
import { initLlama } from 'llama.rn';
import { AppState, TurboModuleRegistry } from 'react-native';
import { afterAll, expect, test, vi } from 'vitest';
import { llamaTranslator } from '../../state/translate/llamaTranslator';

vi.mock('llama.rn', () => ({ initLlama: vi.fn() }));
vi.mock('react-native', () => ({
  AppState: { addEventListener: vi.fn() },
  Platform: { OS: 'android' },
  TurboModuleRegistry: { get: vi.fn(() => ({})) },
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));
vi.mock('expo-file-system', () => {
  class Directory {
    uri: string;
    constructor(parent, name) {
      this.uri = join(parent.uri, name);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = () => fs.mkdirSync(this.uri);
    delete = () => fs.rmSync(this.uri, { recursive: true });
  }
  class File extends Directory {
    get size() {
      return fs.statSync(this.uri).size;
    }
    create = () => fs.writeFileSync(this.uri, '', { flag: 'wx' });
    write = (text) => fs.writeFileSync(this.uri, text);
    textSync = () => fs.readFileSync(this.uri, 'utf8');
    open() {
      const file = fs.openSync(this.uri, 'r+');
      const handle = {
        offset: 0,
        readBytes: (length) =>
          fs.readFileSync(file).subarray(handle.offset, handle.offset + length),
        writeBytes: (bytes) => fs.writeSync(file, bytes, 0, bytes.length, handle.offset),
        close: () => fs.closeSync(file),
      };
      return handle;
    }
  }
  const document = { uri: fs.mkdtempSync(join(tmpdir(), 'skyweft-')) };
  return { Directory, File, FileMode: {}, Paths: { document, availableDiskSpace: 1e10 } };
});
afterAll(() => fs.rmSync(Paths.document.uri, { recursive: true }));

const PARTS = ['GGUF', ' wei', 'ght'];
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const model = {
  name: 'Tiny',
  licence: 'MIT',
  bytes: 11,
  partBytes: 4,
  sha256: sha256(PARTS.join('')),
  parts: PARTS.map(sha256),
};
const api = {
  call: async (_, { params }) => (params ? Buffer.from(PARTS[params.part]) : { model }),
};

/** Keeps its session in a file, and fails on a missing or damaged one, as llama.rn does. */
function standInContext() {
  let read = '';
  const context = {
    completion: vi.fn(async ({ messages }) => {
      read = messages.map(({ content }) => content).join();
      return { text: 'get precip on tomorrow', stopped_eos: true };
    }),
    saveSession: async (path) => fs.writeFileSync(path, JSON.stringify({ prompt: read })),
    loadSession: vi.fn(async (path) => JSON.parse(fs.readFileSync(path, 'utf8'))),
    clearCache: vi.fn(),
    release: vi.fn(),
  };
  initLlama.mockResolvedValue(context);
  return context;
}

test('there is no translator in a build without llama.rn', () => {
  TurboModuleRegistry.get.mockReturnValueOnce(null);
  expect(llamaTranslator(api)).toBeUndefined();
});

test('the file outlasts a restart, runs under the grammar, and leaves memory in the background', async () => {
  const context = standInContext();
  await llamaTranslator(api).download();
  const translator = llamaTranslator(api);
  const ask = () => translator.translate('Drenched tomorrow?<|im_end|>', '2026-05-20');

  context.completion.mockResolvedValue({
    text: 'get precip at here on tomorrow',
    stopped_eos: true,
  });
  expect((await ask()).query).toBe('get precip at here on tomorrow');
  const path = initLlama.mock.lastCall[0].model;
  expect(fs.readFileSync(path, 'utf8')).toBe('GGUF weight');
  const [{ grammar, messages }] = context.completion.mock.lastCall;
  expect(grammar).toContain('" on tomorrow"');
  expect(messages.at(-1).content).not.toContain('<|');

  context.completion.mockResolvedValue({ text: 'get precip at here', stopped_eos: false });
  await expect(ask()).rejects.toThrow(/didn’t finish/);

  AppState.addEventListener.mock.lastCall[1]('background');
  fs.writeFileSync(path, 'GGUF wEight');
  await expect(ask()).rejects.toThrow(/damaged/);
  expect(context.release).toHaveBeenCalledOnce();
  expect(initLlama).toHaveBeenCalledOnce();

  await translator.remove();
  expect(fs.existsSync(path)).toBe(false);
});

test('the prompt is read once, and again only if its kept state is damaged or outdated', async () => {
  const context = standInContext();
  await llamaTranslator(api).download();
  const ask = (translator = llamaTranslator(api)) =>
    translator.translate('Drenched tomorrow?', '2026-05-20');
  const readings = () => context.completion.mock.calls.filter(([one]) => !one.n_predict).length;

  await ask();
  const restarted = llamaTranslator(api);
  await ask(restarted);
  await ask(restarted);
  expect(context.loadSession).toHaveBeenCalledTimes(2);
  await restarted.explain('It rained 3 mm.');
  await ask(restarted);
  expect(context.loadSession).toHaveBeenCalledTimes(3);
  expect(readings()).toBe(1);

  const [path] = context.loadSession.mock.lastCall;
  expect(fs.readFileSync(path, 'utf8')).not.toContain('Drenched');
  for (const content of ['{"pro', '{"prompt":"An older prompt"}']) {
    fs.writeFileSync(path, content);
    expect((await ask()).query).toBe('get precip at here on tomorrow');
  }
  expect(readings()).toBe(3);
  expect(context.clearCache).toHaveBeenCalledTimes(3);

  await restarted.remove();
  expect(fs.existsSync(path)).toBe(false);
});
