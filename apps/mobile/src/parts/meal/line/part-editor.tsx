import type { Food } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { FoodItem, MealItem } from '@carb-diary/core/records/meal';
import { foodFor } from '@carb-diary/foods/child-portions';
import type { LineMatch } from '@carb-diary/foods/meal-line/line-part';
import { itemOfPart } from '@carb-diary/foods/meal-line/part-item';
import { useIsFocused } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { useCatalogFor } from '@/state/catalog/use-eater-catalog';
import { createFood, scanFood, type Picking } from '@/state/navigation/to-food-form';
import { Button, IconButton } from '@/ui/button';
import { Section } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { useSplitAction } from '../use-split-action';
import { chosenFor, itemOfMatch, matchesOf, type LineEntry } from './line-entries';
import { MatchList } from './match-list';
import { OtherWays, type Way } from './other-ways';
import { PartSearch } from './part-search';
import { lineStrings } from './strings';
import type { Line } from './use-line';
import { useLineReader } from './use-line-reader';

interface Props {
  entry: LineEntry;
  line: Line;
  /** Whose meal it is. A recipe is nobody's. */
  personName?: string;
  /** Where a scanned or created food comes back to, if not to the line's own kind of screen. */
  pick?: Picking;
  /** The food that was scanned or created for this part, on another screen. */
  arrived: Food | null;
  forgetArrived: () => void;
  /** Draws the owner's quantity editor. */
  amountSheet: (props: LineMatch & AmountActions<FoodItem>) => ReactNode;
}

/** A match is at the step of its amount. */
type Step = 'choose' | 'search' | 'knownCarbs' | LineMatch;

/** Search has the rest. More would push the other ways out of sight. */
const MOST_MATCHES = 4;

/** Where the food is sure, there is nothing to choose first. */
function firstStep({ part, problem }: LineEntry, best: LineMatch | undefined): Step {
  if (part.status === 'direct' || (part.status === 'unsettled' && part.figure)) return 'knownCarbs';
  return best && problem !== 'unsureFood' && problem !== 'noFood' ? best : 'choose';
}

/** Settles or changes one part of the line. Every step offers the other ways to count it. */
export function PartEditor(props: Props): ReactNode {
  const { entry, line, personName, arrived, forgetArrived, amountSheet } = props;
  const { part } = entry;
  const { fibreInCarbs, hypo, purpose } = line.counting;
  const { pick = purpose } = props;
  const t = useStrings(lineStrings);
  const splitAction = useSplitAction(fibreInCarbs);
  const catalog = useCatalogFor(line.counting.ageGroup);
  const reader = useLineReader();
  const matches = matchesOf(part);
  const [best] = matches;
  const [reached, setReached] = useState(() => firstStep(entry, best));
  // It waits under the scanner or the food form, for their food.
  if (!useIsFocused() || !catalog || !reader) return null;

  const name = reader.typedName(part.text).slice(0, LIMITS.typedFoodName);
  const matchOf = (food: Food): LineMatch =>
    matches.find((match) => match.food.id === food.id) ?? {
      food,
      quantity: reader.typedQuantity(part.text, foodFor(catalog.ageGroup, food), catalog),
    };
  const step = arrived ? matchOf(arrived) : reached;
  const go = (next: Step): void => {
    forgetArrived();
    setReached(next);
  };
  const onClose = (): void => {
    forgetArrived();
    line.open(null);
  };
  const replace = (items: MealItem[], message?: string): void => {
    onClose();
    line.replace(part, items, message);
  };
  const onConfirm = (item: MealItem): void => replace([chosenFor(part, item)]);
  const onRemove = (): void => {
    onClose();
    line.remove(part);
  };
  const choose = (match: LineMatch): void => {
    const item = itemOfMatch(match, line.counting);
    if (item) onConfirm(item);
    else go(match);
  };
  const take = (way: Way): void => {
    if (way === 'search' || way === 'knownCarbs') return go(way);
    forgetArrived();
    if (way === 'scan') scanFood({ pick });
    else createFood({ name, pick });
  };
  const title = t.quoted(part.text);
  const choices = (except?: Food | Way): ReactNode => (
    <>
      <MatchList
        matches={matches.filter(({ food }) => food !== except).slice(0, MOST_MATCHES)}
        fibreInCarbs={fibreInCarbs}
        onChoose={choose}
      />
      <OtherWays except={typeof except === 'string' ? except : undefined} onChoose={take} />
    </>
  );

  if (step === 'search') {
    const search = { title, overline: personName, words: name, fibreInCarbs, onClose };
    return (
      <PartSearch {...search} onPick={(food) => go(matchOf(food))}>
        <OtherWays except="search" onChoose={take} />
      </PartSearch>
    );
  }
  if (step === 'knownCarbs') {
    const read = itemOfPart(part, 'typed', fibreInCarbs);
    return (
      <DirectSheet
        hypo={hypo}
        name={part.text.slice(0, LIMITS.typedFoodName)}
        proposal={read?.kind === 'direct' ? read : undefined}
        extra={<Section title={t.somethingElse}>{choices(step)}</Section>}
        {...{ personName, onConfirm, onRemove, onClose }}
      />
    );
  }
  if (step !== 'choose') {
    const sheet = amountSheet({
      ...step,
      alternative: splitAction(step.food, replace),
      extra: <Section title={t.somethingElse}>{choices(step.food)}</Section>,
      onConfirm,
      onRemove,
      onClose,
    });
    // Another food starts another form.
    return <Fragment key={step.food.id}>{sheet}</Fragment>;
  }
  return (
    <Sheet
      title={title}
      overline={personName}
      subtitle={best ? t.which : t.noneHelp}
      actions={<IconButton label={t.removePart} glyph={Trash} onPress={onRemove} />}
      footer={best && entry.item && <Button kind="neutral" label={t.changeAmount} onPress={() => go(best)} />}
      onClose={onClose}
    >
      {choices()}
    </Sheet>
  );
}
