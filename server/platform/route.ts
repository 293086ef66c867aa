import type { Request, Response } from 'express';
import type { Endpoint, ReplyOf, RequestOf } from '../../core/api/endpoint';
import type { Entitlement } from '../../core/entitlement';
import type { Context } from './context';
import type { GzippedReply } from './gzippedReply';

export interface Caller {
  id: string;
  entitlement: Entitlement;
  /** Changes whenever one of the user's places does, so it can key a cache. */
  placesRevision: number;
  tokenHash: Buffer;
}

export type Call<E extends Endpoint> = RequestOf<E> & {
  user: E['access'] extends 'public' ? undefined : Caller;
  req: Request;
  /** For a status or header. A handler that streams its own reply may end it too. */
  res: Response;
};

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(ctx: Context, call: never): Promise<unknown>;
}

/** The token, the entitlement and the request's schemas are checked before `handle` runs. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Promise<NoInfer<ReplyOf<E>> | GzippedReply>,
): Route<E> => ({ endpoint, handle });
