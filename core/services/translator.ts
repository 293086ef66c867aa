import type { LanguageModel, Translation } from '../api/translate';

export type ModelStatus =
  | { state: 'absent' }
  | {
      state: 'downloading' | 'paused' | 'damaged' | 'ready';
      model: LanguageModel;
      bytesHeld: number;
    };

/** A language model on the device. Calls reject with an Error whose message the user can read. */
export interface Translator {
  /** The same object until something changes. */
  status(): ModelStatus;
  /** Returns how to stop. */
  onStatus(listener: () => void): () => void;
  /** Fetches whatever is missing or damaged of the model that the server offers. */
  download(): Promise<void>;
  pause(): void;
  remove(): Promise<void>;

  /** Rejects with `Declined` if no query answers the question. `today` is YYYY-MM-DD. */
  translate(question: string, today: string): Promise<Translation>;
  /** Rewords sentences that code has written. The caller checks the result against them. */
  explain(facts: string): Promise<string>;
}
