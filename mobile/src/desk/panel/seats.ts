import type { StaffBooking } from '@sports-complex/contract';

/** One person in a booking. A guest pays as the owner, and a walk-in as nobody. */
export type Seat = {
  name: string;
  photo_url: string | null;
  payer_id: string | null;
  isGuest: boolean;
  /** Null for a guest of whom it isn't known whether they or their host paid. */
  due_cents: number | null;
};

function hostAndGuests(booking: StaffBooking, othersPaid: number): Seat[] {
  const { user_id: payer_id, guests, share_cents, price_cents, open_spots, players } = booking;
  const owner = players.find(({ id }) => id === payer_id);
  const paid = booking.paid_cents - othersPaid;
  const theirPart = price_cents - share_cents * (players.length - (owner ? 1 : 0) + open_spots);
  const left = Math.max(0, theirPart - paid);
  const guestOwes = left === 0 ? 0 : paid === 0 ? share_cents : null;
  return [
    {
      name: booking.player_name,
      photo_url: owner?.photo_url ?? null,
      payer_id,
      isGuest: false,
      due_cents: left - (guestOwes ?? 0) * guests.length,
    },
    ...guests.map((name) => ({ name, photo_url: null, payer_id, isGuest: true, due_cents: guestOwes })),
  ];
}

/** Everyone in a booking with what they still owe: the owner, their guests, then the other members. */
export function seatsOf(booking: StaffBooking): Seat[] {
  const others = booking.players.filter(({ id }) => id !== booking.user_id);
  const othersPaid = others.reduce((sum, { paid_cents }) => sum + paid_cents, 0);
  return [
    ...hostAndGuests(booking, othersPaid),
    ...others.map(({ id, name, photo_url, share_cents, paid_cents }) => ({
      name,
      photo_url,
      payer_id: id,
      isGuest: false,
      due_cents: Math.max(0, share_cents - paid_cents),
    })),
  ].map((seat) => ({ ...seat, due_cents: seat.due_cents && Math.min(seat.due_cents, booking.due_cents) }));
}

/** The next share of each who owes. What a host owes for guests too is taken a share at a time. */
export function sharesToTake(booking: StaffBooking): (Seat & { due_cents: number })[] {
  const { share_cents } = booking;
  return seatsOf(booking).map((seat) => {
    const due = seat.due_cents ?? 0;
    return { ...seat, due_cents: due >= 2 * share_cents ? share_cents : due };
  });
}
