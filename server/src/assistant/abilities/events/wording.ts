import {
  type EventDetail,
  type ListedEvent,
  areInvitesOpen,
  formatEventTimes,
  formatInstant,
  formatSpotsLeft,
  isRegistrationOpen,
} from '@sports-complex/contract';
import type { Answer, Context } from '../../ability';
import { dontKnow } from '../../answer/facts';
import { membersOf } from '../../details/people';
import type { RequestOf } from '../../request';
import { deskCard } from '../../wording/cards';
import { money, namesOf, sentences } from '../../wording/phrases';

const MAX_QUOTED = 400;
const MAX_NAMED = 12;

const excerpt = (text: string): string =>
  text.length > MAX_QUOTED
    ? `${text.slice(0, text.lastIndexOf(' ', MAX_QUOTED))}… (more in the event)`
    : text;
const isEntered = ({ registered }: EventDetail, person: { name: string }): boolean =>
  registered.some(({ name }) => name === person.name);

export function canPartner({ now }: Context, event: EventDetail, person: { name: string }): boolean {
  const own = event.my_registration;
  return (
    !isEntered(event, person) &&
    (own ? !own.partner_accepted && areInvitesOpen(event, now) : isRegistrationOpen(event, now))
  );
}

function fee(context: Context, { fee_cents, format }: ListedEvent): string {
  return fee_cents === 0
    ? 'is free to enter'
    : `costs ${money(context, fee_cents)} per ${format === 'pair' ? 'pair' : 'person'}`;
}

function places({ now }: Context, event: ListedEvent): string {
  if (!isRegistrationOpen(event, now)) return 'Registration has closed.';
  return event.spots_left === 0
    ? 'It is full, but there is a waitlist.'
    : `${formatSpotsLeft(event)}, of ${event.capacity}.`;
}

export function wordOwnEntry({ catalog }: Context, event: ListedEvent): string {
  const { my_registration: own, invites } = event;
  const it = `${event.title}, ${formatEventTimes(catalog.calendar, event)}`;
  if (own?.status === 'confirmed') return `You're registered for ${it}.`;
  if (own?.status === 'waitlisted')
    return `You're number ${own.waitlist_position} on the waitlist for ${it}.`;
  if (own?.status === 'invited') return `Your place in ${it}, is held until your partner accepts.`;
  return invites[0]
    ? `${invites[0].user.name} has invited you to ${it}.`
    : `You aren't registered for ${it}.`;
}

function wordPlayers(context: Context, event: EventDetail, people: string[][]): Answer {
  const { registered, title } = event;
  const asked = membersOf(context, people);
  const rest = registered.length > MAX_NAMED ? [{ name: `${registered.length - MAX_NAMED} more` }] : [];
  const absent = asked.filter((person) => !isEntered(event, person));
  return {
    text: sentences(
      absent.length > 0 && `${namesOf(absent)} ${absent.length > 1 ? "aren't" : "isn't"} on the list.`,
      registered.length > 0
        ? `Registered for ${title}: ${namesOf([...registered.slice(0, MAX_NAMED), ...rest])}.`
        : `Nobody has registered for ${title} yet.`,
    ),
    verdict: asked.length > 0 ? absent.length === 0 : undefined,
  };
}

function wordEntering(context: Context, event: EventDetail, people: string[][]): string {
  const [partner] = membersOf(context, people);
  if (event.my_registration || event.invites.length > 0)
    return sentences(wordOwnEntry(context, event), partner && places(context, event));
  if (!isRegistrationOpen(event, context.now)) return `Registration for ${event.title} has closed.`;
  return sentences(
    event.spots_left === 0
      ? `${event.title} is full, but you can join its waitlist from the card.`
      : `Open the card to register for ${event.title}.`,
    `It ${fee(context, event)}.`,
    partner && isEntered(event, partner) && `${partner.name} is already registered.`,
    !partner && event.format === 'pair' && 'Who is your partner?',
  );
}

/** The one thing that was asked about an event. */
export function wordEvent(
  context: Context,
  event: EventDetail,
  { about, people, passage, dates }: RequestOf<'events'>,
): Answer {
  const { calendar } = context.catalog;
  const { title, description, rules, my_registration: own } = event;
  const when = `${title} is on ${formatEventTimes(calendar, event)}`;
  const closes = formatInstant(calendar, event.registration_closes);
  const isOpen = isRegistrationOpen(event, context.now);
  const page = sentences(excerpt(description), rules && `Rules: ${excerpt(rules)}`);
  switch (about) {
    case 'list':
      return {
        text: sentences(
          `${when}, and ${fee(context, event)}.`,
          event.spots_left === 0 && places(context, event),
          passage,
        ),
      };
    case 'about':
      return {
        text: [`${when}, and ${fee(context, event)}. ${places(context, event)}`, page]
          .filter(Boolean)
          .join('\n\n'),
      };
    case 'when':
      return {
        text: `${when}.`,
        verdict: dates.length > 0 ? dates.includes(calendar.dateOf(event.starts_at)) : undefined,
      };
    case 'fee':
      return {
        text: sentences(
          `${title} ${fee(context, event)}.`,
          own &&
            event.fee_cents > 0 &&
            (own.due_cents > 0 ? 'Yours is not paid yet.' : 'Nothing is due from you.'),
        ),
      };
    case 'deadline':
      return { text: `Registration for ${title} ${isOpen ? 'closes' : 'closed'} on ${closes}.` };
    case 'places':
      return { text: sentences(`${title}: ${places(context, event)}`, own && wordOwnEntry(context, event)) };
    case 'who':
      return wordPlayers(context, event, people);
    case 'mine':
      return {
        text: wordOwnEntry(context, event),
        verdict: own ? own.status === 'confirmed' || undefined : false,
      };
    case 'enter':
      return { text: wordEntering(context, event, people) };
    case 'leave':
      return {
        text: sentences(
          own
            ? `You can withdraw from ${title} on its page.`
            : `${wordOwnEntry(context, event)} ${places(context, event)}`,
          event.fee_cents > 0 &&
            `A fee is refunded as credit until ${own?.refund_until && own.refund_until > event.registration_closes ? formatInstant(calendar, own.refund_until) : `registration closes, on ${closes}`}.`,
        ),
      };
    case 'partner':
      return event.format === 'pair'
        ? {
            text: `${title} is for pairs: you register with a partner, who then accepts. The desk may know of someone.`,
            cards: [deskCard(context)],
          }
        : { text: `You need no partner for ${title}: each person registers alone.` };
    case 'ask':
      if (passage) return { text: `${title}: ${passage}`, cards: [deskCard(context)] };
      if (!page || page.length > MAX_QUOTED || context.memory.reply.endsWith(`says: ${page}`))
        return dontKnow(context);
      return {
        text: `I don't know for sure, but the desk will. The event's page says: ${page}`,
        cards: [deskCard(context)],
      };
  }
}
