import { ASSISTANT_TIMEOUT, ASSISTANT_UNAVAILABLE_MESSAGE, type ChatSend } from '@sports-complex/contract';
import { create } from 'zustand';
import { sendMessage } from '@/realtime';

/** A message with no reply yet. `failure` is null while the reply is awaited. */
export type Outgoing = { id: string; userId: string; text: string; failure: string | null };

/** It outlives the screen, so a message keeps waiting while the member looks elsewhere. */
export const useOutbox = create<{ messages: Outgoing[] }>(() => ({ messages: [] }));

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

function stopWaiting(id: string): void {
  clearTimeout(timeouts.get(id));
  timeouts.delete(id);
}

export function findOutgoing(id: string): Outgoing | undefined {
  return useOutbox.getState().messages.find((message) => message.id === id);
}

export function markFailed(id: string, failure: string): void {
  stopWaiting(id);
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, failure } : message)),
  }));
}

export function removeOutgoing(id: string): void {
  stopWaiting(id);
  useOutbox.setState(({ messages }) => ({ messages: messages.filter((message) => message.id !== id) }));
}

/** Safe to repeat: the server answers an id once, and repeats that answer. */
function transmit({ id, text }: Outgoing): void {
  sendMessage({ type: 'chat.message', id, text } satisfies ChatSend);
}

/** Sends a new message, or a failed one again. */
export function post(outgoing: Omit<Outgoing, 'failure'>): void {
  const message = { ...outgoing, failure: null };
  removeOutgoing(message.id);
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
  timeouts.set(
    message.id,
    setTimeout(() => markFailed(message.id, ASSISTANT_UNAVAILABLE_MESSAGE), ASSISTANT_TIMEOUT),
  );
  transmit(message);
}

/** A socket that closed may have taken a message or its reply with it. */
export function resendAwaited(userId: string): void {
  for (const message of useOutbox.getState().messages) {
    if (message.userId === userId && !message.failure) transmit(message);
  }
}
