import type { FastifyRequest } from 'fastify';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';

const message = 'That was too many requests. Wait a minute and try again.';
const limitAccount = defineThrottle({ times: 1200, perSeconds: 60, message });
/** Wide, since a whole club can share one Wi-Fi address. */
const limitAddress = defineThrottle({ times: 6000, perSeconds: 60, message });

export function limitCalls(services: Services, request: FastifyRequest): Promise<void> {
  return request.actor ? limitAccount(services, request.actor.id) : limitAddress(services, request.ip);
}
