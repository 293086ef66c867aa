import express from 'express';
import { once } from 'node:events';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inject } from 'vitest';

const proxyTo = (target: string) => (incoming, outgoing) => {
  const { origin: _origin, 'accept-encoding': _encodings, ...headers } = incoming.headers;
  const upstream = request(
    target + incoming.originalUrl,
    { method: incoming.method, headers, agent: false },
    (reply) => reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
  );
  incoming.pipe(upstream.on('error', () => outgoing.destroy()));
};

/** Serves the web app and a backend from one origin. */
export async function serveSite(backendUrl: string) {
  const { url, folder } = inject('webApp');
  const site = express().use(['/v1', '/dev'], proxyTo(backendUrl));
  if (url) site.use(proxyTo(url));
  else {
    site.use(express.static(folder, { dotfiles: 'allow' }));
    site.use((_, response) => response.sendFile('index.html', { root: folder }));
  }
  const server = site.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
