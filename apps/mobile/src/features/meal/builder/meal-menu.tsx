import { withShareEaten } from '@carb-diary/core/counting/items';
import { shareEaten } from '@carb-diary/core/forms/quantity-form';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { ShareChoice } from '@/parts/quantity/leftover-fields';
import { usePersons } from '@/state/diary/persons';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { startRecipeFrom } from '@/state/navigation/to-recipe-editor';
import { Avatar } from '@/ui/avatar';
import { HYPO_GLYPH } from '@/ui/food-glyphs';
import { Column } from '@/ui/layout';
import { Group, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { builderStrings } from './strings';
import { useCopyMeal } from './use-meal-commands';
import { useShareMeal } from './use-share-meal';

interface Props {
  handle: DraftHandle;
  onCopied?: () => void;
  /** Clears a new meal, or deletes a saved one. */
  onDelete: () => void;
  onClose: () => void;
}

/** What is done less often with a meal, kept off the builder. */
export function MealMenu({ handle, onCopied, onDelete, onClose }: Props): ReactNode {
  const { draft, person, saved, touched, change } = handle;
  const t = useStrings(builderStrings);
  const others = usePersons().filter(({ id }) => id !== person.id);
  const copyMeal = useCopyMeal();
  const shareMeal = useShareMeal();

  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };
  // What is left in the line is unsettled: acting on the rest would leave it out unseen.
  const settled = draft.line.trim() === '';
  const hasItems = settled && draft.items.length > 0;
  const shares = new Set(draft.items.map(shareEaten));
  const eat = (share: number): void => {
    onClose();
    change(({ items, fibreInCarbs }) => ({
      items: items.map((item) => withShareEaten(item, share, fibreInCarbs)),
    }));
  };
  return (
    <Sheet title={t.more} subtitle={settled ? undefined : t.settleFirst} onClose={onClose}>
      {hasItems && (
        <Column gap="xs">
          <ShareChoice value={shares.size === 1 ? ([...shares][0] ?? null) : null} onChange={eat} />
          <Text variant="caption" tone="muted">
            {t.leftoversHelp}
          </Text>
        </Column>
      )}
      <Group>
        {hasItems &&
          others.map((other) => (
            <ListRow
              key={other.id}
              leading={<Avatar person={other} />}
              title={t.copyTo(other.name)}
              onPress={closing(() => {
                copyMeal(draft, other);
                onCopied?.();
              })}
            />
          ))}
        {hasItems && (
          <ListRow glyph={ChefHat} title={t.toRecipe} onPress={closing(() => startRecipeFrom(draft.items))} />
        )}
        {saved && !touched && <ListRow glyph={Share} title={t.share} onPress={() => shareMeal(saved)} />}
        <ListRow
          glyph={HYPO_GLYPH}
          title={draft.hypo ? t.unmarkHypo : t.markHypo}
          onPress={closing(() => change({ hypo: !draft.hypo }))}
        />
        <ListRow danger glyph={Trash} title={saved ? t.deleteMeal : t.clear} onPress={closing(onDelete)} />
      </Group>
    </Sheet>
  );
}
