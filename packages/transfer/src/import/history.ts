import type { DiaryRecord } from '@carb-diary/core/records/record';
import type { RecordKey, RecordStore } from '../record-store';
import type { Source } from './diary-file';

const LIST_KEY = 'imports';
const IMPORTS_KEPT = 20;

/** An import made on this device. The states ending in "-ing" outlast a job only when it was interrupted. */
export interface PastImport {
  id: string;
  source: Source;
  fileName: string;
  personIds: string[];
  /** ISO instant. */
  at: string;
  meals: number;
  foods: number;
  /** How many pieces its log has at most. */
  pieces: number;
  /** The `updatedAt` of the last record that it wrote. A later one is an edit. */
  lastStamp?: string;
  state: 'importing' | 'done' | 'undoing' | 'undone' | 'redoing';
}

/** One record that an import wrote. */
export interface LogLine extends RecordKey {
  /** What it replaced. */
  before: DiaryRecord | null;
  /** What an undo took out, for a redo to put back. */
  undone?: DiaryRecord;
  /** The import removed the record, since its foods went into other meals. */
  displaced?: boolean;
  /** It had been edited when the import was undone. */
  edited?: boolean;
}

export async function readPiece(store: RecordStore, importId: string, piece: number): Promise<LogLine[]> {
  return ((await store.localValue(`${LIST_KEY}/${importId}/${piece}`)) ?? []) as LogLine[];
}

export function writePiece(
  store: RecordStore,
  importId: string,
  piece: number,
  lines: LogLine[] | null,
): Promise<void> {
  return store.setLocalValue(`${LIST_KEY}/${importId}/${piece}`, lines);
}

export function piecesOf({ pieces }: Pick<PastImport, 'pieces'>): number[] {
  return Array.from({ length: pieces }, (_, piece) => piece);
}

/** Newest first. */
export async function pastImports(store: RecordStore): Promise<PastImport[]> {
  return ((await store.localValue(LIST_KEY)) ?? []) as PastImport[];
}

export async function savePastImport(store: RecordStore, entry: PastImport): Promise<PastImport> {
  const others = (await pastImports(store)).filter(({ id }) => id !== entry.id);
  await store.setLocalValue(
    LIST_KEY,
    [entry, ...others].sort((a, b) => b.at.localeCompare(a.at)),
  );
  return entry;
}

export async function eraseImport(store: RecordStore, entry: PastImport): Promise<void> {
  for (const piece of piecesOf(entry)) await writePiece(store, entry.id, piece, null);
  await store.setLocalValue(
    LIST_KEY,
    (await pastImports(store)).filter(({ id }) => id !== entry.id),
  );
}

/** Erases the oldest imports' logs, and those of a deleted person, since a log may hold their meals. */
export async function eraseSpentImports(store: RecordStore): Promise<void> {
  let kept = 0;
  for (const entry of await pastImports(store)) {
    const persons = await store.lookup('person', entry.personIds);
    if (kept < IMPORTS_KEPT && ![...persons.values()].includes('removed')) kept += 1;
    else await eraseImport(store, entry);
  }
}
