import { stage } from '@carb-diary/core/tasks/slices';
import type { ListOptions } from '@carb-diary/foods/import/list-layout';
import { FoodListError } from '@carb-diary/foods/import/problems';
import { readFoods, type ListImport } from '@carb-diary/foods/import/read-foods';
import { readSheets } from '@carb-diary/foods/sheets/read-sheets';
import type { Sheet } from '@carb-diary/foods/sheets/sheet';
import type { TableImport } from '@carb-diary/foods/tables/read-table';
import { useState } from 'react';
import { pickFile } from '@/platform/pick-file';
import { useRegionFibre } from '@/state/diary/region';

interface OpenFile {
  name: string;
  sheets: Sheet[];
  options: ListOptions;
  /** Null until the user says what the figures are for. */
  found: TableImport | ListImport | null;
}

export interface FoodFile {
  file: OpenFile | null;
  /** Null unless a file is being read. */
  share: number | null;
  error: unknown;
  pick(): void;
  answer(options: ListOptions): void;
}

const SHEETS_SHARE = 0.7;

/** Reads a file, and reads it again with each answer. Nothing is stored. */
export function useFoodFile(): FoodFile {
  const regionFibre = useRegionFibre();
  const [file, setFile] = useState<OpenFile | null>(null);
  const [share, setShare] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function read(opened: Omit<OpenFile, 'found'>): Promise<void> {
    setShare(SHEETS_SHARE);
    const found = await readFoods(opened.sheets, opened.options, stage(setShare, SHEETS_SHARE, 1)).catch(
      (failure: unknown) => {
        if (failure instanceof FoodListError && failure.problem === 'unclearBasis') return null;
        throw failure;
      },
    );
    setFile({ ...opened, found });
  }

  async function open(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFile(null);
    setError(null);
    setShare(0);
    const sheets = await readSheets(picked.bytes, stage(setShare, 0, SHEETS_SHARE));
    await read({
      name: picked.name,
      sheets,
      options: { fibreInCarbs: regionFibre, alwaysAsk: true },
    });
  }

  function run(work: Promise<void>): void {
    void work
      .catch((failure: unknown) => {
        setFile(null);
        setError(failure);
      })
      .finally(() => setShare(null));
  }

  return {
    file,
    share,
    error,
    pick: () => run(open()),
    answer(options) {
      if (file && share === null) run(read({ ...file, options: { ...file.options, ...options } }));
    },
  };
}
