import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { refusalText, type RowProblem } from '@carb-diary/foods/import/problems';
import { readFoods } from '@carb-diary/foods/import/read-foods';
import { readSheets } from '@carb-diary/foods/sheets/read-sheets';
import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { commonStrings } from '@/i18n/common-strings';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { pickFile } from '@/platform/pick-file';
import { downloadCiqual } from '@/state/catalog/download-ciqual';
import { installPack } from '@/state/catalog/table-queries';
import { showToast } from '@/ui/toast';
import { catalogStrings } from './strings';

interface InstallState {
  /** Null unless an installation is under way. */
  share: number | null;
  failure: string | null;
  /** The rows that the last installation left out. */
  leftOut: RowProblem[];
}

/** Outside the screens, since an installation goes on when the user leaves them. */
const useInstallState = create<InstallState>(() => ({ share: null, failure: null, leftOut: [] }));

const showProgress: OnProgress = (share) =>
  useInstallState.setState({ share: Math.round(share * 100) / 100 });
const DOWNLOAD_SHARE = 0.4;
const SHEETS_SHARE = 0.85;

export function useCiqualInstall(): InstallState & Record<'download' | 'pick', () => void> {
  const client = useQueryClient();
  const language = useLanguage();
  const t = useStrings(catalogStrings);
  const { writeFailed } = useStrings(commonStrings);

  /** Resolves to why the table was not installed, or to null. */
  async function install(bytes: Uint8Array, fromShare: number): Promise<string | null> {
    useInstallState.setState({ share: fromShare, failure: null });
    const sheets = await readSheets(bytes, stage(showProgress, fromShare, SHEETS_SHARE));
    const found = await readFoods(sheets, { per: 'hundred' }, stage(showProgress, SHEETS_SHARE, 1));
    if (found.kind !== 'table') return t.notCiqual;
    try {
      await installPack(client, found.pack);
    } catch {
      return writeFailed;
    }
    useInstallState.setState({ leftOut: found.problems });
    showToast({ message: t.installed(found.pack.ids.length) });
    return null;
  }

  const finish = (failure: string | null): void => useInstallState.setState({ share: null, failure });
  return {
    ...useInstallState(),
    download() {
      if (useInstallState.getState().share !== null) return;
      useInstallState.setState({ share: 0, failure: null });
      void downloadCiqual(stage(showProgress, 0, DOWNLOAD_SHARE))
        .then((bytes) => install(bytes, DOWNLOAD_SHARE))
        .catch(() => t.downloadFailed)
        .then(finish);
    },
    pick() {
      void pickFile()
        .then((file) => file && install(file.bytes, 0))
        .catch((error: unknown) => refusalText(error, language) ?? t.unreadable)
        .then(finish);
    },
  };
}
