import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** One HTTP call. The server's validation, its OpenAPI docs and the app's types all come from it. */
export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** A signed-in member, unless the route says otherwise. */
  access?: 'public' | 'staff';
  /** Others would see it, so it is refused to a member who is suspended or has asked to be deleted. */
  social?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** It takes the multipart field `file` in place of a body. `thing` is what a refusal calls it. */
  upload?: { thing: string; megabytes: number };
  /** It answers with a file to save, and `reply` is `z.string()`. */
  download?: 'csv';
  reply: z.ZodType;
};

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = z.output<R['reply']>;

export function defineRoutes<const T extends Record<string, Route>>(routes: T): T {
  return routes;
}
