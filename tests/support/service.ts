import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../server/platform/settings';

/** Starts an API or worker as a process of its own, and waits until it says that it runs. */
export async function spawnService(args: string[], environment: Environment, cwd?: string) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', kill);
    return signal ?? code;
  });
  const logs: string[] = [];
  const started = new Promise<{ port?: number }>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      if (line.includes('is running')) resolve(JSON.parse(line));
    });
    void ended.then((how) => reject(new Error(`${args.join(' ')} ended with ${how}.`)));
  });

  return {
    url: `http://127.0.0.1:${(await started).port}`,
    pid: child.pid,
    logs,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const fromSource = (file: string, ...args: string[]) => ['-r', 'tsx/cjs', file, ...args];
