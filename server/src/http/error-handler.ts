import type { ErrorBody } from '@sports-complex/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, malformed } from '../core/errors';
import { DatabaseAway } from '../db/connection';

/** zod's own messages don't say which input they are about; the contract's do. */
const GENERIC_MESSAGE = /^(Invalid|Too (big|small)|Unrecognized)/;

const OUR_FAULT = new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
const OUTAGE = new ApiError(
  503,
  'not_ready',
  "The server can't reach its data just now. Try again in a moment.",
);

function explain(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const { instancePath = '', message = 'Invalid input' } = error.validation[0] ?? {};
    const field = instancePath.slice(1).replaceAll('/', '.') || undefined;
    return malformed(field && GENERIC_MESSAGE.test(message) ? `${field}: ${message}` : message, field);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  return status < 500 ? new ApiError(status === 415 ? 400 : status, 'malformed', error.message) : null;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = explain(error);
  if (!known) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const isOutage = error instanceof DatabaseAway || error.code === 'ENOSPC';
  const { status, code, message, details } = known ?? (isOutage ? OUTAGE : OUR_FAULT);
  void reply.code(status).send({ ...details, code, message } satisfies ErrorBody);
}
