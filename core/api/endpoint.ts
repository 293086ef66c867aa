import { z } from 'zod';

/** `public` needs no token, `account` a token, and `weather` a trial or subscription too. */
export type Access = 'public' | 'account' | 'weather';

/** One route under /v1, declared once for the server that answers it and the app that calls it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the answer is an empty 204. */
  reply?: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declaration: E): E => declaration;

type Part = 'params' | 'query' | 'body';

/** What a handler receives, and what a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

/** The reply of a route that answers with raw bytes, such as a tile. */
export const bytesReply = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
