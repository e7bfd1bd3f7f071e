import type { SecondLook } from '@carb-diary/core/counting/second-look';
import type { FoodUnit } from '@carb-diary/core/records/food';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useCramped, useRoom } from '@/ui/room';
import { quantityStrings } from './strings';

interface Props {
  served: number;
  unit: FoodUnit;
  look: SecondLook;
  onYes: () => void;
  onEdit: () => void;
}

const styles = StyleSheet.create({ edit: { flexGrow: 1 } });

/** "Is 3000 g right?", with its reason and both answers. */
export function SecondLookQuestion({ served, unit, look, onYes, onEdit }: Props): ReactNode {
  const t = useStrings(quantityStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { narrow } = useRoom();
  const amount = format.amount(served, unit);
  return (
    <Notice
      kind="caution"
      dense={useCramped() || narrow}
      title={t.secondLook(amount)}
      message={t.because[look.reason](format.amount(look.usual ?? 0, unit))}
    >
      <Button compact kind="neutral" label={t.yes(amount)} onPress={onYes} />
      <Button compact label={common.edit} style={styles.edit} onPress={onEdit} />
    </Notice>
  );
}
