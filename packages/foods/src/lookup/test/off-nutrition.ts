type Figures = Record<string, unknown>;

const UNITS: Record<string, string> = { 'energy-kcal': 'kcal', 'energy-kj': 'kJ', alcohol: '% vol' };

/** A column in Open Food Facts' schema: as sold and per 100 g, unless `fields` says otherwise. */
export function inputSet(figures: Figures, fields: Figures = {}): object {
  const nutrients = Object.entries(figures).map(([key, value]) => [
    key,
    { unit: UNITS[key] ?? 'g', ...(typeof value === 'object' ? value : { value }) },
  ]);
  return {
    preparation: 'as_sold',
    source: 'packaging',
    per: '100g',
    nutrients: Object.fromEntries(nutrients),
    ...fields,
  };
}

/** The `nutrition` of a product that has one column. */
export function offNutrition(figures: Figures, fields: Figures = {}): object {
  return { input_sets: [inputSet(figures, fields)] };
}
