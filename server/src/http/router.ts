import {
  API_PREFIX,
  type Route,
  type RouteReply,
  type RouteRequest,
  errorBody,
  idempotencyHeader,
} from '@sports-complex/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { forbidden, notSignedIn } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { authenticate } from '../core/sessions';
import { limitCalls } from './rate-limits';
import { answerOnce } from './repeats';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** A reply already serialised, for a cache to hand out many times. */
export class PreparedJson<T> {
  readonly bytes: Buffer;

  constructor(readonly value: T) {
    this.bytes = Buffer.from(JSON.stringify(value));
  }
}

export type Call<R extends Route> = RouteRequest<R> & {
  actor: R extends { access: 'public' } ? null : Actor;
  request: FastifyRequest;
};

type Answer<R extends Route> = RouteReply<R> | PreparedJson<RouteReply<R>>;

/** Serves a route of the contract. Fields that its reply schema doesn't name are dropped. */
export type Router = <R extends Route>(route: R, handle: (call: Call<R>) => Promise<Answer<R>>) => void;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  return token;
}

/** `?sport=` is how many clients leave a filter out. */
function dropBlanks(query: Record<string, unknown>): void {
  for (const name in query) if (query[name] === '') query[name] = undefined;
}

export function createRouter(app: FastifyInstance, services: Services, tag: string): Router {
  return <R extends Route>(route: R, handle: (call: Call<R>) => Promise<Answer<R>>): void => {
    const parts = {
      params: route.params,
      querystring: route.query,
      headers: route.headers,
      body: route.body,
    };
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: {
        summary: route.summary,
        tags: [route.access === 'staff' ? 'staff' : tag],
        security: route.access === 'public' ? [] : [{ token: [] }],
        ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
        response: { 200: route.reply, default: errorBody },
      },
      async onRequest(request) {
        if (route.access !== 'public') request.actor = await authenticate(services, bearerToken(request));
        if (route.access === 'staff' && request.actor?.role !== 'staff')
          throw forbidden('Only staff can do that.');
        await limitCalls(services, request);
      },
      preValidation(request, _reply, next) {
        request.body ??= {};
        dropBlanks(request.query as Record<string, unknown>);
        next();
      },
      async handler(request, reply) {
        const { params, query, headers, body, actor } = request;
        const run = (): Promise<Answer<R>> =>
          handle({ params, query, headers, body, actor, request } as unknown as Call<R>);
        const answer = await (route.headers === idempotencyHeader
          ? run()
          : answerOnce(services, request, run));
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        if (!(answer instanceof PreparedJson)) return answer;
        return reply.type('application/json; charset=utf-8').send(answer.bytes);
      },
    });
  };
}
