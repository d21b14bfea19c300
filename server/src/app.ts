import multipart from '@fastify/multipart';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { pino } from 'pino';
import { startChore } from './core/chore';
import { type SettableClock, systemClock } from './core/clock';
import { watchForLeaps } from './core/clock-leaps';
import { applyDueDeadlines } from './core/deadlines';
import { missing } from './core/errors';
import { createMailer } from './core/mailer';
import { retryKeysExpire } from './core/retries';
import type { Services, StandIn } from './core/services';
import { sessionsExpire } from './core/sessions';
import type { Settings } from './core/settings';
import { SignalBus } from './core/signals';
import type { Database } from './db/connection';
import { migrate } from './db/migrate';
import { FEATURES } from './features';
import { serveApiDocs } from './http/api-docs';
import { handleError } from './http/error-handler';
import { acceptEmptyJson } from './http/json-body';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { creditPayments } from './payments';
import { serveSockets } from './realtime/gateway';
import { clockFeature } from './stand-in/clock-route';

const MAX_BODY_BYTES = 100 * 1024;
const STALL_LIMITS = {
  /** For all of a request to arrive. The app gives an upload a minute. */
  requestTimeout: 70_000,
  /** For a download that nobody reads. */
  connectionTimeout: 300_000,
  http: { connectionsCheckingInterval: 1000 },
};

export type AppOptions = {
  settings: Settings;
  /** Closed with the app. */
  database: Database;
  /** The folder of the app's web build. */
  webRoot?: string;
  standIn?: StandIn;
  /** Served at `/stand-in/clock`, and used in place of the system's. */
  settableClock?: SettableClock;
};

/** The whole server, migrated and with missed deadlines applied, but not yet listening. */
export async function buildApp(options: AppOptions): Promise<{ app: FastifyInstance; services: Services }> {
  const { settings, database, settableClock } = options;
  const services: Services = {
    db: database.db,
    snapshot: database.snapshot,
    clock: settableClock ?? systemClock,
    signals: new SignalBus(),
    payments: creditPayments,
    settings,
    // A database error's detail can quote a whole row.
    log: pino({ level: settings.LOG_LEVEL, redact: ['err.detail', 'err.where'] }),
    mailer: createMailer(settings),
    standIn: options.standIn ?? null,
  };
  await migrate(database.db);
  await database.listen(services.signals);

  const deadlines = [
    sessionsExpire,
    retryKeysExpire,
    ...FEATURES.flatMap((feature) => feature.deadlines ?? []),
  ];
  const applyDeadlines = (): Promise<void> => applyDueDeadlines(services, deadlines);
  const features = settableClock ? [...FEATURES, clockFeature(settableClock, applyDeadlines)] : FEATURES;

  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    ...STALL_LIMITS,
    trustProxy: settings.TRUST_PROXY ?? (settings.PUBLIC_URL ? 'loopback' : false),
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError).setNotFoundHandler(() => Promise.reject(missing('address')));
  app.decorateRequest('actor', null);
  acceptEmptyJson(app);
  await app.register(multipart);
  await serveApiDocs(app);
  await serveSockets(
    app,
    services,
    features.flatMap((feature) => feature.socketHandlers ?? []),
  );
  for (const feature of features) {
    await app.register(async (scope) => {
      await feature.extend?.(scope, services);
      feature.routes?.(createRouter(scope, services, feature.name), services);
    });
  }
  if (options.webRoot) await serveWebApp(app, options.webRoot);

  for (const feature of features) await feature.start?.(services);
  const isClockBelieved = watchForLeaps(services);
  async function sweep(): Promise<void> {
    if (settableClock || (await isClockBelieved())) await applyDeadlines();
  }
  await sweep();
  const stopSweeping = startChore(services, { name: 'The sweep of deadlines', every: 1000, run: sweep });
  app.addHook('onClose', async () => {
    await stopSweeping();
    services.mailer?.close();
    await database.close();
  });
  return { app, services };
}
