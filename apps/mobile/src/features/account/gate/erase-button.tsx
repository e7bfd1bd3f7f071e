import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { deviceDiaryKey, useDeviceMemory } from '@/state/session/device-memory';
import { eraseDiaryThen, type Session } from '@/state/session/session';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { sessionStrings } from './strings';

/** The way out for a diary that cannot be opened: a damaged one, or one whose account is gone. */
export function EraseButton({ diaryKey, next }: { diaryKey: string; next: Session }): ReactNode {
  const { erase: t } = useStrings(sessionStrings);
  const [asking, setAsking] = useState(false);
  const isOnlyCopy = useDeviceMemory(deviceDiaryKey) === diaryKey;
  return (
    <>
      <Button compact kind="plain" label={t.action} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t.title}
          message={isOnlyCopy ? t.onlyCopy : t.accountCopy}
          confirmLabel={t.confirm}
          onConfirm={() => eraseDiaryThen(diaryKey, next)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
