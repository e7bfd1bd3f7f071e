import { CONTINUE_SIGN_IN_PREFIX } from '@carb-diary/core/api/account-api';
import { displayNameField, emailField, newPasswordField } from '@carb-diary/core/forms/account-forms';
import { Hono, type Context } from 'hono';
import { object } from 'yup';
import type { StoredAccount } from '../../api/account-store';
import { addInvitedAccount, admit } from '../../api/accounts';
import { PAGE_PATHS } from '../password/links';
import type { PasswordServices } from '../password/password-services';
import { browserLanguage, Page, readForm, tokenOf, type FormState } from './page';
import { givePass } from './pass-cookie';

const choiceSchema = object({ password: newPasswordField });
const setUpSchema = choiceSchema.shape({ displayName: displayNameField, email: emailField });

/** An invitation opens only an account that nobody has used, and a reset link only one in use. */
const STATUS_FOR_LINK = { invitation: 'invited', reset: 'active' } as const;
type AccountLink = keyof typeof STATUS_FOR_LINK;

function deadLink(c: Context): Promise<Response> {
  const page = new Page(c);
  const { linkExpired: title, linkExpiredIntro: intro, openApp } = page.words;
  return page.show({ title, intro, parts: [page.link(openApp, '/', 'button')], status: 410 });
}

function setUpForm(c: Context, state?: FormState): Promise<Response> {
  const page = new Page(c, browserLanguage(c), state);
  const { setUp: title, setUpIntro: intro, createAccount } = page.words;
  const form = page.form(createAccount, page.nameField(), page.emailField(), page.passwordField('new'));
  return page.show({ title, intro, parts: [form] });
}

function choiceForm(
  c: Context,
  link: AccountLink,
  email: string,
  problems?: FormState['problems'],
): Promise<Response> {
  const page = new Page(c, browserLanguage(c), { typed: { email }, problems });
  const { words } = page;
  const password = page.passwordField('new', link === 'reset' ? words.newPassword : words.password);
  const form = page.form(words.savePassword, page.emailField({ fixed: true }), password);
  return page.show({ title: words[link], intro: words[`${link}Intro`], parts: [form] });
}

/** The pages behind one-time links, where a password is chosen: set-up, invitation and reset. */
export function linkPages(services: PasswordServices): Hono {
  const { accounts, sessions, passwords, tickets } = services;

  async function openAccount(c: Context, { id, email }: StoredAccount, password: string): Promise<Response> {
    // Active before it has a password, so that from here on no new invitation can be had for it.
    await admit(accounts, { authUserId: id, email, emailVerified: true });
    await passwords.set(id, password);
    await sessions.closeAll(id);
    givePass(c, services, id);
    return c.redirect(CONTINUE_SIGN_IN_PREFIX + encodeURIComponent(email), 303);
  }

  async function canSetUp(c: Context): Promise<boolean> {
    return tickets.peek('set-up', tokenOf(c)) !== null && !(await accounts.hasActiveAdministrator());
  }

  async function accountBehind(c: Context, link: AccountLink): Promise<StoredAccount | null> {
    const ticket = tickets.peek(link, tokenOf(c));
    const account = ticket && (await accounts.byId(ticket.accountId));
    return account?.status === STATUS_FOR_LINK[link] ? account : null;
  }

  const pages = new Hono()
    .get(PAGE_PATHS['set-up'], async (c) => ((await canSetUp(c)) ? setUpForm(c) : deadLink(c)))
    .post(PAGE_PATHS['set-up'], async (c) => {
      const form = await readForm(c, setUpSchema);
      if (!(await canSetUp(c))) return deadLink(c);
      if (!form.values) return setUpForm(c, form);
      if (!tickets.redeem('set-up', tokenOf(c))) return deadLink(c);
      const account = await addInvitedAccount(accounts, { ...form.values, role: 'admin' });
      return openAccount(c, account, form.values.password);
    });

  for (const link of ['invitation', 'reset'] as const) {
    pages.get(PAGE_PATHS[link], async (c) => {
      const account = await accountBehind(c, link);
      return account ? choiceForm(c, link, account.email) : deadLink(c);
    });
    pages.post(PAGE_PATHS[link], async (c) => {
      const form = await readForm(c, choiceSchema);
      const account = await accountBehind(c, link);
      if (!account) return deadLink(c);
      if (!form.values) return choiceForm(c, link, account.email, form.problems);
      if (!tickets.redeem(link, tokenOf(c))) return deadLink(c);
      return openAccount(c, account, form.values.password);
    });
  }
  return pages;
}
