import { RECORD_KINDS, type DiaryRecord } from '@carb-diary/core/records/record';
import { backupEntries } from '@carb-diary/server/api/sync/record-backup';
import { SHARED_OWNER, type RecordStore } from '@carb-diary/server/api/sync/record-store';
import type { Device } from './device';
import { markOf, type Model } from './model';
import { ACCOUNTS } from './server';

export const FAULTS = ['lost', 'doubled', 'diverged', 'leaked'] as const;
/** What went wrong in a run, each fault once. */
export type Findings = Record<(typeof FAULTS)[number], Set<string>>;

/** All that a user can see: the records, then the losers that conflicts offer. */
async function visible({ replica }: Device): Promise<DiaryRecord[]> {
  const pages = await Promise.all(RECORD_KINDS.map((kind) => replica.page(kind, null, 100_000)));
  const losers = (await replica.conflicts.list()).flatMap(({ choices }) => choices.slice(1));
  return [...pages.flat(), ...losers.flatMap(({ record }) => record ?? [])];
}

function isShared(record: DiaryRecord): boolean {
  return record.kind === 'food' && record.scope === 'shared';
}

/** Every private write carries its account's name, and only the family may share. */
function isForeign(value: unknown, owner: string): boolean {
  const text = JSON.stringify(value);
  return (
    ACCOUNTS.some((other) => other !== owner && text.includes(`"${other}/`)) || text.includes('by neighbour')
  );
}

/** Judges a run once the network is mended and every device has had its say. */
export async function audit(devices: readonly Device[], store: RecordStore, model: Model): Promise<Findings> {
  const findings: Findings = { lost: new Set(), doubled: new Set(), diverged: new Set(), leaked: new Set() };
  const firstViews = new Map<string, string>();
  const agrees = (subject: string, records: DiaryRecord[]): boolean => {
    const view = JSON.stringify(records);
    if (!firstViews.has(subject)) firstViews.set(subject, view);
    return firstViews.get(subject) === view;
  };
  const shownMarks = new Set<string>();

  for (const device of devices) {
    const { name, account, replica, loop } = device;
    const records = await visible(device);
    const { lost, doubled } = model.judge(account, records);
    for (const mark of lost) findings.lost.add(mark);
    for (const mark of doubled) findings.doubled.add(mark);
    for (const record of records) shownMarks.add(markOf(record));
    if (isForeign(records, account)) findings.leaked.add(name);
    const { meals, others } = await replica.outbox.count();
    const isDone = meals + others === 0 && loop.state().status === 'idle' && loop.state().complete;
    const same = [agrees(account, records), agrees(SHARED_OWNER, records.filter(isShared))];
    for (const plan of records.filter((record) => record.kind === 'plan'))
      if (model.wasDeleted(account, plan.personId)) findings.doubled.add(`${name}/${plan.id}`);
    if (!isDone || same.includes(false)) findings.diverged.add(name);
  }

  for await (const { owner, entry } of backupEntries(store)) {
    if (isForeign(entry, owner)) findings.leaked.add(`server/${owner}/${entry.id}`);
    // Such as a deleted person's meal, which every device hides and the server should have erased.
    const marks = entry.versions.map(({ record }) => markOf(record));
    if (marks.some((mark) => mark && !shownMarks.has(mark)))
      findings.diverged.add(`server/${owner}/${entry.id}`);
  }
  return findings;
}
