import { expect, test } from 'vitest';
import { openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();

test('cancels that arrive together each get their own answer, and refund once', async () => {
  const { padel1, padel2 } = await openComplex(server);
  const ana = await server.addUser('Ana', { credit: 4000 });
  const bo = await server.addUser('Bo', { credit: 4000 });
  const book = async (who, court) =>
    (await who.post('/bookings', slot(court, '2027-03-12', '18:00', '19:00', { paid_by: 'credit' }))).body;
  const [hers, his] = [await book(ana, padel1), await book(bo, padel2)];
  expect([hers.paid_cents, his.paid_cents]).toEqual([4000, 4000]);

  const cancel = (who, { id }) => who.post(`/bookings/${id}/cancel`);
  const replies = await Promise.all([
    cancel(ana, hers),
    cancel(bo, hers),
    cancel(ana, hers),
    cancel(bo, his),
  ]);
  const done = { status: 200, body: { status: 'cancelled', payment_status: 'refunded' } };
  expect(replies).toMatchObject([done, { status: 404 }, done, done]);
  for (const member of [ana, bo]) expect((await member.get('/me')).body.credit_cents).toBe(4000);
});
