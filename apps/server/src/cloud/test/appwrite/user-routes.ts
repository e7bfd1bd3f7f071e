import { Hono } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import { randomBytes } from 'node:crypto';
import {
  blanks,
  checkId,
  checkRange,
  fail,
  inSeconds,
  limitRate,
  needKey,
  stamps,
  uniqueId,
  type Project,
} from './project';

const YEAR = 365 * 86_400;
const SESSION_BLANKS =
  blanks(`providerUid providerAccessToken providerAccessTokenExpiry providerRefreshToken ip
  osCode osName osVersion clientType clientCode clientName clientVersion clientEngine clientEngineVersion
  deviceName deviceBrand deviceModel countryCode countryName secret mfaUpdatedAt`);

export const cookieName = (project: Project) => `a_session_${project.id}`;

export function userRoutes(project: Project) {
  const { users, tokens, sessions } = project;

  function createUser(userId: string) {
    if (users.has(checkId(userId))) fail(409, 'user_already_exists');
    users.set(userId, {
      ...stamps(),
      ...blanks('name registration passwordUpdate email phone accessedAt'),
      ...{ emailVerification: false, phoneVerification: false, mfa: false, prefs: {}, targets: [] },
      $id: userId,
      status: true,
      labels: [],
    });
    return users.get(userId);
  }

  function user(c, scope: string) {
    needKey(c, scope);
    return users.get(c.req.param('userId')) ?? fail(404, 'user_not_found');
  }

  const sessionsOf = ({ $id }) => [...sessions].filter(([, session]) => session.userId === $id);
  const signedIn = (c) => (c.get('caller').user ? c.get('caller') : fail(401, 'general_unauthorized_scope'));

  return new Hono()
    .post('/users', (c) => {
      needKey(c, 'users.write');
      return c.json(createUser(c.get('body').userId), 201);
    })
    .put('/users/:userId/labels', (c) => {
      const { labels } = c.get('body');
      if (!labels.every((label) => /^[A-Za-z0-9]{1,36}$/.test(label))) fail(400, 'general_argument_invalid');
      return c.json(Object.assign(user(c, 'users.write'), { labels }));
    })
    .post('/users/:userId/tokens', (c) => {
      const userId = user(c, 'users.write').$id;
      const { length = 6, expire = 900 } = c.get('body');
      const secret = randomBytes(64)
        .toString('hex')
        .slice(0, checkRange(length, 4, 128));
      const token = { ...stamps(), $id: uniqueId(), userId, secret, phrase: '' };
      tokens.set(secret, { ...token, expire: inSeconds(checkRange(expire, 60, YEAR)) });
      return c.json(tokens.get(secret), 201);
    })
    .get('/users/:userId/sessions', (c) => {
      const open = sessionsOf(user(c, 'users.read')).map(([, session]) => session);
      return c.json({ total: open.length, sessions: open });
    })
    .delete('/users/:userId/sessions/:id', (c) => {
      const found = sessionsOf(user(c, 'users.write')).find(([, { $id }]) => $id === c.req.param('id'));
      sessions.delete((found ?? fail(404, 'user_session_not_found'))[0]);
      return c.body(null, 204);
    })
    .delete('/users/:userId', (c) => {
      for (const [secret] of sessionsOf(user(c, 'users.write'))) sessions.delete(secret);
      users.delete(c.req.param('userId'));
      return c.body(null, 204);
    })

    .get('/account', (c) => c.json(signedIn(c).user))
    .post('/account', (c) => {
      if (project.closedAuthMethods.has('email-password')) fail(501, 'user_auth_method_unsupported');
      return c.json(createUser(c.get('body').userId), 201);
    })
    .post('/account/sessions/token', (c) => {
      const { userId, secret } = c.get('body');
      limitRate(project, c, `session ${userId}`, 10, 3600);
      if (c.get('caller').user) fail(401, 'user_session_already_exists');
      const token = tokens.get(secret);
      if (token?.userId !== userId || token.expire < inSeconds(0)) fail(401, 'user_invalid_token');
      tokens.delete(secret);
      project.attempts.delete(`session ${userId}`);

      const cookie = randomBytes(48).toString('base64url');
      const session = { ...stamps(), ...SESSION_BLANKS, $id: uniqueId(), userId, provider: 'token' };
      sessions.set(cookie, { ...session, expire: inSeconds(YEAR), current: true, factors: [] });
      // A browser keeps this cookie from another site no more than Safari keeps Appwrite's.
      setCookie(c, cookieName(project), cookie, { httpOnly: true, maxAge: YEAR, sameSite: 'Strict' });
      c.header('X-Fallback-Cookies', JSON.stringify({ [cookieName(project)]: cookie }));
      return c.json(sessions.get(cookie), 201);
    })
    .delete('/account/sessions/current', (c) => {
      sessions.delete(signedIn(c).secret);
      deleteCookie(c, cookieName(project));
      c.header('X-Fallback-Cookies', '[]');
      return c.body(null, 204);
    });
}
