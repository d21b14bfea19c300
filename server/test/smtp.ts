import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REJECTED = 'rejected@example.com';

/** A mail server on loopback for one file's tests. It keeps what it is sent, and refuses one address. */
export async function useSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === REJECTED ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => smtp.close());
  return { mails, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
}
