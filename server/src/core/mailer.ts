import { createTransport } from 'nodemailer';
import { type Settings, isLoopback } from './settings';

export type Mail = { senderName: string; to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void>; close(): void };

/** Mail servers allow each sender only a few. */
export const MAIL_CONNECTIONS = 3;
/** Under the 10 seconds after which the app gives up on a call for a sign-in code. */
const SMTP_TIMEOUT = 8000;
/** Ends a send to a server that keeps talking and never finishes. */
export const LONGEST_SEND = 30_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const { username, hostname } = new URL(SMTP_URL);
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    requireTLS: username !== '' && !isLoopback(hostname),
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  const login = decodeURIComponent(username);
  const address = MAIL_FROM ?? (login.includes('@') ? login : 'no-reply@localhost');
  return {
    async send({ senderName, to, subject, text }) {
      await transport.sendMail({
        from: { name: senderName, address },
        to: { name: '', address: to },
        subject,
        text,
        signal: AbortSignal.timeout(LONGEST_SEND),
      });
    },
    close: () => transport.close(),
  };
}
