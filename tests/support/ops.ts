import type { Command } from 'commander';
import { features } from '../../server/features';
import { createOps } from '../../server/platform/commands';
import type { Context } from '../../server/platform/context';

function throwInsteadOfExiting(command: Command) {
  command.exitOverride().configureOutput({ writeErr: () => {} });
  command.commands.forEach(throwInsteadOfExiting);
}

/** Runs an `ops` command in this process, and gives the JSON that it printed. */
export async function runOps(args: string[], ctx?: Context): Promise<any> {
  let printed;
  const program = createOps(features, {
    withContext: (work) => (ctx ? work(ctx) : Promise.reject(new Error('No database was given.'))),
    printJson: (value) => void (printed = JSON.parse(JSON.stringify(value))),
  });
  throwInsteadOfExiting(program);
  await program.parseAsync(args, { from: 'user' });
  return printed;
}
