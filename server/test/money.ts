import { expect } from 'vitest';
import { slot } from './complex';
import { useClub } from './events';

export const TODAY = '2027-03-10';
export const NOTHING_TAKEN = { cash: 0, card: 0, transfer: 0, other: 0 };

export async function bodyOf(call) {
  const { status, body } = await call;
  expect(status, body.message).toBe(200);
  return body;
}

/** The club of `useClub`, with the steps of its desk. A booking is on Padel 1 on Friday, for $40. */
export function useCounter(server) {
  const club = useClub(server);
  return Object.assign(club, {
    book: (fields, hour = 18) =>
      bodyOf(
        club.staff.post('/bookings', slot(club.padel1, '2027-03-12', `${hour}:00`, `${hour + 1}:00`, fields)),
      ),
    take: (booking, amount_cents, method, payer = undefined) =>
      club.staff.post('/admin/payments', {
        booking_id: booking.id,
        amount_cents,
        method,
        payer_id: payer?.id,
      }),
    undo: (payment) => club.staff.post(`/admin/payments/${payment.id}/reverse`),
    cancel: (booking) => bodyOf(club.staff.post(`/bookings/${booking.id}/cancel`)),
    topUp: (member, amount_cents, method = undefined) =>
      club.staff.post(`/admin/users/${member.id}/credit`, { amount_cents, method }),
    billOf: (booking) => bodyOf(club.staff.get(`/admin/payments?booking_id=${booking.id}`)),
    report: (from = TODAY, to = from) => bodyOf(club.staff.get(`/admin/money?from=${from}&to=${to}`)),
    /** Only the methods by which something was taken. */
    async taken(...days) {
      const { taken_cents } = await club.report(...days);
      return Object.fromEntries(Object.entries(taken_cents).filter(([, cents]) => cents !== 0));
    },
  });
}
