import { createStore } from 'zustand/vanilla';
import type { Api } from '../../core/api/client';
import { getLanguageModel, getModelPart, type LanguageModel } from '../../core/api/translate';
import { MINUTE } from '../../core/clock';
import type { ModelStatus } from '../../core/services/translator';

const TRIES_FOR_A_PART = 3;
const SPARE_BYTES = 200e6;

/** Where one model's file is kept. */
export interface ModelDisk {
  /** The model whose download was begun, and its file's length. */
  held(): { model: LanguageModel; bytes: number } | null;
  /** Replaces whatever is held with an empty file. */
  begin(model: LanguageModel): void;
  read(offset: number, length: number): Uint8Array<ArrayBuffer>;
  write(offset: number, bytes: Uint8Array): void;
  remove(): void;
  freeBytes(): number;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

const toHex = (digest: ArrayBuffer) =>
  Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Reading and hashing hold the thread, so the screen gets a turn between parts. */
const breathe = () => new Promise((resolve) => setTimeout(resolve));

export function createModelDownload(api: Api, disk: ModelDisk) {
  let running: AbortController | null = null;
  let isDamaged = false;

  function statusOnDisk(): ModelStatus {
    const held = disk.held();
    if (!held) return { state: 'absent' };
    const state = isDamaged ? 'damaged' : held.bytes === held.model.bytes ? 'ready' : 'paused';
    return { state, model: held.model, bytesHeld: held.bytes };
  }
  const status = createStore(statusOnDisk);
  const refresh = () => status.setState(statusOnDisk(), true);

  const isPart = async (model: LanguageModel, part: number, bytes: Uint8Array<ArrayBuffer>) =>
    bytes.length > 0 && toHex(await disk.sha256(bytes)) === model.parts[part];

  async function holdsPart(model: LanguageModel, part: number) {
    await breathe();
    return isPart(model, part, disk.read(part * model.partBytes, model.partBytes));
  }

  async function fetchPart(model: LanguageModel, part: number, signal: AbortSignal) {
    const params = { sha256: model.sha256, part };
    for (let tries = 1; ; tries++) {
      try {
        const bytes = await api.call(getModelPart, { params }, { signal, timeLimitMs: 3 * MINUTE });
        if (await isPart(model, part, bytes as Uint8Array<ArrayBuffer>)) return bytes;
        throw new Error('The download keeps arriving damaged. Try another network.');
      } catch (error) {
        if (signal.aborted || tries === TRIES_FOR_A_PART) throw error;
      }
    }
  }

  async function fetchMissing(signal: AbortSignal) {
    const { model } = await api.call(getLanguageModel, {}, { signal });
    if (!model) throw new Error('No model is on offer at the moment.');
    const held = disk.held();
    if (disk.freeBytes() < model.bytes - (held?.bytes ?? 0) + SPARE_BYTES)
      throw new Error('There isn’t enough free space on this device for the model.');
    if (held?.model.sha256 !== model.sha256 || held.bytes > model.bytes) disk.begin(model);

    for (let part = 0; part < model.parts.length && !signal.aborted; part++) {
      const offset = part * model.partBytes;
      status.setState({ state: 'downloading', model, bytesHeld: offset }, true);
      if (await holdsPart(model, part)) continue;
      const bytes = await fetchPart(model, part, signal);
      if (!signal.aborted) disk.write(offset, bytes);
    }
    if (!signal.aborted) isDamaged = false;
  }

  function pause() {
    running?.abort();
    running = null;
    refresh();
  }

  return {
    status,
    pause,

    async download(): Promise<void> {
      if (running) return;
      const { signal } = (running = new AbortController());
      try {
        await fetchMissing(signal);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        if (!signal.aborted) pause();
      }
    },

    remove(): void {
      disk.remove();
      isDamaged = false;
      pause();
    },

    /** Checks every byte on the disk, and rejects unless the file is the model. */
    async requireIntact(): Promise<void> {
      const found = statusOnDisk();
      if (found.state === 'ready') {
        for (let part = 0; part < found.model.parts.length && !isDamaged; part++)
          isDamaged = !(await holdsPart(found.model, part));
        if (!isDamaged) return;
      }
      refresh();
      throw new Error('The model’s file is missing or damaged. Repair it in Settings.');
    },
  };
}
