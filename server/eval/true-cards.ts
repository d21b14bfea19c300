import { type ChatCard, isAllowed, judgeOrder, openingDateOf } from '@sports-complex/contract';
import { readCourtGrid, readKioskGrid } from '../src/availability';
import { loadBooking, whyNotBookable, whyNotMovable, whyPlayersCannotChange } from '../src/bookings';
import { whyNotChallenge } from '../src/challenges';
import { readCatalog } from '../src/complex';
import type { Actor, Services } from '../src/core/services';
import { whyNotJoinable } from '../src/games';
import { whyNotRecordable } from '../src/matches';
import { listDebtsOf } from '../src/payments';

/** Whether the server would do what a card offers, by the rules that its own routes apply. Nothing is written. */
export async function isTrue(services: Services, actor: Actor, card: ChatCard): Promise<boolean> {
  const [catalog, now] = [await readCatalog(services), services.clock.now()];
  const booking =
    'booking_id' in card && card.booking_id ? await loadBooking(services.db, card.booking_id, now) : null;
  switch (card.type) {
    case 'book_court':
    case 'reserve_kiosk': {
      const grid = await (card.type === 'book_court' ? readCourtGrid : readKioskGrid)(
        services,
        openingDateOf(catalog, card.starts_at),
      );
      const { refusal } = judgeOrder(
        catalog,
        grid,
        { ...card, price_cents: null, expected_price_cents: card.price_cents },
        { now },
      );
      return !refusal && !(await whyNotBookable(services, actor, card));
    }
    case 'move_booking':
      return !(await whyNotMovable(services, actor, card.booking_id, card));
    case 'cancel_booking':
      return isAllowed('cancel', booking!, actor, now);
    case 'change_players':
      return card.remove_ids.includes(actor.id)
        ? isAllowed('leave', booking!, actor, now)
        : !(await whyPlayersCannotChange(services, actor, card.booking_id, card));
    case 'join_game':
      return !(await whyNotJoinable(services, actor, { id: card.booking_id }));
    case 'pay':
      return booking
        ? isAllowed('pay', booking, actor, now)
        : (await listDebtsOf(services, actor.id)).items.some(({ id }) => id === card.registration_id);
    case 'challenge': {
      const { sport, starts_at } = card;
      return !(await whyNotChallenge(
        services,
        actor,
        card.to_id,
        sport && starts_at ? { sport, proposed_start: starts_at } : undefined,
      ));
    }
    case 'record_result': {
      const isWhole = card.sets.length > 0 && card.side_a.length === card.side_b.length;
      return isWhole
        ? !(await whyNotRecordable(services, actor, { ...card, sport: booking!.sport! }))
        : !booking!.match_id;
    }
    case 'watch_slot':
      return Date.parse(card.starts_at) > now && card.starts_at < card.ends_at;
    default:
      return true;
  }
}
