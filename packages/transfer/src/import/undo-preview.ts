import type { DiaryRecord } from '@carb-diary/core/records/record';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import { isLive, lookUp, type RecordStore } from '../record-store';
import { piecesOf, readPiece, type LogLine, type PastImport } from './history';
import { sameRecord } from './plan';

/** An import with no `lastStamp` is taken to have lasted a minute, and this long for each record. */
const MS_PER_RECORD = 20;

export interface UndoPreview {
  /** How many go. */
  meals: number;
  foods: number;
  /** How many go back to what they were before the import. */
  restored: number;
  /** Those, of either sort, that were edited after the import. */
  edited: DiaryRecord[];
}

export function wasEdited(held: DiaryRecord, line: LogLine, entry: PastImport): boolean {
  const end = entry.lastStamp
    ? Date.parse(entry.lastStamp)
    : Date.parse(entry.at) + 60_000 + MS_PER_RECORD * (entry.meals + entry.foods);
  return line.edited === true || Date.parse(held.updatedAt) > end;
}

/** What undoing an import would do. It changes nothing. */
export async function previewUndo(
  entry: PastImport,
  store: RecordStore,
  onProgress?: OnProgress,
): Promise<UndoPreview> {
  const preview: UndoPreview = { meals: 0, foods: 0, restored: 0, edited: [] };
  const countPiece = async (piece: number): Promise<void> => {
    const lines = await readPiece(store, entry.id, piece);
    const heldAt = await lookUp(store, lines);
    for (const line of lines) {
      const held = heldAt(line);
      if (line.displaced && !isLive(held)) preview.restored += 1;
      if (line.displaced || !isLive(held) || (line.before && sameRecord(held, line.before))) continue;
      if (line.before) preview.restored += 1;
      else if (held.kind === 'meal') preview.meals += 1;
      else if (held.kind === 'food') preview.foods += 1;
      if (wasEdited(held, line, entry)) preview.edited.push(held);
    }
  };
  await eachInSlices(piecesOf(entry), countPiece, onProgress);
  return preview;
}
