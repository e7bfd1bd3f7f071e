import { namesakes } from '@carb-diary/core/records/person-names';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { usePersons } from '@/state/diary/persons';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { MergePersonsSheet } from './merge-persons-sheet';
import { personStrings } from './strings';

/** Two phones that are out of touch can each add the same child, and neither can be asked at the time. */
export function NamesakeNotice(): ReactNode {
  const t = useStrings(personStrings);
  const persons = usePersons();
  const [mergingId, setMergingId] = useState<string | null>(null);
  const later = persons.find(({ name }, index) => namesakes(name, persons.slice(0, index)).length > 0);
  if (!later) return null;
  const close = (): void => setMergingId(null);
  return (
    <>
      <Notice kind="caution" glyph={Users} title={t.twoCalled(later.name)} message={t.twoCalledHelp}>
        <Button compact label={t.merge} onPress={() => setMergingId(later.id)} />
        <Button compact kind="neutral" label={t.rename} onPress={() => router.push(`/persons/${later.id}`)} />
      </Notice>
      {mergingId === later.id && <MergePersonsSheet person={later} onMerged={close} onClose={close} />}
    </>
  );
}
