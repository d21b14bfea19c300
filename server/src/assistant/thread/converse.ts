import { type ChatSend, type ChatServerMessage, chatSend } from '@sports-complex/contract';
import { notSignedIn } from '../../core/errors';
import { defineThrottle } from '../../core/throttle';
import { type Write, write } from '../../core/write';
import { type SocketCall, defineSocketHandler } from '../../realtime/socket-handler';
import { findReply, storeExchange, storeMemory } from './messages';
import { type Outcome, respond } from './respond';
import { inTurn } from './turns';

/** Of the 20 s that a member waits, this much is the model's; the rest is for the built-in reply. */
const MODEL_TIMEOUT = 15_000;
const MAX_SIGNAL_BYTES = 7000;

const limitChat = defineThrottle({
  times: 40,
  perSeconds: 60,
  message: "That's a lot of messages at once. Wait a minute, then send this one again.",
});

/** To each of the member's sockets, so that one opened since the question hears it too. */
function deliver(tx: Write, { actor, reply }: SocketCall, message: ChatServerMessage): void {
  const member = { user_id: actor.id };
  if (Buffer.byteLength(JSON.stringify(message)) <= MAX_SIGNAL_BYTES) return tx.send(member, message);
  tx.afterCommit.push(() => reply(message));
  tx.outdate(member, 'chat');
}

async function record(tx: Write, call: SocketCall, message: ChatSend, answer: Outcome): Promise<void> {
  const asker = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', call.actor.id)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow(notSignedIn);
  // Another process may have answered a retry of this message meanwhile.
  const earlier = await findReply(tx.db, asker.id, message.id);
  if (earlier) return deliver(tx, call, earlier);
  deliver(tx, call, await storeExchange(tx, asker.id, message, answer));
  await storeMemory(tx, asker.id, answer.memory);
}

export const answerChat = defineSocketHandler(chatSend, async (message, call) => {
  const { services, actor } = call;
  await limitChat(services, actor.id);
  // Started on arrival, so that time spent waiting behind earlier messages counts.
  const modelDeadline = AbortSignal.timeout(MODEL_TIMEOUT);
  await inTurn(services, actor.id, async () => {
    const earlier = await findReply(services.db, actor.id, message.id);
    if (earlier) return call.reply(earlier);
    const answer = await respond(services, actor, message.text, modelDeadline);
    await write(services, (tx) => record(tx, call, message, answer));
  });
});
