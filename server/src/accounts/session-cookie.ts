import type { CookieSerializeOptions } from '@fastify/cookie';
import { API_PREFIX } from '@sports-complex/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../core/errors';
import type { Services } from '../core/services';
import { SESSION_LIFE, authenticate } from '../core/sessions';

// Safari clears a site's script storage after a week without a visit, but not a cookie that its server set.
// The cookie only gives the token back: no route takes it as a sign-in, so no other site can act with it.

const NAME = 'session';
const OPTIONS: CookieSerializeOptions = {
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
  path: `${API_PREFIX}/auth`,
};

export function keepInCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(NAME, token, { ...OPTIONS, maxAge: SESSION_LIFE / 1000 });
}

export function clearCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, OPTIONS);
}

export async function tokenInCookie(services: Services, request: FastifyRequest): Promise<string | null> {
  const token = request.cookies[NAME];
  if (!token) return null;
  try {
    await authenticate(services, token);
    return token;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
