import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { startLookupServices } from '@carb-diary/foods/lookup/test/lookup-services';
import { startPublisher } from '@carb-diary/foods/test/stand-in-tables';
import { Account, Functions } from 'node-appwrite';
import { randomUUID } from 'node:crypto';
import { newAttempt, passHostedPage, startWorkos } from '../../workos/test/workos-emulator';
import { appwriteClient } from '../cloud-settings';
import { FUNCTION_ID } from '../layout';
import { startAppwrite } from './appwrite/appwrite-double';
import { cookieName } from './appwrite/user-routes';

export const ADMIN_EMAIL = 'admin@example.test';

/** An empty Appwrite project and an empty WorkOS environment, with the settings that deploy to them. */
export async function startCloud() {
  const [appwrite, workos, barcodes, publisher] = await Promise.all([
    startAppwrite(),
    startWorkos(),
    startLookupServices(),
    startPublisher(),
  ]);
  const origin = appwrite.functionOrigin;
  const environment = {
    ...workos.environment,
    CARB_DIARY_APPWRITE_ENDPOINT: appwrite.endpoint,
    CARB_DIARY_APPWRITE_PROJECT: appwrite.projectId,
    CARB_DIARY_APPWRITE_KEY: appwrite.key,
    CARB_DIARY_PUBLIC_URL: origin,
    CARB_DIARY_ADMIN_EMAIL: ADMIN_EMAIL,
    CARB_DIARY_TABLES_URL: publisher.url,
    CARB_DIARY_OFF_URL: barcodes.url,
    CARB_DIARY_UPCITEMDB_URL: barcodes.url,
  };

  /** The API, through executions, as the holder of a session or as a guest. */
  const apiOf =
    (client) =>
    async ({ method, path, body }) => {
      const call = { functionId: FUNCTION_ID, method, xpath: path, body: JSON.stringify(body) };
      const { responseStatusCode, responseBody } = await new Functions(client).createExecution(call);
      return { status: responseStatusCode, body: JSON.parse(responseBody || 'null') };
    };
  const guest = apiOf(appwriteClient(appwrite));

  /** The API's answer to someone who has passed WorkOS's page. */
  async function trySignIn(email: string) {
    // What is typed in the app is only a hint: the hosted page decides.
    const { start, codeVerifier } = newAttempt(ADMIN_EMAIL);
    const page = await guest({ method: 'POST', path: ACCOUNT_PATHS.signInStart, body: start });
    const { code } = await passHostedPage(page.body.url, email);
    return guest({ method: 'POST', path: ACCOUNT_PATHS.signInFinish, body: { code, codeVerifier } });
  }

  async function signIn(email: string) {
    const { status, body } = await trySignIn(email);
    if (status !== 200) throw new Error(`${email} was refused: ${JSON.stringify(body)}`);
    const { userId, secret } = body.session;
    const { $id } = await new Account(appwriteClient(appwrite)).createSession({ userId, secret });
    const [cookie] = [...appwrite.project.sessions].find(([, session]) => session.$id === $id);
    const client = appwriteClient(appwrite).setCookie(`${cookieName(appwrite.project)}=${cookie}`);
    return { ...body.account, diarySecret: body.diarySecret, userId, client, api: apiOf(client) };
  }

  let firstAdmin;
  const admin = () => (firstAdmin ??= workos.acceptInvitation(ADMIN_EMAIL).then(() => signIn(ADMIN_EMAIL)));

  /** Someone who has been added and has followed WorkOS's e-mail, but has not signed in to the diary. */
  async function invite({ emailVerified = true } = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.test`;
    const body = { email, displayName: 'Anna', role: 'member', language: 'en' };
    await (await admin()).api({ method: 'POST', path: ACCOUNT_PATHS.users, body });
    return workos.acceptInvitation(email, emailVerified);
  }

  return {
    appwrite,
    workos,
    barcodes,
    publisher,
    origin,
    environment,
    guest,
    trySignIn,
    signIn,
    admin,
    invite,
    newMember: async () => signIn((await invite()).email),
    close: () => Promise.all([workos.close(), barcodes.close(), publisher.close(), appwrite.close()]),
  };
}
