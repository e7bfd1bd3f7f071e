import { entryKey } from '@carb-diary/core/sync/entry';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { syncStrings } from '@/parts/sync/strings';
import { SyncNowButton } from '@/parts/sync/sync-now-button';
import { useSyncSummary } from '@/parts/sync/use-sync-summary';
import { useSession } from '@/state/session/use-session';
import { useSyncProblems, useUnsent, type SyncProblems } from '@/state/sync/sync-queries';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/list';
import { Header, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WhenLoaded } from '@/ui/when-loaded';
import { ConflictChoices } from './conflict-choices';
import { RefusedCard } from './refused-card';
import { StrandedCard } from './stranded-card';
import { settleStrings } from './strings';

/** The next ones appear as these are settled. */
const SHOWN = 20;

function NothingToSettle(): ReactNode {
  const t = useStrings(settleStrings);
  const sync = useStrings(syncStrings);
  const { glyph, text } = useSyncSummary();
  return (
    <WhenLoaded query={useUnsent()}>
      {({ meals, others }) => (
        <EmptyState
          glyph={glyph}
          title={meals + others > 0 ? sync.unsent(meals, others) : t.allSent}
          message={text}
        />
      )}
    </WhenLoaded>
  );
}

function Problems({ conflicts, refused, stranded }: SyncProblems): ReactNode {
  const t = useStrings(settleStrings);
  const sync = useStrings(syncStrings);
  if (conflicts.length + refused.length + stranded.length === 0) return <NothingToSettle />;
  return (
    <>
      {conflicts.length > 0 && (
        <Section title={sync.conflict}>
          <Text variant="small">{t.conflictHelp}</Text>
          {conflicts.slice(0, SHOWN).map((conflict) => (
            <ConflictChoices key={entryKey(conflict)} conflict={conflict} />
          ))}
        </Section>
      )}
      {stranded.length > 0 && (
        <Section title={t.strandedTitle}>
          {stranded.map((group) => (
            <StrandedCard key={group.personId} group={group} />
          ))}
        </Section>
      )}
      {refused.length > 0 && (
        <Section title={sync.refusedMark}>
          {refused.slice(0, SHOWN).map((change) => (
            <RefusedCard key={entryKey(change)} change={change} />
          ))}
        </Section>
      )}
    </>
  );
}

/** Where conflicts, refused changes and the meals of a deleted person are settled. */
export function SyncScreen(): ReactNode {
  const t = useStrings(settleStrings);
  const { account } = useSession();
  const problems = useSyncProblems();
  if (!account) return <Redirect href="/" />;
  return (
    <Screen header={<Header title={t.title} />} footer={<SyncNowButton />}>
      <WhenLoaded query={problems}>{(loaded) => <Problems {...loaded} />}</WhenLoaded>
    </Screen>
  );
}
