import {
  type Block,
  type Calendar,
  type DeskBooking,
  type Place,
  type SlotStatus,
  type Span,
  isTooLateToBook,
} from '@sports-complex/contract';
import { type CellView, sharesSlot } from '@/availability';

export type DeskCell =
  | { kind: 'free' | 'past' | 'loading' }
  | { kind: 'booking'; booking: DeskBooking }
  | { kind: 'block'; block: Block };

type Known = { bookings: DeskBooking[]; blocks: Block[]; now: number };

/** The live grid says whether a slot is taken; the desk's list, which arrives a moment later, says by whom. */
export function deskCellAt(
  place: Place,
  status: SlotStatus | undefined,
  { bookings, blocks, now }: Known,
): DeskCell {
  if (status === 'free') return { kind: isTooLateToBook(place, now, true) ? 'past' : 'free' };
  const block = blocks.find((other) => sharesSlot(other, place));
  if (block) return { kind: 'block', block };
  const booking = bookings.find((other) => sharesSlot(other, place));
  return booking ? { kind: 'booking', booking } : { kind: 'loading' };
}

export function paymentNote(booking: DeskBooking, money: (cents: number) => string): string {
  if (booking.status === 'held') return 'Paying in app';
  const note = booking.payment_status === 'paid' ? 'Paid' : `Owes ${money(booking.price_cents)}`;
  return booking.no_show ? `No-show · ${note}` : note;
}

type Wording = { money: (cents: number) => string; calendar: Calendar };

export function viewOf(cell: DeskCell, slot: Span, { money, calendar }: Wording): CellView {
  switch (cell.kind) {
    case 'free':
      return { look: 'free', text: '+', label: 'free' };
    case 'past':
      return { look: 'past', text: 'Past', label: 'past', disabled: true };
    case 'loading':
      return { look: 'booked', text: 'Booked', label: 'booked', disabled: true };
    case 'block':
      return { look: 'blocked', text: cell.block.reason, label: `blocked, ${cell.block.reason}` };
    case 'booking': {
      const { player_name, payment_status, starts_at } = cell.booking;
      const note = paymentNote(cell.booking, money);
      return {
        look: payment_status === 'paid' ? 'tinted' : 'held',
        text: player_name,
        // What is owed shows once, so that a long booking doesn't read as two debts.
        detail: starts_at < slot.starts_at ? `from ${calendar.timeOf(starts_at)}` : note,
        label: `${player_name}, ${note}`,
      };
    }
  }
}
