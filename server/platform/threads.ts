import type { TransferListItem } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { MINUTE } from '../../core/clock';

export interface ThreadTask<Input, Output> {
  filename: string;
  work: (input: Input) => Output;
}

/** Marks a function, which its file must export, for a worker thread: `threadTask(__filename, fn)`. */
export const threadTask = <Input, Output>(
  filename: string,
  work: (input: Input) => Output,
): ThreadTask<Input, Output> => ({ filename, work });

export interface Threads {
  run<Input, Output>(
    task: ThreadTask<Input, Output>,
    input: Input,
    transferList?: TransferListItem[],
  ): Promise<Awaited<Output>>;
  close(): Promise<void>;
}

/** Threads start when first needed, and end when idle so that their memory is returned. */
export function createThreads(maxThreads: number): Threads {
  // A small nursery is swept more often, which frees spent typed arrays sooner.
  const resourceLimits = { maxYoungGenerationSizeMb: 6 };
  const pool = new Piscina({
    minThreads: 0,
    maxThreads,
    idleTimeout: MINUTE,
    resourceLimits,
    // Threads give way to the event loop, which answers requests.
    niceIncrement: 10,
  });
  return {
    run: ({ filename, work }, input, transferList) =>
      pool.run(input, { filename, name: work.name, transferList: transferList as never }),
    close: () => pool.destroy(),
  };
}
