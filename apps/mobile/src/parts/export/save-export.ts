import { momentOf, wallTime } from '@carb-diary/core/records/days';
import type { ExportedFile } from '@carb-diary/transfer/exported-file';
import { saveFile } from '@/platform/save-file';

/** Returns the file's name, which tells nothing about anyone. */
export async function saveExport({ extension, mimeType, chunks }: ExportedFile): Promise<string> {
  const now = momentOf(new Date());
  const name = `carb-diary-${now.day}-${wallTime(now).replace(':', '')}.${extension}`;
  await saveFile(name, mimeType, chunks);
  return name;
}
