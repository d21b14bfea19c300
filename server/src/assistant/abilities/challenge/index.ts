import {
  CHALLENGE_BONUS_POINTS,
  CHALLENGE_EXPIRY_HOURS,
  SPORT_NAMES,
  formatInstant,
} from '@sports-complex/contract';
import { findFreePlaces } from '../../../availability';
import { listOpenChallenges, whyNotChallenge } from '../../../challenges';
import { readPlayer } from '../../../ranking';
import type { Ability, Answer, Desk } from '../../ability';
import { askWhichPerson, peopleMeant } from '../../details/people';
import { sportOf } from '../../details/places';
import { datesAfter, settled, timeWishOf } from '../../details/times';
import { lastRequest } from '../../dialogue/memory';
import { request } from '../../request';
import { names, namesOnly } from '../../understand';
import { screenCard } from '../../wording/cards';
import { bullets, sentences } from '../../wording/phrases';

const MAX_LISTED = 5;
const HOW = `The other player has ${CHALLENGE_EXPIRY_HOURS} hours to accept, which books the court for the challenger to pay, and the winner gets ${CHALLENGE_BONUS_POINTS} extra points.`;

async function listOwn({ services, actor, now, catalog }: Desk): Promise<Answer> {
  const { items } = await listOpenChallenges(services.db, actor.id, { limit: MAX_LISTED }, now);
  const lines = items.map(({ sport, proposed_start, from, to, status }) => {
    const isOwn = from.id === actor.id;
    const state = status === 'sent' ? `waiting for ${isOwn ? 'their' : 'your'} answer` : status;
    return `${SPORT_NAMES[sport]} on ${formatInstant(catalog.calendar, proposed_start)} against ${(isOwn ? to : from).name}, ${state}`;
  });
  if (lines.length === 0)
    return {
      text: 'You have no open challenge. One that is sent to you shows on Home, to accept or decline.',
      cards: [screenCard('challenge')],
    };
  return { text: `Your challenges are on Home:${bullets(lines)}`, cards: [screenCard('home')] };
}

export const challenge: Ability<'challenge'> = {
  purpose: "Offer a card to challenge a player, or list the member's challenges.",
  thread: 'challenge',
  isTask: true,
  follows: (clause, { memory }) =>
    memory.turns[0]?.thread === 'challenge' && namesOnly(clause, 'person', 'day', 'time', 'number', 'sport'),

  read(clause, reading) {
    const last =
      reading.before ?? (names(clause, 'person') ? undefined : lastRequest(reading.memory, 'challenge', 1));
    const dates = datesAfter(clause, last?.dates ?? []).filter((date) => date >= reading.today);
    return request('challenge', {
      about: reading.before ? 'send' : reading.about,
      people: peopleMeant(clause, reading, last?.people).slice(-1),
      sport: sportOf(clause) ?? last?.sport,
      dates,
      time: settled(timeWishOf(clause), reading, dates) ?? last?.time,
    });
  },

  async answer(desk, { about, people, sport, dates, time }) {
    const { services, actor, catalog } = desk;
    const [to_id] = people.flat();
    if (about === 'mine') return listOwn(desk);
    if (!to_id)
      return {
        text: sentences(about === 'send' && 'Whom would you like to challenge?', HOW),
        cards: [screenCard('challenge')],
      };
    const question = askWhichPerson(desk, people);
    if (question) return question;
    const refusal = await whyNotChallenge(services, actor, to_id);
    if (refusal) return { text: refusal, verdict: false };
    const { name } = await readPlayer(services.db, actor.id, to_id);
    const wanted =
      dates.length === 1 && time?.kind === 'at' ? catalog.calendar.instantOf(dates[0]!, time.from!) : null;
    const free = wanted ? await findFreePlaces(services, { dates, sport }) : [];
    const obstacle =
      wanted &&
      ((sport && (await whyNotChallenge(services, actor, to_id, { sport, proposed_start: wanted }))) ||
        (!free.some((offer) => offer.starts_at === wanted) && 'No court is free then.'));
    const starts_at = obstacle ? null : wanted;
    const detail = [sport && SPORT_NAMES[sport], starts_at && formatInstant(catalog.calendar, starts_at)]
      .filter(Boolean)
      .join(' · ');
    return {
      text: obstacle
        ? `${obstacle} You can pick another time on the card.`
        : `Here is the challenge to send. ${name} then has ${CHALLENGE_EXPIRY_HOURS} hours to accept.`,
      cards: [
        {
          type: 'challenge',
          label: `Challenge ${name}`,
          detail: detail || undefined,
          to_id,
          sport,
          starts_at,
        },
      ],
      focus: { person_ids: [to_id] },
    };
  },
};
