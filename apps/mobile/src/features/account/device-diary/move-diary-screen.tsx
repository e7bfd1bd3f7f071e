import { LIMITS } from '@carb-diary/core/records/limits';
import { isAllChosen, type SettingChoices } from '@carb-diary/core/records/person-settings';
import {
  moveDiary,
  planMove,
  suggestPersonMapping,
  type MoveChoices,
  type PersonMapping,
  type PersonMatch,
} from '@carb-diary/replica/move-diary';
import { ReplicaError } from '@carb-diary/replica/replica-error';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { SettingChoiceFields } from '@/parts/persons/setting-choices';
import { newId } from '@/platform/ids';
import { eraseDiary, openDiary } from '@/state/session/diaries';
import { useDeviceDiary, type DeviceDiary } from '@/state/session/use-device-diary';
import { useConnection } from '@/state/session/use-session';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { Card } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { LoadFailed, Loading } from '@/ui/when-loaded';
import { deviceDiaryStrings } from './strings';

interface MatchProps extends PersonMatch {
  diary: DeviceDiary;
  choices: SettingChoices;
  onMatch: (accountPersonId: string | null) => void;
  onChoose: (choices: SettingChoices) => void;
}

function PersonMatchCard({ diary, person, kept, choices, onMatch, onChoose }: MatchProps): ReactNode {
  const t = useStrings(deviceDiaryStrings);
  const options = [
    ...diary.accountPersons.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t.newPerson },
  ];
  return (
    <Card>
      <Row gap="md">
        <Avatar person={person} />
        <Column grow>
          <Text variant="strong">{person.name}</Text>
          <Text variant="small" tone="muted">
            {t.meals(diary.meals[person.id] ?? 0)}
          </Text>
        </Column>
      </Row>
      {diary.accountPersons.length > 0 && (
        <Choice label={t.whoIs(person.name)} options={options} value={kept?.id ?? null} onChange={onMatch} />
      )}
      {kept && <SettingChoiceFields kept={kept} other={person} choices={choices} onChange={onChoose} />}
    </Card>
  );
}

interface Props {
  /** That of the diary to move. */
  diaryKey: string;
  onLater: () => void;
}

/** The device's diary is removed only once all of it is in the account's, so a retry is always safe. */
export function MoveDiaryScreen({ diaryKey, onLater }: Props): ReactNode {
  const t = useStrings(deviceDiaryStrings);
  const { replica, session } = useConnection();
  const query = useDeviceDiary(diaryKey);
  const diary = query.data;
  const [chosen, setChosen] = useState<PersonMapping | null>(null);
  const [choices, setChoices] = useState<MoveChoices>({});
  const { persons = [], accountPersons = [] } = diary ?? {};
  const mapping = chosen ?? suggestPersonMapping(persons, accountPersons);
  const { matches } = planMove(persons, accountPersons, mapping, choices);
  const isReady = matches.every(
    ({ person, kept }) => !kept || isAllChosen(kept, person, choices[person.id] ?? {}),
  );

  const match = (personId: string, to: string | null): void => {
    const next = new Map(mapping);
    if (to === null) next.delete(personId);
    else next.set(personId, to);
    setChosen(next);
    setChoices({ ...choices, [personId]: {} });
  };

  const move = useMutation({
    mutationFn: async () => {
      await moveDiary(await openDiary(diaryKey), replica, { mapping, choices, newId });
      await eraseDiary(diaryKey);
      showToast({ message: t.moved });
    },
    // Persons that were added before it failed must be matched, not added again.
    onError: async () => {
      const { data } = await query.refetch();
      const added = data?.accountPersons.filter(({ id }) => persons.some((person) => person.id === id)) ?? [];
      setChosen(new Map([...added.map(({ id }) => [id, id] as const), ...mapping]));
    },
  });
  const tooMany = move.error instanceof ReplicaError && move.error.problem.code === 'limit';

  const footer = (
    <>
      {move.isError && (
        <Notice kind="error" message={tooMany ? t.tooMany(LIMITS.personsPerAccount) : t.failed} />
      )}
      {!isReady && (
        <Text variant="small" tone="muted" center>
          {t.chooseFirst}
        </Text>
      )}
      <Button
        label={t.move}
        disabled={!diary || !isReady}
        busy={move.isPending}
        onPress={() => move.mutate()}
      />
      <Button compact kind="plain" label={t.notNow} disabled={move.isPending} onPress={onLater} />
    </>
  );
  return (
    <Screen header={<Header title={t.moveTitle} onBack={null} />} footer={footer}>
      {query.isError && <LoadFailed retry={query.refetch} />}
      {query.isPending && <Loading />}
      {diary && (
        <>
          <Text>{t.moveHelp(session.account?.email ?? '')}</Text>
          {matches.map(({ person, kept }) => (
            <PersonMatchCard
              key={person.id}
              diary={diary}
              person={person}
              kept={kept}
              choices={choices[person.id] ?? {}}
              onMatch={(to) => match(person.id, to)}
              onChoose={(own) => setChoices({ ...choices, [person.id]: own })}
            />
          ))}
          {diary.foods > 0 && (
            <Text variant="small" tone="muted">
              {t.foods(diary.foods)}
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}
