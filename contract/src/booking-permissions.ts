import { HOLD_MINUTES } from './booking-rules';
import type { Booking } from './bookings';
import { toInstant } from './calendar';
import type { Role } from './users';
import { countOf } from './wording';

export type BookingReader = { id: string; role: Role };

/** With the code `forbidden` it is not this reader's to do; with any other, not now. */
export type Denial = { code: string; message: string };

type Part = 'owner' | 'opponent' | 'player';

export function partIn(
  booking: Pick<Booking, 'user_id' | 'opponent_id' | 'players'>,
  userId: string,
): Part | null {
  if (booking.user_id === userId) return 'owner';
  if (booking.opponent_id === userId) return 'opponent';
  return booking.players.some(({ id }) => id === userId) ? 'player' : null;
}

export function maySeeBooking(booking: Booking, reader: BookingReader): boolean {
  return reader.role === 'staff' || partIn(booking, reader.id) !== null;
}

type Timed = Pick<Booking, 'status' | 'cancel_reason' | 'hold_expires_at' | 'ends_at'>;

/** A hold lapses and a game is completed by the clock alone, so nothing depends on when a sweep or a fetch ran. */
export function bookingAsOf<T extends Timed>(booking: T, now: number): T {
  if (booking.hold_expires_at && Date.parse(booking.hold_expires_at) <= now)
    return { ...booking, status: 'cancelled', cancel_reason: 'hold_lapsed', hold_expires_at: null };
  if (booking.status === 'confirmed' && Date.parse(booking.ends_at) <= now)
    return { ...booking, status: 'completed' };
  return booking;
}

type Moment = { booking: Booking; part: Part | null; asStaff: boolean; now: string };
type Condition = (moment: Moment) => Denial | false;

export function whyNotStanding({ status, cancel_reason }: Booking): Denial | null {
  if (status !== 'cancelled') return null;
  return cancel_reason === 'hold_lapsed'
    ? { code: 'hold_lapsed', message: `The hold ran out after ${HOLD_MINUTES} minutes. Book the slot again.` }
    : { code: 'cancelled', message: 'This booking is cancelled.' };
}

const stands: Condition = ({ booking }) => whyNotStanding(booking) ?? false;

const isMovable: Condition = ({ booking: { status } }) =>
  status !== 'confirmed' &&
  (status === 'held'
    ? { code: 'held', message: "A hold can't be moved. Pay for it or switch to the desk first." }
    : { code: 'not_upcoming', message: `This booking is ${status}, so it can't be moved.` });

const isNotHeld: Condition = ({ booking }) =>
  booking.status === 'held' && {
    code: 'held',
    message: 'This booking is only held. It must be confirmed first.',
  };

const isNotAnothersHold: Condition = (moment) => moment.part !== 'owner' && isNotHeld(moment);

function isInTimeToBe(verb: 'cancelled' | 'moved'): Condition {
  return ({ booking: { status, cancel_until, cancel_notice_hours: hours }, asStaff, now }) => {
    if (asStaff || status === 'held' || now <= cancel_until) return false;
    const deadline = hours > 0 ? `${countOf(hours, 'hour')} before it starts` : 'it starts';
    return {
      code: 'too_late',
      message: `A booking can be ${verb} until ${deadline}, and that time has passed. Ask at the desk.`,
    };
  };
}

/** Losing the opponent cancels a challenge's game. */
const opponentIsInTime: Condition = (moment) =>
  moment.part === 'opponent' && isInTimeToBe('cancelled')(moment);

/** The desk often learns who plays only as they walk in. */
const hasNotStarted: Condition = ({ booking, asStaff, now }) =>
  now >= (asStaff ? booking.ends_at : booking.starts_at) && {
    code: 'started',
    message: `This game has ${now >= booking.ends_at ? 'ended' : 'started'}, so its players can't change.`,
  };

type Permission = { who: (Part | 'staff')[]; othersAreTold: string; when: Condition[] };

const OWNER_OR_STAFF: Permission['who'] = ['owner', 'staff'];
const PLAYERS: Permission['who'] = ['owner', 'opponent', 'player'];

const PERMISSIONS = {
  cancel: {
    who: ['owner', 'opponent', 'staff'],
    othersAreTold: 'Only the player who booked can cancel this. You can leave the game.',
    when: [stands, isInTimeToBe('cancelled')],
  },
  move: {
    who: OWNER_OR_STAFF,
    othersAreTold: 'Only the player who booked can move this.',
    when: [isMovable, isInTimeToBe('moved')],
  },
  lengthen: {
    who: OWNER_OR_STAFF,
    othersAreTold: 'Only the player who booked can extend this.',
    when: [isMovable],
  },
  confirm: {
    who: OWNER_OR_STAFF,
    othersAreTold: 'Only the player who booked can confirm this.',
    when: [stands],
  },
  change_players: {
    who: OWNER_OR_STAFF,
    othersAreTold: 'Only the player who booked can change the players. You can send the link.',
    when: [stands, hasNotStarted],
  },
  leave: {
    who: ['opponent', 'player'],
    othersAreTold: "The player who booked can't leave. Cancel the booking instead.",
    when: [stands, hasNotStarted, opponentIsInTime],
  },
  pay: {
    who: PLAYERS,
    othersAreTold: 'Only its players can pay for this.',
    when: [stands, isNotAnothersHold],
  },
  pay_share: { who: PLAYERS, othersAreTold: 'Only its players have a share.', when: [stands, isNotHeld] },
} satisfies Record<string, Permission>;

export type BookingAction = keyof typeof PERMISSIONS;

/** The server refuses with this, and the app offers only what passes it. */
export function whyNotAllowed(
  action: BookingAction,
  booking: Booking,
  reader: BookingReader,
  now: number,
): Denial | null {
  const { who, othersAreTold, when }: Permission = PERMISSIONS[action];
  const part = partIn(booking, reader.id);
  const asStaff = reader.role === 'staff';
  if (!who.some((allowed) => allowed === part || (allowed === 'staff' && asStaff)))
    return { code: 'forbidden', message: othersAreTold };
  const moment = { booking: bookingAsOf(booking, now), part, asStaff, now: toInstant(now) };
  return when.map((condition) => condition(moment)).find((denial) => denial !== false) ?? null;
}

export function isAllowed(...question: Parameters<typeof whyNotAllowed>): boolean {
  return whyNotAllowed(...question) === null;
}
