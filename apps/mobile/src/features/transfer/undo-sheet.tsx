import type { UndoPreview } from '@carb-diary/transfer/import/undo-preview';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { LongList } from '@/parts/lists/long-list';
import { CarbFigure } from '@/ui/carb-figure';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ListRow } from '@/ui/list';
import { importStrings } from './import-strings';

interface Props {
  preview: UndoPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Says what undoing an import takes out, and names what was edited since. */
export function UndoSheet({ preview: { meals, foods, restored, edited }, ...actions }: Props): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const going = [t.meals(meals), ...(foods > 0 ? [t.foods(foods)] : [])].join(', ');
  const message = [t.undoRemoves(going), restored > 0 ? t.undoRestores(restored) : '', t.undoIsReversible];
  return (
    <ConfirmSheet
      title={t.undoTitle}
      message={message.filter(Boolean).join(' ')}
      confirmLabel={t.undoConfirm}
      cancelLabel={t.undoCancel}
      {...actions}
    >
      <LongList
        testID="edited-since"
        title={t.undoEdited(edited.length)}
        values={edited}
        row={(record) =>
          record.kind === 'meal' ? (
            <ListRow
              key={record.id}
              title={format.mealTitle(record)}
              subtitle={`${format.day(record.day, 'medium')} · ${format.time(record)}`}
              trailing={<CarbFigure grams={record.totalCarbs} />}
            />
          ) : (
            <ListRow key={record.id} title={'name' in record ? record.name : t[`${record.kind}s`](1)} />
          )
        }
      />
    </ConfirmSheet>
  );
}
