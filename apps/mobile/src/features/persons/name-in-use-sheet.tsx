import type { Person } from '@carb-diary/core/records/person';
import { isAllChosen, type Counting, type SettingChoices } from '@carb-diary/core/records/person-settings';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { SettingChoiceFields } from '@/parts/persons/setting-choices';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { personStrings } from './strings';

interface Props {
  namesake: Person;
  /** What the form holds. */
  typed: Counting;
  isNew: boolean;
  onSame: (choices: SettingChoices) => void;
  /** Back to the form, for a name that tells the two apart. */
  onClose: () => void;
}

/** Two persons of one name could be dosed from each other's meals, so a name is never used twice unasked. */
export function NameInUseSheet({ namesake, typed, isNew, onSame, onClose }: Props): ReactNode {
  const t = useStrings(personStrings);
  const [choices, setChoices] = useState<SettingChoices>({});
  const footer = (
    <>
      <Button
        kind={isNew ? 'primary' : 'neutral'}
        label={isNew ? t.samePerson : t.samePersonMerge}
        disabled={!isAllChosen(namesake, typed, choices)}
        onPress={() => onSame(choices)}
      />
      <Button kind={isNew ? 'neutral' : 'primary'} label={t.anotherName} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t.nameInUse(namesake.name)} footer={footer} onClose={onClose}>
      <Text>{t.nameInUseHelp}</Text>
      {!isNew && <Text>{t.mergeIfSame}</Text>}
      <SettingChoiceFields kept={namesake} other={typed} choices={choices} onChange={setChoices} />
    </Sheet>
  );
}
