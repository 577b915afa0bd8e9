import { simpleParser } from 'mailparser';
import mitt, { type Emitter } from 'mitt';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './ports';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

export interface SmtpSink {
  port: number;
  /** In order of arrival. */
  mails: Mail[];
  events: Emitter<{ mail: Mail }>;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on the loopback interface that stores every mail and forwards none. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const mails: Mail[] = [];
  const events = mitt<{ mail: Mail }>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, acknowledgeMail): void => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const mail = { recipients, subject, text };
        mails.push(mail);
        events.emit('mail', mail);
        acknowledgeMail();
      }, acknowledgeMail);
    },
  });
  // A killed client resets its connection, which is an uncaught exception without a listener.
  smtpServer.on('error', (error) => {
    console.warn(`SMTP connection failed: ${error.message}`);
  });
  const port = await listenOnLoopback(smtpServer.server);
  return { port, mails, events, stop: promisify(smtpServer.close.bind(smtpServer)) };
}
