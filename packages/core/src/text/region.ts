import type { Language } from './language';

export const REGIONS = ['FR', 'GB', 'US', 'CA'] as const;
export type Region = (typeof REGIONS)[number];

/** Whose foods a language's speakers are taken to mean. */
export const REGION_OF_LANGUAGE: Record<Language, Region> = { en: 'US', fr: 'FR' };
