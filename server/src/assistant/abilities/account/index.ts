import { searchPlayers } from '../../../ranking';
import type { Ability } from '../../ability';
import { request } from '../../request';
import { deskCard, screenCard } from '../../wording/cards';
import { namesOf } from '../../wording/phrases';

const MAX_NAMED = 8;

export const account: Ability<'account'> = {
  purpose: "The member's settings and friends.",
  thread: 'account',
  read: (_, { about }) => request('account', { about }),

  async answer(desk, { about }) {
    if (about === 'settings') {
      return {
        text: 'Your name, photo, phone, password and notifications are in Settings, where you can also sign out or request that your data be deleted. The desk can change your e-mail.',
        cards: [screenCard('settings'), deskCard(desk)],
      };
    }
    const { items, next_cursor } = await searchPlayers(desk.services.db, desk.actor, {
      q: '',
      friendsOnly: true,
      limit: MAX_NAMED,
    });
    const friends =
      items.length > 0
        ? `Your friends ${next_cursor ? 'include' : 'are'} ${namesOf(items)}.`
        : 'You have no friends listed yet.';
    return {
      text: `${friends} Add or remove one on their profile.`,
      cards: [screenCard('friends'), screenCard('players')],
    };
  },
};
