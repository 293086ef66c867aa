import type { Translation } from '../api/translate';
import { toGbnf } from './gbnf';
import { grammarFor, NO_QUERY } from './grammar';
import { ofKind } from './meaning';
import { queryInReply } from './modelReply';
import { readQuestion } from './phraseReader';
import { deviceChat, type ChatMessage } from './prompt';
import { checkedQuestion, NotUnderstood } from './question';
import { momentOf, tokenize } from './tokenize';
import { splitWords } from './words';

export interface CompletionRequest {
  messages: ChatMessage[];
  /** In GBNF. */
  grammar?: string;
  maxTokens: number;
}

/** Runs llama.cpp at temperature 0, on a phone or off it. It rejects if the reply is cut short. */
export type Complete = (request: CompletionRequest) => Promise<string>;

export async function askModel(
  complete: Complete,
  text: string,
  today: string,
): Promise<Translation> {
  // A chat template's markers would let a question end its turn and speak as the system.
  const question = checkedQuestion(text).replace(/<\||\|>/g, ' ');
  const grammar = grammarFor(question, today);
  const reply =
    grammar === NO_QUERY
      ? grammar
      : await complete({
          messages: deviceChat(question),
          grammar: toGbnf(grammar),
          maxTokens: 120,
        });
  const words = splitWords(question);
  const periods = ofKind(tokenize(words, momentOf(words, today)), 'period');
  const notes = periods.flatMap(({ period }) => period.note ?? []);
  return { query: queryInReply(reply) ?? reply, notes, by: 'device-model' };
}

/** The phrase reader is wrong less often than a small model, which gets the wordings that it lacks. */
export async function translateOnDevice(
  complete: Complete,
  text: string,
  today: string,
): Promise<Translation> {
  try {
    return readQuestion(text, today);
  } catch (error) {
    if (error instanceof NotUnderstood) return askModel(complete, text, today);
    throw error;
  }
}
