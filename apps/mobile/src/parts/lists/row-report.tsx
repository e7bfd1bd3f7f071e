import type { RowProblem } from '@carb-diary/foods/import/problems';
import { rowFaultText } from '@carb-diary/foods/import/row-words';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { ListRow } from '@/ui/list';
import { LongList } from './long-list';

const strings = defineStrings({
  en: { title: (count: number) => `Report by row (${count})`, row: (number: number) => `Row ${number}` },
  fr: { title: (count) => `Bilan ligne par ligne (${count})`, row: (number) => `Ligne ${number}` },
});

/** What an import has to say about single rows of its file. */
export function RowReport({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <LongList
      testID="row-report"
      title={t.title(problems.length)}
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
