import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so nothing that a user wrote can become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Shorter than the app's patience, so that it hears why. */
const SMTP_TIMEOUT_MS = 6000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
