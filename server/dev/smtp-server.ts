import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

interface LocalSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Listens on a free loopback port and delivers mail only to `onMail`. */
export async function startSmtpServer(
  onMail: (recipient: string, mail: ParsedMail) => void,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    // The certificate bundled with smtp-server has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        for (const {address} of session.envelope.rcptTo) {
          onMail(address, mail);
        }
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
