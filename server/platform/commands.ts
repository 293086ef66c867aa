import { Command } from 'commander';
import type { CommandKit, Feature } from './feature';

export function createOps(
  features: readonly Feature[],
  tools: Pick<CommandKit, 'withContext' | 'printJson'>,
): Command {
  const program = new Command('ops')
    .description('Operate Skyweft, and inspect the files that it reads.')
    .showSuggestionAfterError(false);
  const inspect = program
    .command('inspect')
    .description('read a provider’s file as the server would');
  for (const feature of features) feature.commands?.({ program, inspect, ...tools });
  return program;
}
