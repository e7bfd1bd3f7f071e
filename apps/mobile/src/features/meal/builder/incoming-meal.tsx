import { isEmptyDraft, replacedBy } from '@carb-diary/core/records/drafts';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useMealWords } from '@/parts/meal/use-meal-words';
import { reportFoodChanges, useBuilderState } from '@/state/drafts/builder-state';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { builderStrings } from './strings';

/** Takes in a meal that is logged again or copied. Onto an unsaved one, it asks: a sum could pass for either. */
export function IncomingMeal({
  handle: { draft, person, change, addItems },
}: {
  handle: DraftHandle;
}): ReactNode {
  const t = useStrings(builderStrings);
  const words = useMealWords();
  const inFront = useIsFocused();
  const incoming = useBuilderState(({ incomingMeal }) =>
    incomingMeal?.personId === person.id ? incomingMeal : null,
  );
  const empty = isEmptyDraft(draft);

  const close = (): void => useBuilderState.setState({ incomingMeal: null });
  const take = (how: 'replace' | 'add'): void => {
    const { incomingMeal } = useBuilderState.getState();
    if (!incomingMeal) return;
    const { items, changes, planned } = incomingMeal;
    close();
    reportFoodChanges(draft.mealId, changes);
    if (how === 'add')
      addItems(items, planned && { line: [draft.line, planned.line].filter(Boolean).join('; ') });
    else change((latest) => ({ ...replacedBy(latest, incomingMeal, new Date()), ...planned }));
  };
  const takeUnasked = useEffectEvent(() => take('replace'));
  useEffect(() => {
    if (incoming && empty) takeUnasked();
  }, [incoming, empty]);

  if (!incoming || empty || !inFront) return null;
  const footer = (
    <>
      <Button label={t.replaceDraft} onPress={() => take('replace')} />
      <Button kind="neutral" label={t.addToDraft} onPress={() => take('add')} />
    </>
  );
  return (
    <Sheet title={t.draftUnderWay(person.name)} footer={footer} onClose={close}>
      <Text>{words.contents(draft)}</Text>
    </Sheet>
  );
}
