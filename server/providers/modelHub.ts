import type { Context } from '../platform/context';
import { ProviderError } from '../platform/httpClient';

/** A file of the model hub, `owner/repository/file`, in parts that are each retried on their own. */
export async function* hubFileParts(
  { http, settings }: Context,
  path: string,
  revision: string,
  partBytes: number,
): AsyncGenerator<Buffer> {
  const [, repository, file] = /^([\w-][\w.-]*\/[\w-][\w.-]*)\/([\w./-]+)$/.exec(path) ?? [];
  if (!file) throw new Error(`“${path}” is not of the form owner/repository/file.gguf.`);
  const url = `${settings.MODEL_HUB_URL}/${repository}/resolve/${encodeURIComponent(revision)}/${file}`;

  let firstTag: string | null | undefined;
  for (let start = 0, size = Infinity; start < size; start += partBytes) {
    const { status, headers, bytes } = await http.request(url, {
      headers: { Range: `bytes=${start}-${Math.min(size, start + partBytes) - 1}` },
      maxBytes: partBytes,
      timeoutMs: 4 * settings.PROVIDER_TIMEOUT_MS,
      retries: 5,
    });
    size = status === 206 ? Number(headers.get('content-range')?.split('/')[1]) : bytes.length;
    if (bytes.length !== Math.min(partBytes, size - start))
      throw new ProviderError(url, 'the reply is not the part that was asked for');
    if (!start) firstTag = headers.get('etag');
    if (headers.get('etag') !== firstTag)
      throw new ProviderError(url, 'the file changed during the download');
    yield bytes;
  }
}
