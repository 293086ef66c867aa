import type { QueryMode } from '../../core/api/query';
import { EXAMPLES } from '../../core/query/language';
import { EXAMPLE_QUESTIONS } from '../../core/translate/examples';
import type { Command } from '../../state/terminal/entries';
import { Group } from '../Group';
import { CommandRow } from './CommandRow';

const BY_MODE: Record<QueryMode, readonly { title?: string; text: string }[]> = {
  dsl: EXAMPLES,
  natural: EXAMPLE_QUESTIONS.slice(0, EXAMPLES.length).map((text) => ({ text })),
};

export function Examples({ mode, onRun }: { mode: QueryMode; onRun(command: Command): void }) {
  return (
    <Group title="Try one">
      {BY_MODE[mode].map(({ title, text }) => {
        const command = { text, mode };
        return (
          <CommandRow key={text} title={title} command={command} onPress={() => onRun(command)} />
        );
      })}
    </Group>
  );
}
