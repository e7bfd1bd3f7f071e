import { API_ERROR_STATUS } from '@carb-diary/core/api/api-errors';
import type { MiddlewareHandler } from 'hono';
import { statfs } from 'node:fs/promises';
import { HEALTH_PATH } from '../api/create-api';
import { Refusal } from '../api/refusal';

/** Below this, a few large requests would fill the disk. */
const LEAST_FREE_BYTES = 20_000_000;
/** A device that was refused tries again within a minute, so a disk that stays full stays reported. */
const REFUSAL_MEMORY_MS = 120_000;

/**
 * Fails the health check while the data's disk is full. Refused writes count too, since a file system
 * may report free space that it will not give.
 */
export function diskHealth(dataFolder: string): MiddlewareHandler {
  let refusedAt = -Infinity;

  async function isFull(): Promise<boolean> {
    if (Date.now() - refusedAt < REFUSAL_MEMORY_MS) return true;
    // Some file systems cannot tell their size, or give it as nothing.
    const disk = await statfs(dataFolder).catch(() => null);
    return disk !== null && disk.blocks > 0 && disk.bavail * disk.bsize < LEAST_FREE_BYTES;
  }

  return async (c, next) => {
    if (c.req.path === HEALTH_PATH && (await isFull())) throw new Refusal('server-full');
    await next();
    if (c.res.status === API_ERROR_STATUS['server-full']) refusedAt = Date.now();
  };
}
