import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { type IncomingMessage, createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Services } from '../core/services';
import { hashToken } from '../core/sessions';
import type { Settings } from '../core/settings';
import { StartupError } from '../core/startup-error';
import type { Database } from '../db/connection';
import { FolderInUse, hasEmbeddedData } from '../db/data-folder';
import { explain } from './explain';
import { openDatabase } from './open-database';
import { TASKS, type TaskName } from './tasks';

// Only one process can open the embedded database, so commands hand their task to the running server.
// It listens on a loopback port of its own, for whoever can read the token in the data folder.

type Control = { port: number; token: string };
type Task = { name: TaskName; argument: string };

const controlFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'control.json');

/** Returns a function that stops listening and waits for tasks in progress. */
export async function acceptTasks(services: Services): Promise<() => Promise<void>> {
  const token = randomBytes(32).toString('base64url');
  const server = createServer(async (call, reply) => {
    if (hashToken(call.headers.authorization ?? '') !== hashToken(token)) return reply.writeHead(401).end();
    try {
      const { name, argument } = JSON.parse(await text(call)) as Task;
      reply.end(await TASKS[name](services, argument));
    } catch (error) {
      reply.writeHead(422).end(explain(error) ?? String(error));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const control: Control = { port: (server.address() as AddressInfo).port, token };
  await writeFile(controlFile(services.settings), JSON.stringify(control), { mode: 0o600 });
  return async () => {
    await rm(controlFile(services.settings), { force: true });
    await once(server.close(), 'close');
  };
}

async function callServer(settings: Settings, task: Task): Promise<IncomingMessage> {
  const { port, token } = JSON.parse(await readFile(controlFile(settings), 'utf8')) as Control;
  const headers = { authorization: token };
  const call = request({ host: '127.0.0.1', port, method: 'POST', headers, agent: false });
  const [reply] = await once(call.end(JSON.stringify(task)), 'response');
  return reply;
}

async function askServer(settings: Settings, task: Task): Promise<string> {
  const reply = await callServer(settings, task).catch(() => {
    throw new StartupError(`The process using ${settings.DATA_DIR} doesn't answer. Try again in a moment.`);
  });
  if (reply.statusCode !== 200) throw new StartupError(await text(reply));
  return text(reply);
}

/** Runs a task here, where `run` must close the database, or in the server that has the data open. */
export async function runTask(
  settings: Settings,
  task: Task,
  run: (database: Database) => Promise<string>,
): Promise<void> {
  if (!settings.DATABASE_URL && !hasEmbeddedData(settings.DATA_DIR)) {
    throw new StartupError(
      `There is no data in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  const outcome = await openDatabase(settings).then(run, (error: unknown) =>
    error instanceof FolderInUse ? askServer(settings, task) : Promise.reject(error),
  );
  console.log(outcome);
}
