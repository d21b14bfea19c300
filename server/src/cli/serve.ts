import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core/settings';
import { describeAddress } from './announce';

/** Beside the bundled server, in `dist`. */
export const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const DRAIN_LIMIT = 8000;
const IDLE_CHECK_INTERVAL = 50;
const PARENT_CHECK_INTERVAL = 250;

/** npm passes a signal to the shell that runs its script, and some shells end without passing it on. */
function whenNpmEnds(stop: () => void): void {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_INTERVAL).unref();
}

function drainOnSignal(app: FastifyInstance): void {
  let draining: Promise<never> | undefined;
  function drain(): void {
    draining ??= (async () => {
      // A kept-alive connection would hold the server open after its last answer.
      setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL);
      setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
      setTimeout(() => process.exit(1), 2 * DRAIN_LIMIT);
      await app.close();
      process.exit(0);
    })();
  }
  process.on('SIGTERM', drain).on('SIGINT', drain);
  whenNpmEnds(drain);
}

/** Listens, says where, and on SIGTERM or Ctrl-C finishes the calls in progress before it exits. */
export async function serve(
  app: FastifyInstance,
  { HOST, PORT, PUBLIC_URL }: Settings,
  notes: string[],
): Promise<void> {
  await app.listen({ host: HOST, port: PORT }).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  drainOnSignal(app);
  console.log([...describeAddress(app.server.address() as AddressInfo, PUBLIC_URL), ...notes].join('\n'));
}
