import { LIMITS } from '@carb-diary/core/records/limits';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/text-field';
import { builderStrings } from './strings';

/** A quiet button until there is a note to show. */
export function NoteField({
  note,
  onChange,
}: {
  note: string | null;
  onChange: (note: string) => void;
}): ReactNode {
  const t = useStrings(builderStrings);
  const [opened, setOpened] = useState(false);
  if (note === null && !opened) {
    return (
      <Button
        compact
        kind="plain"
        glyph={NotebookPen}
        label={t.addNote}
        style={{ alignSelf: 'flex-start', marginVertical: -8 }}
        onPress={() => setOpened(true)}
      />
    );
  }
  const full = (note?.length ?? 0) >= LIMITS.note;
  return (
    <TextField
      multiline
      label={t.note}
      value={note ?? ''}
      autoFocus={opened}
      maxLength={LIMITS.note}
      hint={full ? `${LIMITS.note} / ${LIMITS.note}` : undefined}
      onChangeText={onChange}
    />
  );
}
