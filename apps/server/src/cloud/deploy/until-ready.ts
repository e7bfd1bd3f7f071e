import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 15 * 60_000;
const FAILED = ['failed', 'stuck', 'canceled'];

/** Waits for what Appwrite builds in the background: a column, an index or a deployment. */
export async function untilReady(
  what: string,
  look: () => Promise<{ status: string; error?: string; buildLogs?: string }>,
): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  for (let pause = 10; Date.now() < deadline; pause = Math.min(pause * 2, 2000)) {
    const { status, error, buildLogs } = await look();
    if (status === 'available' || status === 'ready') return;
    if (FAILED.includes(status)) throw new Error(`Appwrite could not build ${what}: ${error ?? buildLogs}`);
    await sleep(pause);
  }
  throw new Error(`Appwrite is still building ${what}. Run this command again later.`);
}
