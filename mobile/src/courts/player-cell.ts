import {
  type Booking,
  type Grid,
  type Place,
  type SlotStatus,
  isTooLateToBook,
} from '@sports-complex/contract';
import { type CellView, blockReasonAt } from '@/availability';

type Facts = {
  status: SlotStatus | undefined;
  price: string;
  own?: Booking;
  watching?: boolean;
  now: number;
  asStaff: boolean;
};

/** A slot as a player sees it. The live status wins over the player's own list, which may lag. */
export function playerCell(
  grid: Grid,
  place: Place,
  { status, price, own, watching, now, asStaff }: Facts,
): CellView {
  if (own && status === 'booked') return { look: 'filled', text: 'Yours', icon: 'checkmark', label: 'yours' };
  if (own && status === 'held') return { look: 'filled', text: 'Your hold', label: 'your hold' };
  if (isTooLateToBook(place, now, asStaff))
    return { look: 'past', text: 'Past', label: 'past', disabled: true };
  if (status === 'free') return { look: 'free', text: price, label: `free, ${price}` };
  if (status === 'blocked') {
    const reason = blockReasonAt(grid, place);
    return { look: 'blocked', text: reason, label: `blocked, ${reason}` };
  }
  const look = status === 'held' ? 'held' : 'booked';
  if (watching) return { look, text: 'Watching', icon: 'notifications', label: `${look}, watching` };
  return look === 'held'
    ? { look, text: 'Held', icon: 'time-outline', label: look }
    : { look, text: 'Booked', label: look };
}
