import { MAX_PAGE_SIZE, type Player } from '@sports-complex/contract';
import { listBookings, recentPartners } from '../bookings';
import { readCatalog } from '../complex';
import type { Actor, Services } from '../core/services';
import { readEventOutlines } from '../events';
import { listOpenGames } from '../games';
import { searchPlayers } from '../ranking';
import type { Desk } from './ability';
import { inFocus, recall } from './dialogue/memory';
import { threadsOf } from './dialogue/routing';
import { listFacts } from './facts';
import { type Clause, readingThreadOf } from './understand';

const MAX_BOOKINGS = 40;
const STANDING_WEEKS = 4;
const MAX_NAMESAKES = 8;

/** Friends and recent partners, and any other member whom the picker would find by a word of the message. */
async function findPeople(services: Services, { id }: Actor, text: string): Promise<[Player[], Player[]]> {
  const search = async (q: string, limit: number): Promise<Player[]> =>
    (await searchPlayers(services.db, { id, role: 'player' }, { q, limit, friendsOnly: !q })).items;
  const [friends, partners, words] = await Promise.all([
    search('', MAX_PAGE_SIZE),
    recentPartners(services, id),
    readingThreadOf(services).run('possibleNames', { text }),
  ]);
  const others = await Promise.all(words.map((word) => search(word.replace(/s$/, ''), MAX_NAMESAKES)));
  return [[...friends, ...partners], others.flat()];
}

export async function openDesk(
  services: Services,
  actor: Actor,
  message: string,
  stored: unknown,
): Promise<Desk> {
  const [catalog, facts, events, { items: bookings }, { items: open }, [known, others]] = await Promise.all([
    readCatalog(services),
    listFacts(services.db),
    readEventOutlines(services),
    listBookings(services, actor.id, {
      when: 'upcoming',
      limit: MAX_BOOKINGS,
      standing_weeks: STANDING_WEEKS,
    }),
    listOpenGames(services, { limit: MAX_BOOKINGS }),
    findPeople(services, actor, message),
  ]);
  const now = services.clock.now();
  const memory = recall(stored, now);
  const games = open.filter(({ players }) => !players.some(({ id }) => id === actor.id));
  const close = [...known, ...bookings.flatMap(({ players }) => players)];
  const people = new Map([
    ...[...others, ...memory.met, ...games.flatMap(({ players }) => players)].map(
      ({ id, name }) => [id, { id, name, close: false }] as const,
    ),
    ...close.map(({ id, name }) => [id, { id, name, close: true }] as const),
  ] as [string, Desk['people'][number]][]);
  people.delete(actor.id);
  const today = catalog.calendar.dateOf(now);
  return {
    services,
    actor,
    catalog,
    now,
    today,
    message,
    memory,
    bookings,
    games,
    facts,
    events,
    people: [...people.values()],
  };
}

/** A text as the one or more things that it asks. */
export function readClauses(desk: Desk, text: string, asOne = false): Promise<Clause[]> {
  const { catalog, memory, people, facts, events } = desk;
  const [eventInFocus = null, another] = inFocus(memory, 'event_ids', 2) ?? [];
  const scene = {
    now: { date: desk.today, time: catalog.calendar.timeOf(desk.now) },
    resources: [...catalog.resources.values()],
    threads: threadsOf(memory),
    eventInFocus: another ? null : eventInFocus,
    people,
    facts,
    events,
  };
  return readingThreadOf(desk.services).run('read', { text, scene, asOne });
}
