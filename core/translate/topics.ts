import { isAmount, statsOf, type QueryField } from '../query/language';
import { beside, ofKind, type Token } from './meaning';
import { NotUnderstood } from './question';

/** What "the weather" is taken to mean. */
export const GENERAL_FIELDS: QueryField[] = ['temp', 'precip', 'wind'];

/** "Max" and its like, each given to the topic that it describes. */
function withStats(tokens: Token[], topics: Token<'topic'>[]): Token<'topic'>[] {
  const described = (stat: Token<'stat'>) => {
    const fitting = topics.filter(({ field }) => statsOf(field).includes(stat.stat));
    const previous = beside(tokens, stat, -1);
    const followsIt = stat.stat === 'sum' && beside(tokens, stat, 1)?.index !== stat.index + 1;
    return (
      fitting.find(({ index }) => followsIt && index === previous?.index) ??
      fitting.find(({ index }) => index > stat.index) ??
      fitting.at(-1)
    );
  };
  const stats = ofKind(tokens, 'stat');
  const stray = stats.find((stat) => !described(stat));
  if (stray)
    throw new NotUnderstood(`Say what “${stray.text}” refers to, such as rain or temperature.`);

  return topics.flatMap((topic) => {
    const own = stats.filter((stat) => described(stat) === topic);
    // The summary averages the highs, and "average rainfall" asks for totals to compare.
    const kept = own.filter(
      ({ stat }) => !topic.stat && !(stat === 'mean' && isAmount(topic.field)),
    );
    return kept.length ? kept.map(({ stat }) => ({ ...topic, stat })) : [topic];
  });
}

/** The fields that a question speaks of, in its order. */
export function topicsOf(tokens: Token[]): Token<'topic'>[] {
  const topics = ofKind(tokens, 'topic');
  const feels = topics.find(({ field }) => field === 'feels');
  const adjective = topics.find(
    ({ field, leans, compares }) => field === 'temp' && (leans ?? compares),
  );
  // "How cold will it feel" asks for one thing.
  const merged =
    feels && adjective && !adjective.event
      ? topics.flatMap((topic) =>
          topic === feels ? [] : topic === adjective ? { ...topic, field: feels.field } : topic,
        )
      : topics;
  return withStats(tokens, merged);
}
