import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { refusalText, type RowProblem } from '@carb-diary/foods/import/problems';
import type { InstallableTable } from '@carb-diary/foods/tables/definition';
import { readTableFiles } from '@carb-diary/foods/tables/read-table';
import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { commonStrings } from '@/i18n/common-strings';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { pickFile } from '@/platform/pick-file';
import { downloadTable } from '@/state/catalog/download-table';
import { installPack } from '@/state/catalog/table-queries';
import { showToast } from '@/ui/toast';
import { catalogStrings } from './strings';

interface InstallState {
  /** Null unless an installation is under way. */
  share: number | null;
  failure: string | null;
}

const IDLE: InstallState = { share: null, failure: null };
/** By table, and outside the screens, since an installation goes on when the user leaves them. */
const useInstalls = create<Record<string, InstallState>>(() => ({}));
/** The rows that the last installation left out. */
export const useLeftOutRows = create<{ leftOut: RowProblem[] }>(() => ({ leftOut: [] }));

const DOWNLOAD_SHARE = 0.4;

export function useTableInstall(
  table: InstallableTable,
): InstallState & Record<'download' | 'pick', () => void> {
  const client = useQueryClient();
  const language = useLanguage();
  const t = useStrings(catalogStrings);
  const { writeFailed } = useStrings(commonStrings);

  const show = (state: InstallState): void => useInstalls.setState({ [table.id]: state });
  const showProgress: OnProgress = (share) => show({ share: Math.round(share * 100) / 100, failure: null });
  const finish = (failure: string | null): void => show({ share: null, failure });

  /** Resolves to why the table was not installed, or to null. */
  async function install(files: Uint8Array[], fromShare: number): Promise<string | null> {
    showProgress(fromShare);
    const found = await readTableFiles(files, stage(showProgress, fromShare, 1));
    if (found?.table.id !== table.id) return t.otherFile(table.name);
    try {
      await installPack(client, found.pack);
    } catch {
      return writeFailed;
    }
    useLeftOutRows.setState({ leftOut: found.problems });
    showToast({ message: t.installed(table.name, found.pack.ids.length) });
    return null;
  }

  return {
    ...useInstalls((installs) => installs[table.id] ?? IDLE),
    download() {
      if ((useInstalls.getState()[table.id] ?? IDLE).share !== null) return;
      showProgress(0);
      void downloadTable(table, stage(showProgress, 0, DOWNLOAD_SHARE))
        .then((files) => install(files, DOWNLOAD_SHARE))
        .catch(() => t.downloadFailed(table.name))
        .then(finish);
    },
    pick() {
      void pickFile()
        .then((file) => file && install([file.bytes], 0))
        .catch((error: unknown) => refusalText(error, language) ?? t.unreadable)
        .then(finish);
    },
  };
}
