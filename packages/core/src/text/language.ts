export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** US and Canadian labels count fibre inside carbohydrate; European ones leave it out. */
export function regionIncludesFibre(regionCode: string | null): boolean {
  return regionCode === 'US' || regionCode === 'CA';
}
