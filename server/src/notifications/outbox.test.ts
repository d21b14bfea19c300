import { DAY, MINUTE } from '@sports-complex/contract';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { eventually } from '../../test/process';
import { START, startServer, useServer } from '../../test/server';
import { useSmtp } from '../../test/smtp';
import { createMailer } from '../core/mailer';
import { write } from '../core/write';
import { notify } from './notify';

const { mails, state, SMTP_URL } = await useSmtp();
const env = { SMTP_URL, LOG_LEVEL: 'error' };
const server = useServer({ env });
let staff, ana;
beforeEach(async () => {
  mails.length = 0;
  ({ staff } = await openComplex(server));
  ana = await server.addUser('Ana');
});

const urgent = ({ id }, text) => ({
  user_id: id,
  kind: 'account',
  text,
  link: { type: 'credit' },
  urgent: true,
});
const tell = (member, ...texts) =>
  write(server.services, (tx) =>
    notify(
      tx,
      texts.map((text) => urgent(member, text)),
    ),
  );
const numbered = (count) => Array.from({ length: count }, (_, index) => `Notice ${index}`);
const subjects = () => mails.map(({ text }) => /^Subject: (.*)/m.exec(text.replace(/\r\n /g, ' '))[1]);
const shown = async () => (await staff.get('/admin/upkeep')).body.mail;
const staffSee = (mail) => eventually(async () => expect(await shown()).toMatchObject(mail));
const outboxEmpties = () =>
  eventually(async () =>
    expect(await server.services.db.selectFrom('outbox').selectAll().execute()).toEqual([]),
  );

test('a hundred mails at once each arrive once, through few connections and two processes', async () => {
  const { db, snapshot } = server.services;
  const other = await startServer({ env, database: { db, snapshot, listen() {}, close() {} } });
  onTestFinished(other.close);
  await tell(ana, ...numbered(100));
  await outboxEmpties();
  expect(subjects().sort()).toEqual(numbered(100).sort());
});

test('a write that is rolled back sends nothing', async () => {
  const failing = write(server.services, (tx) =>
    notify(tx, [urgent(ana, 'Never')]).then(() => Promise.reject(new Error('No'))),
  );
  await expect(failing).rejects.toThrow('No');
  await tell(ana, 'The St. Patrick Cup is cancelled. Your fee is back.');
  await outboxEmpties();
  expect(subjects()).toEqual(['The St. Patrick Cup is cancelled. Your fee is back.']);
});

test.each(['refusing', 'hanging'])(
  'staff see a %s mail server, and mail goes within a minute after',
  async (mood) => {
    state.mood = mood;
    await tell(ana, 'Rain');
    await staffSee({ trouble: { since: START }, unsent: [{ name: 'Ana', text: 'Rain', will_retry: true }] });
    state.mood = 'working';
    await server.setClock(Date.parse(START) + MINUTE);
    await staffSee({ trouble: null, unsent_count: 0 });
    expect(subjects()).toEqual(['Rain']);
  },
);

test('mail that failed while the clock was ahead goes once it is put right', async () => {
  state.mood = 'refusing';
  await server.setClock(Date.parse(START) + 31 * DAY);
  await tell(ana, 'Rain');
  await staffSee({ unsent_count: 1 });
  state.mood = 'working';
  await server.setClock(START);
  await outboxEmpties();
});

test('staff can test the mail server, and have waiting mail tried at once', async () => {
  state.mood = 'refusing';
  expect((await staff.post('/admin/upkeep/mail/test')).body).toEqual({ sent: false });
  expect((await shown()).trouble.fault).toContain('Come back later');
  await tell(ana, 'Rain');
  await staffSee({ unsent_count: 1 });
  state.mood = 'working';
  await staff.post('/admin/upkeep/mail/retry');
  await staffSee({ trouble: null, unsent_count: 0 });
});

test('a refused address is listed for staff, without calling all mail broken', async () => {
  await tell(await server.addUser('Rejected'), 'Rain');
  await staffSee({ trouble: null, unsent: [{ name: 'Rejected', will_retry: false }] });
  await staff.post('/admin/upkeep/mail/dismiss', { numbers: [(await shown()).unsent[0].number] });
  expect((await shown()).unsent).toEqual([]);
});

test('a password is sent without TLS only to a host named as loopback', async () => {
  async function sendAs(login, host) {
    const mailer = createMailer({ SMTP_URL: SMTP_URL.replace('127.0.0.1', `${login}:secret@${host}`) });
    await mailer
      .send({ senderName: 'Club', to: ana.email, subject: 'Hello', text: 'Hello' })
      .finally(mailer.close);
  }
  // This test's own server, under a spelling that isn't taken for loopback.
  await expect(sendAs('far', '[::ffff:127.0.0.1]')).rejects.toThrow(/STARTTLS|EAFNOSUPPORT/);
  await sendAs('near', '127.0.0.1');
  expect(state.logins).toEqual(['near']);
});
