import websocket from '@fastify/websocket';
import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  type ServerMessage,
  socketAuth,
  socketPing,
  toInstant,
} from '@sports-complex/contract';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { ApiError, malformed, notSignedIn } from '../core/errors';
import type { Services } from '../core/services';
import { authenticate } from '../core/sessions';
import { defineThrottle } from '../core/throttle';
import { type Member, Members } from './audience';
import { type SocketHandler, defineSocketHandler } from './socket-handler';

const MAX_MESSAGE_BYTES = 64 * 1024;
const AUTH_TIMEOUT = 10_000;
const HEARTBEAT_INTERVAL = 30_000;
const TRY_AGAIN = 1013;

const envelope = z.looseObject({ type: z.string(), id: z.string().max(100).optional().catch(undefined) });

const limitMessages = defineThrottle({
  times: 600,
  perSeconds: 60,
  message: 'That was too many messages. Wait a minute and try again.',
});

const answerPing = defineSocketHandler(socketPing, async (_message, { services, reply }) =>
  reply({ type: 'pong', now: toInstant(services.clock.now()) }),
);

function parseEnvelope(text: string): z.output<typeof envelope> {
  try {
    return envelope.parse(JSON.parse(text));
  } catch {
    throw malformed('A message must be a JSON object with a type.');
  }
}

function closeFor(socket: WebSocket, error: unknown): void {
  socket.close(error instanceof ApiError ? SOCKET_UNAUTHORIZED : TRY_AGAIN);
}

function relaySignals(services: Services, members: Members): void {
  services.signals.subscribe((signal) => {
    if (signal.kind === 'message') return members.send(signal.to, signal.message);
    if (signal.kind === 'reset')
      return members.in('everyone').forEach(({ socket }) => socket.close(TRY_AGAIN));
    for (const member of members.in(signal)) {
      // Deferred, so that the session cache has heard this signal too.
      void Promise.resolve()
        .then(() => authenticate(services, member.token))
        .then((actor) => {
          member.actor = actor;
          if (member.socket.readyState === member.socket.OPEN) members.add(member);
        })
        .catch((error: unknown) => closeFor(member.socket, error));
    }
  });
}

function dropSilentSockets(app: FastifyInstance): void {
  const awaitingPong = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.once('pong', () => awaitingPong.delete(socket)).ping();
    }
  }, HEARTBEAT_INTERVAL);
  app.addHook('onClose', async () => clearInterval(timer));
}

export async function serveSockets(
  app: FastifyInstance,
  services: Services,
  handlers: SocketHandler[],
): Promise<void> {
  const members = new Members();
  const handlerOf = new Map([answerPing, ...handlers].map((handler) => [handler.type, handler]));

  async function admit(socket: WebSocket, text: string): Promise<Member> {
    const auth = socketAuth.safeParse(parseEnvelope(text));
    if (!auth.success) throw notSignedIn();
    const member = { socket, token: auth.data.token, actor: await authenticate(services, auth.data.token) };
    if (!services.signals.live || socket.readyState !== socket.OPEN) throw new Error('Not live');
    members.add(member);
    socket.once('close', () => members.remove(member));
    socket.send(JSON.stringify({ type: 'ready' } satisfies ServerMessage));
    return member;
  }

  async function receive({ socket, actor }: Member, text: string): Promise<void> {
    const reply = (message: ServerMessage): void => socket.send(JSON.stringify(message));
    let replyTo: string | undefined;
    try {
      const message = parseEnvelope(text);
      replyTo = message.id;
      await limitMessages(services, actor.id);
      const handler = handlerOf.get(message.type);
      if (!handler) throw malformed('That type of message is not known.');
      await handler.handle(message, { services, actor, reply });
    } catch (err) {
      if (!(err instanceof ApiError)) services.log.error({ err }, 'A socket message failed');
      const { code, message } =
        err instanceof ApiError ? err : { code: 'server_error', message: 'Try again.' };
      reply({ type: 'error', code, message, reply_to: replyTo });
    }
  }

  relaySignals(services, members);
  // Scoped, so that the plugin's hooks don't run on every HTTP call.
  await app.register(async (scope) => {
    await scope.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
    dropSilentSockets(scope);
    scope.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
      const timeout = setTimeout(() => socket.close(TRY_AGAIN), AUTH_TIMEOUT);
      socket.once('close', () => clearTimeout(timeout));
      socket.once('message', (first) => {
        clearTimeout(timeout);
        const admitted = admit(socket, String(first)).catch((error: unknown) => closeFor(socket, error));
        socket.on(
          'message',
          (data) => void admitted.then((member) => member && receive(member, String(data))),
        );
      });
    });
  });
}
