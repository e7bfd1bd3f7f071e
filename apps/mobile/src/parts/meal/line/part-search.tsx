import type { Food } from '@carb-diary/core/records/food';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { useVisibleHeight } from '@/platform/keyboard';
import { focusAndSelect } from '@/platform/select-text';
import { useCatalog } from '@/state/catalog/use-catalog';
import { Column } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MatchList } from './match-list';
import { lineStrings } from './strings';

const RESULTS = 10;

interface Props {
  title: string;
  overline?: string;
  /** What the search starts with. */
  words: string;
  fibreInCarbs: boolean;
  onPick: (food: Food) => void;
  onClose: () => void;
  /** Under the results. */
  children: ReactNode;
}

/** Searches for the food of one part, without leaving the meal. */
export function PartSearch({ words, fibreInCarbs, onPick, children, ...sheet }: Props): ReactNode {
  const t = useStrings(lineStrings);
  const catalog = useCatalog();
  const height = useVisibleHeight();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(words);
  const asked = useDeferredValue(text);
  const matches = useMemo(
    () =>
      (catalog?.search({ text: asked, limit: RESULTS }) ?? [])
        .flatMap((id) => catalog?.get(id) ?? [])
        .map((food) => ({ food, quantity: null })),
    [catalog, asked],
  );
  const selectWords = (): void => {
    if (input.current && text === words) focusAndSelect(input.current, words.length);
  };
  return (
    <Sheet {...sheet} onShow={selectWords}>
      <SearchField ref={input} label={t.searchFoods} value={text} onChangeText={setText} />
      {/* The sheet keeps its height, or the field would move as the results change. */}
      <Column gap="lg" style={{ minHeight: height }}>
        <MatchList matches={matches} fibreInCarbs={fibreInCarbs} onChoose={({ food }) => onPick(food)} />
        {matches.length === 0 && <Text tone="muted">{t.nothingFound}</Text>}
        {children}
      </Column>
    </Sheet>
  );
}
