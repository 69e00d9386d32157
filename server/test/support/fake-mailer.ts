import {extractCode} from '../../dev/extract-code.ts';
import type {Mailer, MailMessage} from '../../src/mail/mailer.ts';

export class FakeMailer implements Mailer {
  readonly senderAddress = 'hello@example.com';
  readonly messages: MailMessage[] = [];
  isAvailable = true;

  sendMail(message: MailMessage) {
    if (!this.isAvailable) {
      return Promise.reject(new Error('Fake SMTP outage'));
    }
    this.messages.push(message);
    return Promise.resolve();
  }

  getLatestCode(email: string) {
    const code = extractCode(
      this.messages.findLast(({to}) => to === email)?.text,
    );
    if (!code) {
      throw new Error(`No code was sent to ${email}`);
    }
    return code;
  }
}
