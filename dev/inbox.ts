import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipient: string;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export class Inbox {
  readonly messages: ReceivedMail[] = [];
  onMessage?: (mail: ReceivedMail) => void;
  private smtpServer?: SMTPServer;
  private port = 0;

  get smtpUrl(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Starting again after `stop` reuses the port. */
  async start(): Promise<void> {
    this.smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, callback) => {
        simpleParser(stream).then((parsed) => {
          const mail = {
            ...parsed,
            recipient: session.envelope.rcptTo.map(({ address }) => address).join(),
          };
          this.messages.push(mail);
          this.onMessage?.(mail);
          callback();
        }, callback);
      },
    });
    // A client that disconnects in mid-session is not an error of the inbox.
    this.smtpServer.on('error', () => undefined);
    const listener = this.smtpServer.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    const { smtpServer } = this;
    this.smtpServer = undefined;
    if (smtpServer) await new Promise<void>((resolve) => smtpServer.close(resolve));
  }

  listMessages(recipient: string): ReceivedMail[] {
    return this.messages.filter((mail) => mail.recipient === recipient);
  }

  getLatestCode(recipient: string): string {
    const codes = this.listMessages(recipient).flatMap(
      (mail) => /^\d{6}/.exec(mail.subject ?? '') ?? [],
    );
    const code = codes.at(-1);
    if (!code) throw new Error(`The inbox holds no sign-in code for ${recipient}`);
    return code;
  }
}
