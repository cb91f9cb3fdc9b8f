import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@mileage/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

export interface ReceivedMail extends Mail {
  /** Milliseconds since the epoch. */
  at: number;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: readonly ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps every mail and passes none on. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = [];

  async function receive(stream: Readable, { envelope }: SMTPServerSession) {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of envelope.rcptTo) {
      const mail = { to: address, subject, text, html, at: Date.now() };
      mails.unshift(mail);
      onMail?.(mail);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
