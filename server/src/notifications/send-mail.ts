import { readCatalog } from '../complex';
import type { Mail } from '../core/mailer';
import type { Services } from '../core/services';
import { faultOf, noteTrouble } from '../core/troubles';
import { write } from '../core/write';

type Letter = Omit<Mail, 'senderName'>;

/** `isFinal` when the mail server works, and will never take mail for that address. */
export type Failure = { fault: string; isFinal: boolean };

/** Servers that want a login, or won't relay, also say so in answer to the recipient. */
const NOT_ABOUT_THE_ADDRESS = /^530|\b5\.7\.\d/;

/** One try. Gives null when the mail server took the mail. */
export async function tryMail(services: Services, letter: Letter): Promise<Failure | null> {
  const { mailer, log } = services;
  if (!mailer) return { fault: 'No mail server is set', isFinal: true };
  const { name } = await readCatalog(services);
  return mailer.send({ ...letter, senderName: name }).then(
    () => null,
    (error: Error & { code?: string; command?: string; response?: string }) => {
      const { code, command, response = '' } = error;
      // The error's text can hold the member's address.
      log.warn({ code, command }, 'A mail could not be sent');
      const isFinal =
        command === 'RCPT TO' && response.startsWith('5') && !NOT_ABOUT_THE_ADDRESS.test(response);
      return { fault: faultOf(error).replaceAll(letter.to, 'the address'), isFinal };
    },
  );
}

/** For a sign-in code, which is secret and useless later, so never stored. Says whether it went. Not inside a write. */
export async function sendMailNow(services: Services, letter: Letter): Promise<boolean> {
  const failure = await tryMail(services, letter);
  if (!failure?.isFinal) await write(services, (tx) => noteTrouble(tx, 'mail', failure?.fault ?? null));
  return failure === null;
}
