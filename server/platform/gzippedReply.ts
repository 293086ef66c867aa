import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import * as zlib from 'node:zlib';
import type { Request, Response } from 'express';

export const gzip = promisify(zlib.gzip);
export const gunzip = promisify(zlib.gunzip);

const IMMUTABLE = 'private, max-age=31536000, immutable';

/** A body that was compressed once, to be cached and sent many times. */
export class GzippedReply {
  private constructor(
    readonly bytes: Uint8Array,
    private readonly headers: Record<string, string>,
  ) {}

  /** Already gzipped bytes whose URL never changes its content, such as a tile. */
  static immutable(gzipped: Uint8Array, contentType = 'application/octet-stream'): GzippedReply {
    return new GzippedReply(gzipped, { 'Content-Type': contentType, 'Cache-Control': IMMUTABLE });
  }

  /** JSON with an ETag, so that a client which has it gets 304. */
  static async json(value: unknown, level?: number): Promise<GzippedReply> {
    const text = JSON.stringify(value);
    return new GzippedReply(await gzip(text, { level }), {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'private, no-cache',
      ETag: `W/"${createHash('sha1').update(text).digest('base64url')}"`,
    });
  }

  async send(req: Request, res: Response): Promise<void> {
    const headers: Record<string, string | number> = { ...this.headers, Vary: 'Accept-Encoding' };
    // Not `req.fresh`: fetch adds `no-cache` to every conditional request, which that obeys.
    if (this.headers.ETag && req.headers['if-none-match']?.includes(this.headers.ETag)) {
      res.writeHead(304, headers).end();
      return;
    }
    const acceptsGzip = req.acceptsEncodings('gzip');
    if (acceptsGzip) headers['Content-Encoding'] = 'gzip';
    const body = acceptsGzip ? this.bytes : await gunzip(this.bytes);
    res.writeHead(res.statusCode, { ...headers, 'Content-Length': body.length }).end(body);
  }
}
