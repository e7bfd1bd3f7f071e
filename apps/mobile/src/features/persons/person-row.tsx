import type { Person } from '@carb-diary/core/person';
import type { ReactNode } from 'react';
import { useToday } from '@/data/clock';
import { useDayTotals } from '@/data/meal-queries';
import { SyncMark } from '@/features/sync/sync-mark';
import { useDiaryComplete } from '@/features/sync/use-sync-state';
import { useStrings } from '@/i18n/strings';
import { Avatar } from '@/ui/avatar';
import { CarbFigure } from '@/ui/carb-figure';
import { ListRow } from '@/ui/list';
import { Text } from '@/ui/text';
import { personStrings } from './strings';

interface Props {
  person: Person;
  onPress: () => void;
  accessory?: ReactNode;
}

/** A person with today's total. */
export function PersonRow({ person, onPress, accessory }: Props): ReactNode {
  const t = useStrings(personStrings);
  const today = useToday();
  const totals = useDayTotals(person.id, today, today);
  const complete = useDiaryComplete();
  const grams = totals.isSuccess && complete ? (totals.data[0]?.carbs ?? 0) : undefined;
  return (
    <ListRow
      testID="person"
      title={person.name}
      leading={<Avatar person={person} size={52} />}
      onPress={onPress}
      accessory={accessory}
    >
      <Text variant="small" tone="muted">
        <CarbFigure grams={grams} />
        {t.today}
      </Text>
      <SyncMark id={person.id} kind="person" />
    </ListRow>
  );
}
