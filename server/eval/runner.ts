import { readCatalog } from '../src/complex';
import type { Case, WhenCase } from './cases';
import { countUnfreeCards, faultsInTurn, misunderstood } from './checks';
import { evalComplex } from './complex';
import type { Conversation } from './format';
import { seedEvalComplex, seedLargeComplex } from './seed';
import { type Chat, startEvalServer } from './server';

const WEEK_LONG_SEARCHES = [
  'free padel courts next week',
  'cheapest court in the next 7 days for 2 hours',
  'any padle next week after work',
];

export type Result = { kind: string; miss: string | null };

type Runner = {
  run(testCase: Case): Promise<Result>;
  /** The milliseconds that each of so many week-long searches over 40 courts took, fastest first. */
  timeSearches(count: number): Promise<number[]>;
  /** Stops the servers, and says what went wrong over the whole run. */
  finish(): Promise<{ cards: number; unfreeCards: number; hasWritten: boolean }>;
};

/** Conversations run in the described complex, and date phrases and timings in a large one that is always open. */
export async function startRunner(): Promise<Runner> {
  const [small, large] = [await startEvalServer(evalComplex.now), await startEvalServer(evalComplex.now)];
  const names = { ...(await seedEvalComplex(small.services)), catalog: await readCatalog(small.services) };
  const largeChat = await large.chatAs(await seedLargeComplex(large.services));
  const chats = new Map<string, Chat>();
  for (const [player, id] of names.players) chats.set(player, await small.chatAs(id));
  const fingerprint = async (): Promise<string> => (await small.fingerprint()) + (await large.fingerprint());
  const before = await fingerprint();
  const tally = { cards: 0, unfreeCards: 0 };

  async function converse({ kind, player, turns }: Conversation): Promise<Result> {
    const chat = chats.get(player);
    if (!chat) throw new Error(`The complex has no player "${player}"`);
    await chat.clear();
    const said: string[] = [];
    for (const turn of turns) {
      const reply = await chat.say(turn.message);
      said.push(turn.message);
      tally.cards += reply.cards.length;
      tally.unfreeCards += await countUnfreeCards(small.services, reply);
      const faults = faultsInTurn(reply, turn, names);
      if (faults.length > 0)
        return {
          kind,
          miss: `${said.join(' » ')}\n    ${faults.join('; ')}\n    < ${reply.text.replace(/\s+/g, ' ').slice(0, 160)}`,
        };
    }
    return { kind, miss: null };
  }

  async function askWhen({ phrase, now, ...wanted }: WhenCase): Promise<Result> {
    large.setClock(names.catalog.calendar.instantOf(now.slice(0, 10), now.slice(11, 16)));
    await largeChat.clear();
    const reply = await largeChat.say(`free padel courts ${phrase}`);
    tally.cards += reply.cards.length;
    tally.unfreeCards += await countUnfreeCards(large.services, reply);
    const faults = misunderstood(reply, wanted);
    return { kind: 'when', miss: faults.length > 0 ? `${phrase} (at ${now}): ${faults.join('; ')}` : null };
  }

  return {
    run: (testCase) => ('phrase' in testCase ? askWhen(testCase) : converse(testCase)),
    async timeSearches(count) {
      large.setClock(evalComplex.now);
      const times: number[] = [];
      for (let round = 0; round < count; round++) {
        const start = performance.now();
        await largeChat.say(WEEK_LONG_SEARCHES[round % WEEK_LONG_SEARCHES.length] ?? '');
        times.push(performance.now() - start);
      }
      return times.sort((a, b) => a - b);
    },
    async finish() {
      const hasWritten = (await fingerprint()) !== before;
      await Promise.all([small.close(), large.close()]);
      return { ...tally, hasWritten };
    },
  };
}
