import type { Source } from '@carb-diary/transfer/import/diary-file';
import { rowProblemText } from '@carb-diary/transfer/import/problem-words';
import type { RowProblem } from '@carb-diary/transfer/import/problems';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Group, ListRow, Section } from '@/ui/list';
import { importStrings } from './import-strings';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function RowReport({
  source,
  problems,
}: {
  source: Source;
  problems: readonly RowProblem[];
}): ReactNode {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (problems.length === 0) return null;
  const title = source === 'backup' ? t.entry : t.row;
  return (
    <Section title={t.problems(problems.length)}>
      <Group testID="row-report">
        {problems.slice(0, shown).map((problem, index) => (
          <ListRow key={index} title={title(problem.row)} subtitle={rowProblemText(problem, language)} />
        ))}
      </Group>
      {shown < problems.length && (
        <Button compact kind="plain" label={t.showMore} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Section>
  );
}
