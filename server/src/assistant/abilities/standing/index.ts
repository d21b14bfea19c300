import { type RankingRow, type SportStanding, countOf, formatDate } from '@sports-complex/contract';
import { readRanking, standingsOf } from '../../../ranking';
import type { Ability, Answer, Desk } from '../../ability';
import { askWhichPerson, membersOf, peopleOf } from '../../details/people';
import { sportOf } from '../../details/places';
import { type RequestOf, request } from '../../request';
import { namesOnly } from '../../understand';
import { screenCard } from '../../wording/cards';
import { bullets, sentences, sportName } from '../../wording/phrases';

type Question = RequestOf<'standing'>;

const TOP = 5;

const tally = ({ points, wins, losses }: SportStanding | RankingRow): string =>
  `${countOf(points, 'point')} (${countOf(wins, 'win')}, ${countOf(losses, 'loss', 'losses')})`;

async function wordPlayer(
  { services }: Desk,
  { sport }: Question,
  id: string,
  subject: string,
): Promise<string> {
  const standings = (await standingsOf(services.db, id)).filter((one) => one.sport === (sport ?? one.sport));
  const lines = standings.map(
    (one) => `${subject} #${one.position} in ${sportName(one.sport)} with ${tally(one)}.`,
  );
  return (
    sentences(...lines) || `${sentences(`${subject} not ranked`, sport && `in ${sportName(sport)}`)} yet.`
  );
}

async function word(desk: Desk, question: Question): Promise<Answer> {
  const { services, actor, today } = desk;
  const { about, people } = question;
  const { items, season, sport, me } = await readRanking(services.db, actor.id, {
    sport: question.sport ?? undefined,
    scope: 'all',
    limit: TOP,
  });
  const [leader, ...rest] = items;
  if (about === 'season')
    return {
      text:
        season && season.ends_on >= today
          ? `The season's last day is ${formatDate(season.ends_on)} ${season.ends_on.slice(0, 4)}.`
          : 'The season runs until staff open the next.',
    };
  const own = await wordPlayer(desk, question, actor.id, "You're");
  if (people.length > 0) {
    const others = await Promise.all(
      membersOf(desk, people).map(({ id, name }) => wordPlayer(desk, question, id, `${name} is`)),
    );
    return { text: sentences(...others, me && own), focus: { person_ids: people.flat() } };
  }
  if (about === 'mine') {
    const gap = leader && me && leader.points - me.points;
    return {
      text: sentences(
        own,
        gap && `That is ${gap} behind ${leader.name}, who leads.`,
        !me && 'Play a match to join the ranking.',
      ),
      verdict: me ? undefined : false,
    };
  }
  if (!leader)
    return {
      text: `Nobody is ranked in ${sportName(sport)} yet, so you're not ranked either. Play a match to join the ranking.`,
    };
  const chasers =
    rest.length > 0
      ? ` Then come:${bullets(rest.map((row) => `#${row.position} ${row.name}, ${countOf(row.points, 'point')}`))}`
      : '';
  return {
    text: `${leader.name} leads in ${sportName(sport)} with ${tally(leader)}.${chasers}`,
    focus: { person_ids: [leader.user_id], sport },
  };
}

export const standing: Ability<'standing'> = {
  purpose: "The ranking: the member's place, another player's, or who leads.",
  thread: 'ranking',
  follows: (clause) => namesOnly(clause, 'sport', 'person'),
  read: (clause, { about, before }) =>
    request('standing', { about, sport: sportOf(clause) ?? before?.sport, people: peopleOf(clause) }),
  answer: async (desk, question) =>
    askWhichPerson(desk, question.people) ?? {
      ...(await word(desk, question)),
      cards: [screenCard('ranking')],
      prompts: ['How are points earned?', 'Challenge a player', 'Record a result'],
    },
};
