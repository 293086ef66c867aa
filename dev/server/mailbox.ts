import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/platform/mailer';

export interface Mailbox {
  url: string;
  port: number;
  mails: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on this machine that keeps what it is sent. */
export async function openMailbox(onMail?: (mail: Mail) => void, atPort = 0): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is its own problem.
  smtp.on('error', () => {});
  await once(smtp.listen(atPort, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
