import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { PASSWORD, submit } from '../test/home-client';
import { startWithAdmin } from '../test/test-server';
import { settingsFromEnvironment } from './environment';

interface Mail {
  to: string[];
  text: string;
  link: string;
}

async function startWithMail(smtpPassword = 'p@ss/word') {
  const inbox: Mail[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('Refused')),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        text: body,
        link: /http:\S+/.exec(body)![0],
      });
      arrivals.emit('mail');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const { port } = smtp.server.address() as AddressInfo;
  const { mail } = settingsFromEnvironment({
    CARB_DIARY_SMTP_URL: `smtp://diary:${encodeURIComponent(smtpPassword)}@127.0.0.1:${port}`,
    CARB_DIARY_MAIL_FROM: 'diary@example.test',
  });
  return { ...(await startWithAdmin({ mail })), inbox, arrivals };
}

it('mails an invitation to its address alone, and keeps the link from the administrator', async () => {
  const { client, admin, inbox } = await startWithMail();
  expect((await client.api({ method: 'GET', path: ACCOUNT_PATHS.server })).body.sendsMail).toBe(true);
  const body = {
    email: 'lea@example.test',
    displayName: 'Léa\r\nBcc: x@example.test',
    role: 'member',
    language: 'fr',
  };
  const { invitation } = (await admin.api({ method: 'POST', path: ACCOUNT_PATHS.users, body })).body;
  expect(invitation).toEqual({ delivery: 'email', expiresAt: expect.any(String) });
  expect(inbox).toMatchObject([{ to: [body.email], text: expect.stringContaining('votre mot de passe') }]);
  expect(inbox[0]!.text).not.toMatch(/^Bcc:/m);
  await submit(inbox[0]!.link, { password: PASSWORD });
  await client.signIn({ email: body.email, password: PASSWORD });
});

it('hands the link over when the mail server refuses, and logs no secret', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const { client, admin } = await startWithMail('wrong-secret');
  const { link } = await client.invite(admin);
  expect((await fetch(link)).status).toBe(200);
  expect(log.mock.calls.join()).toContain('Sending mail failed: Error EAUTH');
  expect(log.mock.calls.join()).not.toMatch(/wrong-secret|token=|example\.test/);
});

it('resets a password by e-mail, without telling who has an account', async () => {
  const { client, admin, inbox, arrivals } = await startWithMail();
  const page = (await client.signInPage(admin.email)).replace('/sign-in', '/forgot');
  const ask = async (email: string) => (await submit(page, { email })).text();
  const arrived = once(arrivals, 'mail');
  expect(await ask('nobody@example.test')).toBe(await ask(admin.email));
  await arrived;
  expect(inbox.map(({ to }) => to)).toEqual([[admin.email]]);
  await submit(inbox[0]!.link, { password: 'a new passphrase' });
  await client.signIn({ email: admin.email, password: 'a new passphrase' });
});

it('refuses mail settings that cannot work, without quoting them', () => {
  expect(() =>
    settingsFromEnvironment({ CARB_DIARY_SMTP_URL: 'user:secret@mail', CARB_DIARY_MAIL_FROM: 'a@b' }),
  ).toThrow(/^CARB_DIARY_SMTP_URL must look like smtps:\/\/user:password@mail.example.com$/);
  expect(() => settingsFromEnvironment({ CARB_DIARY_SMTP_URL: 'smtp://localhost' })).toThrow(
    'CARB_DIARY_MAIL_FROM',
  );
});
