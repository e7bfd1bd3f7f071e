import type { Language } from './language';

/** The regions whose foods and words the app knows. */
export const REGIONS = ['FR', 'GB', 'US', 'CA'] as const;
export type Region = (typeof REGIONS)[number];

/** Where a family lives. */
export const HOME_REGIONS = [...REGIONS, 'elsewhere'] as const;
export type HomeRegion = (typeof HOME_REGIONS)[number];

/** Whose foods a language's speakers are taken to mean when nothing says where they live. */
export const REGION_OF_LANGUAGE: Record<Language, Region> = { en: 'US', fr: 'FR' };

/** The overseas departments and the Crown dependencies shop as France and Britain do. */
const ALSO_IN: Record<string, Region> = {
  ...{ GP: 'FR', MQ: 'FR', GF: 'FR', RE: 'FR', YT: 'FR', MC: 'FR' },
  ...{ IM: 'GB', JE: 'GB', GG: 'GB', PR: 'US' },
};

export function homeRegionOf(countryCode: string | null): HomeRegion {
  return REGIONS.find((region) => region === countryCode) ?? ALSO_IN[countryCode ?? ''] ?? 'elsewhere';
}

/** Outside the four regions, English words mostly mean what they do in Britain, and French ones as in France. */
export function foodRegion(home: HomeRegion, language: Language): Region {
  if (home !== 'elsewhere') return home;
  return language === 'fr' ? 'FR' : 'GB';
}

/** US and Canadian labels count fibre inside carbohydrate; European ones leave it out. */
export function regionIncludesFibre(region: HomeRegion): boolean {
  return region === 'US' || region === 'CA';
}
