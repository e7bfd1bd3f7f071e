/** Past any of these the answer is a refusal that names the limit, and nothing changes. */
export const LIMITS = {
  personName: 40,
  personsPerAccount: 50,
  target: 500,
  typedFoodName: 80,
  tableFoodName: 200,
  brand: 80,
  portionLabel: 120,
  portionsPerFood: 30,
  kcalPer100: 950,
  minAmount: 0.1,
  maxAmount: 5000,
  directCarbs: 1000,
  itemsPerMeal: 50,
  note: 2000,
  deviceName: 80,
  pinnedFoods: 50,
  mealLine: 1000,
  /** Above the largest meal or recipe that the schemas accept, with room for newer fields. */
  recordBytes: 128_000,
  /** Far deeper than any record, and far short of what SQLite and `JSON.stringify` can follow. */
  recordDepth: 29,
  requestBytes: 2_000_000,
  requestRecords: 200,
  importBytes: 50_000_000,
  importUnpackedBytes: 200_000_000,
  importRows: 500_000,
} as const;
