import { momentOf, wallTime } from '@carb-diary/core/records/days';
import type { ExportedFile } from '@carb-diary/transfer/exported-file';
import { saveFile } from '@/platform/save-file';

/** Returns the file's name, which tells nothing about anyone. It is numbered when it is one of several. */
export async function saveExport(
  { extension, mimeType, chunks }: ExportedFile,
  index = 0,
  count = 1,
): Promise<string> {
  const now = momentOf(new Date());
  const part = count > 1 ? `-${index + 1}-${count}` : '';
  const name = `carb-diary-${now.day}-${wallTime(now).replace(':', '')}${part}.${extension}`;
  await saveFile(name, mimeType, chunks);
  return name;
}
