import { randomBytes } from 'node:crypto';

/** One Appwrite project, in memory. */
export function newProject() {
  return {
    id: 'test-project',
    /** Each API key's scopes. */
    keys: new Map<string, string[]>(),
    databases: new Map(),
    transactions: new Map(),
    users: new Map(),
    tokens: new Map(),
    /** By secret. */
    sessions: new Map(),
    functions: new Map(),
    platforms: new Map(),
    rules: new Map(),
    closedAuthMethods: new Set<string>(),
    attempts: new Map<string, { count: number; until: number }>(),
    /** What Appwrite Cloud bills. */
    usage: { reads: 0, writes: 0, executions: 0 },
  };
}
export type Project = ReturnType<typeof newProject>;

export class AppwriteError extends Error {
  constructor(
    readonly code: number,
    readonly type: string,
    message = type,
  ) {
    super(message);
  }
}

export function fail(code: number, type: string, message?: string): never {
  throw new AppwriteError(code, type, message);
}

export const uniqueId = () => randomBytes(10).toString('hex');
export const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();
export const stamps = () => ({ $createdAt: inSeconds(0), $updatedAt: inSeconds(0) });
export const blanks = (names: string) => Object.fromEntries(names.split(/\s+/).map((name) => [name, '']));

export function checkId(id: unknown): string {
  if (id === 'unique()') return uniqueId();
  if (typeof id === 'string' && /^[A-Za-z0-9][\w.-]{0,35}$/.test(id)) return id;
  return fail(400, 'general_argument_invalid', 'Invalid id');
}

export function checkRange(value: number, min: number, max: number): number {
  return value >= min && value <= max ? value : fail(400, 'general_argument_invalid', 'Out of range');
}

/** Only an API key with this scope passes. */
export function needKey(c, scope: string) {
  if (!c.get('caller').scopes?.includes(scope)) {
    fail(401, 'general_unauthorized_scope', `missing scopes (["${scope}"])`);
  }
}

/** API keys are exempt. */
export function limitRate(project: Project, c, name: string, limit: number, seconds: number) {
  if (c.get('caller').scopes) return;
  const held = project.attempts.get(name);
  const window = held && held.until > Date.now() ? held : { count: 0, until: Date.now() + seconds * 1000 };
  project.attempts.set(name, window);
  if (++window.count > limit) fail(429, 'general_rate_limit_exceeded');
}
