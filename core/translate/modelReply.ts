import { LIMITS } from '../query/language';
import { parseQuery } from '../query/parse';
import { printQuery } from '../query/print';
import { NO_QUERY } from './grammar';
import { Declined, WHAT_CAN_BE_ASKED } from './question';

/** The query in a model's reply, which may not parse. Null if the reply holds no query at all. */
export function queryInReply(reply: string): string | null {
  const lines = (reply.split('</think>').at(-1) ?? '').split(/[\n`]/).map((line) => line.trim());
  const line = lines.find((text) => /^get /i.test(text) && text.length <= LIMITS.characters);
  if (line) {
    const { query } = parseQuery(line);
    return query ? printQuery(query) : line;
  }
  if (lines.some((text) => text.toLowerCase().replace(/\.$/, '') === NO_QUERY))
    throw new Declined(`A query can’t answer that. ${WHAT_CAN_BE_ASKED}`);
  return null;
}
