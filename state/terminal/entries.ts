import type { QueryMode } from '../../core/api/query';
import type { Translation } from '../../core/api/translate';
import { parseQuery } from '../../core/query/parse';
import { createDeviceStore } from '../deviceStore';
import { useActivePlace } from '../places';
import { useServices } from '../services';
import { forgetResult } from './storedResults';

const MOST_ENTRIES = 30;

export interface Command {
  text: string;
  mode: QueryMode;
  presetId?: string;
}

/** A command that was entered. Its result is stored apart, under its id. */
export interface Entry extends Command {
  id: string;
  /** What `here` meant at the time. */
  placeId: string | null;
  enteredAt: number;
  /** The query that a plain-language question became. */
  translation?: Translation;
}

/** Newest first. One entry at a time is open. */
export const useEntries = createDeviceStore('terminal', {
  entries: [] as Entry[],
  openId: null as string | null,
  count: 0,
});

/** What is in the input. */
export const useDraft = createDeviceStore<Pick<Command, 'text' | 'mode'>>('terminalDraft', {
  text: '',
  mode: 'dsl',
});

export const openEntry = (openId: string): void => void useEntries.setState({ openId });

export const keepTranslation = (id: string, translation: Translation): void =>
  void useEntries.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, translation } : entry)),
  }));

function keepEntries(kept: Entry[]): void {
  const { entries, openId } = useEntries.getState();
  for (const entry of entries) if (!kept.includes(entry)) void forgetResult(entry.id);
  useEntries.setState({
    entries: kept,
    openId: kept.some(({ id }) => id === openId) ? openId : null,
  });
}

export const removeEntry = (id: string) =>
  keepEntries(useEntries.getState().entries.filter((entry) => entry.id !== id));

/** Called once an entry has its result, so that a rerun that fails never costs the old one. */
export function dropEarlierRuns({ id, text, placeId }: Entry): void {
  const isEarlierRun = (old: Entry) =>
    Number(old.id) < Number(id) && old.text === text && old.placeId === placeId;
  keepEntries(useEntries.getState().entries.filter((old) => !isEarlierRun(old)));
}

/** Empty for a question that has not been translated. */
export const queryOf = ({ mode, text, translation }: Entry): string =>
  mode === 'dsl' ? text : (translation?.query ?? '');

export const canRun = (entry: Entry): boolean => !parseQuery(queryOf(entry)).problem;

export const clearEntries = () => keepEntries([]);

/** Gives the function that enters a command for the active place, and opens it. */
export function useEnterCommand() {
  const { clock } = useServices();
  const placeId = useActivePlace()?.id ?? null;
  return ({ text, mode, presetId }: Command): void => {
    const { entries, count } = useEntries.getState();
    const entry = { text, mode, presetId, id: String(count + 1), placeId, enteredAt: clock.now() };
    useEntries.setState({ count: count + 1, openId: entry.id });
    // A question that found no connection is kept, so that it need not be typed again.
    const kept = entries.filter(
      (old) => canRun(old) || (old.mode === 'natural' && old.text !== text),
    );
    keepEntries([entry, ...kept].slice(0, MOST_ENTRIES));
  };
}
