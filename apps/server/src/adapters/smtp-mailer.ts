import { createTransport } from 'nodemailer';
import type { Mailer } from '../mail/mailer';

const TIMEOUT_MS = 20_000;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      // As an object the address is one recipient, whatever commas it holds.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
