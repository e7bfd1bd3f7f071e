import { claimDatabases } from '@/platform/database-lock';
import { closeDiaries, openDiary } from './diaries';
import { isOpen, readSession } from './session';

/** Starts SQLite while the router and the fonts load. The gate finds the diary open, or meets the fault itself. */
export async function openDiaryEarly(): Promise<void> {
  const session = await readSession();
  if (isOpen(session) && (await claimDatabases(closeDiaries))) await openDiary(session.diaryKey);
}
