import { EXAMPLES } from '../../core/query/language';
import type { Command } from '../../state/terminal/entries';
import { Group } from '../Group';
import { CommandRow } from './CommandRow';

export function Examples({ onRun }: { onRun(command: Command): void }) {
  return (
    <Group title="Try one">
      {EXAMPLES.map(({ title, text }) => {
        const command = { text, mode: 'dsl' } as const;
        return (
          <CommandRow key={text} title={title} command={command} onPress={() => onRun(command)} />
        );
      })}
    </Group>
  );
}
