import { LIMITS } from '@carb-diary/core/records/limits';
import { moveDiary, suggestPersonMapping, type PersonMapping } from '@carb-diary/replica/move-diary';
import { ReplicaError } from '@carb-diary/replica/replica-error';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useReplica } from '@/state/diary/diary-provider';
import { removeDeviceDiary } from '@/state/session/device-diary';
import { openDiary } from '@/state/session/diaries';
import { DEVICE_SESSION } from '@/state/session/session';
import { useDeviceDiary, type DeviceDiary } from '@/state/session/use-device-diary';
import { useSession } from '@/state/session/use-session';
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

interface MatchesProps {
  diary: DeviceDiary;
  mapping: PersonMapping;
  onChange: (mapping: PersonMapping) => void;
}

function PersonMatches({ diary, mapping, onChange }: MatchesProps): ReactNode {
  const t = useStrings(deviceDiaryStrings);
  const options = [
    ...diary.accountPersons.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t.newPerson },
  ];
  const match = (personId: string, to: string | null): void => {
    const next = new Map(mapping);
    if (to === null) next.delete(personId);
    else next.set(personId, to);
    onChange(next);
  };
  return diary.persons.map(({ person, meals }) => (
    <Card key={person.id}>
      <Row gap="md">
        <Avatar person={person} />
        <Column grow>
          <Text variant="strong">{person.name}</Text>
          <Text variant="small" tone="muted">
            {t.meals(meals)}
          </Text>
        </Column>
      </Row>
      {diary.accountPersons.length > 0 && (
        <Choice
          label={t.whoIs(person.name)}
          options={options}
          value={mapping.get(person.id) ?? null}
          onChange={(to) => match(person.id, to)}
        />
      )}
    </Card>
  ));
}

/** The device's diary is removed only once all of it is in the account's, so a retry is always safe. */
export function MoveDiaryScreen({ onLater }: { onLater: () => void }): ReactNode {
  const t = useStrings(deviceDiaryStrings);
  const { account } = useSession();
  const replica = useReplica();
  const query = useDeviceDiary();
  const diary = query.data;
  const [chosen, setChosen] = useState<PersonMapping | null>(null);
  const devicePersons = diary?.persons.map(({ person }) => person) ?? [];
  const mapping = chosen ?? suggestPersonMapping(devicePersons, diary?.accountPersons ?? []);

  const move = useMutation({
    mutationFn: async () => {
      await moveDiary(await openDiary(DEVICE_SESSION.diaryKey), replica, mapping);
      await removeDeviceDiary();
      showToast({ message: t.moved });
    },
  });
  const tooMany = move.error instanceof ReplicaError && move.error.problem.code === 'limit';

  const footer = (
    <>
      {move.isError && (
        <Notice kind="error" message={tooMany ? t.tooMany(LIMITS.personsPerAccount) : t.failed} />
      )}
      <Button label={t.move} disabled={!diary} busy={move.isPending} onPress={() => move.mutate()} />
      <Button compact kind="plain" label={t.notNow} disabled={move.isPending} onPress={onLater} />
    </>
  );
  return (
    <Screen header={<Header title={t.moveTitle} onBack={null} />} footer={footer}>
      {query.isError && <LoadFailed retry={query.refetch} />}
      {query.isPending && <Loading />}
      {diary && (
        <>
          <Text>{t.moveHelp(account?.email ?? '')}</Text>
          <PersonMatches diary={diary} mapping={mapping} onChange={setChosen} />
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
