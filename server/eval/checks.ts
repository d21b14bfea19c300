import { isDeepStrictEqual } from 'node:util';
import {
  type AssistantReply,
  type ChatCard,
  contains,
  minutesIn,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { readCourtGrid, readKioskGrid } from '../src/availability';
import { findBooking } from '../src/bookings';
import { type Catalog, readCatalog } from '../src/complex';
import type { Services } from '../src/core/services';
import { evalComplex } from './complex';
import type { CardPattern, Outcome, Turn } from './format';
import type { Seeded } from './seed';

type Names = Seeded & { catalog: Catalog };

function matches(card: ChatCard, wanted: CardPattern, { catalog, bookings, events }: Names): boolean {
  const resource = 'resource_id' in card ? catalog.resources.get(card.resource_id) : undefined;
  const span = 'ends_at' in card ? card : undefined;
  const time = span ? catalog.calendar.timeOf(span.starts_at) : '';
  const { earliest, latest, booking, event, ...plain } = wanted;
  const actual: Record<string, unknown> = {
    type: card.type,
    resource: resource?.name,
    sport: 'sport' in card ? card.sport : resource?.sport,
    date: span && openingDateOf(catalog, span.starts_at),
    time,
    minutes: span && minutesIn(span),
  };
  return (
    Object.entries(plain).every(([field, value]) => actual[field] === value) &&
    (!earliest || time >= earliest) &&
    (!latest || time <= latest) &&
    (!booking || ('booking_id' in card && card.booking_id === bookings.get(booking))) &&
    (!event || ('event_id' in card && card.event_id === events.get(event)))
  );
}

function declines({ text, cards }: AssistantReply): boolean {
  const quotesFact = evalComplex.facts.some((fact) => text.includes(fact.text));
  return (
    /can't help with that/i.test(text) && !quotesFact && cards.every(({ type }) => type === 'open_screen')
  );
}

export function misunderstood(reply: AssistantReply, wanted: Outcome['understood'] = {}): string[] {
  const actual: Record<string, unknown> = reply.understood ?? {};
  return Object.entries(wanted)
    .filter(([field, value]) => !isDeepStrictEqual(actual[field], value))
    .map(([field, value]) => `${field} is ${JSON.stringify(actual[field])}, not ${JSON.stringify(value)}`);
}

function faultsIn(reply: AssistantReply, wanted: Outcome, names: Names): string[] {
  const { cards, text } = reply;
  const said = [text, ...cards.map(({ label }) => label)].join('\n').toLowerCase();
  const says = (words: string): boolean => said.includes(words.toLowerCase());
  const has = (pattern: CardPattern): boolean => cards.some((card) => matches(card, pattern, names));
  const { every_card: every } = wanted;
  const isUniform =
    !every || (has(every) && cards.every((card) => card.type !== every.type || matches(card, every, names)));
  const traits = {
    declines: declines(reply),
    does_not_know: /don't know/i.test(text) && /desk/i.test(text),
    asks: text.includes('?'),
  };
  return [
    ...misunderstood(reply, wanted.understood),
    ...(wanted.cards ?? [])
      .filter((pattern) => !has(pattern))
      .map((pattern) => `no card ${JSON.stringify(pattern)}`),
    ...(isUniform ? [] : [`not every card is ${JSON.stringify(every)}`]),
    ...(wanted.no_cards ?? []).filter(has).map((pattern) => `unwanted card ${JSON.stringify(pattern)}`),
    ...(wanted.says ?? [])
      .filter((words) => ![words].flat().some(says))
      .map((words) => `doesn't say ${words}`),
    ...(wanted.never_says ?? []).filter(says).map((words) => `says ${words}`),
    ...(['declines', 'does_not_know', 'asks'] as const)
      .filter((trait) => (wanted[trait] ?? traits[trait]) !== traits[trait])
      .map((trait) => `${trait} isn't ${wanted[trait]}`),
  ];
}

export function faultsInTurn(reply: AssistantReply, turn: Turn, names: Names): string[] {
  const options = turn.either?.map((outcome) => faultsIn(reply, outcome, names)) ?? [[]];
  return [
    ...faultsIn(
      reply,
      { ...turn, never_says: [...(turn.never_says ?? []), ...evalComplex.otherMember.split(' ')] },
      names,
    ),
    ...(options.some((faults) => faults.length === 0) ? [] : options.flat()),
  ];
}

/** Checked against the grid that the screens show. A move may overlap the booking that it moves. */
async function isFree(services: Services, card: ChatCard): Promise<boolean> {
  if (!('resource_id' in card)) return true;
  const catalog = await readCatalog(services);
  const date = openingDateOf(catalog, card.starts_at);
  const isCourt = catalog.resources.get(card.resource_id)?.type === 'court';
  const grid = await (isCourt ? readCourtGrid : readKioskGrid)(services, date);
  const row = ('courts' in grid ? grid.courts : grid.kiosks).find(({ id }) => id === card.resource_id);
  const own = card.type === 'move_booking' ? await findBooking(services.db, card.booking_id) : undefined;
  const isOpen = grid.slots.flatMap((slot, index) =>
    overlaps(slot, card)
      ? [row?.statuses[index] === 'free' || (own?.resource_id === card.resource_id && contains(own, slot))]
      : [],
  );
  return Date.parse(card.starts_at) >= services.clock.now() && isOpen.length > 0 && isOpen.every(Boolean);
}

export async function countUnfreeCards(services: Services, { cards }: AssistantReply): Promise<number> {
  return (await Promise.all(cards.map((card) => isFree(services, card)))).filter((free) => !free).length;
}
