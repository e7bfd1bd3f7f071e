import type { Meal } from '@carb-diary/core/records/meal';
import type { DiaryRecord } from '@carb-diary/core/records/record';
import { RECORD_KINDS } from '@carb-diary/core/records/record';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { readFileSync } from 'node:fs';
import type { ExportedFile } from '../exported-file';
import { runImport } from '../import/apply';
import { destinationsOf } from '../import/destinations';
import type { ReadOptions } from '../import/diary-file';
import { openDiaryFile } from '../import/open-file';
import { planImport } from '../import/plan';
import type { RecordStore } from '../record-store';

export const NOW = new Date('2026-12-01T10:00:00Z');

export const sampleFile = (name: string) =>
  readFileSync(new URL(`files/${name}.csv`, import.meta.url), 'utf8');

export const bytesOf = (file: string | Uint8Array | ExportedFile) =>
  typeof file === 'string' ? Buffer.from(file) : 'chunks' in file ? Buffer.concat(file.chunks) : file;

export async function diaryWith(...records: DiaryRecord[]) {
  const replica = await testReplica();
  await replica.write(records.map((restore) => ({ restore })));
  return replica;
}

export async function everything(store: RecordStore) {
  return (await Promise.all(RECORD_KINDS.map((kind) => store.page(kind, null, 1e6)))).flat();
}

export async function read(text: string | Uint8Array, options: Partial<ReadOptions> = {}) {
  const file = await openDiaryFile(bytesOf(text));
  const content = await file.read({ fibreInCarbs: () => true, language: 'en', now: NOW, ...options });
  const problems = content.problems.map(({ row, fault }) => `${row} ${fault.code}`);
  return { ...content, problems, meals: content.records.map(({ record }) => record as Meal) };
}

/** As the screen does it, when the user takes every suggestion. */
export async function planOf(content: Parameters<typeof bytesOf>[0], store: RecordStore, personId?: string) {
  const file = await openDiaryFile(bytesOf(content));
  const chosen = (await store.persons()).find(({ id }) => id === personId);
  const destinations = await destinationsOf(file.owners, store, { fibreInCarbs: false, now: NOW });
  const persons = new Map(destinations.map(({ owner, suggested }) => [owner.key, chosen ?? suggested!]));
  return planImport(file, { persons, language: 'en', now: NOW }, store);
}

export async function importInto(
  store: RecordStore,
  content: Parameters<typeof bytesOf>[0],
  { personId, replace = false }: { personId?: string; replace?: boolean } = {},
) {
  const plan = await planOf(content, store, personId);
  return {
    plan,
    entry: await runImport(plan, { fileName: 'file', replace, pieceSize: 25, now: NOW }, store),
  };
}
