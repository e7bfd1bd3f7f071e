import { LOOKUP_WORDS, SOURCE_NAMES } from '@carb-diary/foods/lookup/lookup-words';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { foodFormStrings } from './strings';
import type { FormLookup } from './use-form-lookup';

/** Where the figures came from and what to check, or why there are none. */
export function LookupNotice({ lookup }: { lookup: FormLookup }): ReactNode {
  const t = useStrings(foodFormStrings);
  const format = useFormat();
  const words = LOOKUP_WORDS[format.language];
  if (!lookup.result) return null;
  const { product, failure } = lookup.result;
  const worthRepeating = product ? product.cautions.includes('nutrientsUnavailable') : failure !== 'notFound';
  const again = worthRepeating && (
    <Button compact kind="plain" label={t.lookUpAgain} busy={lookup.busy} onPress={lookup.repeat} />
  );
  if (!product) {
    return (
      <Notice testID="lookup" message={`${words.failure[failure]} ${t.typeLabel}`}>
        {again}
      </Notice>
    );
  }
  const { carbs, per, unit } = product.food.nutrition;
  // Repeated here, since on a small phone the field is below the button that saves it.
  const ask = carbs === null ? t.typeCarbs : t.checkCarbs(format.grams(carbs, 2), format.amount(per, unit));
  const lines = lookup.figuresKept
    ? [t.figuresKept]
    : [ask, ...product.cautions.map((code) => words.caution[code])];
  return (
    <Notice
      testID="lookup"
      kind="caution"
      title={t.foundIn(SOURCE_NAMES[product.source])}
      message={lines.join(' ')}
    >
      {again}
    </Notice>
  );
}
