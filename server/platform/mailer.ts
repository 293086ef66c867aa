import { createTransport } from 'nodemailer';
import { SECOND } from '../../core/clock';
import { isOnThisMachine } from './serviceSettings';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
    // Mail carries reset codes, so it does not cross a network unencrypted.
    requireTLS: !isOnThisMachine(url),
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }: Settings): Mailer => ({
  async send(mail) {
    if (!SMTP_URL || !MAIL_FROM) throw new Error('Set SMTP_URL and MAIL_FROM to send mail.');
    const from = { name: 'Skyweft', address: MAIL_FROM };
    await createTransport(withDefaults(SMTP_URL)).sendMail({ ...mail, from });
  },
});
