import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/platform/mailer';

export interface MailServer {
  url: string;
  /** Newest first. */
  inbox: Mail[];
  stop(): Promise<void>;
}

export async function startMailServer(onMail?: (mail: Mail) => void): Promise<MailServer> {
  const inbox: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address, subject, text };
          inbox.unshift(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
