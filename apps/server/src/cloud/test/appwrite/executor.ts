import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { extract } from 'tar';
import { fail, uniqueId, type Project } from './project';

const SYNCHRONOUS_LIMIT_MS = 30_000;

function jwtFor({ user, session }) {
  const parts = [{ typ: 'JWT', alg: 'HS256' }, { userId: user.$id, sessionId: session.$id }, 'signature'];
  return parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
}

/** Unpacks deployments and runs them. */
export class Executor {
  /** All that Appwrite would store: each execution's method and path, and what it printed. */
  readonly logs: string[] = [];
  private readonly folder = mkdtempSync(join(tmpdir(), 'appwrite-'));
  private readonly waiting = new Map();
  private workers = new Map<string, Worker>();

  constructor(private readonly project: Project) {}

  unpack(code: Buffer): string {
    const root = mkdtempSync(join(this.folder, 'deployment-'));
    writeFileSync(`${root}.tar.gz`, code);
    extract({ file: `${root}.tar.gz`, cwd: root, sync: true, strict: true });
    return root;
  }

  /** An instance keeps the variables that its deployment was made with. */
  private workerFor({ $id, root, entrypoint, variables }) {
    if (!this.workers.has($id)) {
      const options = { workerData: join(root, entrypoint), env: variables, execArgv: [] };
      const worker = new Worker(new URL('runtime.mjs', import.meta.url), options);
      worker.on('message', ({ id, output, log }) =>
        output ? this.waiting.get(id)?.(output) : this.logs.push(log),
      );
      this.workers.set($id, worker);
    }
    return this.workers.get($id);
  }

  async execute(functionId: string, caller, { method, url, headers, body }) {
    const target = this.project.functions.get(functionId);
    if (!target?.enabled) fail(404, 'function_not_found');
    const deployment = target.deployments.get(target.deploymentId) ?? fail(404, 'deployment_not_found');
    if (!caller.roles.some((role) => target.execute.includes(role))) fail(401, 'user_unauthorized');

    const id = uniqueId();
    const key = `dynamic_${id}`;
    this.project.keys.set(key, target.scopes);
    this.project.usage.executions += 1;
    this.logs.push(`${method} ${url}`);
    const given = Object.fromEntries(new Headers(headers));
    const own = {
      'x-appwrite-key': key,
      'x-appwrite-trigger': 'http',
      'x-appwrite-user-id': caller.user?.$id ?? '',
      'x-appwrite-user-jwt': caller.user ? jwtFor(caller) : '',
      // Each call comes from a household of its own, unless a test says otherwise.
      'x-appwrite-client-ip': given['x-forwarded-for'] ?? id,
    };
    let timer;
    const output = await new Promise((resolve) => {
      this.waiting.set(id, resolve);
      timer = setTimeout(resolve, SYNCHRONOUS_LIMIT_MS);
      this.workerFor(deployment).postMessage({
        id,
        request: { method, url, body, headers: { ...given, ...own } },
      });
    });
    clearTimeout(timer);
    this.waiting.delete(id);
    return output ?? fail(408, 'function_synchronous_timeout');
  }

  async close() {
    await Promise.all([...this.workers.values()].map((worker) => worker.terminate()));
    rmSync(this.folder, { recursive: true, force: true });
  }
}
