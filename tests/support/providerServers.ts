import type { RequestListener } from 'node:http';
import type { Clock } from '../../core/clock';
import type { Answer } from '../../dev/server/devFeature';
import { standInFetch } from '../../dev/server/standInFetch';
import { listen, type Listener } from '../../server/platform/listen';
import { readSettings } from '../../server/platform/settings';

/** Puts stand-in providers behind real HTTP, a port for each host, for processes on the real `fetch`. */
export async function serveProviders(answers: (Answer | undefined)[], clock: Clock) {
  const defaults = readSettings({ DATABASE_URL: 'postgresql:///unused' });
  const standIn = standInFetch(answers, defaults, clock);
  const listeners = new Map<string, Listener>();
  let fault: RequestListener | undefined;

  const answerAs =
    (origin: string): RequestListener =>
    async (req, res) => {
      if (fault) return fault(req, res);
      const reply = await standIn(origin + req.url, {
        headers: req.headers as Record<string, string>,
      });
      res
        .writeHead(reply.status, Object.fromEntries(reply.headers))
        .end(Buffer.from(await reply.arrayBuffer()));
    };

  const settings: Record<string, string> = {};
  for (const [name, value] of Object.entries(defaults)) {
    const [url] = [value].flat();
    if (typeof url !== 'string' || !url.startsWith('https:')) continue;
    const { origin } = new URL(url);
    const listener = listeners.get(origin) ?? (await listen(answerAs(origin), 0, '127.0.0.1'));
    listeners.set(origin, listener);
    settings[name] = url.replace(origin, `http://127.0.0.1:${listener.port}`);
  }

  return {
    settings,
    /** Every provider answers this way until it is called again with nothing. */
    misbehave: (how?: RequestListener) => void (fault = how),
    close: () => Promise.all([...listeners.values()].map((listener) => listener.close())),
  };
}
