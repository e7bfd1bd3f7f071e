import type { StrandedGroup } from '@carb-diary/replica/stranded-meals';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useExportRecords } from '@/parts/export/use-export-records';
import { usePersons } from '@/state/diary/persons';
import { useConnection } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Card } from '@/ui/list';
import { Text } from '@/ui/text';
import { DiscardButton } from './discard-button';
import { RecordSummary } from './record-summary';
import { settleStrings } from './strings';
import { useSettle } from './use-settle';

const MEALS_SHOWN = 5;

/** Exporting keeps the meals here too, since the user may still cancel saving the file. */
export function StrandedCard({ group }: { group: StrandedGroup }): ReactNode {
  const t = useStrings(settleStrings);
  const { stranded } = useConnection().replica;
  const persons = usePersons();
  const exportRecords = useExportRecords();
  const { settle, busy } = useSettle();
  const { meals } = group;
  return (
    <Card>
      <Text variant="small">{t.strandedHelp(group.personName)}</Text>
      {meals.slice(0, MEALS_SHOWN).map((meal) => (
        <RecordSummary key={meal.id} kind="meal" record={meal} />
      ))}
      {meals.length > MEALS_SHOWN && <Text tone="muted">{t.more(meals.length - MEALS_SHOWN)}</Text>}
      <Row wrap>
        {persons.map(({ id, name }) => (
          <Button
            key={id}
            compact
            kind="secondary"
            label={t.moveTo(name)}
            disabled={busy}
            style={{ maxWidth: '100%' }}
            onPress={() => settle(() => stranded.move(group, id))}
          />
        ))}
        <Button compact kind="neutral" label={t.export} onPress={() => exportRecords(meals)} />
        <DiscardButton
          question={t.discardMeals}
          consequence={t.discardMealsHelp}
          onDiscard={() => settle(() => stranded.discard(group))}
        />
      </Row>
    </Card>
  );
}
