import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A running Expo server, or an export. */
export type WebApp = { url: string } | { folder: string };

const proxyTo =
  (target: string): RequestHandler =>
  (incoming, outgoing) => {
    const { origin: _origin, 'accept-encoding': _encodings, ...headers } = incoming.headers;
    const upstream = request(
      target + incoming.originalUrl,
      { method: incoming.method, headers, agent: false },
      (reply) => reply.pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers)),
    );
    incoming.pipe(upstream.on('error', () => outgoing.destroy()));
  };

/** Serves the web app and a backend from one origin. */
export async function serveSite(backendUrl: string, app: WebApp) {
  const site = express().use(['/v1', '/dev'], proxyTo(backendUrl));
  if ('url' in app) site.use(proxyTo(app.url));
  else {
    site.use(express.static(app.folder, { dotfiles: 'allow' }));
    site.use((_, response) => response.sendFile('index.html', { root: app.folder }));
  }
  const server = site.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
