import type { FoodRecord } from '@carb-diary/core/records/food';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Language } from '@carb-diary/core/text/language';
import { rowProblemText } from '@carb-diary/foods/import/row-words';
import type { ReadOptions } from './diary-file';
import { openDiaryFile } from './open-file';
import { refusalText } from './problem-words';
import { ImportError, type FileProblem } from './problems';

export interface DiaryPreview {
  /** Only a backup has any. */
  foods: FoodRecord[];
  /** By day and time. */
  meals: Pick<Meal, 'day' | 'type' | 'totalCarbs'>[];
  problems: { row: number; message: string }[];
}

interface Options extends Pick<ReadOptions, 'dateOrder' | 'carbUnit'> {
  /** The convention to count another app's meals by. */
  fibreInCarbs: boolean;
  language?: Language;
}

const OPTION_HELP: Partial<Record<FileProblem, string>> = {
  ambiguousDate: ' Give --date-order day-first, month-first or year-first.',
  ambiguousUnit: ' Give --carb-unit grams or exchanges.',
};

/** What a file would bring to an empty diary, for the command. Null when it is no diary. */
export async function previewDiaryFile(
  bytes: Uint8Array,
  { fibreInCarbs, language = 'en', ...answers }: Options,
): Promise<DiaryPreview | null> {
  try {
    const file = await openDiaryFile(bytes);
    const content = await file.read({
      fibreInCarbs: () => fibreInCarbs,
      ...answers,
      language,
      now: new Date(),
    });
    const records = content.records.map(({ record }) => record);
    return {
      foods: records.filter((record) => record.kind === 'food'),
      meals: records
        .filter((record) => record.kind === 'meal')
        .sort((a, b) => a.day.localeCompare(b.day) || Date.parse(a.eatenAt) - Date.parse(b.eatenAt))
        .map(({ day, type, totalCarbs }) => ({ day, type, totalCarbs })),
      problems: content.problems
        .map((problem) => ({ row: problem.row, message: rowProblemText(problem, language) }))
        .sort((a, b) => a.row - b.row),
    };
  } catch (error) {
    const code = error instanceof ImportError ? error.code : null;
    if (code === 'unknownFormat') return null;
    const text = refusalText(error, language);
    if (text === null) throw error;
    throw new Error(text + ((code && OPTION_HELP[code]) ?? ''), { cause: error });
  }
}
