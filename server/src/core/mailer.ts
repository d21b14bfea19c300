import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type Mail = { senderName: string; to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

const SMTP_TIMEOUT = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  const login = decodeURIComponent(new URL(SMTP_URL).username);
  const address = MAIL_FROM ?? (login.includes('@') ? login : 'no-reply@localhost');
  return {
    async send({ senderName, to, subject, text }) {
      await transport.sendMail({
        from: { name: senderName, address },
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
