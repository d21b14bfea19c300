import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { API_PREFIX, type Route, type RouteInput, type RouteReply } from '@sports-complex/contract';

const MAIN = fileURLToPath(new URL('../dist/server/main.js', import.meta.url));

export type Call = <R extends Route>(route: R, input?: Partial<RouteInput<R>>) => Promise<RouteReply<R>>;

/** Starts the built server's demo on a free port. */
export async function startStandIn(flags: string[]) {
  const child = spawn(process.execPath, [MAIN, 'demo', ...flags], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', RATE_LIMITS: 'off' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let printed = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      printed += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\s)/.exec(printed);
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server stopped before it was ready:\n${printed}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export function caller(url: string, token?: string): Call {
  return async (route, input = {}) => {
    const { params = {}, query = {}, headers, body } = input as Record<string, Record<string, string>>;
    const path = route.path.replace(/:(\w+)/g, (_, name) => String(params[name]));
    const response = await fetch(`${url}${API_PREFIX}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(route.body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: route.body && JSON.stringify(body ?? {}),
    });
    if (!response.ok) throw new Error(`${route.method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  };
}
