import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

export const says =
  (content: string | null, finish_reason = 'stop') =>
  (res: ServerResponse) =>
    void res.end(
      JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason }] }),
    );

/** A chat-completions server that keeps what it is sent. */
export async function startCloudModel() {
  const server = createServer(async (req, res) => {
    const body = JSON.parse(await text(req));
    cloud.requests.push({ url: req.url, headers: req.headers, body });
    cloud.answer(res, body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const cloud = {
    url: `http://127.0.0.1:${(server.address() as any).port}/v1`,
    requests: [] as any[],
    answer: says('none') as (res: ServerResponse, body: any) => void,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return cloud;
}
