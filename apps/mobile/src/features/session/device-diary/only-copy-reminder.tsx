import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useNow } from '@/data/clock';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useDeviceMemory } from '../device-memory';
import { saveSession, SIGNED_OUT } from '../session';
import { postponeReminder } from './device-diary';
import { deviceDiaryStrings } from './strings';

export function OnlyCopyReminder(): ReactNode {
  const t = useStrings(deviceDiaryStrings);
  const remindAt = useDeviceMemory((memory) => memory.remindAt);
  const now = useNow().getTime();
  if (remindAt === null || now < remindAt) return null;
  return (
    <Notice glyph={Smartphone} title={t.onlyCopy} message={t.onlyCopyHelp}>
      <Button compact label={t.signIn} onPress={() => saveSession(SIGNED_OUT)} />
      <Button compact kind="plain" label={t.later} onPress={postponeReminder} />
    </Notice>
  );
}
