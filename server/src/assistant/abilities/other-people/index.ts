import type { Ability } from '../../ability';
import { focusOn, listed } from '../../answer/bookings';
import { matching, whichOf } from '../../details/bookings';
import { membersOf, peopleOf } from '../../details/people';
import { ANY_BOOKING, request } from '../../request';
import { says } from '../../understand';
import { deskCard } from '../../wording/cards';
import { namesOf } from '../../wording/phrases';

const PRIVATE = "I can't share other members' bookings or details; those are private.";

export const otherPeople: Ability<'other_people'> = {
  thread: 'bookings',
  isTask: true,

  read(clause, reading) {
    const which = whichOf(clause, reading);
    const isOwnToo = matching(reading, reading.bookings, which).some(({ user_id }) =>
      which.owner_ids.includes(user_id ?? ''),
    );
    const playsWithThem = which.people.length > 0 && matching(reading, reading.bookings, which).length > 0;
    if (playsWithThem && says(clause, 'paid')) return request('my_bookings', { about: 'cost', which });
    if (isOwnToo && says(clause, 'game')) return request('my_bookings', { which });
    return request('other_people', { people: says(clause, 'private') ? [] : peopleOf(clause) });
  },

  answer(desk, { people }) {
    const shared = people.length > 0 ? matching(desk, desk.bookings, { ...ANY_BOOKING, people }) : [];
    if (shared.length === 0) return { text: PRIVATE, cards: [deskCard(desk)] };
    return {
      text: `With ${namesOf(membersOf(desk, people))} you have${listed(desk, shared)}\n${PRIVATE}`,
      focus: focusOn(desk, shared),
    };
  },
};
