import { CATEGORIES, type Category, type Food } from '@carb-diary/core/records/food';
import type { FoodSort } from '@carb-diary/foods/catalog';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import type { Picking } from '@/state/navigation/to-food-form';
import { Chip, ChipStrip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { Column } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { CategoryGrid } from './category-grid';
import { FoodResults } from './food-results';
import { searchStrings } from './strings';
import { useResultsOnly, useShareTypedSearch } from './typed-search';

const SORTS: FoodSort[] = ['best', 'name', 'carbs', 'carbsDown'];

interface Props {
  fibreInCarbs: boolean;
  habits?: ReadonlyMap<string, number>;
  /** Start on the categories, rather than with the keyboard up over a list. */
  browse?: boolean;
  /** Keep it stable, or every keystroke redraws the list twice. */
  onPick: (food: Food) => void;
  /** What a food that is created or found online goes on to. */
  pick: Picking;
  /** More chips, after the filter and the sort. */
  children?: ReactNode;
}

/** The search box, its filter and sort, and the results. It fills a `Screen` that does not scroll. */
export function FoodPicker({ fibreInCarbs, habits, browse, onPick, pick, children }: Props): ReactNode {
  const t = useStrings(searchStrings);
  const { words } = useFormat();
  const [text, setText] = useState('');
  useShareTypedSearch(text);
  const resultsOnly = useResultsOnly();
  const [category, setCategory] = useState<Category | null>(null);
  const [sort, setSort] = useState<FoodSort>('best');
  const [listing, setListing] = useState(!browse);
  const [choosing, setChoosing] = useState<'category' | 'sort' | null>(null);
  const asked = useMemo(
    () => ({ text, category, sort, fibreInCarbs, habits }),
    [text, category, sort, fibreInCarbs, habits],
  );
  const query = useDeferredValue(asked);

  const filter = (next: Category | null): void => {
    setCategory(next);
    setChoosing(null);
  };
  const categories = [
    { value: null, label: t.all },
    ...CATEGORIES.map((value) => ({ value, label: words.category[value], glyph: CATEGORY_GLYPHS[value] })),
  ];
  return (
    <>
      <SearchField label={t.search} value={text} onChangeText={setText} autoFocus={!browse} />
      {listing || category || text !== '' ? (
        <>
          {!resultsOnly && (
            <ChipStrip>
              <Chip
                label={category ? words.category[category] : t.allFoods}
                aria-label={`${t.category}: ${category ? words.category[category] : t.allFoods}`}
                glyph={category ? Check : LayoutGrid}
                selected={category !== null}
                onPress={() => setChoosing('category')}
              />
              <Chip
                label={t.sorts[sort]}
                aria-label={`${t.sort}: ${t.sorts[sort]}`}
                glyph={ArrowUpDown}
                selected={sort !== 'best'}
                onPress={() => setChoosing('sort')}
              />
              {children}
            </ChipStrip>
          )}
          {/* Until the first letter's results are ready, not the whole table's. */}
          {(listing || category || query.text !== '') && (
            <Column grow testID="food-results" aria-busy={query !== asked}>
              <FoodResults query={query} onPick={onPick} pick={pick} onCategory={setCategory} />
            </Column>
          )}
        </>
      ) : (
        <CategoryGrid
          onOpen={(next) => {
            filter(next);
            setListing(true);
          }}
        />
      )}
      {choosing && (
        <Sheet title={t[choosing]} onClose={() => setChoosing(null)}>
          {choosing === 'category' ? (
            <Choice
              hideLabel
              label={t.category}
              options={categories}
              value={category}
              onChange={(next) => {
                filter(next);
                if (browse && next === null) setListing(false);
              }}
            />
          ) : (
            <Choice
              hideLabel
              label={t.sort}
              options={SORTS.map((value) => ({ value, label: t.sorts[value] }))}
              value={sort}
              onChange={(next) => {
                setSort(next);
                setChoosing(null);
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
