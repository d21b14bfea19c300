import './event-polyfills';
import { SOCKET_PATH, SOCKET_UNAUTHORIZED, type ServerMessage } from '@sports-complex/contract';
import { onlineManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { checkServer, currentToken, invalidate, invalidateAll, serverUrl, setToken, syncClock } from '@/api';

const PING_EVERY_MS = 10_000;
const ANSWER_WITHIN_MS = 5000;

const useLiveness = create(() => ({ live: false }));
const handlers = new Set<(message: ServerMessage) => void>();
let current: ReconnectingWebSocket | null = null;

/** True only while changes are known to be arriving. */
export function useIsLive(): boolean {
  return useLiveness(({ live }) => live);
}

export function onServerMessage(handler: (message: ServerMessage) => void): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function onReady(handler: () => void): () => void {
  return onServerMessage(({ type }) => type === 'ready' && handler());
}

/** False if the socket is down. Nothing is queued. */
export function sendMessage<Message extends { type: string }>(message: Message): boolean {
  if (!current || !useLiveness.getState().live) return false;
  current.send(JSON.stringify(message));
  return true;
}

function receive(message: ServerMessage): void {
  if (message.type === 'ready') {
    onlineManager.setOnline(true);
    useLiveness.setState({ live: true });
    void invalidateAll();
  }
  if (message.type === 'pong') syncClock(message.now);
  if (message.type === 'changed') void invalidate(...message.topics);
  for (const handler of [...handlers]) handler(message);
}

/** Keeps a socket open for this session. Returns a function that closes it. */
export function connect(token: string): () => void {
  const socket = new ReconnectingWebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'), undefined, {
    // Spread out, so that a restarted server is not met by every phone at once.
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 15_000,
    reconnectionDelayGrowFactor: 1.6,
    maxEnqueuedMessages: 0,
  });
  current = socket;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting(): void {
    clearTimeout(watchdog);
    watchdog = undefined;
  }

  function markDown(): void {
    stopWaiting();
    useLiveness.setState({ live: false });
  }

  /** A socket can die with no close event, as when a phone changes network. Silence gives it away. */
  function ask(message: object): void {
    socket.send(JSON.stringify(message));
    watchdog ??= setTimeout(() => {
      markDown();
      socket.reconnect();
    }, ANSWER_WITHIN_MS);
  }

  function ping(): void {
    if (useLiveness.getState().live) ask({ type: 'ping' });
  }

  function wake(): void {
    if (useLiveness.getState().live) ping();
    else socket.reconnect();
  }

  socket.onopen = () => ask({ type: 'auth', token });
  socket.onmessage = ({ data }) => {
    stopWaiting();
    receive(JSON.parse(String(data)) as ServerMessage);
  };
  socket.onclose = ({ code }) => {
    markDown();
    if (code === SOCKET_UNAUTHORIZED && token === currentToken()) setToken(null);
    else if (onlineManager.isOnline()) checkServer();
  };

  const pinger = setInterval(ping, PING_EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const stopWatching = onlineManager.subscribe((online) => (online ? wake() : markDown()));

  return () => {
    clearInterval(pinger);
    foreground.remove();
    stopWatching();
    socket.onclose = socket.onmessage = null;
    socket.close();
    markDown();
    current = null;
  };
}
