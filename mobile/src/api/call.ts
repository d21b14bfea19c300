import {
  API_PREFIX,
  type Route,
  type RouteInput,
  type RouteReply,
  accountRoutes,
  errorBody,
  statusRoutes,
} from '@sports-complex/contract';
import { onlineManager } from '@tanstack/react-query';
import { authHeaders, currentToken, serverUrl, setToken } from './device';
import { ApiError, isApiError } from './errors';
import { filePart } from './file-part';
import type { FileToSend } from './file-to-send';
import { withRetryKey } from './retry-keys';

const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 60_000;
const UNEXPECTED = { code: 'unexpected', message: 'Something went wrong. Try again.' };

type Values = Record<string, unknown>;
type Input = { params?: Values; query?: Values; headers?: Values; body?: unknown };
type Request = {
  origin?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeout: number;
  wantsFile?: boolean;
};

/** A part may be left out when all of its fields may. */
type Loosened<T> = { [K in keyof T as object extends T[K] ? K : never]?: T[K] } & {
  [K in keyof T as object extends T[K] ? never : K]: T[K];
};
type CallArguments<R extends Route> =
  object extends Loosened<RouteInput<R>>
    ? [input?: Loosened<RouteInput<R>>]
    : [input: Loosened<RouteInput<R>>];

function given(values: Values = {}): [string, string][] {
  return Object.entries(values).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]]));
}

function pathOf(route: Route, { params, query }: Input): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
  const search = new URLSearchParams(given(query)).toString();
  return search ? `${path}?${search}` : path;
}

async function exchange(route: Route, request: Request): Promise<{ status: number; reply: unknown }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), request.timeout);
  try {
    const response = await fetch(`${request.origin ?? serverUrl('')}${API_PREFIX}${request.path}`, {
      method: route.method,
      headers: { ...authHeaders(), ...request.headers },
      body: request.body,
      signal: abort.signal,
    });
    // Anything but JSON comes from a proxy or a captive portal, so the server was not reached.
    const reply: unknown = await (request.wantsFile && response.ok
      ? response.arrayBuffer()
      : response.json());
    onlineManager.setOnline(true);
    return { status: response.status, reply };
  } catch {
    if (abort.signal.aborted)
      throw new ApiError(0, { code: 'timeout', message: 'That took too long. Try again.' });
    onlineManager.setOnline(false);
    throw new ApiError(0, { code: 'offline', message: "Can't reach the server. Check your connection." });
  } finally {
    clearTimeout(timer);
  }
}

async function send<R extends Route>(route: R, request: Request): Promise<RouteReply<R>> {
  const token = currentToken();
  const { status, reply } = await exchange(route, request);
  if (status < 300) return reply as RouteReply<R>;
  const error = new ApiError(status, errorBody.safeParse(reply).data ?? UNEXPECTED);
  // A wrong password is a 401 too, but one that its form shows.
  if (error.code === 'not_signed_in' && token && token === currentToken()) setToken(null);
  throw error;
}

let wantsRetry: (() => Promise<boolean>) | undefined;

/** Sets how the member is asked about a write that has timed out. Returns a function that unsets it. */
export function onSlowWrite(ask: () => Promise<boolean>): () => void {
  wantsRetry = ask;
  return () => (wantsRetry = undefined);
}

async function sendOfferingRetry<R extends Route>(route: R, request: Request): Promise<RouteReply<R>> {
  try {
    return await send(route, request);
  } catch (error) {
    if (!isApiError(error, 'timeout') || !(await wantsRetry?.())) throw error;
    return sendOfferingRetry(route, request);
  }
}

function write<R extends Route>(route: R, request: Request, content: unknown): Promise<RouteReply<R>> {
  return withRetryKey(JSON.stringify([route.method, request.path, content]), (key) =>
    sendOfferingRetry(route, { ...request, headers: { 'idempotency-key': key, ...request.headers } }),
  );
}

function requestFor(route: Route, input: unknown): Request {
  const parts = (input ?? {}) as Input;
  const headers = Object.fromEntries(given(parts.headers));
  return {
    path: pathOf(route, parts),
    timeout: TIMEOUT_MS,
    ...(route.body
      ? {
          headers: { ...headers, 'content-type': 'application/json' },
          body: JSON.stringify(parts.body ?? {}),
        }
      : { headers }),
  };
}

export function call<R extends Route>(route: R, ...[input]: CallArguments<R>): Promise<RouteReply<R>> {
  const request = requestFor(route, input);
  return route.method === 'GET' ? send(route, request) : write(route, request, request.body);
}

/** For a write that nobody is waiting on. Gives null if it fails, and never troubles the member. */
export function callQuietly<R extends Route>(
  route: R,
  ...[input]: CallArguments<R>
): Promise<RouteReply<R> | null> {
  return send(route, requestFor(route, input)).catch(() => null);
}

/** Tries an address before it is kept. */
export async function isServerAt(origin: string): Promise<boolean> {
  const { health } = statusRoutes;
  const answer = await exchange(health, { origin, path: health.path, timeout: TIMEOUT_MS }).catch(() => null);
  return health.reply.safeParse(answer?.reply).success;
}

/** True once the session is known to be over. */
export async function endSession(token: string): Promise<boolean> {
  const { logOut } = accountRoutes;
  const request = { path: logOut.path, headers: { authorization: `Bearer ${token}` }, timeout: TIMEOUT_MS };
  const answer = await exchange(logOut, request).catch(() => null);
  return answer !== null && (answer.status < 300 || answer.status === 401);
}

/** Sends the multipart field `file`. */
export async function upload<R extends Route>(
  route: R,
  file: FileToSend,
  ...[input]: CallArguments<R>
): Promise<RouteReply<R>> {
  const body = new FormData();
  body.append('file', await filePart(file));
  return write(route, { path: requestFor(route, input).path, body, timeout: FILE_TIMEOUT_MS }, file);
}

/** The bytes of a route that answers with a file. */
export async function download<R extends Route>(
  route: R,
  ...[input]: CallArguments<R>
): Promise<ArrayBuffer> {
  const request = { ...requestFor(route, input), timeout: FILE_TIMEOUT_MS, wantsFile: true };
  return (await send(route, request)) as ArrayBuffer;
}
