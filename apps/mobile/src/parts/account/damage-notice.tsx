import type { DamagedRecord } from '@carb-diary/replica/slots';
import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useInstantText } from '@/parts/sync/use-instant-text';
import { usePersons } from '@/state/diary/persons';
import { useReportFailure } from '@/state/diary/use-write';
import { useConnection } from '@/state/session/use-session';
import { useDamaged } from '@/state/sync/sync-queries';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { damageStrings, lostCopyStrings } from './strings';

const LISTED = 5;

/** Names what could not be read from this device's database, and was on no server. */
export function DamageNotice(): ReactNode {
  const t = useStrings(damageStrings);
  const { understood } = useStrings(lostCopyStrings);
  const format = useFormat();
  const instantText = useInstantText();
  const persons = usePersons();
  const report = useReportFailure();
  const { damage } = useConnection().replica;
  const damaged = useDamaged().data ?? [];
  if (damaged.length === 0) return null;

  const line = ({ kind, personId, eatenAt, carbs }: DamagedRecord): string => {
    if (eatenAt === null || carbs === null) return t.kinds[kind];
    const name = persons.find(({ id }) => id === personId)?.name ?? t.kinds.meal;
    return `${name} · ${format.carbs(carbs)} ${instantText(eatenAt)}`;
  };
  return (
    <Notice
      kind="caution"
      glyph={DatabaseX}
      title={t.title(damaged.length)}
      message={[...damaged.slice(0, LISTED).map(line), t.help].join('\n')}
    >
      <Button compact kind="neutral" label={understood} onPress={() => void report(damage.dismiss())} />
    </Notice>
  );
}
