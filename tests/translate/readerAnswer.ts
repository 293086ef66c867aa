import { readQuestion } from '../../core/translate/phraseReader';
import { Declined } from '../../core/translate/question';
import { lookUpPlace } from '../../server/translate/placeLookup';
import { ASKED_ON } from './questionSet';

export function nullIfDeclined(error: unknown): null {
  if (error instanceof Declined) return null;
  throw error;
}

/** The server's phrase reader: its query, or null if it declines. */
export function readerAnswer(question: string, today = ASKED_ON): string | null {
  try {
    return readQuestion(question, today, lookUpPlace).query;
  } catch (error) {
    return nullIfDeclined(error);
  }
}
