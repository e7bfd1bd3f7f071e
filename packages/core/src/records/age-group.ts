import type { Day } from './days';
import type { Person } from './person';

/** The ages at which school meals have smaller portions. From secondary school on, they are an adult's. */
export const AGE_GROUPS = ['nursery', 'primary'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

const SCHOOL_YEAR_STARTS = '09-01';
const PRIMARY_FROM = 6;
const SECONDARY_FROM = 11;

/**
 * Null for an adult's portions. As in French schools, a child moves up in September of the year in
 * which they turn 6, and again of the year in which they turn 11.
 */
export function ageGroupOn(day: Day, { birthYear }: Pick<Person, 'birthYear'>): AgeGroup | null {
  if (birthYear === undefined) return null;
  const schoolYear = Number(day.slice(0, 4)) - (day.slice(5) < SCHOOL_YEAR_STARTS ? 1 : 0);
  const age = schoolYear - birthYear;
  return age < PRIMARY_FROM ? 'nursery' : age < SECONDARY_FROM ? 'primary' : null;
}
