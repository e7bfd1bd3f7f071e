import type { Person } from '@carb-diary/core/records/person';
import { RECORD_KINDS, type DiaryRecord, type RecordKind } from '@carb-diary/core/records/record';
import { fold } from '@carb-diary/core/text/fold';
import type { Replica, Write } from './replica';

/** From a device-only person's id to the account's person that they are. The others are added. */
export type PersonMapping = ReadonlyMap<string, string>;

const PAGE = 500;

/** Matches by id, or else by name whatever the case and accents, for the user to confirm. */
export function suggestPersonMapping(device: readonly Person[], account: readonly Person[]): PersonMapping {
  const mapping = new Map<string, string>();
  for (const { id, name } of device) {
    const namesakes = account.filter((other) => fold(other.name.trim()) === fold(name.trim()));
    const match = account.find((other) => other.id === id) ?? (namesakes.length === 1 ? namesakes[0] : null);
    if (match) mapping.set(id, match.id);
  }
  return mapping;
}

async function* pages(replica: Replica, kind: RecordKind): AsyncGenerator<DiaryRecord[]> {
  for (let afterId: string | null = null; ;) {
    const page: DiaryRecord[] = await replica.page(kind, afterId, PAGE);
    const last = page.at(-1);
    if (!last) return;
    yield page;
    afterId = last.id;
  }
}

function moved({ updatedAt, ...record }: DiaryRecord, mapping: PersonMapping): Write[] {
  if (record.kind === 'person') return mapping.has(record.id) ? [] : [{ put: record }];
  if (record.kind === 'food') return [{ put: { ...record, scope: 'personal' } }];
  return [{ put: { ...record, personId: mapping.get(record.personId) ?? record.personId } }];
}

/**
 * Copies a device-only diary into an account's replica. Ids are kept, so running it again after an
 * interruption doubles nothing. The source is untouched: delete it once this has resolved.
 */
export async function moveDiary(from: Replica, to: Replica, mapping: PersonMapping): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const present = new Set<string>();
    for await (const page of pages(to, kind)) for (const { id } of page) present.add(id);
    for await (const page of pages(from, kind)) {
      await to.write(page.flatMap((record) => (present.has(record.id) ? [] : moved(record, mapping))));
    }
  }
}
