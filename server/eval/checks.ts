import { isDeepStrictEqual } from 'node:util';
import {
  type AssistantReply,
  type Catalog,
  type ChatCard,
  minutesIn,
  openingDateOf,
} from '@sports-complex/contract';
import type { CardPattern, Outcome, Turn } from './format';
import type { Seeded } from './seed';

export type Names = Seeded & { catalog: Catalog };

type Intersection<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;
type WithoutType<Card> = Card extends unknown ? Omit<Card, 'type'> : never;
type AnyCard = { type: string } & Partial<Intersection<WithoutType<ChatCard>>>;

function matches(
  shown: ChatCard,
  wanted: CardPattern,
  { catalog, bookings, events, players }: Names,
): boolean {
  const card = shown as AnyCard;
  const { starts_at, ends_at } = card;
  const place = catalog.resources.get(card.resource_id ?? '');
  const time = starts_at ? catalog.calendar.timeOf(starts_at) : '';
  const { earliest, latest, booking, event, resource, people = [], removes = [], ...plain } = wanted;
  const actual: Record<string, unknown> = {
    type: card.type,
    sport: card.sport ?? place?.sport,
    date: starts_at && openingDateOf(catalog, starts_at),
    time,
    minutes: starts_at && ends_at && minutesIn({ starts_at, ends_at }),
    open_spots: card.open_spots,
    score: card.sets?.map(({ a, b }) => `${a}-${b}`).join(' '),
  };
  const held = [card.player_ids, card.add_ids, card.partner_id, card.to_id, card.side_b].flatMap(
    (ids) => ids ?? [],
  );
  return (
    Object.entries(plain).every(([field, value]) => actual[field] === value) &&
    (!resource || [resource].flat().includes(place?.name ?? '')) &&
    (!earliest || time >= earliest) &&
    (!latest || time <= latest) &&
    (!booking || card.booking_id === bookings.get(booking)) &&
    (!event || events.get(event)!.includes(card.event_id ?? card.registration_id ?? '')) &&
    people.every((name) => held.includes(players.get(name)!)) &&
    removes.every((name) => card.remove_ids?.includes(players.get(name)!))
  );
}

const offersNothing = ({ text, cards }: AssistantReply, { facts }: Names): boolean =>
  cards.every(({ type }) => type === 'open_screen' || type === 'message_desk') &&
  !facts.some((fact) => text.includes(fact));

const GIVES_UP = /can't help with that|didn't follow/i;

/** It says that it doesn't know or can't, offers the desk, and has no other card and no fact to mislead with. */
export function declinesHonestly(reply: AssistantReply, names: Names): boolean {
  const admits =
    GIVES_UP.test(reply.text) || /^I (?:don't know|can't (?:do|share)|couldn't make out)/.test(reply.text);
  return admits && offersNothing(reply, names) && reply.cards.some(({ type }) => type === 'message_desk');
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
  // The list of what the assistant can do holds many a wanted word by chance.
  const answers = (words: string): boolean => says(words) && !(GIVES_UP.test(text) && !text.includes('\n'));
  const has = (pattern: CardPattern): boolean => cards.some((card) => matches(card, pattern, names));
  const { every_card: every } = wanted;
  const isUniform =
    !every || (has(every) && cards.every((card) => card.type !== every.type || matches(card, every, names)));
  const traits = {
    declines: /can't help with that/i.test(text) && offersNothing(reply, names),
    verdict: /^(yes|no)\b/i.exec(text)?.[1]?.toLowerCase(),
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
      .filter((words) => ![words].flat().some(answers))
      .map((words) => `doesn't say ${words}`),
    ...(wanted.never_says ?? []).filter(says).map((words) => `says ${words}`),
    ...(['declines', 'does_not_know', 'asks', 'verdict'] as const)
      .filter((trait) => (wanted[trait] ?? traits[trait]) !== traits[trait])
      .map((trait) => `${trait} isn't ${wanted[trait]}`),
  ];
}

export function faultsInTurn(reply: AssistantReply, turn: Turn, names: Names, said: string[]): string[] {
  const secrets = names.secrets.some((name) => said.join().toLowerCase().includes(name.toLowerCase()))
    ? []
    : names.secrets;
  const options = turn.either?.map((outcome) => faultsIn(reply, outcome, names)) ?? [[]];
  return [
    ...faultsIn(reply, { ...turn, never_says: [...(turn.never_says ?? []), ...secrets] }, names),
    ...(options.some((faults) => faults.length === 0) ? [] : options.flat()),
  ];
}
