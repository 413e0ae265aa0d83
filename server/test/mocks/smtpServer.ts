import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import type {Stoppable} from '../../src/shutdown.js';

const REJECTIONS: Record<string, {responseCode: number; status: string}> = {
  'unknown@example.com': {responseCode: 550, status: '5.1.1'},
  'deferred@example.com': {responseCode: 451, status: '4.3.0'},
};

export interface SmtpServer extends Stoppable {
  url: string;
  /** The source of each accepted message. */
  messages: string[];
  /** Returns the code of the latest message to `email`. */
  findCode(email: string): string | undefined;
}

/** A loopback SMTP server that accepts every recipient except those in REJECTIONS. */
export async function startSmtpServer(): Promise<SmtpServer> {
  const messages: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, callback) {
      const rejection = REJECTIONS[address];
      callback(
        rejection && Object.assign(new Error(`${rejection.status} <${address}>`), rejection),
      );
    },
    onData(stream, _session, callback) {
      text(stream).then(source => {
        messages.push(source);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findCode: email =>
      messages.findLast(source => source.includes(email))?.match(/Subject: (\d{6})/)?.[1],
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
}
