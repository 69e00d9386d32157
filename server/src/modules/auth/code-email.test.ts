import type {ParsedMail} from 'mailparser';
import {expect, it, onTestFinished} from 'vitest';
import {startSmtpServer} from '../../../dev/smtp-server.ts';
import {createSmtpMailer} from '../../mail/mailer.ts';
import {composeCodeEmail} from './code-email.ts';

it('delivers a code with a leading zero over SMTP as text and HTML', async () => {
  const mailByRecipient = new Map<string, ParsedMail>();
  const smtpServer = await startSmtpServer((recipient, mail) =>
    mailByRecipient.set(recipient, mail),
  );
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(smtpServer.url, 'Octavo <hello@example.com>');

  await mailer.sendMail(
    composeCodeEmail('player@example.com', 'signIn', '012345', 10),
  );

  expect(mailByRecipient.get('player@example.com')).toMatchObject({
    from: {value: [{name: 'Octavo', address: 'hello@example.com'}]},
    subject: '012345 is your Octavo sign-in code',
    text: expect.stringContaining('Your Octavo sign-in code is 012345'),
    html: expect.stringContaining('>012345<'),
  });
});
