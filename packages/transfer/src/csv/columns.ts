import type { Language } from '@carb-diary/core/text/language';

/** What a dietitian reads comes first. The rest is what an import needs to rebuild the meal. */
export const CSV_HEADERS = {
  person: { en: 'Person', fr: 'Personne' },
  date: { en: 'Date', fr: 'Date' },
  time: { en: 'Time', fr: 'Heure' },
  meal: { en: 'Meal', fr: 'Repas' },
  food: { en: 'Food', fr: 'Aliment' },
  served: { en: 'Served', fr: 'Servi' },
  eaten: { en: 'Eaten', fr: 'Mangé' },
  unit: { en: 'Unit', fr: 'Unité' },
  carbs: { en: 'Carbohydrate (g)', fr: 'Glucides (g)' },
  hypo: { en: 'Hypo treatment', fr: 'Resucrage' },
  fibreCounted: { en: 'Fibre counted', fr: 'Fibres comptées' },
  note: { en: 'Note', fr: 'Note' },
  count: { en: 'Count', fr: 'Nombre' },
  portion: { en: 'Portion', fr: 'Portion' },
  measure: { en: 'Measure', fr: 'Mesure' },
  measureSize: { en: 'Measure size', fr: 'Taille de la mesure' },
  estimate: { en: 'Estimated size', fr: 'Taille estimée' },
  labelPer: { en: 'Label: per', fr: 'Étiquette\u00a0: pour' },
  labelCarbs: { en: 'Label: carbohydrate (g)', fr: 'Étiquette\u00a0: glucides (g)' },
  labelSugars: { en: 'Label: sugars (g)', fr: 'Étiquette\u00a0: sucres (g)' },
  labelFibre: { en: 'Label: fibre (g)', fr: 'Étiquette\u00a0: fibres (g)' },
  labelFibreCounted: { en: 'Label: fibre counted', fr: 'Étiquette\u00a0: fibres comptées' },
  category: { en: 'Category', fr: 'Catégorie' },
  device: { en: 'Device', fr: 'Appareil' },
  offset: { en: 'UTC offset (min)', fr: 'Décalage UTC (min)' },
  instant: { en: 'UTC time', fr: 'Heure UTC' },
  foodId: { en: 'Food ID', fr: 'ID aliment' },
  mealId: { en: 'Meal ID', fr: 'ID repas' },
} as const satisfies Record<string, Record<Language, string>>;

export type CsvColumn = keyof typeof CSV_HEADERS;

export const CSV_COLUMNS = Object.keys(CSV_HEADERS) as CsvColumn[];

export const CSV_WORDS = {
  en: { yes: 'yes', no: 'no', serving: 'serving' },
  fr: { yes: 'oui', no: 'non', serving: 'portion' },
} as const satisfies Record<Language, Record<string, string>>;
