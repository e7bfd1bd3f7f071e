import { randomUUID } from 'node:crypto';
import { openReplica, type DeviceReplica, type ReplicaOptions } from '../open-replica';
import { nodeDriver } from './node-driver';

/** An empty replica in memory. */
export function testReplica(options: Partial<ReplicaOptions> = {}): Promise<DeviceReplica> {
  return openReplica(nodeDriver(), { newId: randomUUID, ...options });
}
