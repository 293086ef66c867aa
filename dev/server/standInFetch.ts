import type { Clock } from '../../core/clock';
import type { Settings } from '../../server/platform/settings';
import type { Answer } from './devFeature';

async function cutToRange(response: Response, range: string | null): Promise<Response> {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range ?? '') ?? [];
  if (first === undefined || response.status !== 200) return response;

  const whole = await response.arrayBuffer();
  const start = Number(first);
  const end = Math.min(last ? Number(last) + 1 : Infinity, whole.byteLength);
  if (start >= end) return new Response(null, { status: 416 });
  const headers = new Headers(response.headers);
  headers.set('Content-Range', `bytes ${start}-${end - 1}/${whole.byteLength}`);
  return new Response(whole.slice(start, end), { status: 206, headers });
}

/** The first answer wins, and the rest is 404. Only a cloud model that was set is really called. */
export const standInFetch =
  (answers: (Answer | undefined)[], settings: Settings, clock: Clock): typeof fetch =>
  async (input, init) => {
    const headers = new Headers(init?.headers);
    const request = { url: new URL(String(input)), headers, now: clock.now(), settings };
    for (const answer of answers) {
      const response = await answer?.(request);
      if (response) return cutToRange(response, headers.get('Range'));
    }
    const cloudModel = settings.CHAT_COMPLETIONS_URL;
    if (cloudModel && request.url.href.startsWith(cloudModel)) return fetch(input, init);
    return new Response('Not found', { status: 404 });
  };
