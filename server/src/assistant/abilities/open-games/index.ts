import { type ChatCard, type OpenGame, countOf, formatInstant } from '@sports-complex/contract';
import { whyNotJoinable } from '../../../games';
import type { Ability, Context } from '../../ability';
import { filterOf, isSpecific, matching, matchingExactly } from '../../details/bookings';
import { inFocus } from '../../dialogue/memory';
import { request } from '../../request';
import { names, namesOnly, says, valuesOf } from '../../understand';
import { screenCard } from '../../wording/cards';
import { describe, money, namesOf, sentences, sportName, whenPhrase } from '../../wording/phrases';

const MAX_CARDS = 4;

function wordGame(context: Context, game: OpenGame): string {
  const { players, open_spots, open_note } = game;
  const need = `${namesOf(players) || 'A game'} ${players.length > 1 ? 'need' : 'needs'} ${countOf(open_spots, 'more player')}`;
  return sentences(
    `${need} for ${sportName(game.sport)} on ${describe(context, game)}.`,
    open_note && `Their note: "${open_note}".`,
    `Your share would be ${money(context, game.share_cents)}.`,
  );
}

function joinCard(context: Context, game: OpenGame): ChatCard {
  return {
    type: 'join_game',
    label: `Join ${sportName(game.sport)}, ${formatInstant(context.catalog.calendar, game.starts_at)}`,
    detail: [game.open_note, `${money(context, game.share_cents)} each`].filter(Boolean).join(' · '),
    booking_id: game.id,
  };
}

export const openGames: Ability<'open_games'> = {
  purpose: "Other members' games that need players, to join.",
  thread: 'games',
  isTask: true,
  weigh(clause, context) {
    const which = filterOf(
      clause,
      clause.details.filter(({ stance }) => stance === 'wanted'),
      context,
    );
    if (!isSpecific(which)) return context.memory.turns[0]?.thread === 'games' ? 2.5 : 1;
    const isTheirs =
      matchingExactly(context, context.bookings, which).length === 0 &&
      matchingExactly(context, context.games, which).length > 0;
    return isTheirs
      ? names(clause, 'person')
        ? 12
        : 2
      : says(clause, 'latest', 'soonest', 'cheapest')
        ? 0.3
        : 0.8;
  },
  follows: (clause) => namesOnly(clause, 'day', 'sport', 'choice'),

  read(clause, reading) {
    const details = clause.details.filter(({ stance, kind }) => stance === 'wanted' && kind !== 'number');
    const which = { ...filterOf(clause, details, reading), dates: clause.when.dates, type: null };
    const shown = inFocus(reading.memory, 'game_ids') ?? [];
    const [choice] = valuesOf(clause, 'choice');
    const pointedAt = choice === undefined ? shown : [shown.at(choice) ?? []].flat();
    const refersBack =
      !isSpecific({ ...which, people: [] }) &&
      pointedAt.length > 0 &&
      (reading.about !== 'find' || choice !== undefined);
    return request('open_games', {
      about: reading.about,
      which: { ...which, booking_ids: refersBack ? pointedAt : null },
    });
  },

  async answer(desk, { which, about }) {
    const { services, actor, games: all } = desk;
    const withNamed = matching(desk, all, which);
    const fitting = withNamed.length > 0 ? withNamed : matching(desk, all, { ...which, people: [] });
    const shown = (fitting.length > 0 ? fitting : all).slice(0, MAX_CARDS);
    const refusals = await Promise.all(shown.map(({ id }) => whyNotJoinable(services, actor, { id })));
    const cards = shown.filter((_, index) => !refusals[index]).map((game) => joinCard(desk, game));
    const focus = { game_ids: shown.map(({ id }) => id), booking_ids: [] };
    if (fitting.length === 0) {
      const none = `${sentences('There is no open', which.sport && sportName(which.sport), 'game', whenPhrase(desk, which) || 'at the moment')}.`;
      const own = 'You can book a court and open its spots to other members.';
      return {
        text: sentences(none, cards.length > 0 && 'These others need players.', own),
        cards: [...cards, screenCard('courts')],
        verdict: false,
        focus,
        prompts: ['Find a court'],
      };
    }
    const isList = shown.length > 1 && about !== 'about';
    return {
      text: sentences(
        isList
          ? `${fitting.length} games need players.`
          : shown.map((game) => wordGame(desk, game)).join('\n'),
        cards.length === 0 && refusals[0],
      ),
      verdict: about === 'about' ? undefined : cards.length > 0,
      prompts: isList ? ["Who's playing?"] : ['Any others?'],
      cards,
      focus,
    };
  },
};
