import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from '../../core/clock';
import { codeOf } from './errors';

const DRAIN_LIMIT = 5 * SECOND;

export interface Listener {
  port: number;
  /** Lets the requests under way finish. */
  close(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  port: number,
  host?: string,
  options?: ServerOptions,
): Promise<Listener> {
  // Longer than a load balancer's usual 60 s, so that it is the one to close an idle connection.
  const server = createServer({ keepAliveTimeout: 65 * SECOND, ...options }, app).listen(
    port,
    host,
  );
  await once(server, 'listening').catch((cause: unknown) => {
    if (codeOf(cause) !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Stop what uses it, or set another port.`, { cause });
  });

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleSweep = setInterval(() => server.closeIdleConnections(), 50);
      const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT);
      await once(server.close(), 'close');
      clearInterval(idleSweep);
      clearTimeout(limit);
    },
  };
}
