import { excessOverCarbs, excessOverWeight, nutrientCeiling } from '@carb-diary/core/forms/food-form-schema';
import type { Label } from '@carb-diary/core/forms/food-label';
import { NUTRIENTS, type Nutrient } from '@carb-diary/core/records/food';

/** Labels round each figure apart, by up to this many grams in all. */
const ROUNDING = 1;

/** Whether the energy is far from what the nutrients give, as when one is per serving and the other not. */
function energyDisagrees(label: Label, alcoholKcal: number): boolean {
  const { kcal, carbs, protein, fat } = label;
  if (kcal === null || carbs === null) return false;
  const fibre = label.fibre ?? 0;
  const others = 4 * (protein ?? 0) + 9 * (fat ?? 0);
  const digested = Math.max(0, carbs - (label.polyols ?? 0) - (label.fibreInCarbs ? fibre : 0));
  if (kcal < 0.7 * (4 * digested + others) - 5) return true;
  return protein !== null && fat !== null && kcal > 1.3 * (4 * carbs + 2 * fibre + others + alcoholKcal) + 25;
}

/**
 * The figures that cannot be true. Where two contradict each other nothing tells which is wrong,
 * so both go; where rounding explains it, the carbohydrate stays.
 */
function impossibleFigures(label: Label, alcoholKcal: number): Nutrient[] {
  const tooLarge = NUTRIENTS.filter((name) => (label[name] ?? 0) > nutrientCeiling(label, name));
  const rest = without(label, tooLarge);
  const contradicting = (excess: number, others: Nutrient[]): Nutrient[] => {
    if (excess === 0) return [];
    return excess > ROUNDING ? [...others, 'carbs'] : others;
  };
  return [
    ...tooLarge,
    ...contradicting(excessOverCarbs(rest, 'sugars'), ['sugars']),
    ...contradicting(excessOverCarbs(rest, 'polyols'), ['polyols']),
    ...contradicting(excessOverCarbs(rest, 'fibre'), ['fibre']),
    ...contradicting(excessOverWeight(rest), ['protein', 'fat']),
    ...(energyDisagrees(rest, alcoholKcal) ? (['kcal', 'carbs'] as const) : []),
  ];
}

function without(label: Label, nutrients: Nutrient[]): Label {
  return { ...label, ...Object.fromEntries(nutrients.map((name) => [name, null])) };
}

/** The label with its impossible figures blank. It is the same object when there are none. */
export function plausibleLabel(label: Label, alcoholKcal: number): Label {
  const impossible = impossibleFigures(label, alcoholKcal);
  return impossible.length === 0 ? label : without(label, impossible);
}
