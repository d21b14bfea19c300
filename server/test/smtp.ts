import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach } from 'vitest';

export const REJECTED = 'rejected@example.com';
const MAX_CONNECTIONS = 10;

const answer = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A mail server on loopback for one file's tests. It keeps what it is sent, allows few connections, offers no TLS
 * and refuses one address. Set `state.mood` to 'refusing' or 'hanging' for the rest of a test.
 */
export async function useSmtp() {
  const mails = [];
  const state = { mood: 'working', logins: [] };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    maxClients: MAX_CONNECTIONS,
    closeTimeout: 100,
    onAuth({ username }, _session, done) {
      state.logins.push(username);
      done(null, { user: username });
    },
    onMailFrom(_sender, _session, done) {
      if (state.mood !== 'hanging') done(state.mood === 'refusing' ? answer(421, 'Come back later') : null);
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address === REJECTED ? answer(550, `No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      done();
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  beforeEach(() => void (state.mood = 'working'));
  afterAll(() => smtp.close());
  return { mails, state, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
}
