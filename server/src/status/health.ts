import { setTimeout as sleep } from 'node:timers/promises';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { hasWriteJustFailed, write } from '../core/write';
import { freeBytesIn } from '../db/disk-room';

const TRIAL_EVERY = 1000;
const TRIAL_TIMEOUT = 3000;
const LEAST_FREE_BYTES = 1024 * 1024;
const WRITES_FAIL = "The database can't save changes.";

const trials = perServer(({ signals }) => new LiveCache<string | null>(signals, 1));

async function tryWriting(services: Services): Promise<string | null> {
  if ((await freeBytesIn(services.settings.DATA_DIR)) < LEAST_FREE_BYTES) return "The server's disk is full.";
  return Promise.race([
    write(services, async () => null).catch(() => WRITES_FAIL),
    sleep(TRIAL_TIMEOUT, WRITES_FAIL, { ref: false }),
  ]);
}

/** Why the server can't take a booking now, or null if it can. */
export async function findFault(services: Services): Promise<string | null> {
  const second = String(Math.floor(performance.now() / TRIAL_EVERY));
  const fault = await trials(services).get(second, () => tryWriting(services));
  if (fault) return fault;
  if (!services.signals.live) return "The database can't be reached.";
  // A trial adds no row, so it can pass on a database that has no room for one.
  return hasWriteJustFailed(services) ? WRITES_FAIL : null;
}
