import type { Source } from '@carb-diary/transfer/import/diary-file';
import { rowProblemText } from '@carb-diary/transfer/import/problem-words';
import type { RowProblem } from '@carb-diary/transfer/import/problems';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { LongList } from '@/parts/lists/long-list';
import { ListRow } from '@/ui/list';
import { importStrings } from './import-strings';

export function RowReport({
  source,
  problems,
}: {
  source: Source;
  problems: readonly RowProblem[];
}): ReactNode {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const title = source === 'backup' ? t.entry : t.row;
  return (
    <LongList
      testID="row-report"
      title={t.problems(problems.length)}
      values={problems}
      row={(problem, index) => (
        <ListRow key={index} title={title(problem.row)} subtitle={rowProblemText(problem, language)} />
      )}
    />
  );
}
