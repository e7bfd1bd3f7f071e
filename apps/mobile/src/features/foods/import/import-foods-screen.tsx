import type { FoodRecord } from '@carb-diary/core/records/food';
import { planImport } from '@carb-diary/foods/import/plan-import';
import { refusalText } from '@carb-diary/foods/import/problems';
import { useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RowReport } from '@/parts/lists/row-report';
import { ProgressCard } from '@/parts/tables/progress-card';
import { catalogStrings } from '@/parts/tables/strings';
import { newId } from '@/platform/ids';
import { useFoodRecords } from '@/state/diary/food-queries';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Group, ListRow } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { ListPreview } from './list-preview';
import { foodImportStrings } from './strings';
import { useFoodFile } from './use-food-file';
import { useSaveFoods } from './use-save-foods';

const SCOPES = ['personal', 'shared'] as const;

export function ImportFoodsScreen(): ReactNode {
  const t = useStrings(foodImportStrings);
  const catalog = useStrings(catalogStrings);
  const format = useFormat();
  const isAdmin = useSession().account?.role === 'admin';
  const params = useLocalSearchParams<{ scope?: string }>();
  const [scope, setScope] = useState<FoodRecord['scope']>(
    isAdmin && params.scope === 'shared' ? 'shared' : 'personal',
  );
  const { file, share, error, pick, answer } = useFoodFile();
  const [replaceEdited, setReplaceEdited] = useState(false);
  const saving = useSaveFoods();
  const records = useFoodRecords().data;
  const found = file?.found;
  const list = found?.kind === 'list' ? found : null;
  const isSaving = saving.share !== null;
  const plan = useMemo(
    () => (list && records && !isSaving ? planImport(list.foods, records, scope, newId) : null),
    [list, records, scope, isSaving],
  );

  function footer(): ReactNode {
    if (share !== null) return <ProgressCard label={t.reading} share={share} />;
    if (saving.share !== null) return <ProgressCard label={t.saving} share={saving.share} />;
    if (!file) return <Button glyph={FolderOpen} label={t.choose} onPress={pick} />;
    if (found?.kind === 'table')
      return <Button label={catalog.install} onPress={() => void saving.saveTable(found)} />;
    if (!plan) return null;
    const count = plan.added.length + plan.changed.length + (replaceEdited ? plan.edited.length : 0);
    return (
      <Button
        label={count > 0 ? t.import(count) : t.nothingNew}
        disabled={count === 0}
        onPress={() => void saving.savePlan(plan, replaceEdited)}
      />
    );
  }

  return (
    <Screen header={<Header title={t.title} />} footer={footer()}>
      {error !== null && (
        <Notice kind="error" message={refusalText(error, format.language) ?? catalog.unreadable} />
      )}
      {!file && <EmptyState glyph={FileSpreadsheet} title={t.introTitle} message={t.intro} />}
      {file && (
        <Group>
          <ListRow
            glyph={FileSpreadsheet}
            title={file.name}
            subtitle={t.chooseAnother}
            disabled={isSaving || share !== null}
            onPress={pick}
          />
        </Group>
      )}
      {list && list.problems.length > 0 && (
        <Notice kind="caution" message={t.problems(list.problems.length)} />
      )}
      {file && (!found || file.options.per) && (
        <Choice
          label={t.per}
          hint={t.perHelp}
          options={[
            { value: 'hundred' as const, label: t.perHundred },
            { value: 'portion' as const, label: t.perPortion },
          ]}
          value={file.options.per}
          onChange={(per) => answer({ per })}
        />
      )}
      {list?.fibreIsAssumed && (
        <Choice
          label={t.fibre}
          hint={t.fibreHelp}
          options={[false, true].map((value) => ({ value, label: format.words.convention(value) }))}
          value={file?.options.fibreInCarbs}
          onChange={(fibreInCarbs) => answer({ fibreInCarbs })}
        />
      )}
      {list && isAdmin && (
        <Choice
          label={t.scope}
          options={SCOPES.map((value) => ({ value, label: t.scopes[value] }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {plan && plan.changed.length + plan.unchanged > 0 && (
        <Notice message={t.plan(plan.added.length, plan.changed.length, plan.unchanged)} />
      )}
      {found?.kind === 'table' && <Notice message={t.table(found.table.name, found.pack.ids.length)} />}
      {plan && plan.edited.length > 0 && (
        <>
          <Choice
            label={t.edited}
            options={[
              { value: false, label: t.keepMine },
              { value: true, label: t.takeList },
            ]}
            value={replaceEdited}
            onChange={setReplaceEdited}
          />
          <ListPreview testID="edited-foods" title={t.editedInList(plan.edited.length)} foods={plan.edited} />
        </>
      )}
      {list && <ListPreview testID="preview" title={t.preview(list.foods.length)} foods={list.foods} />}
      {found && <RowReport problems={found.problems} />}
    </Screen>
  );
}
