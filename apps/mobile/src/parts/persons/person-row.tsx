import type { Person } from '@carb-diary/core/records/person';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { JustEaten } from '@/parts/just-eaten/just-eaten';
import { SyncMark } from '@/parts/sync/sync-mark';
import { useToday } from '@/platform/clock';
import { useDayTotals } from '@/state/diary/meal-queries';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Avatar } from '@/ui/avatar';
import { CarbFigure } from '@/ui/carb-figure';
import { ListRow } from '@/ui/list';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { personChoiceStrings } from './strings';

interface Props {
  person: Person;
  onPress: () => void;
  accessory?: ReactNode;
}

/** A person with today's total, and what they have just had. */
export function PersonRow({ person, onPress, accessory }: Props): ReactNode {
  const t = useStrings(personChoiceStrings);
  const today = useToday();
  const totals = useDayTotals(person.id, today, today);
  const complete = useDiaryComplete();
  const { narrow } = useRoom();
  const grams = totals.isSuccess && complete ? (totals.data[0]?.carbs ?? 0) : undefined;
  return (
    <ListRow
      testID="person"
      title={person.name}
      leading={<Avatar person={person} size={narrow ? 28 : 52} />}
      onPress={onPress}
      accessory={accessory}
    >
      <Text variant="small" tone="muted">
        <CarbFigure grams={grams} />
        {t.today}
      </Text>
      <JustEaten bare personId={person.id} />
      <SyncMark id={person.id} kind="person" />
    </ListRow>
  );
}
