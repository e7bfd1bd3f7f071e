import { directItem } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { directSecondLook } from '@carb-diary/core/counting/second-look';
import { DIRECT_RULE } from '@carb-diary/core/forms/quantity-form';
import type { DirectItem } from '@carb-diary/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { AmountSheet, type AmountActions } from './amount-sheet';
import { quantityStrings } from './strings';
import { useAmountForm } from './use-amount-form';

interface Props extends AmountActions<DirectItem> {
  /** A hypo treatment is questioned at a much smaller figure. */
  hypo: boolean;
  /** The item being changed. */
  item?: DirectItem;
  /** A figure that is not in the meal yet, to start from. */
  proposal?: DirectItem;
  /** What a new figure is for. */
  name?: string;
}

/** The quantity editor for a carbohydrate figure with no food. */
export function DirectSheet({ hypo, item, proposal, name, ...actions }: Props): ReactNode {
  const t = useStrings(quantityStrings);
  const start = item ?? proposal;
  const [id] = useState(() => item?.id ?? newId());
  const form = useAmountForm({
    unit: 'g',
    fibreInCarbs: false, // A direct figure is the same by either convention.
    initial: { measure: UNIT_MEASURE, count: start?.served ?? null },
    proposed: false,
    edited: item,
    ruleOf: () => DIRECT_RULE,
    build: ({ count }) => ({ ...item, ...directItem(id, count, start?.name ?? name) }),
  });
  return (
    <AmountSheet
      {...actions}
      form={form}
      unit="g"
      title={start?.name || name || t.directTitle}
      subtitle={t.directHelp}
      amountLabel={t.directAmount}
      measureName="g"
      isNew={!item}
      secondLook={({ served }) => (served === item?.served ? null : directSecondLook(served, hypo))}
    />
  );
}
