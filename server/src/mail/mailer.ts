import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import {StartupError} from '../startup.ts';

const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Also published as the contact address. */
  readonly senderAddress: string;
  sendMail(message: MailMessage): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

function parseSenderAddress(from: string): string {
  const [sender] = parseAddresses(from, {flatten: true});
  if (!sender?.address.includes('@')) {
    throw new StartupError(
      'MAIL_FROM must contain an address, as in "Octavo <hello@example.com>".',
    );
  }
  return sender.address;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    senderAddress: parseSenderAddress(from),
    async sendMail(message) {
      // The original error is dropped because it can quote the recipient.
      await transport
        .sendMail({from, ...message})
        .catch(({code, command, responseCode}: SmtpError) => {
          throw new Error(
            `SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`,
          );
        });
    },
  };
}
