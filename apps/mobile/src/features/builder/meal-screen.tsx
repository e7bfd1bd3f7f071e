import { isEmptyDraft } from '@carb-diary/core/drafts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePerson } from '@/data/persons';
import { CiqualOffer } from '@/features/catalog/ciqual-offer';
import { Habits } from '@/features/habits/habits';
import { HypoButton } from '@/features/hypo/hypo-button';
import { TabScreen } from '@/features/navigation/tab-screen';
import { ProblemNotices } from '@/features/sync/sync-notices';
import { useLiveSync } from '@/features/sync/use-live-sync';
import { WhenLoaded } from '@/ui/when-loaded';
import { CurrentValues } from './current-values';
import { DraftNotices } from './draft-notices';
import { IncomingMeal } from './incoming-meal';
import { useBuilder } from './use-builder';
import { useDraft, type DraftHandle } from './use-draft';
import { useDiscardDraft } from './use-meal-commands';

function NewMeal({ handle }: { handle: DraftHandle }): ReactNode {
  const discard = useDiscardDraft();
  // A food corrected, or this meal saved, on another phone must show before it is counted here.
  useLiveSync();
  const { menu, content, footer, items } = useBuilder(handle, {
    onSaved: () => router.navigate('/diary'),
    onDelete: () => discard(handle.draft),
  });
  const actions = (
    <>
      <HypoButton handle={handle} />
      {menu}
    </>
  );
  return (
    <TabScreen actions={actions} footer={footer}>
      <ProblemNotices />
      <DraftNotices handle={handle} />
      {content}
      <Habits handle={handle} items={items} />
      <IncomingMeal handle={handle} />
      {handle.draft.items.some(({ kind }) => kind === 'food') && <CurrentValues handle={handle} />}
      {isEmptyDraft(handle.draft) && <CiqualOffer />}
    </TabScreen>
  );
}

/** The Meal tab: the selected person's new meal. */
export function MealScreen(): ReactNode {
  const person = usePerson();
  const { query, handle } = useDraft(person, null);
  if (handle) return <NewMeal key={person.id} handle={handle} />;
  return (
    <TabScreen>
      <WhenLoaded query={query}>{() => null}</WhenLoaded>
    </TabScreen>
  );
}
