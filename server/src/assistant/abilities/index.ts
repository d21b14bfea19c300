import type { Ability } from '../ability';
import type { Intent } from '../request';
import { account } from './account';
import { bookingRules } from './booking-rules';
import { cancelBooking } from './cancel-booking';
import { cancelPolicy } from './cancel-policy';
import { challenge } from './challenge';
import { changePlayers } from './change-players';
import { events } from './events';
import { facility } from './facility';
import { findCourt } from './find-court';
import { findKiosk } from './find-kiosk';
import { hours } from './hours';
import { moveBooking } from './move-booking';
import { myBookings } from './my-bookings';
import { needsStaff } from './needs-staff';
import { openGames } from './open-games';
import { otherPeople } from './other-people';
import { pay } from './pay';
import { pointsRules } from './points-rules';
import { prices } from './prices';
import { recordResult } from './record-result';
import { results } from './results';
import { standing } from './standing';
import { talk } from './talk';
import { venue } from './venue';
import { watchSlot } from './watch-slot';

export const ABILITIES: { [I in Intent]: Ability<I> } = {
  account,
  booking_rules: bookingRules,
  cancel_booking: cancelBooking,
  cancel_policy: cancelPolicy,
  challenge,
  change_players: changePlayers,
  events,
  facility,
  find_court: findCourt,
  find_kiosk: findKiosk,
  hours,
  move_booking: moveBooking,
  my_bookings: myBookings,
  needs_staff: needsStaff,
  open_games: openGames,
  other_people: otherPeople,
  pay,
  points_rules: pointsRules,
  prices,
  record_result: recordResult,
  results,
  standing,
  talk,
  venue,
  watch_slot: watchSlot,
};

export const abilityOf = (intent: Intent): Ability<Intent> => ABILITIES[intent] as Ability<Intent>;
