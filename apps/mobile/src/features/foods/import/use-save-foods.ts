import { inBatches } from '@carb-diary/core/tasks/slices';
import type { ImportPlan } from '@carb-diary/foods/import/plan-import';
import type { TableImport } from '@carb-diary/foods/tables/read-table';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { catalogStrings } from '@/parts/tables/strings';
import { installPack } from '@/state/catalog/table-queries';
import { useWrite } from '@/state/diary/use-write';
import { goBack } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { foodImportStrings } from './strings';

/** Small enough that the screen is drawn between two commits. */
const FOODS_PER_COMMIT = 200;

interface SaveFoods {
  /** Null unless saving. */
  share: number | null;
  savePlan(plan: ImportPlan, replaceEdited: boolean): Promise<void>;
  saveTable(found: TableImport): Promise<void>;
}

/** Leaves the screen once all is saved. After a failure, importing again adds only what is missing. */
export function useSaveFoods(): SaveFoods {
  const t = useStrings(foodImportStrings);
  const { installed } = useStrings(catalogStrings);
  const { writeFailed } = useStrings(commonStrings);
  const write = useWrite();
  const client = useQueryClient();
  const [share, setShare] = useState<number | null>(null);

  const done = (message: string): void => {
    showToast({ message });
    goBack();
  };
  return {
    share,
    async savePlan({ added, changed, edited }, replaceEdited) {
      const foods = [...added, ...changed, ...(replaceEdited ? edited : [])];
      const batches = inBatches(foods, FOODS_PER_COMMIT);
      for (const [index, batch] of batches.entries()) {
        setShare(index / batches.length);
        if (!(await write(batch.map((put) => ({ put }))))) return setShare(null);
      }
      done(t.imported(foods.length));
    },
    async saveTable({ table, pack }) {
      setShare(0);
      try {
        await installPack(client, pack);
        done(installed(table.name, pack.ids.length));
      } catch {
        showToast({ message: writeFailed, failure: true });
        setShare(null);
      }
    },
  };
}
