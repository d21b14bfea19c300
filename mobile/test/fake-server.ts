import {
  API_PREFIX,
  type ErrorBody,
  type Route,
  type RouteReply,
  type ServerMessage,
  accountRoutes,
  complexRoutes,
  notificationRoutes,
  statusRoutes,
} from '@sports-complex/contract';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { FakeSocket, type SocketHost } from './fake-socket';
import { COMPLEX, ME, NOW } from './fixtures';

type Fields = Record<string, string>;
type Call = { params: Fields; query: Fields; headers: Fields; body: Record<string, unknown> };
type Answer<R extends Route> = RouteReply<R> | Refusal;
type Handler = (call: Call) => unknown;

class Refusal {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {}
}

export function refusal(status: number, code: string, message: string, extra: object = {}) {
  return new Refusal(status, { code, message, ...extra });
}

/** Stands in for `fetch` and `WebSocket`. Replies are typed by the contract; the browser tests use the real server. */
class FakeServer implements SocketHost {
  reachable = true;
  answersSockets = true;
  /** So many of the next writes go through, and their replies never arrive. */
  repliesToLose = 0;
  me = ME;
  readonly sockets: FakeSocket[] = [];
  /** Socket messages from the app, without `auth` and `ping`. */
  readonly sent: ({ type: string } & Fields)[] = [];
  private readonly handlers = new Map<Route, Handler>();
  private readonly received: { route: Route; call: Call }[] = [];

  on<R extends Route>(route: R, reply: Answer<R> | ((call: Call) => Answer<R> | Promise<Answer<R>>)) {
    this.handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
  }

  calls(route: Route) {
    return this.received.filter((entry) => entry.route === route).map(({ call }) => call);
  }

  push(message: ServerMessage) {
    this.sockets.at(-1)?.deliver(message);
  }

  goOffline() {
    this.reachable = false;
    act(() => onlineManager.setOnline(false));
    this.sockets.at(-1)?.drop(1006);
  }

  onMessage(socket: FakeSocket, message: { type: string }) {
    if (!this.answersSockets) return;
    if (message.type === 'auth') socket.deliver({ type: 'ready' });
    else if (message.type === 'ping') socket.deliver({ type: 'pong', now: NOW });
    else this.sent.push(message);
  }

  async fetch(address: string, init: RequestInit) {
    if (!this.reachable) throw new TypeError('Network request failed');
    const aborted = new Promise((_, reject) => init.signal?.addEventListener('abort', reject));
    const answer = await Promise.race([this.answer(new URL(address), init), aborted]);
    const { status, body } = answer instanceof Refusal ? answer : { status: 200, body: answer };
    if (init.method !== 'GET' && this.repliesToLose > 0) {
      this.repliesToLose -= 1;
      throw new TypeError('Network request failed');
    }
    return {
      status,
      ok: status < 300,
      json: async () => JSON.parse(JSON.stringify(body)),
      arrayBuffer: async () => new TextEncoder().encode(String(body)).buffer,
    };
  }

  private answer(url: URL, { method, headers, body }: RequestInit) {
    const fixedPathsFirst = [...this.handlers].sort(
      ([a], [b]) => +a.path.includes(':') - +b.path.includes(':'),
    );
    for (const [route, handler] of fixedPathsFirst) {
      const pattern = new RegExp(`^${API_PREFIX}${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      const match = route.method === method && pattern.exec(url.pathname);
      if (!match) continue;
      const call = {
        params: { ...match.groups },
        query: Object.fromEntries(url.searchParams),
        headers: headers as Fields,
        body: typeof body === 'string' ? JSON.parse(body) : body,
      };
      this.received.push({ route, call });
      return handler(call);
    }
    return refusal(404, 'not_found', `This test has no answer for ${method} ${url.pathname}`);
  }
}

let current: FakeServer | undefined;

afterEach(() => {
  current = undefined;
});

export function fakeServer() {
  const server = new FakeServer();
  server.on(statusRoutes.health, { status: 'ok' });
  server.on(statusRoutes.read, { now: NOW, complex_name: COMPLEX.name, sends_email: true, stand_in: null });
  server.on(accountRoutes.me, () => server.me);
  server.on(accountRoutes.updateMe, ({ body }) => (server.me = { ...server.me, ...body }));
  server.on(complexRoutes.read, COMPLEX);
  server.on(notificationRoutes.unread, { count: 0 });
  FakeSocket.host = current = server;
  Object.assign(globalThis, { fetch: server.fetch.bind(server), WebSocket: FakeSocket });
  return server;
}

export function currentServer() {
  return current ?? fakeServer();
}
