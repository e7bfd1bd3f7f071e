import type { DiaryRecord } from '@carb-diary/core/records/record';
import { useStrings } from '@/i18n/strings';
import { showToast } from '@/ui/toast';
import { saveExport } from './save-export';
import { savedFileStrings } from './strings';

/**
 * Saves records as a backup that imports again, with or without an open diary. True once the system
 * has the file, though the user may still cancel there. A failure has already been shown.
 */
export function useExportRecords(): (records: readonly DiaryRecord[]) => Promise<boolean> {
  const { failed } = useStrings(savedFileStrings);
  return async (records) => {
    try {
      const { backupOfRecords } = await import('./transfer-code');
      const files = await backupOfRecords(records, new Date());
      for (const [index, file] of files.entries()) await saveExport(file, index, files.length);
      return true;
    } catch {
      showToast({ message: failed, failure: true });
      return false;
    }
  };
}
