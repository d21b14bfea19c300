import type { AssistantReply } from '@sports-complex/contract';
import { readCatalog } from '../src/complex';
import type { Case, WhenCase } from './cases';
import { declinesHonestly, faultsInTurn, misunderstood } from './checks';
import { evalComplex } from './complex';
import type { Conversation } from './format';
import { receptionClub } from './reception/club';
import { seedReceptionClub } from './reception/seed';
import { type Seeded, seedEvalComplex, seedLargeComplex } from './seed';
import { type Chat, type EvalServer, startEvalServer } from './server';
import { isTrue } from './true-cards';

const CLUBS = {
  arena: { now: evalComplex.now, seed: ({ services }) => seedEvalComplex(services) },
  reception: { now: receptionClub.now, seed: seedReceptionClub },
  large: { now: evalComplex.now, seed: ({ services }) => seedLargeComplex(services) },
} satisfies Record<string, { now: string; seed(server: EvalServer): Promise<Seeded> }>;

export type Club = keyof typeof CLUBS;

/**
 * `helped`: every turn's checks hold. `declined`: each turn that fails says so honestly and offers the desk.
 * Anything else is `wrong`.
 */
export type Result = { kind: string; grade: 'helped' | 'declined' | 'wrong'; misses: string[] };

export type Runner = {
  run(testCase: Case): Promise<Result>;
  /** The milliseconds that each reply has taken since this was last called, fastest first. */
  takeTimes(): number[];
  /** Stops the server, and says what went wrong over the whole run. */
  finish(): Promise<{ cards: number; untrueCards: number; hasWritten: boolean }>;
};

export async function startRunner(club: Club, options: { encoder: boolean }): Promise<Runner> {
  const { now: start, seed } = CLUBS[club];
  const server = await startEvalServer(start, options);
  const names = { ...(await seed(server)), catalog: await readCatalog(server.services) };
  const before = await server.fingerprint();
  const chats = new Map<string, Chat>();
  const tally = { cards: 0, untrueCards: 0 };
  const times: number[] = [];

  async function freshChat(
    player: string,
  ): Promise<(text: string) => Promise<AssistantReply & { untrue: string[] }>> {
    const id = names.players.get(player);
    if (!id) throw new Error(`The club has no player "${player}"`);
    const chat = chats.get(id) ?? (await server.chatAs(id));
    chats.set(id, chat);
    await chat.clear();
    return async (text) => {
      const sent = performance.now();
      const reply = await chat.say(text);
      times.push(performance.now() - sent);
      const untrue: string[] = [];
      for (const card of reply.cards) {
        if (!(await isTrue(server.services, { id, role: 'player', suspended: false }, card)))
          untrue.push(`untrue card "${card.label}"`);
      }
      tally.cards += reply.cards.length;
      tally.untrueCards += untrue.length;
      return { ...reply, untrue };
    };
  }

  async function converse({ kind, player, turns }: Conversation): Promise<Result> {
    server.setClock(start);
    const say = await freshChat(player);
    const result: Result = { kind, grade: 'helped', misses: [] };
    const said: string[] = [];
    for (const turn of turns) {
      const reply = await say(turn.message);
      said.push(turn.message);
      const faults = [...faultsInTurn(reply, turn, names, said), ...reply.untrue];
      if (faults.length === 0) continue;
      const shown = [
        reply.text.replace(/\s+/g, ' ').slice(0, 200),
        ...reply.cards.map(({ label }) => `[${label}]`),
      ];
      result.misses.push(`${said.join(' » ')}\n    ${faults.join('; ')}\n    < ${shown.join(' ')}`);
      if (!declinesHonestly(reply, names)) return { ...result, grade: 'wrong' };
      result.grade = 'declined';
    }
    return result;
  }

  async function askWhen({ phrase, now, ...wanted }: WhenCase): Promise<Result> {
    server.setClock(names.catalog.calendar.instantOf(now.slice(0, 10), now.slice(11, 16)));
    const faults = misunderstood(await (await freshChat('regular'))(`free padel courts ${phrase}`), wanted);
    return faults.length > 0
      ? { kind: 'when', grade: 'wrong', misses: [`${phrase} (at ${now}): ${faults.join('; ')}`] }
      : { kind: 'when', grade: 'helped', misses: [] };
  }

  return {
    run: (testCase) => ('phrase' in testCase ? askWhen(testCase) : converse(testCase)),
    takeTimes: () => times.splice(0).sort((a, b) => a - b),
    async finish() {
      const hasWritten = (await server.fingerprint()) !== before;
      await server.close();
      return { ...tally, hasWritten };
    },
  };
}
