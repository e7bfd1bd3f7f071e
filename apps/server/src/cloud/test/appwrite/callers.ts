import { getCookie } from 'hono/cookie';
import { fail, inSeconds, type Project } from './project';
import { cookieName } from './user-routes';

export const GUEST = { roles: ['any', 'guests'] };

/** A browser names its site, and the React Native SDK names its app. */
export function isRegistered({ platforms }: Project, origin: string): boolean {
  const { protocol, hostname } = new URL(origin);
  const field = { 'appwrite-android:': 'applicationId', 'appwrite-ios:': 'bundleIdentifier' }[protocol];
  return [...platforms.values()].some((platform) => platform[field ?? 'hostname'] === hostname);
}

export function callerOf(project: Project, c) {
  if (c.req.header('X-Appwrite-Project') !== project.id) fail(404, 'project_not_found');
  const key = c.req.header('X-Appwrite-Key');
  if (key) return { roles: [], scopes: project.keys.get(key) ?? fail(401, 'user_unauthorized') };
  const origin = c.req.header('Origin');
  if (origin && !isRegistered(project, origin)) fail(403, 'general_unknown_origin');

  const secret =
    getCookie(c, cookieName(project)) ||
    c.req.header('X-Appwrite-Session') ||
    JSON.parse(c.req.header('X-Fallback-Cookies') ?? '{}')[cookieName(project)];
  const session = project.sessions.get(secret);
  // An ended session is no error: its holder is a guest.
  if (!session || session.expire < inSeconds(0)) return GUEST;
  const user = project.users.get(session.userId);
  if (!user.status) fail(403, 'user_blocked');
  const roles = ['any', 'users', `user:${user.$id}`, ...user.labels.map((label) => `label:${label}`)];
  return { roles, user, session, secret };
}
