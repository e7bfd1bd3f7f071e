import type { Food } from '@carb-diary/core/records/food';
import { router, type Href } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { NeedsConnection } from '@/parts/account/needs-connection';
import { useIsAdmin } from '@/parts/account/require-admin';
import { useOnline } from '@/platform/use-online';
import { IconButton } from '@/ui/button';
import { Group, ListRow, Section } from '@/ui/list';
import { goBack } from '@/ui/screen';
import { foodDetailStrings } from './strings';
import { useFoodChanges } from './use-food-changes';
import { isRecord } from './with-food';

function leaveAfter(change: Promise<boolean>): void {
  void change.then((done) => done && goBack());
}

/** In the header: edit and delete for a personal food, and a personal correction for any other. */
export function OwnActions({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const common = useStrings(commonStrings);
  const { remove } = useFoodChanges();
  const form: Href = `/food/${food.id}/edit`;
  if (!isRecord(food) || food.scope === 'shared') {
    return <IconButton label={t.correct} glyph={Pencil} onPress={() => router.navigate(form)} />;
  }
  return (
    <>
      <IconButton
        label={common.edit}
        glyph={Pencil}
        onPress={() => router.navigate(food.recipe ? `/recipe/${food.id}` : form)}
      />
      <IconButton
        label={food.overrides ? t.restore : common.delete}
        glyph={food.overrides ? Undo : Trash}
        onPress={() => leaveAfter(remove(food))}
      />
    </>
  );
}

/** What an administrator can do to a table or shared food. */
export function EveryoneActions({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const { remove, hideForEveryone } = useFoodChanges();
  const offline = !useOnline();
  if (!useIsAdmin() || food.scope === 'personal') return null;
  const record = isRecord(food) ? food : null;
  return (
    <Section title={t.forEveryone}>
      {offline && <NeedsConnection />}
      <Group>
        <ListRow
          chevron
          glyph={Pencil}
          title={record ? t.editForEveryone : t.correctForEveryone}
          disabled={offline}
          onPress={() => router.navigate(`/food/${food.id}/edit?scope=shared`)}
        />
        {record?.overrides ? (
          <ListRow
            glyph={Undo}
            title={t.restore}
            disabled={offline}
            onPress={() => leaveAfter(remove(record))}
          />
        ) : null}
        {record && !record.overrides ? (
          <ListRow
            danger
            glyph={Trash}
            title={t.deleteForEveryone}
            disabled={offline}
            onPress={() => leaveAfter(remove(record))}
          />
        ) : (
          <ListRow
            glyph={EyeOff}
            title={t.hideForEveryone}
            disabled={offline}
            onPress={() => leaveAfter(hideForEveryone(food))}
          />
        )}
      </Group>
    </Section>
  );
}
