import {
  API_PREFIX,
  type Route,
  type RouteReply,
  type RouteRequest,
  errorBody,
  idempotencyHeader,
} from '@sports-complex/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { forbidden, notSignedIn } from '../core/errors';
import { answerOnce } from '../core/retries';
import type { Actor, Services } from '../core/services';
import { authenticate, checkMayTakePart } from '../core/sessions';
import { type CsvFile, sendCsv } from './csv';
import { limitCalls } from './rate-limits';
import { withUpload } from './uploads';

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
  reply: FastifyReply;
  file: R extends { upload: object } ? Buffer : undefined;
};

type Answer<R extends Route> = R extends { download: 'csv' }
  ? CsvFile
  : RouteReply<R> | PreparedJson<RouteReply<R>>;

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
    // A route that declares the header keeps its own keys, as bookings do in their shared transactions.
    const isRetriedHere = route.method !== 'GET' && route.headers !== idempotencyHeader;
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: {
        summary: route.summary,
        consumes: route.upload && ['multipart/form-data'],
        tags: [route.access === 'staff' ? 'staff' : tag],
        security: route.access === 'public' ? [] : [{ token: [] }],
        ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
        response: {
          200: route.download ? { content: { 'text/csv': { schema: route.reply } } } : route.reply,
          default: errorBody,
        },
      },
      async onRequest(request) {
        if (route.access !== 'public') request.actor = await authenticate(services, bearerToken(request));
        if (route.access === 'staff' && request.actor?.role !== 'staff')
          throw forbidden('Only staff can do that.');
        await limitCalls(services, request);
        if (route.social && request.actor) checkMayTakePart(request.actor);
      },
      preValidation(request, _reply, next) {
        request.body ??= {};
        dropBlanks(request.query as Record<string, unknown>);
        next();
      },
      async handler(request, reply) {
        const { params, query, headers, body, actor } = request;
        function run(file?: Buffer): Promise<Answer<R>> {
          const call = { params, query, headers, body, actor, request, reply, file } as unknown as Call<R>;
          const key = headers['idempotency-key'];
          if (!key || !actor || !isRetriedHere) return handle(call);
          const intent = JSON.stringify([actor.id, key, request.method, request.url, body]);
          return answerOnce(services, [intent, file ?? ''], () => handle(call));
        }
        const answer = await (route.upload ? withUpload(services, request, route.upload, run) : run());
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        if (route.download) return sendCsv(reply, answer as CsvFile);
        if (!(answer instanceof PreparedJson)) return answer;
        return reply.type('application/json; charset=utf-8').send(answer.bytes);
      },
    });
  };
}
