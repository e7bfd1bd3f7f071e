import { rowFaultText, type RowProblem } from '@carb-diary/foods/import/problems';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { LongList } from '@/parts/lists/long-list';
import { ListRow } from '@/ui/list';
import { foodImportStrings } from './strings';

export function RowProblems({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const t = useStrings(foodImportStrings);
  const language = useLanguage();
  return (
    <LongList
      testID="row-problems"
      title={t.problems(problems.length)}
      values={problems}
      row={({ sheet, row, name, fault }, index) => (
        <ListRow
          key={index}
          title={[sheet, t.row(row), name].filter(Boolean).join(' · ')}
          subtitle={rowFaultText(fault, language)}
        />
      )}
    />
  );
}
