import type { FastifyInstance } from 'fastify';
import { malformed } from '../core/errors';

/** Many clients send a content type on calls with no body, which Fastify would refuse. */
export function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : malformed('Send the body as JSON, with the content type application/json.')),
  );
}
