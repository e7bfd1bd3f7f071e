import { eachInSlices, inBatches, type OnProgress } from '@carb-diary/core/tasks/slices';
import { isLive, lookUp, type RecordKey, type RecordStore, type StoreWrite } from '../record-store';
import {
  eraseImport,
  eraseSpentImports,
  pastImports,
  piecesOf,
  readPiece,
  savePastImport,
  writePiece,
} from './history';
import type { LogLine, PastImport } from './history';
import { sameRecord, type Change, type ImportPlan } from './plan';
import { changesOf } from './plan-summary';
import { wasEdited } from './undo-preview';

// Each piece is logged before it is written. Wherever a job stops, the log covers what it did, and
// running it again finishes it.

export interface ImportRun {
  fileName: string;
  /** Take the file's version of what differs from the diary. */
  replace: boolean;
  /** The records in one piece: few enough that checking them does not hold up the screen. */
  pieceSize: number;
  now: Date;
}

/** What an earlier run of the same import logged, by kind and id. */
async function loggedEarlier(store: RecordStore, earlier: PastImport): Promise<Map<string, LogLine['kind']>> {
  const logged = new Map<string, LogLine['kind']>();
  for (const piece of piecesOf(earlier)) {
    for (const { kind, id } of await readPiece(store, earlier.id, piece)) logged.set(`${kind} ${id}`, kind);
  }
  return logged;
}

async function finish(
  entry: PastImport,
  last: RecordKey | undefined,
  store: RecordStore,
): Promise<PastImport> {
  const held = last && (await lookUp(store, [last]))(last);
  const lastStamp = isLive(held) ? held.updatedAt : entry.lastStamp;
  return savePastImport(store, { ...entry, lastStamp, state: 'done' });
}

export async function runImport(
  plan: ImportPlan,
  { fileName, replace, pieceSize, now }: ImportRun,
  store: RecordStore,
  onProgress?: OnProgress,
): Promise<PastImport> {
  const { importId: id, source } = plan;
  const past = (await pastImports(store)).find((entry) => entry.id === id);
  if (past?.state === 'undone') await eraseImport(store, past);
  const earlier = past?.state === 'undone' ? undefined : past;
  const logged = earlier ? await loggedEarlier(store, earlier) : new Map<string, LogLine['kind']>();
  const isNew = ({ record }: Change): boolean => !logged.has(`${record.kind} ${record.id}`);

  const changes = changesOf(plan, replace);
  const batches = inBatches(changes, pieceSize);
  const kinds = [...logged.values()].concat(changes.filter(isNew).map(({ record }) => record.kind));
  const firstPiece = earlier?.pieces ?? 0;
  const entry = await savePastImport(store, {
    id,
    source,
    fileName,
    personIds: plan.persons.map((person) => person.id),
    at: now.toISOString(),
    meals: kinds.filter((kind) => kind === 'meal').length,
    foods: kinds.filter((kind) => kind === 'food').length,
    pieces: firstPiece + batches.length,
    state: 'importing',
  });
  const writeBatch = async (batch: Change[], index: number): Promise<void> => {
    // Undo leaves persons in place: deleting one is final, and would take meals logged since.
    const lines = batch
      .filter((change) => isNew(change) && change.record.kind !== 'person')
      .map(({ record, before }) => ({ kind: record.kind, id: record.id, before }));
    const displaced = batch
      .flatMap(({ displaces = [] }) => displaces)
      .map((before) => ({ kind: before.kind, id: before.id, before, displaced: true }));
    await writePiece(store, id, firstPiece + index, [...lines, ...displaced]);
    await store.write([
      ...displaced.map(({ kind, id: mealId }) => ({ remove: { kind, id: mealId } })),
      ...batch.map(({ record }) => ({ restore: record })),
    ]);
  };
  await eachInSlices(batches, writeBatch, onProgress);
  await eraseSpentImports(store);
  return finish(entry, changes.at(-1)?.record, store);
}

/** Takes out what an import added and puts back what it replaced. Later edits are kept for a redo. */
export async function undoImport(
  entry: PastImport,
  store: RecordStore,
  onProgress?: OnProgress,
): Promise<PastImport> {
  await savePastImport(store, { ...entry, state: 'undoing' });
  const undoPiece = async (piece: number): Promise<void> => {
    const lines = await readPiece(store, entry.id, piece);
    const heldAt = await lookUp(store, lines);
    const writes: StoreWrite[] = [];
    for (const line of lines) {
      const { kind, id, before } = line;
      const held = heldAt(line);
      if (line.displaced && before && !isLive(held)) writes.push({ restore: before });
      if (line.displaced || !isLive(held) || (before && sameRecord(held, before))) continue;
      line.undone = held;
      line.edited = wasEdited(held, line, entry);
      writes.push(before ? { restore: before } : { remove: { kind, id } });
    }
    if (writes.length === 0) return;
    await writePiece(store, entry.id, piece, lines);
    await store.write(writes);
  };
  await eachInSlices(piecesOf(entry), undoPiece, onProgress);
  return savePastImport(store, { ...entry, state: 'undone' });
}

export async function redoImport(
  entry: PastImport,
  store: RecordStore,
  onProgress?: OnProgress,
): Promise<PastImport> {
  await savePastImport(store, { ...entry, state: 'redoing' });
  let last: RecordKey | undefined;
  const redoPiece = async (piece: number): Promise<void> => {
    const lines = await readPiece(store, entry.id, piece);
    const heldAt = await lookUp(store, lines);
    // A record that came back or changed since the undo is newer than ours, and stays.
    const writes = lines.flatMap(({ undone, before, displaced, kind, id }): StoreWrite[] => {
      const held = heldAt({ kind, id });
      const isAsLeft = isLive(held) ? before !== null && sameRecord(held, before) : before === null;
      if (displaced) return isAsLeft ? [{ remove: { kind, id } }] : [];
      if (!undone || !isAsLeft) return [];
      last = undone;
      return [{ restore: undone }];
    });
    if (writes.length > 0) await store.write(writes);
    await writePiece(
      store,
      entry.id,
      piece,
      lines.map(({ undone, ...line }) => line),
    );
  };
  await eachInSlices(piecesOf(entry), redoPiece, onProgress);
  return finish(entry, last, store);
}
