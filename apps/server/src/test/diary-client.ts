import { RECORD_FORMAT, type DiaryRecord } from '@carb-diary/core/records/record';
import { currentRecord, nameOf, type Entry } from '@carb-diary/core/sync/entry';
import { START, SYNC_PATH, type SyncPage, type SyncRequest } from '@carb-diary/core/sync/messages';
import type { Device } from './home-client';

/** The first version of a record, as a device would send it. */
export function entryOf(record: DiaryRecord, writer = 'phone'): Entry {
  const versions = [{ writer, counter: 1, updatedAt: record.updatedAt, record }];
  return { ...nameOf(record), seen: { [writer]: 1 }, versions };
}

export function syncBody(accountId: string, fields: Partial<SyncRequest> = {}): SyncRequest {
  return { format: RECORD_FORMAT, accountId, epoch: null, cursors: START, changes: [], ...fields };
}

export function sync(device: Device, fields: Partial<SyncRequest> = {}) {
  return device.api({ method: 'POST', path: SYNC_PATH, body: syncBody(device.id, fields) });
}

export function save(device: Device, ...records: DiaryRecord[]) {
  return sync(device, { changes: records.map((record) => entryOf(record)) });
}

/** Every record that a new device of this account would receive, by id. */
export async function recordsOf(device: Device) {
  const records = new Map<string, DiaryRecord | null>();
  for (let page: Partial<SyncPage> = { more: true, cursors: START }; page.more;) {
    page = (await sync(device, { cursors: page.cursors })).body;
    for (const entry of page.entries!) records.set(entry.id, currentRecord(entry));
  }
  return Object.fromEntries(records);
}
