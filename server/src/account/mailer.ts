import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../runtime/clock';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const timeouts = { connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS };
  return createTransport({ url: smtpUrl, ...timeouts }, { from: sender });
}
