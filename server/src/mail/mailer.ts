import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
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
