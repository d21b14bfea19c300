import type { FastifyInstance } from 'fastify';
import type { Deadline } from '../core/deadlines';
import type { Services } from '../core/services';
import type { SocketHandler } from '../realtime/socket-handler';
import type { Router } from './router';

/** What a feature adds to the server. */
export type Feature = {
  name: string;
  routes?(route: Router, services: Services): void;
  /** For what the contract's JSON routes can't express, such as files. Runs first, in the feature's own scope. */
  extend?(scope: FastifyInstance, services: Services): Promise<void>;
  /** Runs once the database is migrated, before the server listens. */
  start?(services: Services): Promise<void>;
  socketHandlers?: SocketHandler[];
  deadlines?: Deadline[];
};
