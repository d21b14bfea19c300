import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { act, eventBody, register } from '../../test/events';
import { eventually } from '../../test/process';
import { useServer } from '../../test/server';
import { useSmtp } from '../../test/smtp';

const { mails, SMTP_URL } = await useSmtp();
const server = useServer({ env: { SMTP_URL } });
const DAY = '2027-03-12';

test("only notices that can't wait go by e-mail, and a toggle stops the mail but not the inbox", async () => {
  const { staff, padel1 } = await openComplex(server);
  const [ana, bo, cy, di] = await Promise.all(['Ana', 'Bo', 'Cy', 'Di'].map((name) => server.addUser(name)));
  await di.patch('/me', { muted_kinds: ['slot_freed'] });

  const { body: booking } = await staff.post(
    '/bookings',
    slot(padel1, DAY, '18:00', '19:00', { user_id: ana.id }),
  );
  for (const watcher of [bo, di])
    await watcher.post('/watches', {
      sport: 'padel',
      starts_at: at(DAY, '17:00'),
      ends_at: at(DAY, '20:00'),
    });
  await staff.post(`/bookings/${booking.id}/cancel`);

  const { body: event } = await staff.post('/admin/events', eventBody({ capacity: 1 }));
  const first = await register(ana, event, bo);
  await register(cy, event);
  await act(ana, 'cancel', first);

  await eventually(() => expect(mails).toHaveLength(4));
  expect(mails.map(({ to, text }) => `${to} ${text.split('\r\n\r\n')[1]}`).sort()).toEqual([
    expect.stringMatching(/^ana@.* The desk cancelled Padel 1/),
    expect.stringMatching(/^bo@.* Ana invited you/),
    expect.stringMatching(/^bo@.* Padel 1 is free/),
    expect.stringMatching(/^cy@.* A place opened up/),
  ]);
  expect((await di.get('/notifications')).body.items.map(({ kind }) => kind)).toContain('slot_freed');
});
