import type { Person } from '@carb-diary/core/records/person';
import { namesakes } from '@carb-diary/core/records/person-names';
import { isAllChosen, type SettingChoices } from '@carb-diary/core/records/person-settings';
import type { Unstamped } from '@carb-diary/core/records/record';
import { mergeWrites } from '@carb-diary/replica/person-changes';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { SettingChoiceFields } from '@/parts/persons/setting-choices';
import { usePersons } from '@/state/diary/persons';
import { useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { personStrings } from './strings';
import { useMealCount } from './use-meal-count';

interface Props {
  /** The one who is merged away. */
  person: Unstamped<Person>;
  onMerged: () => void;
  onClose: () => void;
}

export function MergePersonsSheet({ person, onMerged, onClose }: Props): ReactNode {
  const t = useStrings(personStrings);
  const write = useWrite();
  const others = usePersons().filter(({ id }) => id !== person.id);
  const [keptId, setKeptId] = useState(namesakes(person.name, others)[0]?.id);
  const [choices, setChoices] = useState<SettingChoices>({});
  const [busy, setBusy] = useState(false);
  const meals = useMealCount(person.id);
  const kept = others.find(({ id }) => id === keptId);

  const merge = async (): Promise<void> => {
    if (!kept) return;
    setBusy(true);
    if (!(await write(mergeWrites(kept, person, choices)))) return setBusy(false);
    showToast({ message: t.merged(kept.name) });
    onMerged();
  };
  const footer = (
    <Button
      label={t.merge}
      busy={busy}
      disabled={!kept || !isAllChosen(kept, person, choices)}
      onPress={() => void merge()}
    />
  );
  return (
    <Sheet title={t.mergeTitle} footer={footer} onClose={onClose}>
      <Choice
        label={t.sameAs(person.name)}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={keptId}
        onChange={(id) => {
          setKeptId(id);
          setChoices({});
        }}
      />
      {kept && (
        <>
          <Text>{t.mergeHelp(kept.name, meals)}</Text>
          <SettingChoiceFields kept={kept} other={person} choices={choices} onChange={setChoices} />
        </>
      )}
    </Sheet>
  );
}
