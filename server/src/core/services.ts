import type { Role, ServerStatus } from '@sports-complex/contract';
import type { Logger } from 'pino';
import type { Database } from '../db/connection';
import type { Clock } from './clock';
import type { Mailer } from './mailer';
import type { PaymentService } from './payment-service';
import type { Settings } from './settings';
import type { SignalBus } from './signals';

/** The signed-in user behind a call. */
export type Actor = { id: string; role: Role; suspended: boolean; hidden?: boolean };

export type StandIn = NonNullable<ServerStatus['stand_in']> & {
  /** Who an unknown address signs in as when it gives no name. */
  samplePlayerEmail: string | null;
  /** The credit that a new account starts with. */
  welcomeCreditCents: number;
  cannedAssistant: boolean;
};

/** `db` is for reads. Changes go through `write`. */
export type Services = Pick<Database, 'db' | 'snapshot'> & {
  clock: Clock;
  signals: SignalBus;
  payments: PaymentService;
  settings: Settings;
  log: Logger;
  /** Null with no SMTP set. */
  mailer: Mailer | null;
  /** Null except under `npm run demo`. */
  standIn: StandIn | null;
};

/** State such as a cache, made on first use, once for each running server. */
export function perServer<T>(create: (services: Services) => T): (services: Services) => T {
  const made = new WeakMap<Services, T>();
  return (services) => {
    const state = made.get(services) ?? create(services);
    made.set(services, state);
    return state;
  };
}
