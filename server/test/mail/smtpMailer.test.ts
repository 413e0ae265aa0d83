import {afterEach, beforeEach, expect, it} from 'vitest';
import {renderCodeMessage} from '../../src/mail/codeMessage.js';
import {createSmtpMailer} from '../../src/mail/smtpMailer.js';
import {startSmtpServer, type SmtpServer} from '../mocks/smtpServer.js';

const mail = {
  email: 'user@example.com',
  code: '012345',
  purpose: 'sign_in',
  lifetimeMinutes: 10,
} as const;
let smtpServer: SmtpServer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
});
afterEach(() => smtpServer.stop());

function sendMail(email: string): Promise<void> {
  const mailer = createSmtpMailer({
    smtpUrl: smtpServer.url,
    sender: 'Safelight <sign-in@example.com>',
  });
  return mailer.sendCode({...mail, email});
}

it('addresses the message and puts the code in its subject', async () => {
  await sendMail('user@example.com');

  expect(smtpServer.messages[0]?.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Safelight <sign-in@example.com>',
      'To: user@example.com',
      'Subject: 012345 is your Safelight code',
    ]),
  );
});

it.for(['r&d@example.com', "o'neil+tag@example.com", 'name@example.xn--p1ai'])(
  'delivers to %s',
  async email => {
    await sendMail(email);

    expect(smtpServer.messages[0]).toMatch(new RegExp(`^To: <?${email.replace('+', '\\+')}`, 'm'));
  },
);

it('names the deletion in the subject of a deletion code', () => {
  expect(renderCodeMessage({...mail, purpose: 'account_deletion'}).subject).toBe(
    '012345 is the code to delete your Safelight account',
  );
});

it('sends a text part and an HTML part', async () => {
  await sendMail('user@example.com');

  expect(smtpServer.messages[0]).toMatch(/multipart\/alternative.+text\/plain.+text\/html/s);
});

it.for(['text', 'html'] as const)('states the code and its lifetime in the %s part', part => {
  const content = renderCodeMessage(mail)[part];

  expect(content).toContain('012345');
  expect(content).toContain('10 minutes');
});

it('reports an unknown mailbox as invalid_email', async () => {
  await expect(sendMail('unknown@example.com')).rejects.toMatchObject({
    status: 400,
    code: 'invalid_email',
  });
});

it('reports a temporary failure without quoting the address', async () => {
  await expect(sendMail('deferred@example.com')).rejects.toMatchObject({
    status: 503,
    code: 'mail_unavailable',
    message: 'SMTP delivery failed with code EENVELOPE and status 451',
  });
});
